import { Refusal } from '@clothing-rental/rules/refusal';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';

export function paymentPending() {
  const message = 'A payment is still going through. Please try again in a moment.';
  return new Refusal('payment_pending', message);
}

export function pendingCharge({ db }, memberId) {
  return db.one(`select id from charges where member_id = $1 and status = 'pending'`, [memberId]);
}

/** Records a charge before the gateway hears of it. Returns its id. */
export async function openCharge(context, memberId, { kind, amount, lines }, effect) {
  const charge = await context.db.one(
    `insert into charges (member_id, kind, amount, lines, effect, created_at)
     values ($1, $2, $3, $4, $5, $6) on conflict do nothing returning id`,
    [memberId, kind, amount, JSON.stringify(lines), effect, context.now()],
  );
  if (!charge) throw paymentPending();
  return charge.id;
}

export async function listCharges({ db }, memberId, { cursor, limit }) {
  const rows = await db.rows(
    `select id, seq, kind, amount, lines, status, failure, created_at from charges
     where member_id = $1 and seq < $2 order by seq desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  const { rows: charges, nextCursor } = pageOf(rows, limit);
  return { charges, nextCursor };
}

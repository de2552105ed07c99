import { Refusal } from '@clothing-rental/rules/refusal';
import { readPage } from '../../database/paging.js';

export function paymentPending() {
  const message = 'A payment is still going through. Please try again in a moment.';
  return new Refusal('payment_pending', message);
}

export function pendingCharges({ db }, memberIds) {
  return db.rows(
    `select id, member_id from charges
     where member_id = any((select $1)::uuid[]) and status = 'pending'`,
    [memberIds],
  );
}

export async function pendingCharge(context, memberId) {
  const [charge = null] = await pendingCharges(context, [memberId]);
  return charge;
}

/**
 * Records charges before the gateway hears of them, and returns their ids.
 * @param charges each `{ memberId, kind, amount, lines, effect }`
 */
export async function openCharges(context, charges) {
  const opened = await context.db.rows(
    `insert into charges (member_id, kind, amount, lines, effect, created_at, gateway)
     select *, $2, $3 from json_to_recordset($1)
       as given ("memberId" uuid, kind text, amount integer, lines jsonb, effect jsonb)
     on conflict do nothing returning id`,
    [JSON.stringify(charges), context.now(), context.gateway.name],
  );
  if (opened.length < charges.length) throw paymentPending();
  return opened.map((charge) => charge.id);
}

export async function openCharge(context, memberId, charge, effect) {
  const [chargeId] = await openCharges(context, [{ memberId, ...charge, effect }]);
  return chargeId;
}

export function listCharges({ db }, memberId, page) {
  const select = `select id, seq, kind, amount, lines, status, failure, created_at from charges
    where member_id = $1`;
  return readPage(db, select, [memberId], page, { as: 'charges' });
}

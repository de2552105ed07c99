import { deletionBlock } from '@clothing-rental/rules/account';
import { publish } from '../database/events.js';
import { transaction } from '../database/transaction.js';
import { lockMember } from './accounts/members.js';
import { endSessionsOf } from './accounts/sessions.js';
import { paymentPending, pendingCharge } from './billing/ledger.js';
import { forgetKeysOfChat } from './idempotencyKeys.js';
import { readStanding } from './standing/standing.js';

/** The tables whose rows outlive an account, and the column by which each refers to the member. */
const KEPT_RECORDS = {
  subscriptions: 'member_id',
  charges: 'member_id',
  purchases: 'member_id',
  shipments: 'member_id',
  shipment_events: 'actor_id',
  stock_ledger: 'actor_id',
};

async function checkNothingOpen(context, memberId) {
  const { itemsOut } = await readStanding(context, memberId);
  const block = deletionBlock(itemsOut);
  if (block) throw block;
  if (await pendingCharge(context, memberId)) throw paymentPending();
}

async function removeQuotesOf(context, memberId) {
  await context.db.rows(
    `delete from notifications n using comments c join looks l on l.id = c.look_id
     where c.author_id = $1 and n.member_id = l.author_id
       and n.kind = 'look_comment' and n.data ->> 'commentId' = c.id::text`,
    [memberId],
  );
  await forgetKeysOfChat(context, memberId);
}

async function anonymizeRecords(context, memberId) {
  const { db } = context;
  await db.rows('update shipments set address = null where member_id = $1', [memberId]);
  await db.rows(
    `update subscriptions set status = 'canceled', pending_plan_id = null, pending_status = null,
       past_due_since = null, next_retry_at = null
     where member_id = $1`,
    [memberId],
  );
  const anonymous = await db.one(
    `insert into members (role, email, password_hash, display_name, search_text, notif_prefs, created_at)
     values ('deleted', gen_random_uuid(), '', 'Deleted member', '', '{}', $1) returning id`,
    [context.now()],
  );
  for (const [table, column] of Object.entries(KEPT_RECORDS)) {
    await db.rows(`update ${table} set ${column} = $2 where ${column} = $1`, [
      memberId,
      anonymous.id,
    ]);
  }
}

/**
 * The member's row really goes, taking all that is hers with it, so a request still in flight can
 * add nothing in her name afterwards.
 */
export function deleteAccount(context, memberId) {
  return transaction(context, async (context) => {
    // Members who reacted to each other's Looks would deadlock, so deletions take turns.
    await context.db.rows(`select pg_advisory_xact_lock(hashtext('account deletion'))`);
    await lockMember(context, memberId);
    // A comment locks the member's Look and then needs her row for its notice, so the Looks come
    // first.
    await context.db.rows('select from looks where author_id = $1 order by id for update', [
      memberId,
    ]);
    // The stronger lock also waits for rows that are being added in the member's name.
    await context.db.rows('select from members where id = $1 for update', [memberId]);
    await checkNothingOpen(context, memberId);
    await removeQuotesOf(context, memberId);
    await anonymizeRecords(context, memberId);
    await endSessionsOf(context, memberId);
    await context.db.rows('delete from members where id = $1', [memberId]);
    await publish(context, { type: 'accountDeleted' });
  });
}

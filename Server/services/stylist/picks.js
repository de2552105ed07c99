import { isInStock, neverSendMatches } from '@clothing-rental/rules/catalog';
import { Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { withItems } from '../catalog/memory/snapshot.js';
import { notify } from '../notifications/notify.js';
import { withdrawNotices } from '../notifications/updates.js';
import { findClient } from './clients.js';

const PICK_LIMIT = 20;

/** Why the item cannot stand in the member's row now, or null. */
function objectionTo(item, member) {
  if (!isInStock(item)) return new Refusal('unavailable', `${item.name} isn’t available to rent.`);
  if (neverSendMatches(item, member.neverSend).length === 0) return null;
  return new Refusal('never_send', `${item.name} is on her never-send list.`);
}

/**
 * The latest first, without those that have since sold out or joined the member's never-send list.
 */
export async function listPicks(context, member) {
  const rows = await context.db.rows(
    'select item_id from stylist_picks where member_id = $1 order by seq desc',
    [member.id],
  );
  const picks = await withItems(context, rows);
  return picks.map(({ item }) => item).filter((item) => !objectionTo(item, member));
}

/** A full row makes room by dropping its oldest pick. */
export function addPick(context, stylist, memberId, item) {
  return transaction(context, async (context) => {
    await lockMember(context, memberId);
    const objection = objectionTo(item, await findClient(context, memberId));
    if (objection) throw objection;
    const added = await context.db.one(
      `insert into stylist_picks (member_id, item_id, created_at) values ($1, $2, $3)
       on conflict do nothing returning seq`,
      [memberId, item.id, context.now()],
    );
    if (!added) return;
    await context.db.rows(
      `delete from stylist_picks where member_id = $1 and seq in (
         select seq from stylist_picks where member_id = $1 order by seq desc offset ${PICK_LIMIT}
       )`,
      [memberId],
    );
    await notify(context, [memberId], {
      kind: 'stylist_pick',
      title: `${stylist.displayName} picked a piece for you`,
      body: `${item.name} by ${item.brand}`,
      data: { itemId: item.id },
    });
  });
}

export function removePick(context, memberId, itemId) {
  return transaction(context, async (context) => {
    await context.db.rows('delete from stylist_picks where member_id = $1 and item_id = $2', [
      memberId,
      itemId,
    ]);
    await withdrawNotices(context, memberId, 'stylist_pick', { itemId });
  });
}

import { CLOSET_LIMIT } from '@clothing-rental/rules/closet';
import { Refusal } from '@clothing-rental/rules/refusal';
import { boxSize } from '@clothing-rental/rules/shipGate';
import { preferredSize } from '@clothing-rental/rules/sizes';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { bestInSize, catalogAndTaste } from '../catalog/recommendations.js';
import { readStanding } from '../standing/standing.js';
import { readEntries, writeEntries } from './entries.js';

const idsOf = (rows) => rows.map(({ itemId }) => itemId);

/** Never one that the member has or owns, and one that she has worn only if nothing new is left. */
async function choose(context, ranking, member, { limit, exceptIds }) {
  const history = await context.db.rows(
    `select item_id, state = 'returned' as is_returned from pieces
     where member_id = $1 and state not in ('canceled', 'written_off')`,
    [member.id],
  );
  const unworn = bestInSize(ranking, member, {
    limit,
    exceptIds: [...exceptIds, ...idsOf(history)],
  });
  if (unworn.length === limit) return unworn;

  const held = history.filter(({ isReturned }) => !isReturned);
  const worn = bestInSize(ranking, member, {
    limit: limit - unworn.length,
    exceptIds: [...exceptIds, ...idsOf(held), ...unworn.map(({ id }) => id)],
  });
  return [...unworn, ...worn];
}

/**
 * Adds the member's best-ranked pieces in her size until the box is full. Returns their ids.
 * @param exceptItemIds those that she has just turned down
 */
export async function fillBox(context, member, exceptItemIds = []) {
  const ranking = await catalogAndTaste(context, member);
  return transaction(context, async (context) => {
    await lockMember(context, member.id);
    const standing = await readStanding(context, member.id);
    if (!standing.subscription) throw new Refusal('no_plan', 'Choose a plan to fill your box.');
    if (!member.sizes) throw new Refusal('no_profile', 'Add your sizes so we can fill your box.');

    const entries = await readEntries(context, member.id);
    const openSlots = boxSize(standing).max - entries.filter((entry) => entry.available).length;
    const limit = Math.min(openSlots, CLOSET_LIMIT - entries.length);
    if (limit <= 0) return [];

    const exceptIds = [...idsOf(entries), ...exceptItemIds];
    const chosen = await choose(context, ranking, member, { limit, exceptIds });
    const added = chosen.map((item) => ({ itemId: item.id, size: preferredSize(item, member) }));
    await writeEntries(context, member.id, [...entries, ...added]);
    return idsOf(added);
  });
}

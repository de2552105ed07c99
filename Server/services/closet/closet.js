import { applyClosetEdit, CLOSET_LIMIT } from '@clothing-rental/rules/closet';
import { invalid, Refusal } from '@clothing-rental/rules/refusal';
import { boxSize, shipGate } from '@clothing-rental/rules/shipGate';
import { preferredSize } from '@clothing-rental/rules/sizes';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { addFavorites } from '../catalog/favorites.js';
import { bestInHerSize, catalogAndTaste } from '../catalog/recommendations.js';
import { withItems } from '../catalog/memory/snapshot.js';
import { PIECES_OUT, readStanding } from '../shipping/standing.js';
import { readEntries, readVersionedEntries, writeEntries } from './entries.js';

/**
 * @param stored her entries, or a promise of them
 * @returns also her `standing`, so the app can run the same gate on edits that it has not sent yet
 */
export async function presentCloset(context, memberId, stored) {
  const [rows, standing] = await Promise.all([stored, readStanding(context, memberId)]);
  const entries = await withItems(context, rows);
  return { entries, ship: shipGate(standing, entries, 'UTC'), standing };
}

export function readCloset(context, memberId) {
  return presentCloset(context, memberId, readEntries(context, memberId));
}

function afterEdit(entries, edit) {
  if (edit.type === 'put' && !edit.item.sizes.some(({ size }) => size === edit.size)) {
    throw invalid({ size: `${edit.item.name} doesn’t come in size ${edit.size}.` });
  }
  return applyClosetEdit(entries, edit);
}

/**
 * Works out an edit without locking her. Resolves to the `entries` after it, and `store(receipt)`,
 * which takes one round trip and resolves to false if her closet has changed meanwhile.
 */
export async function draftEdit(context, memberId, edit) {
  const { version, entries: before } = await readVersionedEntries(context, memberId);
  const entries = afterEdit(before, edit);
  return {
    entries,
    store: (receipt) => writeEntries(context, memberId, entries, { version, receipt }),
  };
}

/** @param edit as `applyClosetEdit` takes it */
export function editCloset(outside, memberId, edit) {
  return transaction(outside, async (context) => {
    await lockMember(context, memberId);
    const before = await readEntries(context, memberId);
    const after = afterEdit(before, edit);
    await writeEntries(context, memberId, after);
    if (edit.type === 'toFavorites') {
      const moved = before.map((entry) => entry.itemId).filter((id) => edit.itemIds.includes(id));
      await addFavorites(context, memberId, moved);
    }
    return after;
  });
}

/** Puts a canceled box back at the top. What no longer fits goes to Favorites, not away. */
export async function restoreToCloset(context, memberId, pieces) {
  const entries = await readEntries(context, memberId);
  const others = entries.filter((entry) => !pieces.some((piece) => piece.itemId === entry.itemId));
  const restored = [...pieces, ...others];
  await writeEntries(context, memberId, restored.slice(0, CLOSET_LIMIT));
  const overflow = restored.slice(CLOSET_LIMIT).map((entry) => entry.itemId);
  await addFavorites(context, memberId, overflow);
}

/** Adds her best-ranked pieces in her size until the box is full. Returns their ids. */
export async function fillBox(outside, member) {
  const ranking = await catalogAndTaste(outside, member);
  return transaction(outside, async (context) => {
    await lockMember(context, member.id);
    const standing = await readStanding(context, member.id);
    if (!standing.subscription) throw new Refusal('no_plan', 'Choose a plan to fill your box.');
    if (!member.sizes) throw new Refusal('no_profile', 'Add your sizes so we can fill your box.');

    const entries = await readEntries(context, member.id);
    const openSlots = boxSize(standing).max - entries.filter((entry) => entry.available).length;
    const limit = Math.min(openSlots, CLOSET_LIMIT - entries.length);
    if (limit <= 0) return [];

    const out = await context.db.rows(
      `select piece.item_id from ${PIECES_OUT} and box.member_id = $1`,
      [member.id],
    );
    const exceptIds = [...entries, ...out].map(({ itemId }) => itemId);
    const added = bestInHerSize(ranking, member, { limit, exceptIds }).map((item) => ({
      itemId: item.id,
      size: preferredSize(item, member),
    }));
    await writeEntries(context, member.id, [...entries, ...added]);
    return added.map(({ itemId }) => itemId);
  });
}

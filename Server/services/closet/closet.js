import { applyClosetEdit, CLOSET_LIMIT } from '@clothing-rental/rules/closet';
import { invalid } from '@clothing-rental/rules/refusal';
import { shipGate } from '@clothing-rental/rules/shipGate';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { addFavorites } from '../catalog/favorites.js';
import { withItems } from '../catalog/memory/snapshot.js';
import { readStanding } from '../standing/standing.js';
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
export function editCloset(context, memberId, edit) {
  return transaction(context, async (context) => {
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

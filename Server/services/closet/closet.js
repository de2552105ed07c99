import { setTimeout as sleep } from 'node:timers/promises';
import { applyClosetEdit, CLOSET_LIMIT } from '@clothing-rental/rules/closet';
import { invalid } from '@clothing-rental/rules/refusal';
import { shipGate } from '@clothing-rental/rules/shipGate';
import { transaction } from '../../database/transaction.js';
import { addFavorites } from '../catalog/favorites.js';
import { withItems } from '../catalog/memory/snapshot.js';
import { readStanding } from '../standing/standing.js';
import { readEntries, readVersionedEntries, writeEntries } from './entries.js';

/**
 * @param stored the member's entries, or a promise of them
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

function moveToFavorites(context, memberId, itemIds, write) {
  return transaction(context, async (context) => {
    const outcome = await write(context);
    if (outcome.isWritten) await addFavorites(context, memberId, itemIds);
    return outcome;
  });
}

/**
 * An edit is worked out without a lock, and starts again if the closet has changed by the time that
 * it is written. docs/performance.md says what that buys over a transaction.
 * @param edit as `applyClosetEdit` takes it
 * @param keyFor gives the idempotency key to take with the new entries, if any
 * @returns false if that key was taken already, in which case nothing has changed
 */
export async function editCloset(context, memberId, edit, keyFor = () => null, pauseMs = 10) {
  const { version, entries: before } = await readVersionedEntries(context, memberId);
  const entries = afterEdit(before, edit);
  const key = await keyFor(entries);
  const write = (context) => writeEntries(context, memberId, entries, { version, key });
  const removedIds = () =>
    before.map(({ itemId }) => itemId).filter((id) => edit.itemIds.includes(id));

  const { isStale, isWritten } = await (edit.type === 'toFavorites'
    ? moveToFavorites(context, memberId, removedIds(), write)
    : write(context));
  if (!isStale) return isWritten;
  // Random, growing pauses keep a burst of edits from all starting again together.
  await sleep(Math.random() * pauseMs);
  return editCloset(context, memberId, edit, keyFor, Math.min(3 * pauseMs, 1000));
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

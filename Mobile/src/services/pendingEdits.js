import { applyClosetEdit, isClosetEdit } from '@clothing-rental/rules/closet';
import { Refusal } from '@clothing-rental/rules/refusal';
import * as queryKeys from './queryKeys';

/* The server's latest data with unsent edits applied. */

function entriesAfter(entries, edit) {
  try {
    return applyClosetEdit(entries, edit);
  } catch (error) {
    // The server will refuse it too, and the member is told then.
    if (error instanceof Refusal) return entries;
    throw error;
  }
}

export function entriesWith(entries, edits) {
  return edits.filter(isClosetEdit).reduce(entriesAfter, entries);
}

function heartsIn(edit) {
  if (edit.type === 'heart') return [edit];
  if (edit.type === 'toFavorites') return edit.items.map((item) => ({ item, isFavorite: true }));
  return [];
}

export function favoritesWith(items, edits) {
  return edits.flatMap(heartsIn).reduce((favorites, { item, isFavorite }) => {
    const others = favorites.filter((favorite) => favorite.id !== item.id);
    return isFavorite ? [item, ...others] : others;
  }, items);
}

export function favoriteIdsWith(itemIds, edits) {
  const items = itemIds.map((id) => ({ id }));
  return favoritesWith(items, edits).map((item) => item.id);
}

function favoritePagesWith(list, edits) {
  const pages = list.pages.map((page) => ({ ...page, items: favoritesWith(page.items, edits) }));
  return { ...list, pages };
}

/** Folds an edit that the server has accepted into the cached data. */
export async function acceptIntoCache(client, edit) {
  const updates = [
    [queryKeys.closet(), (closet) => ({ ...closet, entries: entriesWith(closet.entries, [edit]) })],
    [queryKeys.favoriteIds(), (itemIds) => favoriteIdsWith(itemIds, [edit])],
    [queryKeys.favorites(), (list) => favoritePagesWith(list, [edit])],
  ];
  // A reply that left the server before this edit must not land after it.
  await Promise.all(updates.map(([queryKey]) => client.cancelQueries({ queryKey })));
  for (const [queryKey, update] of updates) {
    client.setQueryData(queryKey, (cached) => cached && update(cached));
  }
}

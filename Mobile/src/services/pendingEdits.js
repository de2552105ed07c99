import { applyClosetEdit, isClosetEdit } from '@clothing-rental/rules/closet';
import { Refusal } from '@clothing-rental/rules/refusal';

/* What the server's last word looks like with edits laid over it. */

function entriesAfter(entries, edit) {
  try {
    return applyClosetEdit(entries, edit);
  } catch (error) {
    // The server will refuse it too, and she is told then.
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

/** Folds an edit that the server has accepted into the cached data. */
export async function acceptIntoCache(client, edit) {
  const updates = {
    closet: (closet) => ({ ...closet, entries: entriesWith(closet.entries, [edit]) }),
    favoriteIds: (itemIds) => favoriteIdsWith(itemIds, [edit]),
    favorites: (list) => ({
      ...list,
      pages: list.pages.map((page) => ({ ...page, items: favoritesWith(page.items, [edit]) })),
    }),
  };
  // A reply that left the server before this edit must not land after it.
  await Promise.all(Object.keys(updates).map((key) => client.cancelQueries({ queryKey: [key] })));
  for (const [key, update] of Object.entries(updates)) {
    client.setQueryData([key], (cached) => cached && update(cached));
  }
}

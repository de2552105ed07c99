import { isAvailable } from './catalog.js';
import { Refusal } from './refusal.js';

export const CLOSET_LIMIT = 50;

function putEntry(entries, { item, size, position }) {
  if (item.status !== 'live') {
    throw new Refusal('item_not_live', `${item.name} isn’t available to rent.`);
  }
  const index = entries.findIndex((entry) => entry.itemId === item.id);
  const others = entries.filter((entry) => entry.itemId !== item.id);
  if (index === -1 && others.length >= CLOSET_LIMIT) {
    const message = `Your closet holds up to ${CLOSET_LIMIT} pieces. Remove one to add another.`;
    throw new Refusal('closet_full', message);
  }
  const entry = {
    ...entries[index],
    itemId: item.id,
    size,
    available: isAvailable(item, size),
    item,
  };
  others.splice(position ?? (index === -1 ? others.length : index), 0, entry);
  return others;
}

function removeEntries(entries, { itemIds }) {
  return entries.filter((entry) => !itemIds.includes(entry.itemId));
}

function orderEntries(entries, { itemIds }) {
  const named = [...new Set(itemIds)]
    .map((itemId) => entries.find((entry) => entry.itemId === itemId))
    .filter(Boolean);
  return [...named, ...removeEntries(entries, { itemIds })];
}

const EDITS = {
  put: putEntry,
  remove: removeEntries,
  toFavorites: removeEntries,
  order: orderEntries,
};

export function isClosetEdit(edit) {
  return edit.type in EDITS;
}

/** The closet after one edit. The app shows it at once; the server stores it. */
export function applyClosetEdit(entries, edit) {
  return EDITS[edit.type](entries, edit).map((entry, position) => ({ ...entry, position }));
}

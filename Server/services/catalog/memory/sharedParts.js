import { LRUCache } from 'lru-cache';

const parts = new LRUCache({ max: 10_000 });

function shared(part) {
  const key = JSON.stringify(part);
  if (!parts.has(key)) parts.set(key, part);
  return parts.get(key);
}

/** Lets items hold one copy of what they have in common, so no part of an item may be changed. */
export function shareParts(item) {
  for (const field of ['brand', 'colors', 'occasions', 'styleTags']) {
    item[field] = shared(item[field]);
  }
  item.sizes = item.sizes.map(shared);
}

import { ITEM_STATUSES } from '@clothing-rental/rules/catalog';
import { fold } from '@clothing-rental/rules/text';
import { TypedFastBitSet } from 'typedfastbitset';
import { eachNewestFirst, unionOf } from './slotSets.js';

const BUCKET_COUNT = 509;

/** A bucket for each run of three letters. A text can hold a word only if it has all its buckets. */
function bucketsOf(text) {
  const buckets = [];
  for (let at = 0; at + 3 <= text.length; at += 1) {
    const hash = text.charCodeAt(at) * 961 + text.charCodeAt(at + 1) * 31 + text.charCodeAt(at + 2);
    buckets.push(hash % BUCKET_COUNT);
  }
  return buckets;
}

/** Items of every status, as ops looks for them. Here an item's slot is its `seq`. */
export class InventoryIndex {
  #items = [];
  #texts = [];
  #slotsByBucket = Array.from({ length: BUCKET_COUNT }, () => new TypedFastBitSet());
  #slotsByStatus = new Map(ITEM_STATUSES.map((status) => [status, new TypedFastBitSet()]));

  put(item) {
    const text = fold(`${item.name} ${item.brand} ${item.styleCode ?? ''}`);
    this.#items[item.seq] = item;
    this.#texts[item.seq] = text;
    // Buckets only narrow a search down, so those of an item's old name can stay.
    for (const bucket of bucketsOf(text)) this.#slotsByBucket[bucket].add(item.seq);
    for (const slots of this.#slotsByStatus.values()) slots.remove(item.seq);
    this.#slotsByStatus.get(item.status).add(item.seq);
  }

  /** Up to `limit` `items` that hold every word of the query, and the `counts` of all by status. */
  find({ query, status, before, limit }) {
    const found = this.#matching(fold(query));
    const counts = {};
    for (const [name, slots] of this.#slotsByStatus) counts[name] = slots.intersection_size(found);

    if (status) found.intersection(this.#slotsByStatus.get(status));
    const items = [];
    eachNewestFirst(found, (slot) => items.push(this.#items[slot]) < limit, before);
    return { items, counts };
  }

  #matching(query) {
    const candidates = unionOf([...this.#slotsByStatus.values()]);
    if (!query) return candidates;
    const words = query.split(' ');
    for (const bucket of new Set(words.flatMap(bucketsOf))) {
      candidates.intersection(this.#slotsByBucket[bucket]);
    }
    const holdsEveryWord = (slot) => words.every((word) => this.#texts[slot].includes(word));
    return new TypedFastBitSet(candidates.array().filter(holdsEveryWord));
  }
}

import { ITEM_STATUSES } from '@clothing-rental/rules/catalog';
import { fold } from '@clothing-rental/rules/text';
import { TypedFastBitSet } from 'typedfastbitset';
import { eachNewestFirst, unionOf } from './slotSets.js';

/** Items of every status, as ops looks for them. Here an item's slot is its `seq`. */
export class InventoryIndex {
  #items = [];
  #texts = [];
  #slotsByStatus = new Map(ITEM_STATUSES.map((status) => [status, new TypedFastBitSet()]));

  put(item) {
    this.#items[item.seq] = item;
    this.#texts[item.seq] = fold(`${item.name} ${item.brand} ${item.styleCode ?? ''}`);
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
    let found = unionOf([...this.#slotsByStatus.values()]);
    for (const word of query.split(' ').filter(Boolean)) {
      const holding = new TypedFastBitSet();
      found.forEach((slot) => {
        if (this.#texts[slot].includes(word)) holding.add(slot);
      });
      found = holding;
    }
    return found;
  }
}

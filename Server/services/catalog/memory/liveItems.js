import { neverSendWords, PROFILE_SIZE_OF_CATEGORY } from '@clothing-rental/rules/catalog';
import { ratingTerm } from '@clothing-rental/rules/score';
import { sizesMatching } from '@clothing-rental/rules/sizes';
import { fold } from '@clothing-rental/rules/text';
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';
import { eachNewestFirst, unionOf } from './bitSets.js';

// The same few labels are folded for every request and every change of stock.
const folded = new LRUCache({ max: 10_000, memoMethod: (label) => fold(label) });

const stockedSizes = (item) => item.sizes.filter(({ stock }) => stock > 0).map(({ size }) => size);

const fitLabel = (profileSizeName, size) => `${profileSizeName} ${size}`;

const FACETS = {
  category: (item) => [item.category],
  brand: (item) => [item.brand],
  color: (item) => item.colors,
  occasion: (item) => item.occasions,
  styleTag: (item) => item.styleTags,
  size: stockedSizes,
  fit: (item) =>
    stockedSizes(item).map((size) => fitLabel(PROFILE_SIZE_OF_CATEGORY[item.category], size)),
  // A set for each id would grow with the square of the catalog, so ids are looked up instead.
  neverSend: (item) => neverSendWords(item).filter((word) => word !== item.id),
};

/**
 * Live items as bit sets. An item's index is its `liveOrder`, so higher means newer.
 * Every set that a method returns is the caller's own to change.
 */
export class LiveItems {
  #items = [];
  #ratings = [];
  #indexById = new Map();
  #all = new TypedFastBitSet();
  #inStock = new TypedFastBitSet();
  #facets = Object.fromEntries(Object.keys(FACETS).map((facet) => [facet, new Map()]));

  add(item) {
    this.#items[item.liveOrder] = item;
    this.#ratings[item.liveOrder] = ratingTerm(item);
    this.#indexById.set(item.id, item.liveOrder);
    for (const indexes of this.#setsHolding(item)) indexes.add(item.liveOrder);
  }

  remove(item) {
    this.#indexById.delete(item.id);
    for (const indexes of this.#setsHolding(item)) indexes.remove(item.liveOrder);
  }

  at(index) {
    return this.#items[index];
  }

  /** Kept side by side, because visiting thousands of items for it is several times slower. */
  ratingAt(index) {
    return this.#ratings[index];
  }

  all() {
    return this.#all.clone();
  }

  withIds(itemIds) {
    const indexes = [...itemIds].map((itemId) => this.#indexById.get(itemId));
    return new TypedFastBitSet(indexes.filter((index) => index !== undefined));
  }

  withAny(facet, labels) {
    const values = labels.map((label) => this.#facets[facet].get(folded.memo(label)));
    return unionOf(values.filter(Boolean).map(({ indexes }) => indexes));
  }

  /** Those in stock in a size that matches the member's for their category. */
  stockedFor(profileSizes) {
    const labels = Object.entries(profileSizes ?? {}).flatMap(([name, size]) =>
      sizesMatching(size).map((match) => fitLabel(name, match)),
    );
    return this.withAny('fit', labels);
  }

  ruledOutBy(neverSend) {
    return unionOf([this.withAny('neverSend', neverSend), this.withIds(neverSend.map(fold))]);
  }

  /** Those that can be recommended to the member: in stock, and not on her never-send list. */
  offeredTo({ neverSend }) {
    const offered = this.#inStock.new_difference(this.ruledOutBy(neverSend));
    // Sets grow by doubling, and ranking would otherwise copy the spare half many times.
    offered.trim();
    return offered;
  }

  newest(indexes, { limit, before }) {
    const found = [];
    eachNewestFirst(indexes, (index) => found.push(this.#items[index]) < limit, before);
    return found;
  }

  labelsOf(facet) {
    const inUse = [...this.#facets[facet].values()].filter(({ indexes }) => !indexes.isEmpty());
    return inUse.map(({ label }) => label);
  }

  #setsHolding(item) {
    const sets = stockedSizes(item).length > 0 ? [this.#all, this.#inStock] : [this.#all];
    for (const [facet, labelsOf] of Object.entries(FACETS)) {
      for (const label of labelsOf(item)) sets.push(this.#facetSet(facet, label));
    }
    return sets;
  }

  #facetSet(facet, label) {
    const key = folded.memo(label);
    const indexes = this.#facets[facet].get(key)?.indexes ?? new TypedFastBitSet();
    this.#facets[facet].set(key, { label, indexes });
    return indexes;
  }
}

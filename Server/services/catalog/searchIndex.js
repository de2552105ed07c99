import { CATEGORIES } from '@clothing-rental/rules/catalog';
import { compareSizes, profileSizeFor, sizesMatching } from '@clothing-rental/rules/sizes';
import { fold } from '@clothing-rental/rules/text';
import { TypedFastBitSet } from 'typedfastbitset';
import { WordIndex, wordsOf } from './wordIndex.js';

const FILLER_WORDS = new Set(['a', 'an', 'and', 'the', 'for', 'in', 'with']);

const FACETS = {
  category: (item) => [item.category],
  brand: (item) => [item.brand],
  color: (item) => item.colors,
  occasion: (item) => item.occasions,
  size: (item) => item.sizes.filter(({ stock }) => stock > 0).map(({ size }) => size),
};

function searchableText(item) {
  return [item.name, item.brand, item.category, ...item.colors, ...item.occasions].join(' ');
}

function unionOf(sets) {
  return sets.reduce((union, set) => union.union(set), new TypedFastBitSet());
}

/** Live items as sets of bits. An item's bit is its `liveOrder`, so higher means newer. */
export class SearchIndex {
  #items = [];
  #live = new TypedFastBitSet();
  #words = new WordIndex();
  #facets = Object.fromEntries(Object.keys(FACETS).map((facet) => [facet, new Map()]));

  add(item) {
    this.#items[item.liveOrder] = item;
    this.#live.add(item.liveOrder);
    this.#words.add(item.liveOrder, searchableText(item));
    for (const slots of this.#facetSetsOf(item)) slots.add(item.liveOrder);
  }

  remove(item) {
    this.#live.remove(item.liveOrder);
    this.#words.remove(item.liveOrder, searchableText(item));
    for (const slots of this.#facetSetsOf(item)) slots.remove(item.liveOrder);
  }

  /** The live items that match every word and filter, as a set for `newest`. */
  matching({ query, filters }, profileSizes) {
    const matches = this.#live.clone();
    for (const facet of ['category', 'brand', 'color', 'occasion']) {
      if (filters[facet]) matches.intersection(this.#slotsWith(facet, filters[facet]));
    }
    if (filters.size) matches.intersection(this.#stockedIn(filters.size));
    if (filters.inMySize) matches.intersection(this.#stockedFor(profileSizes));

    const words = wordsOf(query);
    if (query && words.length === 0) matches.clear();
    const meaningful = words.filter((word) => !FILLER_WORDS.has(word));
    for (const word of new Set(meaningful.length > 0 ? meaningful : words)) {
      matches.intersection(this.#words.slotsMatching(word));
    }
    return matches;
  }

  newest({ limit, before = Infinity, among = this.#live, accepts = () => true }) {
    const found = [];
    const start = Math.min(before, this.#items.length) - 1;
    for (let slot = start; slot >= 0 && found.length < limit; slot -= 1) {
      if (among.has(slot) && accepts(this.#items[slot])) found.push(this.#items[slot]);
    }
    return found;
  }

  /** The catalog's own words, for filters and pickers. */
  vocabulary() {
    const labelsOf = (facet, order = (first, second) => first.localeCompare(second)) =>
      [...this.#facets[facet].values()]
        .filter(({ slots }) => !slots.isEmpty())
        .map(({ label }) => label)
        .sort(order);
    return {
      categories: labelsOf('category'),
      brands: labelsOf('brand'),
      colors: labelsOf('color'),
      occasions: labelsOf('occasion'),
      sizes: labelsOf('size', compareSizes),
    };
  }

  #facetSetsOf(item) {
    return Object.entries(FACETS).flatMap(([facet, labelsOf]) =>
      labelsOf(item).map((label) => {
        const values = this.#facets[facet];
        const key = fold(label);
        const slots = values.get(key)?.slots ?? new TypedFastBitSet();
        values.set(key, { label, slots });
        return slots;
      }),
    );
  }

  #slotsWith(facet, label) {
    return this.#facets[facet].get(fold(label))?.slots ?? new TypedFastBitSet();
  }

  #stockedIn(size) {
    return unionOf(sizesMatching(size).map((match) => this.#slotsWith('size', match)));
  }

  #stockedFor(profileSizes) {
    return unionOf(
      CATEGORIES.map((category) =>
        this.#stockedIn(profileSizeFor(category, profileSizes)).intersection(
          this.#slotsWith('category', category),
        ),
      ),
    );
  }
}

import { compareSizes, ONE_SIZE, sizesMatching } from '@clothing-rental/rules/sizes';
import { WordIndex, wordsOf } from './wordIndex.js';

const FILLER_WORDS = new Set(['a', 'an', 'and', 'the', 'for', 'in', 'with']);

function searchableText(item) {
  const { name, brand, category, colors, occasions, styleTags } = item;
  return [name, brand, category, ...colors, ...occasions, ...styleTags].join(' ');
}

// "One size" fits everyone, but someone who asks for it does not mean every size.
function sizesForFilter(size) {
  return size === ONE_SIZE ? [size] : sizesMatching(size);
}

/** Finds live items by words and filters. */
export class SearchIndex {
  #live;
  #words = new WordIndex();

  constructor(live) {
    this.#live = live;
  }

  /** Either may be null. Most changes are of stock or ratings, and leave the words as they are. */
  replace(before, after) {
    const [oldText, newText] = [before, after].map((item) => item && searchableText(item));
    if (oldText === newText) return;
    if (before) this.#words.remove(before.liveOrder, oldText);
    if (after) this.#words.add(after.liveOrder, newText);
  }

  /** The indexes of the items that match every word and filter. */
  matching({ query, filters }, profileSizes) {
    const live = this.#live;
    const matches = live.all();
    for (const facet of ['category', 'brand', 'color', 'occasion']) {
      if (filters[facet]) matches.intersection(live.withAny(facet, [filters[facet]]));
    }
    if (filters.size) matches.intersection(live.withAny('size', sizesForFilter(filters.size)));
    if (filters.inMySize) matches.intersection(live.stockedFor(profileSizes));

    const words = wordsOf(query);
    if (query && words.length === 0) matches.clear();
    const meaningful = words.filter((word) => !FILLER_WORDS.has(word));
    for (const word of new Set(meaningful.length > 0 ? meaningful : words)) {
      if (matches.isEmpty()) break;
      matches.intersection(this.#words.indexesMatching(word));
    }
    return matches;
  }

  /** The catalog's own words, for filters and pickers. */
  vocabulary() {
    const labelsOf = (facet, order = (first, second) => first.localeCompare(second)) =>
      this.#live.labelsOf(facet).sort(order);
    return {
      categories: labelsOf('category'),
      brands: labelsOf('brand'),
      colors: labelsOf('color'),
      occasions: labelsOf('occasion'),
      sizes: labelsOf('size', compareSizes),
    };
  }
}

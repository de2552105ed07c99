import { fold } from '@clothing-rental/rules/text';
import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';
import pluralize from 'pluralize';
import { TypedFastBitSet } from 'typedfastbitset';

const SHORTEST_WORD_WITH_TYPO = 3;

const singulars = new LRUCache({ max: 50_000, memoMethod: (word) => pluralize.singular(word) });

export function wordsOf(text) {
  const withoutApostrophes = fold(text).replaceAll("'", '');
  return withoutApostrophes.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function withSingular(word) {
  return [word, singulars.memo(word) || word];
}

function withNeighborsSwapped(word) {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

function formsIn(text) {
  return new Set(wordsOf(text).flatMap(withSingular));
}

/** Which indexes hold each word, found forgivingly. Lists take a fraction of the memory of sets. */
export class WordIndex {
  #indexesByWord = new SearchableMap();

  add(index, text) {
    for (const word of formsIn(text)) this.#indexesByWord.fetch(word, () => []).push(index);
  }

  /** @param text as it was added */
  remove(index, text) {
    for (const word of formsIn(text)) {
      const indexes = this.#indexesByWord.get(word);
      indexes.splice(indexes.indexOf(index), 1);
      if (indexes.length === 0) this.#indexesByWord.delete(word);
    }
  }

  /** A typo is assumed only when nothing matches the word as it stands. */
  indexesMatching(word) {
    const exact = this.#asTyped(word);
    const matches = new TypedFastBitSet();
    for (const indexes of new Set(exact.length > 0 ? exact : this.#withOneTypo(word))) {
      for (const index of indexes) matches.add(index);
    }
    return matches;
  }

  #lookUp(words) {
    return words.map((word) => this.#indexesByWord.get(word)).filter(Boolean);
  }

  #asTyped(word) {
    return [...this.#indexesByWord.atPrefix(word).values(), ...this.#lookUp(withSingular(word))];
  }

  #withOneTypo(word) {
    if (word.length < SHORTEST_WORD_WITH_TYPO) return [];
    return [word, pluralize.singular(word)].flatMap((form) => {
      const oneEditAway = this.#indexesByWord.fuzzyGet(form, 1).keys();
      const swapped = withNeighborsSwapped(form).flatMap(withSingular);
      return this.#lookUp([...oneEditAway, ...swapped]);
    });
  }
}

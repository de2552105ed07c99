import { TypedFastBitSet } from 'typedfastbitset';

const BITS_PER_WORD = 32;

/** A new set. It starts from the longest, as growing one would double its length. */
export function unionOf(sets) {
  const [longest, ...others] = sets.toSorted((one, other) => other.words.length - one.words.length);
  const union = longest?.clone() ?? new TypedFastBitSet();
  for (const set of others) union.union(set);
  return union;
}

/** Calls `visit` on each index below `before`, highest first, for as long as it returns true. */
export function eachNewestFirst({ words }, visit, before = Infinity) {
  const wordCount = Math.min(words.length, Math.ceil(before / BITS_PER_WORD));
  for (let wordIndex = wordCount - 1; wordIndex >= 0; wordIndex -= 1) {
    let word = words[wordIndex];
    while (word !== 0) {
      const bit = BITS_PER_WORD - 1 - Math.clz32(word);
      const index = wordIndex * BITS_PER_WORD + bit;
      if (index < before && !visit(index)) return;
      word ^= 1 << bit;
    }
  }
}

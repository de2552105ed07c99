import { TypedFastBitSet } from 'typedfastbitset';

const BITS_PER_WORD = 32;

/** A new set. It starts from the longest, as growing one would double its length. */
export function unionOf(sets) {
  const [longest, ...others] = sets.toSorted((one, other) => other.words.length - one.words.length);
  const union = longest?.clone() ?? new TypedFastBitSet();
  for (const set of others) union.union(set);
  return union;
}

/** Calls `visit` on each slot below `before`, highest first, for as long as it returns true. */
export function eachNewestFirst({ words }, visit, before = Infinity) {
  const wordCount = Math.min(words.length, Math.ceil(before / BITS_PER_WORD));
  for (let index = wordCount - 1; index >= 0; index -= 1) {
    let word = words[index];
    while (word !== 0) {
      const bit = BITS_PER_WORD - 1 - Math.clz32(word);
      const slot = index * BITS_PER_WORD + bit;
      if (slot < before && !visit(slot)) return;
      word ^= 1 << bit;
    }
  }
}

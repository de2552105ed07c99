import { PROFILE_SIZE_OF_CATEGORY } from './catalog.js';
import { fold } from './text.js';

export const ONE_SIZE = 'One size';

/** Each letter with its US numbers and its body measurements in cm. */
export const SIZE_CHART = [
  { letter: 'XXS', numbers: ['00'], bust: 78, waist: 60, hip: 86 },
  { letter: 'XS', numbers: ['0', '2'], bust: 83, waist: 65, hip: 91 },
  { letter: 'S', numbers: ['4', '6'], bust: 88, waist: 70, hip: 96 },
  { letter: 'M', numbers: ['8', '10'], bust: 93, waist: 75, hip: 101 },
  { letter: 'L', numbers: ['12', '14'], bust: 101, waist: 83, hip: 109 },
  { letter: 'XL', numbers: ['16'], bust: 108, waist: 90, hip: 116 },
  { letter: 'XXL', numbers: ['18', '20'], bust: 116, waist: 99, hip: 124 },
  { letter: '3X', numbers: ['22', '24'], bust: 126, waist: 110, hip: 134 },
];

export const LETTER_SIZES = SIZE_CHART.map((band) => band.letter);
export const NUMBER_SIZES = SIZE_CHART.flatMap((band) => band.numbers);

/** Smallest first. A letter stands in the middle of its numbers. */
export const SIZES = [
  ...SIZE_CHART.flatMap(({ letter, numbers }) => [numbers[0], letter, ...numbers.slice(1)]),
  ONE_SIZE,
];

const OTHER_SPELLINGS = {
  XXS: ['2xs', '2xsmall', 'xxsmall', 'extraextrasmall'],
  XS: ['xsmall', 'xsm', 'extrasmall'],
  S: ['small', 'sm'],
  M: ['medium', 'med', 'md'],
  L: ['large', 'lg', 'lrg'],
  XL: ['xlarge', 'xlg', 'extralarge'],
  XXL: ['2xl', '2x', '2xlarge', 'xxlarge', 'extraextralarge'],
  '3X': ['3xl', '3xlarge', 'xxxl', 'xxxlarge'],
  [ONE_SIZE]: ['onesize', 'os', 'o/s', 'osfa', 'osfm', 'onesizefitsall', 'onesizefitsmost'],
};

const SIZE_BY_SPELLING = new Map(
  SIZES.flatMap((size) => {
    const spellings = [size.toLowerCase(), ...(OTHER_SPELLINGS[size] ?? [])];
    return spellings.map((spelling) => [spelling, size]);
  }),
);

// Closed up, "S-M" would read as "sm", a way to write small.
function isRange(text) {
  const ends = /^([a-z]+)[^a-z]+([a-z]+)$/.exec(text)?.slice(1);
  return Boolean(ends?.every((end) => SIZE_BY_SPELLING.has(end)));
}

/** The one written form of a size as typed (" m ", "medium", "US 8"), or null. */
export function normalizeSize(typed) {
  const bare = fold(String(typed)).replace(/^(us ?)?(size ?)?(us ?)?| ?\(?us\)?$/g, '');
  if (isRange(bare)) return null;
  const spelling = bare.replace(/([a-z])[ ._‐–-]+/g, '$1').replace(/^(\d)[ -]x/, '$1x');
  return SIZE_BY_SPELLING.get(spelling) ?? null;
}

export function compareSizes(first, second) {
  return SIZES.indexOf(first) - SIZES.indexOf(second);
}

export function chartBandOf(size) {
  return SIZE_CHART.find((band) => band.letter === size || band.numbers.includes(size));
}

/** 8 matches M, and so does 10, but 8 does not match 10. */
export function sizesMatch(first, second) {
  if (!first || !second) return false;
  if (first === second || first === ONE_SIZE || second === ONE_SIZE) return true;
  const band = chartBandOf(first);
  return band === chartBandOf(second) && (band.letter === first || band.letter === second);
}

const MATCHES = new Map(
  SIZES.map((size) => [size, SIZES.filter((other) => sizesMatch(size, other))]),
);

export function sizesMatching(size) {
  return MATCHES.get(size) ?? [];
}

export function profileSizeFor(category, profileSizes) {
  return profileSizes?.[PROFILE_SIZE_OF_CATEGORY[category]] ?? null;
}

/** The item's sizes that are in stock and match the member's, smallest first. */
export function stockedSizesFor(item, profileSizes) {
  const matching = sizesMatching(profileSizeFor(item.category, profileSizes));
  return item.sizes
    .filter(({ size, stock }) => stock > 0 && matching.includes(size))
    .map(({ size }) => size)
    .sort(compareSizes);
}

/** Of two matches, the smaller for a fitted preference and the larger for a relaxed one. */
export function preferredSize(item, member) {
  const matches = stockedSizesFor(item, member.sizes);
  const index = member.fitPref === 'relaxed' ? matches.length - 1 : 0;
  return matches[index] ?? null;
}

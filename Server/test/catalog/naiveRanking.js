// The ranking worked out the slow way, sharing no code with the server.

const NUMBERS_OF = {
  XS: ['0', '2'],
  S: ['4', '6'],
  M: ['8', '10'],
  L: ['12', '14'],
};

export const SIZES = [...Object.keys(NUMBERS_OF), ...Object.values(NUMBERS_OF).flat()];

export const SIZE_FOR = {
  dress: 'dress',
  jumpsuit: 'dress',
  top: 'top',
  knitwear: 'top',
  outerwear: 'top',
  skirt: 'bottom',
  pants: 'bottom',
};

// Divisible by every count of tags and of ratings, so that scores are whole and tie exactly.
export const FULL_SCORE = 10 * 5 * 2520;

function fits(size, hers) {
  if (size === 'One size' || size === hers) return true;
  return Boolean(NUMBERS_OF[size]?.includes(hers) || NUMBERS_OF[hers]?.includes(size));
}

function isBanned(item, neverSend) {
  const words = [item.id, item.brand, item.category, ...item.colors, ...item.styleTags];
  const isSame = (word, entry) => word.localeCompare(entry, 'en', { sensitivity: 'base' }) === 0;
  return neverSend.some((entry) => words.some((word) => isSame(word, entry)));
}

function pointsOf(item, her, catalog) {
  const tenth = FULL_SCORE / 10;
  const shared = her.styleTags.filter((tag) => item.styleTags.includes(tag)).length;
  const hers = her.sizes[SIZE_FOR[item.category]];
  const stars = item.ratings.length > 0 ? item.ratings.map((rating) => rating.stars) : [3];
  const starSum = stars.reduce((sum, given) => sum + given);
  const favorites = catalog.filter((other) => other.heartedBy.includes(her.id));

  let points = (2 * tenth * starSum) / (5 * stars.length);
  if (shared > 0) points += (4 * tenth * shared) / her.styleTags.length;
  if (item.sizes.some(({ size, stock }) => stock > 0 && fits(size, hers))) points += 2 * tenth;
  if (favorites.some((favorite) => favorite.category === item.category)) points += tenth;
  if (item.ratings.some((rating) => rating.by === her.id && rating.wouldRent)) points += tenth;
  return points;
}

/** Her `[id, points]` pairs, best first, from a catalog in the order that it went live. */
export function naiveRanking(catalog, her) {
  return catalog
    .filter((item) => item.status === 'live' && item.sizes.some(({ stock }) => stock > 0))
    .filter((item) => !isBanned(item, her.neverSend))
    .map((item) => [item.id, pointsOf(item, her, catalog)])
    .reverse()
    .sort((first, second) => second[1] - first[1]);
}

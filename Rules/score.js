import { stockedSizesFor } from './sizes.js';

export const WEIGHTS = { style: 0.4, size: 0.2, rating: 0.2, favorite: 0.1, wouldRent: 0.1 };

const TOP_STARS = 5;
const STARS_WHEN_UNRATED = 3;
const STARS_WORTH_MENTIONING = 4;
// Sums that are equal on paper must tie, whatever floating point made of them.
const SCORE_PRECISION = 1e12;

export function hasFitProfile(member) {
  return member.sizes !== null || member.styleTags.length > 0;
}

export function styleTerm(itemTags, memberTags) {
  if (memberTags.length === 0) return 0;
  let shared = 0;
  for (const tag of itemTags) {
    if (memberTags.includes(tag)) shared += 1;
  }
  return shared / memberTags.length;
}

export function ratingTerm(item) {
  return (item.ratingCount > 0 ? item.avgRating : STARS_WHEN_UNRATED) / TOP_STARS;
}

/**
 * The five terms, each from 0 to 1.
 * @param taste the member's `styleTags`, `sizes`, `favoriteCategories` and `wouldRentIds` (a Set)
 */
export function scoreTerms(item, taste) {
  return {
    style: styleTerm(item.styleTags, taste.styleTags),
    size: Number(stockedSizesFor(item, taste.sizes).length > 0),
    rating: ratingTerm(item),
    favorite: Number(taste.favoriteCategories.includes(item.category)),
    wouldRent: Number(taste.wouldRentIds.has(item.id)),
  };
}

export function scoreOf(terms) {
  const sum =
    WEIGHTS.style * terms.style +
    WEIGHTS.size * terms.size +
    WEIGHTS.rating * terms.rating +
    WEIGHTS.favorite * terms.favorite +
    WEIGHTS.wouldRent * terms.wouldRent;
  return Math.round(sum * SCORE_PRECISION) / SCORE_PRECISION;
}

const WORDING = {
  style: (terms, _item, taste) =>
    `${Math.round(terms.style * taste.styleTags.length)} of your styles`,
  size: () => 'In your size',
  rating: (_terms, item) => `Rated ${item.avgRating.toFixed(1)} by members`,
  favorite: () => 'Like your favorites',
  wouldRent: () => 'You said you’d rent it',
};

const TERM_NAMES = Object.keys(WEIGHTS);

/** The reasons to recommend the item, strongest first. */
export function reasonsFor(terms, item, taste) {
  const points = (name) => WEIGHTS[name] * terms[name];
  const isWellRated = item.ratingCount > 0 && item.avgRating >= STARS_WORTH_MENTIONING;
  return TERM_NAMES.filter((name) => (name === 'rating' ? isWellRated : terms[name] > 0))
    .sort((first, second) => points(second) - points(first))
    .map((name) => WORDING[name](terms, item, taste));
}

import { formatMoney } from './money.js';
import { fold } from './text.js';

/** Which of a member's three sizes applies to each category. */
export const PROFILE_SIZE_OF_CATEGORY = {
  dress: 'dress',
  jumpsuit: 'dress',
  top: 'top',
  knitwear: 'top',
  outerwear: 'top',
  skirt: 'bottom',
  pants: 'bottom',
};

export const CATEGORIES = Object.keys(PROFILE_SIZE_OF_CATEGORY);

export const STYLE_TAGS = [
  'classic',
  'minimal',
  'romantic',
  'boho',
  'edgy',
  'preppy',
  'glam',
  'casual',
  'bold',
  'vintage',
];

export const OCCASIONS = ['work', 'weekend', 'evening', 'wedding', 'vacation'];

/** In the order that an item passes through them. It never goes back. */
export const ITEM_STATUSES = ['incoming', 'live', 'retired'];

export const NEVER_SEND_LIMIT = 200;

export function isStatusBackwards(from, to) {
  return ITEM_STATUSES.indexOf(to) < ITEM_STATUSES.indexOf(from);
}

/** Why an item can't have these two prices, or null if it can. */
export function priceProblem({ retailPrice, purchasePrice }) {
  if (purchasePrice <= retailPrice) return null;
  return `The member price (${formatMoney(purchasePrice)}) can’t be above retail (${formatMoney(retailPrice)}).`;
}

export function isAvailable(item, size) {
  return item.status === 'live' && item.sizes.some((row) => row.size === size && row.stock > 0);
}

export function isInStock(item) {
  return item.sizes.some(({ size }) => isAvailable(item, size));
}

/** Every word by which a never-send entry can name this item. */
export function neverSendWords(item) {
  return [item.id, item.brand, item.category, ...item.colors, ...item.styleTags].map(fold);
}

/** The entries of the member's never-send list that rule this item out. */
export function neverSendMatches(item, neverSend) {
  if (neverSend.length === 0) return [];
  const words = neverSendWords(item);
  return neverSend.filter((entry) => words.includes(fold(entry)));
}

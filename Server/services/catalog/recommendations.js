import { neverSendMatches } from '@clothing-rental/rules/catalog';
import { hasFitProfile, reasonsFor, scoreOf, scoreTerms } from '@clothing-rental/rules/score';
import { sharedLookup } from '../../database/lookups.js';
import { bestItems } from './memory/ranking.js';

const SIMILAR_COUNT = 8;

const lookUpMarks = sharedLookup(
  'uuid',
  `select to_json(array(select item_id from favorites where member_id = wanted.key)) as favorite_ids,
     to_json(array(
       select item_id from preview_ratings where member_id = wanted.key and would_rent
     )) as would_rent_ids`,
);

/** The current catalog, and everything about a member that the score reads. */
export async function catalogAndTaste(context, member) {
  const marks = await lookUpMarks(context.db, member.id);
  const catalog = await context.catalog.refresh();
  const categories = marks.favoriteIds.map((itemId) => catalog.item(itemId).category);
  const taste = {
    styleTags: member.styleTags,
    sizes: member.sizes,
    favoriteCategories: [...new Set(categories)],
    wouldRentIds: new Set(marks.wouldRentIds),
  };
  return { catalog, taste };
}

// The item is spread last: V8 takes several times as long to add fields after a spread.
function withScore(item, taste, terms = scoreTerms(item, taste)) {
  return { score: scoreOf(terms), reasons: reasonsFor(terms, item, taste), ...item };
}

/**
 * @param cursor the last page's end and the member's inputs from the first page. "Would rent" needs
 *   no keeping, as it is fixed before an item goes live; her never-send list applies at once.
 */
export async function forYou(context, member, { cursor, limit }) {
  const { catalog, taste: currentTaste } = await catalogAndTaste(context, member);
  const taste = { ...currentTaste, ...cursor?.inputs };
  const { live } = catalog;
  const offered = live.offeredTo(member);
  const ranked = hasFitProfile(taste)
    ? bestItems(live, offered, taste, { limit: limit + 1, after: cursor?.after })
    : live.newest(offered, { limit: limit + 1, before: cursor?.after.liveOrder });

  const items = ranked.slice(0, limit).map((item) => withScore(item, taste));
  const { styleTags, sizes, favoriteCategories } = taste;
  const next = ranked.length > limit && {
    inputs: { styleTags, sizes, favoriteCategories },
    after: { score: items.at(-1).score, liveOrder: items.at(-1).liveOrder },
  };
  return { items, next };
}

export async function itemFor(context, member, itemId) {
  const { catalog, taste } = await catalogAndTaste(context, member);
  const item = catalog.item(itemId);
  const terms = scoreTerms(item, taste);
  const neverSend = neverSendMatches(item, member.neverSend).length > 0;
  return { terms, neverSend, ...withScore(item, taste, terms) };
}

/** The member's best pieces that are in stock in her size. */
export function bestInSize({ catalog, taste }, member, { limit, category, exceptIds }) {
  const { live } = catalog;
  const among = live
    .offeredTo(member)
    .intersection(live.stockedFor(member.sizes))
    .difference(live.withIds(exceptIds));
  if (category) among.intersection(live.withAny('category', [category]));
  return bestItems(live, among, taste, { limit });
}

/** Pieces of the same category in the member's size, ranked as if her style were this item's. */
export async function similarItems(context, member, itemId) {
  const { catalog, taste } = await catalogAndTaste(context, member);
  const { category, styleTags } = catalog.item(itemId);
  return bestInSize({ catalog, taste: { ...taste, styleTags } }, member, {
    limit: SIMILAR_COUNT,
    category,
    exceptIds: [itemId],
  });
}

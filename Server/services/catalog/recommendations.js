import { neverSendMatches, neverSendWords } from '@clothing-rental/rules/catalog';
import { hasFitProfile, reasonsFor, scoreOf, scoreTerms } from '@clothing-rental/rules/score';
import { stockedSizesFor } from '@clothing-rental/rules/sizes';
import { fold } from '@clothing-rental/rules/text';

const SIMILAR_COUNT = 8;

// A changed item is a new object, so nothing here goes stale.
const foldedWords = new WeakMap();

export function sendableTo(member) {
  const unwanted = new Set(member.neverSend.map(fold));
  return (item) => {
    if (unwanted.size === 0) return true;
    if (!foldedWords.has(item)) foldedWords.set(item, neverSendWords(item));
    return !foldedWords.get(item).some((word) => unwanted.has(word));
  };
}

/** The current catalog, and everything about her that the score reads. */
export async function catalogAndTaste(context, member) {
  const marks = await context.db.one(
    `select
       to_json(array(select item_id from favorites where member_id = $1)) as favorite_ids,
       to_json(array(
         select item_id from preview_ratings where member_id = $1 and would_rent
       )) as would_rent_ids`,
    [member.id],
  );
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

function scored(item, taste) {
  const terms = scoreTerms(item, taste);
  return { item, terms, score: scoreOf(terms), liveOrder: item.liveOrder };
}

function withReasons({ item, terms, score }, taste) {
  return { ...item, score, reasons: reasonsFor(terms, item, taste) };
}

function newestArrivals(catalog, taste, { limit, after, accepts }) {
  const isOffered = (item) => item.sizes.some(({ stock }) => stock > 0) && accepts(item);
  return catalog.search
    .newest({ limit, before: after?.liveOrder, accepts: isOffered })
    .map((item) => scored(item, taste));
}

/**
 * @param cursor the last page's end and her inputs from the first page. "Would rent" needs no
 *   keeping, as it is fixed before an item goes live; her never-send list applies at once.
 */
export async function forYou(context, member, { cursor, limit }) {
  const { catalog, taste: currentTaste } = await catalogAndTaste(context, member);
  const taste = { ...currentTaste, ...cursor?.inputs };
  const wanted = { limit: limit + 1, after: cursor?.after, accepts: sendableTo(member) };
  const ranked = hasFitProfile(taste)
    ? catalog.ranking.best(taste, wanted)
    : newestArrivals(catalog, taste, wanted);

  const page = ranked.slice(0, limit);
  const { styleTags, sizes, favoriteCategories } = taste;
  const next = ranked.length > limit && {
    inputs: { styleTags, sizes, favoriteCategories },
    after: { score: page.at(-1).score, liveOrder: page.at(-1).liveOrder },
  };
  return { items: page.map((candidate) => withReasons(candidate, taste)), next };
}

export async function itemFor(context, member, itemId) {
  const { catalog, taste } = await catalogAndTaste(context, member);
  const candidate = scored(catalog.item(itemId), taste);
  return {
    ...withReasons(candidate, taste),
    terms: candidate.terms,
    neverSend: neverSendMatches(candidate.item, member.neverSend).length > 0,
  };
}

/** Her best pieces that are in stock in her size. */
export function bestInHerSize({ catalog, taste }, member, { limit, category, exceptIds }) {
  const isSendable = sendableTo(member);
  const accepts = (item) =>
    !exceptIds.includes(item.id) &&
    stockedSizesFor(item, member.sizes).length > 0 &&
    isSendable(item);
  return catalog.ranking.best(taste, { limit, category, accepts }).map(({ item }) => item);
}

/** Pieces of the same category in her size, ranked as if her style were this item's. */
export async function similarItems(context, member, itemId) {
  const { catalog, taste } = await catalogAndTaste(context, member);
  const { category, styleTags } = catalog.item(itemId);
  return bestInHerSize({ catalog, taste: { ...taste, styleTags } }, member, {
    limit: SIMILAR_COUNT,
    category,
    exceptIds: [itemId],
  });
}

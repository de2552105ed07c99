import { scoreOf, styleTerm } from '@clothing-rental/rules/score';
import { eachNewestFirst } from './bitSets.js';

const EITHER = [1, 0];
const YES_OR_NO_TERMS = EITHER.flatMap((size) =>
  EITHER.flatMap((favorite) => EITHER.map((wouldRent) => ({ size, favorite, wouldRent }))),
);

function isAhead(score, liveOrder, other) {
  return score > other.score || (score === other.score && liveOrder > other.liveOrder);
}

/** The best `limit` candidates seen so far that come after the `after` mark. */
class Leaders {
  list = [];

  constructor(limit, after) {
    this.limit = limit;
    this.after = after;
  }

  hasRoomFor(score, liveOrder) {
    return this.list.length < this.limit || isAhead(score, liveOrder, this.list[this.limit - 1]);
  }

  offer(score, liveOrder) {
    if (!this.hasRoomFor(score, liveOrder)) return;
    const candidate = { score, liveOrder };
    if (this.after && !isAhead(this.after.score, this.after.liveOrder, candidate)) return;
    let place = Math.min(this.list.length, this.limit - 1);
    while (place > 0 && isAhead(score, liveOrder, this.list[place - 1])) {
      this.list[place] = this.list[place - 1];
      place -= 1;
    }
    this.list[place] = candidate;
  }
}

/** Set number N holds those of `among` that have at least that many of the member's tags. */
function sharingAtLeast(live, among, memberTags) {
  const sharing = [among];
  for (const tag of memberTags) {
    const tagged = live.withAny('styleTag', [tag]);
    const sharingMore = sharing.at(-1).new_intersection(tagged);
    for (let count = sharing.length - 1; count > 0; count -= 1) {
      sharing[count].union(sharing[count - 1].new_intersection(tagged));
    }
    if (!sharingMore.isEmpty()) sharing.push(sharingMore);
  }
  return sharing;
}

/** Every combination of the terms other than the rating, with the best score that it allows. */
function groupsFor(memberTags, mostShared) {
  const groups = [];
  for (let shared = 0; shared <= mostShared; shared += 1) {
    const style = styleTerm(memberTags.slice(0, shared), memberTags);
    for (const { size, favorite, wouldRent } of YES_OR_NO_TERMS) {
      const terms = { style, size, rating: 1, favorite, wouldRent };
      groups.push({ shared, terms, bestScore: scoreOf(terms) });
    }
  }
  return groups.sort((first, second) => second.bestScore - first.bestScore);
}

/** Returns a function that gives the indexes of one group. */
function groupFinder(live, sharing, taste) {
  const earning = Object.entries({
    size: live.stockedFor(taste.sizes),
    favorite: live.withAny('category', taste.favoriteCategories),
    wouldRent: live.withIds(taste.wouldRentIds),
  });
  return ({ shared, terms }) => {
    const indexes = sharing[shared].clone();
    if (shared + 1 < sharing.length) indexes.difference(sharing[shared + 1]);
    for (const [term, earners] of earning) {
      if (terms[term]) indexes.intersection(earners);
      else indexes.difference(earners);
    }
    return indexes;
  };
}

/**
 * The exact best items by score, without scoring them all. Items fall into a few groups within
 * which only the rating differs, and a group whose best score cannot make the page is not opened.
 * @param among the indexes to choose from
 * @param after the `score` and `liveOrder` of the last item of the page before
 */
export function bestItems(live, among, taste, { limit, after }) {
  const leaders = new Leaders(limit, after);
  const sharing = sharingAtLeast(live, among, taste.styleTags);
  const indexesOf = groupFinder(live, sharing, taste);
  for (const group of groupsFor(taste.styleTags, sharing.length - 1)) {
    const { terms, bestScore } = group;
    if (!leaders.hasRoomFor(bestScore, Infinity)) break;
    eachNewestFirst(indexesOf(group), (index) => {
      terms.rating = live.ratingAt(index);
      leaders.offer(scoreOf(terms), index);
      return leaders.hasRoomFor(bestScore, index);
    });
  }
  return leaders.list.map(({ liveOrder }) => live.at(liveOrder));
}

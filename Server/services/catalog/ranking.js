import { ratingTerm, scoreOf, scoreTerms, styleTerm } from '@clothing-rental/rules/score';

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
    return this.list.length < this.limit || isAhead(score, liveOrder, this.list.at(-1));
  }

  offer(candidate) {
    const { score, liveOrder } = candidate;
    if (this.after && !isAhead(this.after.score, this.after.liveOrder, candidate)) return;
    let place = this.list.length;
    while (place > 0 && isAhead(score, liveOrder, this.list[place - 1])) place -= 1;
    this.list.splice(place, 0, candidate);
    if (this.list.length > this.limit) this.list.pop();
  }
}

/** Items of one category with the same style tags: their style and favorite terms are equal. */
class Shelf {
  #items = new Set();
  #sorted = null;

  constructor({ category, styleTags }) {
    this.category = category;
    this.styleTags = styleTags;
  }

  add(item) {
    this.#items.add(item);
    this.#sorted = null;
  }

  remove(item) {
    if (this.#items.delete(item)) this.#sorted = null;
  }

  bestRatedFirst() {
    this.#sorted ??= [...this.#items].sort(
      (first, second) =>
        ratingTerm(second) - ratingTerm(first) || second.liveOrder - first.liveOrder,
    );
    return this.#sorted;
  }
}

/**
 * The exact best items by score, without scoring them all: along a shelf the best possible score
 * only falls, so the walk stops at the first item that could not make the page.
 */
export class Ranking {
  #shelves = new Map();
  #itemsById = new Map();

  add(item) {
    if (!item.sizes.some(({ stock }) => stock > 0)) return;
    this.#shelfOf(item).add(item);
    this.#itemsById.set(item.id, item);
  }

  remove(item) {
    this.#shelfOf(item).remove(item);
    this.#itemsById.delete(item.id);
  }

  /**
   * @param after the `score` and `liveOrder` of the last item of the page before
   * @param category keeps to one category
   * @returns candidates of `item`, `terms`, `score` and `liveOrder`, best first
   */
  best(taste, { limit, after, category, accepts }) {
    const leaders = new Leaders(limit, after);
    const consider = (item) => {
      const terms = scoreTerms(item, taste);
      const score = scoreOf(terms);
      if (leaders.hasRoomFor(score, item.liveOrder) && accepts(item)) {
        leaders.offer({ item, terms, score, liveOrder: item.liveOrder });
      }
    };
    const isWanted = (itemOrShelf) => !category || itemOrShelf.category === category;

    // Her "would rent" items are few, and are the only ones that can beat their shelf's bound.
    for (const itemId of taste.wouldRentIds) {
      const item = this.#itemsById.get(itemId);
      if (item && isWanted(item)) consider(item);
    }

    for (const { shelf, bound } of this.#mostPromisingFirst(taste, isWanted)) {
      for (const item of shelf.bestRatedFirst()) {
        bound.rating = ratingTerm(item);
        if (!leaders.hasRoomFor(scoreOf(bound), item.liveOrder)) break;
        if (!taste.wouldRentIds.has(item.id)) consider(item);
      }
    }
    return leaders.list;
  }

  // Visiting likely winners first fills the page early, which cuts the later walks short.
  #mostPromisingFirst(taste, isWanted) {
    const groups = new Map();
    for (const shelf of this.#shelves.values()) {
      if (!isWanted(shelf)) continue;
      const bound = {
        style: styleTerm(shelf.styleTags, taste.styleTags),
        size: Number(taste.sizes !== null),
        rating: 0,
        favorite: Number(taste.favoriteCategories.includes(shelf.category)),
        wouldRent: 0,
      };
      const promise = scoreOf(bound);
      if (!groups.has(promise)) groups.set(promise, []);
      groups.get(promise).push({ shelf, bound });
    }
    const promises = [...groups.keys()].sort((first, second) => second - first);
    return promises.flatMap((promise) => groups.get(promise));
  }

  #shelfOf(item) {
    const key = [item.category, ...item.styleTags.toSorted()].join();
    if (!this.#shelves.has(key)) this.#shelves.set(key, new Shelf(item));
    return this.#shelves.get(key);
  }
}

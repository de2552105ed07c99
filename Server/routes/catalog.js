import { CATEGORIES, STYLE_TAGS } from '@clothing-rental/rules/catalog';
import { searchFiltersSchema, searchSchema } from '@clothing-rental/rules/schemas/catalog';
import { SIZES } from '@clothing-rental/rules/sizes';
import { z } from 'zod';
import { described } from '../middleware/described.js';
import { BAD_CURSOR, pageQuery, queryFlag } from '../middleware/input.js';
import { browse } from '../services/catalog/browse.js';
import { forYou, itemFor, similarItems } from '../services/catalog/recommendations.js';
import { clearSearches, listSearches, rememberSearch } from '../services/catalog/searchHistory.js';
import * as records from './records.js';

const rankingPlace = z.object({
  inputs: z.object({
    styleTags: z.array(z.enum(STYLE_TAGS)).max(STYLE_TAGS.length),
    sizes: z.partialRecord(z.enum(['top', 'bottom', 'dress']), z.enum(SIZES)).nullable(),
    favoriteCategories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length),
  }),
  after: z.object({ score: z.number(), liveOrder: z.int() }),
});

const rankingCursor = z.string(BAD_CURSOR).transform((cursor, parsing) => {
  try {
    return rankingPlace.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    parsing.addIssue(BAD_CURSOR);
  }
});

const forYouQuery = pageQuery.extend({ cursor: rankingCursor.optional() });

const browseQuery = pageQuery.extend({
  ...searchFiltersSchema.shape,
  q: searchSchema.shape.query,
  inMySize: queryFlag.optional(),
  remember: queryFlag.default(true),
});

const { count, flag, item, pageOf, plus, serial, text, time } = records;
const words = z.array(text);
const scored = { score: z.number(), reasons: words };
const search = z.object({ id: serial, query: text, filters: z.object({}), createdAt: time });
const facets = { categories: words, brands: words, colors: words, occasions: words, sizes: words };

const RANKED = pageOf('items', plus(item, scored));
const FOUND = { ...pageOf('items', plus(item, { neverSend: flag })), total: count };
const ITEM = {
  item: plus(item, { ...scored, terms: z.record(text, z.number()), neverSend: flag }),
};

export function catalogRoutes(api, context) {
  api.get(
    '/items/for-you',
    described('Rank the catalog for the member', { query: forYouQuery, reply: RANKED }),
    async ({ member, input }, response) => {
      const { items, next } = await forYou(context, member, input);
      const nextCursor = next ? Buffer.from(JSON.stringify(next)).toString('base64url') : null;
      response.json({ items, nextCursor });
    },
  );

  api.get(
    '/items',
    described('Browse and search the catalog', { query: browseQuery, reply: FOUND }),
    async ({ member, input }, response) => {
      const { q: query, cursor, limit, remember, ...filters } = input;
      const [page] = await Promise.all([
        browse(context, member, { query, filters }, { cursor, limit }),
        remember && !cursor && rememberSearch(context, member.id, { query, filters }),
      ]);
      response.json(page);
    },
  );

  api.get(
    '/items/vocabulary',
    described('List the words that filters can take', { reply: { vocabulary: z.object(facets) } }),
    async (_request, response) => {
      const catalog = await context.catalog.refresh();
      response.json({ vocabulary: catalog.search.vocabulary() });
    },
  );

  api.get(
    '/items/:itemId',
    described('Read an item', { reply: ITEM }),
    async ({ member, params }, response) => {
      response.json({ item: await itemFor(context, member, params.itemId) });
    },
  );

  api.get(
    '/items/:itemId/similar',
    described('List similar items in the member’s size', { reply: records.ITEMS }),
    async ({ member, params }, response) => {
      const items = await similarItems(context, member, params.itemId);
      response.json({ items, nextCursor: null });
    },
  );

  api.get(
    '/search-history',
    described('List recent searches', { query: pageQuery, reply: pageOf('searches', search) }),
    async ({ member, input }, response) => {
      response.json(await listSearches(context, member.id, input));
    },
  );

  api.post(
    '/search-history',
    described('Remember a search', { body: searchSchema }),
    async ({ member, input }, response) => {
      await rememberSearch(context, member.id, input);
      response.json({});
    },
  );

  api.delete('/search-history', described('Clear the searches'), async ({ member }, response) => {
    await clearSearches(context, member.id);
    response.json({});
  });
}

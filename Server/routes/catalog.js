import { CATEGORIES, STYLE_TAGS } from '@clothing-rental/rules/catalog';
import {
  previewRatingSchema,
  searchFiltersSchema,
  searchSchema,
} from '@clothing-rental/rules/schemas/catalog';
import { SIZES } from '@clothing-rental/rules/sizes';
import { z } from 'zod';
import { membersOnly, signedIn } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { BAD_CURSOR, pageQuery, queryFlag } from '../middleware/input.js';
import { browse, BROWSE_COLUMNS } from '../services/catalog/browse.js';
import {
  addFavorites,
  favoriteIds,
  listFavorites,
  removeFavorite,
} from '../services/catalog/favorites.js';
import { findItem } from '../services/catalog/memory/snapshot.js';
import { listRated, listUnrated, ratePreview } from '../services/catalog/previews.js';
import {
  forYou,
  itemFor,
  similarItems,
  TASTE_COLUMNS,
} from '../services/catalog/recommendations.js';
import { clearSearches, listSearches, rememberSearch } from '../services/catalog/searchHistory.js';
import { itemIdOf } from './ids.js';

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

/** These do their own signing in, so they are added ahead of the router's. */
export function itemRoutes(api, context) {
  const withProfile = signedIn(context, BROWSE_COLUMNS);
  const withTaste = signedIn(context, TASTE_COLUMNS);

  api.get(
    '/items/for-you',
    withTaste,
    described('Rank the catalog for her', { query: forYouQuery }),
    async (request, response) => {
      const { items, next } = await forYou(context, request.member, request.input);
      const nextCursor = next ? Buffer.from(JSON.stringify(next)).toString('base64url') : null;
      response.json({ items, nextCursor });
    },
  );

  api.get(
    '/items',
    withProfile,
    described('Browse and search the catalog', { query: browseQuery }),
    async (request, response) => {
      const { q: query, cursor, limit, remember, ...filters } = request.input;
      const [page] = await Promise.all([
        browse(context, request.member, { query, filters }, { cursor, limit }),
        remember && !cursor && rememberSearch(context, request.member.id, { query, filters }),
      ]);
      response.json(page);
    },
  );

  api.get(
    '/items/vocabulary',
    withProfile,
    described('List the words that filters can take'),
    async (_request, response) => {
      const { search } = await context.catalog.refresh();
      response.json({ vocabulary: search.vocabulary() });
    },
  );

  api.get('/items/:itemId', withTaste, described('Read an item'), async (request, response) => {
    response.json({ item: await itemFor(context, request.member, itemIdOf(request)) });
  });

  api.get(
    '/items/:itemId/similar',
    withTaste,
    described('List similar items in her size'),
    async (request, response) => {
      const items = await similarItems(context, request.member, itemIdOf(request));
      response.json({ items, nextCursor: null });
    },
  );
}

function searchHistoryRoutes(api, context) {
  api.get(
    '/search-history',
    described('List her searches', { query: pageQuery }),
    async (request, response) => {
      response.json(await listSearches(context, request.member.id, request.input));
    },
  );

  api.post(
    '/search-history',
    described('Remember a search', { body: searchSchema }),
    async (request, response) => {
      await rememberSearch(context, request.member.id, request.input);
      response.json({});
    },
  );

  api.delete('/search-history', described('Clear her searches'), async (request, response) => {
    await clearSearches(context, request.member.id);
    response.json({});
  });
}

function favoriteRoutes(api, context) {
  const favoritesOf = (request) => listFavorites(context, request.member.id, request.input);

  api.get(
    '/favorites',
    described('List her favorites', { query: pageQuery }),
    async (request, response) => {
      response.json(await favoritesOf(request));
    },
  );

  api.get(
    '/favorites/ids',
    described('List the ids of all her favorites'),
    async (request, response) => {
      response.json({ itemIds: await favoriteIds(context, request.member.id) });
    },
  );

  api.put(
    '/favorites/:itemId',
    described('Add a favorite', { query: pageQuery }),
    async (request, response) => {
      const item = await findItem(context, itemIdOf(request));
      await addFavorites(context, request.member.id, [item.id]);
      response.json(await favoritesOf(request));
    },
  );

  api.delete(
    '/favorites/:itemId',
    described('Remove a favorite', { query: pageQuery }),
    async (request, response) => {
      await removeFavorite(context, request.member.id, itemIdOf(request));
      response.json(await favoritesOf(request));
    },
  );
}

function previewRoutes(api, context) {
  api.get(
    '/previews',
    described('List the previews that she has not rated', { query: pageQuery }),
    async (request, response) => {
      response.json(await listUnrated(context, request.member.id, request.input));
    },
  );

  api.get(
    '/preview-ratings',
    described('List her preview ratings', { query: pageQuery }),
    async (request, response) => {
      response.json(await listRated(context, request.member.id, request.input));
    },
  );

  api.put(
    '/preview-ratings/:itemId',
    membersOnly,
    described('Rate a preview', { body: previewRatingSchema }),
    async (request, response) => {
      const rating = await ratePreview(
        context,
        request.member.id,
        itemIdOf(request),
        request.input,
      );
      response.json({ rating });
    },
  );
}

export function catalogRoutes(api, context) {
  for (const addRoutes of [searchHistoryRoutes, favoriteRoutes, previewRoutes]) {
    addRoutes(api, context);
  }
}

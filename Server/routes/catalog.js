import { CATEGORIES, STYLE_TAGS } from '@clothing-rental/rules/catalog';
import {
  previewRatingSchema,
  searchFiltersSchema,
  searchSchema,
} from '@clothing-rental/rules/schemas/catalog';
import { SIZES } from '@clothing-rental/rules/sizes';
import { z } from 'zod';
import { membersOnly, signedIn } from '../middleware/access.js';
import { BAD_CURSOR, bodyOf, idOf, pageQuery, queryFlag, queryOf } from '../middleware/input.js';
import { browse, BROWSE_COLUMNS } from '../services/catalog/browse.js';
import {
  addFavorites,
  favoriteIds,
  listFavorites,
  removeFavorite,
} from '../services/catalog/favorites.js';
import { listRated, listUnrated, ratePreview } from '../services/catalog/previews.js';
import {
  forYou,
  itemFor,
  similarItems,
  TASTE_COLUMNS,
} from '../services/catalog/recommendations.js';
import { clearSearches, listSearches, rememberSearch } from '../services/catalog/searchHistory.js';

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

const itemIdOf = (request) => idOf(request, 'itemId', 'piece');

/** These do their own signing in, so they are added ahead of the router's. */
export function itemRoutes(api, context) {
  const withProfile = signedIn(context, BROWSE_COLUMNS);
  const withTaste = signedIn(context, TASTE_COLUMNS);

  api.get('/items/for-you', withTaste, async (request, response) => {
    const { items, next } = await forYou(context, request.member, queryOf(request, forYouQuery));
    const nextCursor = next ? Buffer.from(JSON.stringify(next)).toString('base64url') : null;
    response.json({ items, nextCursor });
  });

  api.get('/items', withProfile, async (request, response) => {
    const { q: query, cursor, limit, remember, ...filters } = queryOf(request, browseQuery);
    const [page] = await Promise.all([
      browse(context, request.member, { query, filters }, { cursor, limit }),
      remember && !cursor && rememberSearch(context, request.member.id, { query, filters }),
    ]);
    response.json(page);
  });

  api.get('/items/vocabulary', withProfile, async (_request, response) => {
    const { search } = await context.catalog.refresh();
    response.json({ vocabulary: search.vocabulary() });
  });

  api.get('/items/:itemId', withTaste, async (request, response) => {
    response.json({ item: await itemFor(context, request.member, itemIdOf(request)) });
  });

  api.get('/items/:itemId/similar', withTaste, async (request, response) => {
    const items = await similarItems(context, request.member, itemIdOf(request));
    response.json({ items, nextCursor: null });
  });
}

function searchHistoryRoutes(api, context) {
  api.get('/search-history', async (request, response) => {
    response.json(await listSearches(context, request.member.id, queryOf(request, pageQuery)));
  });

  api.post('/search-history', async (request, response) => {
    await rememberSearch(context, request.member.id, bodyOf(request, searchSchema));
    response.json({});
  });

  api.delete('/search-history', async (request, response) => {
    await clearSearches(context, request.member.id);
    response.json({});
  });
}

function favoriteRoutes(api, context) {
  const favoritesOf = (request) =>
    listFavorites(context, request.member.id, queryOf(request, pageQuery));

  api.get('/favorites', async (request, response) => {
    response.json(await favoritesOf(request));
  });

  api.get('/favorites/ids', async (request, response) => {
    response.json({ itemIds: await favoriteIds(context, request.member.id) });
  });

  api.put('/favorites/:itemId', async (request, response) => {
    const item = (await context.catalog.refresh()).item(itemIdOf(request));
    await addFavorites(context, request.member.id, [item.id]);
    response.json(await favoritesOf(request));
  });

  api.delete('/favorites/:itemId', async (request, response) => {
    await removeFavorite(context, request.member.id, itemIdOf(request));
    response.json(await favoritesOf(request));
  });
}

function previewRoutes(api, context) {
  api.get('/previews', async (request, response) => {
    response.json(await listUnrated(context, request.member.id, queryOf(request, pageQuery)));
  });

  api.get('/preview-ratings', async (request, response) => {
    response.json(await listRated(context, request.member.id, queryOf(request, pageQuery)));
  });

  api.put('/preview-ratings/:itemId', membersOnly, async (request, response) => {
    const given = bodyOf(request, previewRatingSchema);
    const rating = await ratePreview(context, request.member.id, itemIdOf(request), given);
    response.json({ rating });
  });
}

export function catalogRoutes(api, context) {
  for (const addRoutes of [searchHistoryRoutes, favoriteRoutes, previewRoutes]) {
    addRoutes(api, context);
  }
}

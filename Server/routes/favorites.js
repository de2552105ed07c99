import { z } from 'zod';
import { described } from '../middleware/described.js';
import { pageQuery } from '../middleware/input.js';
import {
  addFavorites,
  favoriteIds,
  listFavorites,
  removeFavorite,
} from '../services/catalog/favorites.js';
import { findItem } from '../services/catalog/memory/snapshot.js';
import * as records from './records.js';

const FAVORITES = { query: pageQuery, reply: records.ITEMS };

export function favoriteRoutes(api, context) {
  async function replyWithFavorites({ member, input }, response) {
    response.json(await listFavorites(context, member.id, input));
  }

  api.get('/favorites', described('List the favorites', FAVORITES), replyWithFavorites);

  api.get(
    '/favorites/ids',
    described('List the ids of all favorites', { reply: { itemIds: z.array(records.id) } }),
    async ({ member }, response) => {
      response.json({ itemIds: await favoriteIds(context, member.id) });
    },
  );

  api.put(
    '/favorites/:itemId',
    described('Add a favorite', FAVORITES),
    async (request, response) => {
      const item = await findItem(context, request.params.itemId);
      await addFavorites(context, request.member.id, [item.id]);
      await replyWithFavorites(request, response);
    },
  );

  api.delete(
    '/favorites/:itemId',
    described('Remove a favorite', FAVORITES),
    async (request, response) => {
      await removeFavorite(context, request.member.id, request.params.itemId);
      await replyWithFavorites(request, response);
    },
  );
}

import { aboutItem, PAGE, paged, plain } from './common.js';

const FILTERS = {
  category: 'dress',
  size: 'M',
  brand: 'Sample House',
  occasion: 'work',
  color: 'navy',
  inMySize: true,
};

const aboutFavorite = (scene) => ({ ...aboutItem(scene), query: PAGE });

export const CATALOG_REQUESTS = {
  async 'GET /items/for-you'({ her }) {
    const { nextCursor } = await her.get('/items/for-you?limit=1');
    return { query: { limit: 24, cursor: nextCursor } };
  },

  async 'GET /items'({ her }) {
    const { nextCursor } = await her.get('/items?q=sample&limit=1&remember=false');
    return { query: { ...FILTERS, q: 'sample', remember: true, limit: 24, cursor: nextCursor } };
  },

  'GET /items/vocabulary': plain,
  'GET /items/:itemId': aboutItem,
  'GET /items/:itemId/similar': aboutItem,

  'GET /search-history': paged,
  'POST /search-history': () => ({ body: { query: 'silk', filters: FILTERS } }),

  async 'DELETE /search-history'({ newOwner }) {
    const by = await newOwner(null);
    await by.post('/search-history', { query: 'silk' });
    return { by };
  },

  'GET /favorites': paged,
  'GET /favorites/ids': plain,
  'PUT /favorites/:itemId': aboutFavorite,

  async 'DELETE /favorites/:itemId'(scene) {
    await scene.her.put(`/favorites/${scene.item.id}`);
    return aboutFavorite(scene);
  },

  'GET /previews': paged,
  'GET /preview-ratings': paged,
  'PUT /preview-ratings/:itemId': ({ preview }) => ({
    params: { itemId: preview.id },
    body: { stars: 5, wouldRent: true },
  }),
};

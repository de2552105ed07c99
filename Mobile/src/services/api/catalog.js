import { http, pagesOf } from './client';

export const catalogApi = {
  forYou: pagesOf('/items/for-you'),
  // Results update while typing; only the final search is saved to history.
  search: ({ query, filters }) => pagesOf('/items', { q: query, ...filters, remember: false }),
  item: (itemId) => http.get(`/items/${itemId}`).then((reply) => reply.item),
  similar: (itemId) => http.get(`/items/${itemId}/similar`).then((reply) => reply.items),
  vocabulary: () => http.get('/items/vocabulary').then((reply) => reply.vocabulary),

  recentSearches: () =>
    http.get('/search-history', { params: { limit: 12 } }).then((reply) => reply.searches),
  rememberSearch: (search) => http.post('/search-history', search),
  clearSearches: () => http.delete('/search-history'),

  favorites: pagesOf('/favorites'),
  favoriteIds: () => http.get('/favorites/ids').then((reply) => reply.itemIds),

  previews: pagesOf('/previews'),
  ratedPreviews: pagesOf('/preview-ratings'),
  ratePreview: (itemId, rating) => http.put(`/preview-ratings/${itemId}`, rating),
};

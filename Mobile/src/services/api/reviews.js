import { http, pagesOf } from './client';

export const reviewsApi = {
  list: (itemId) => pagesOf(`/items/${itemId}/reviews`),
  own: (itemId) => http.get(`/items/${itemId}/reviews/mine`),
  save: (itemId, review) => http.post(`/items/${itemId}/reviews`, review),
  remove: (itemId) => http.delete(`/items/${itemId}/reviews/mine`),
  report: (reviewId) => http.post(`/reviews/${reviewId}/reports`),
  unreviewedItems: pagesOf('/members/me/unreviewed-items', { limit: 3 }),
};

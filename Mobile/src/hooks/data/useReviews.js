import { reviewsApi } from '../../services/api/reviews';
import { usePages, useRecord } from './useServerData';

export function useReviews(itemId) {
  return usePages(['reviews', itemId], reviewsApi.list(itemId), 'reviews');
}

/** Her `review` of an item, or null; and the `sizeRented`, once she may write one. */
export function useHerReview(itemId) {
  return useRecord(['reviews', itemId, 'hers'], () => reviewsApi.hers(itemId));
}

export function useUnreviewedItems() {
  return usePages(['unreviewedItems'], reviewsApi.unreviewedItems, 'items');
}

import { useQuery } from '@tanstack/react-query';
import { reviewsApi } from '../../services/api/reviews';
import { usePages, useRecord } from './useServerData';

export function useReviews(itemId) {
  return usePages(['reviews', itemId], reviewsApi.list(itemId), 'reviews');
}

/** Her `review` of an item, or null; and the `sizeRented`, once she may write one. */
export function useHerReview(itemId) {
  return useRecord(['reviews', itemId, 'hers'], () => reviewsApi.hers(itemId));
}

/** The same, fetched afresh for each visit, as an earlier copy would put her old words in the form. */
export function useReviewToEdit(itemId) {
  return useQuery({
    queryKey: ['reviewToEdit', itemId],
    queryFn: () => reviewsApi.hers(itemId),
    gcTime: 0,
    staleTime: Infinity,
  });
}

export function useUnreviewedItems() {
  return usePages(['unreviewedItems'], reviewsApi.unreviewedItems, 'items');
}

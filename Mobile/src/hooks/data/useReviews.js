import { useQuery } from '@tanstack/react-query';
import { reviewsApi } from '../../services/api/reviews';
import * as queryKeys from '../../services/queryKeys';
import { usePages, useRecord } from './useServerData';

export function useReviews(itemId) {
  return usePages(queryKeys.reviews(itemId), reviewsApi.list(itemId), 'reviews');
}

/** The member's `review` of an item, or null; and the `sizeRented`, once she may write one. */
export function useOwnReview(itemId) {
  return useRecord(queryKeys.ownReview(itemId), () => reviewsApi.own(itemId));
}

/**
 * The same, fetched afresh for each visit, as an earlier copy would put outdated text in the form.
 */
export function useReviewToEdit(itemId) {
  return useQuery({
    queryKey: queryKeys.reviewToEdit(itemId),
    queryFn: () => reviewsApi.own(itemId),
    gcTime: 0,
    staleTime: Infinity,
  });
}

export function useUnreviewedItems() {
  return usePages(queryKeys.unreviewedItems(), reviewsApi.unreviewedItems, 'items');
}

import { allPages } from '../shipping/helpers.js';

export const forYou = (her, limit = 100) => allPages(her, `/items/for-you?limit=${limit}`);

export function rate(her, item, stars, wouldRent = false) {
  return her.put(`/preview-ratings/${item.id}`, { stars, wouldRent });
}

/** Stores a review without the rental that its route asks for. */
export function storeReview(world, her, item, stars) {
  return world.context.db.rows(
    `insert into reviews (member_id, item_id, fit, size_worn, text, stars, created_at)
     values ($1, $2, 'true', 'M', 'A sample review.', $3, now())`,
    [her.id, item.id, stars],
  );
}

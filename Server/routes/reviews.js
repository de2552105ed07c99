import { reviewSchema } from '@clothing-rental/rules/schemas/reviews';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { pageQuery } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { findItem } from '../services/catalog/memory/snapshot.js';
import { deleteReview, reportReview } from '../services/moderation/reviews.js';
import {
  listReviews,
  listUnreviewed,
  readOwnReview,
  saveReview,
} from '../services/reviews/reviews.js';
import { itemIdOf, reviewIdOf } from './ids.js';

export function reviewRoutes(api, context) {
  api.get(
    '/items/:itemId/reviews',
    described('List an item’s reviews, with a count for each fit', { query: pageQuery }),
    async (request, response) => {
      const item = await findItem(context, itemIdOf(request));
      response.json(await listReviews(context, request.member, item.id, request.input));
    },
  );

  api.post(
    '/items/:itemId/reviews',
    membersOnly,
    rateLimit(context, 'posts'),
    described('Write or replace her review', { body: reviewSchema, status: 201 }),
    (request, response) =>
      replyOnce(context, request, response, {
        commit: (context) =>
          saveReview(context, request.member.id, itemIdOf(request), request.input),
        present: (review) => ({ review }),
      }),
  );

  api.get(
    '/items/:itemId/reviews/mine',
    membersOnly,
    described('Read her review, and the size that she rented'),
    async (request, response) => {
      response.json(await readOwnReview(context, request.member.id, itemIdOf(request)));
    },
  );

  api.delete(
    '/items/:itemId/reviews/mine',
    membersOnly,
    described('Delete her review'),
    async (request, response) => {
      await deleteReview(context, request.member.id, itemIdOf(request));
      response.json({});
    },
  );

  api.post(
    '/reviews/:reviewId/reports',
    membersOnly,
    described('Report a review'),
    async (request, response) => {
      await reportReview(context, request.member, reviewIdOf(request));
      response.json({});
    },
  );

  api.get(
    '/members/me/unreviewed-items',
    membersOnly,
    described('List the items that await her review', { query: pageQuery }),
    async ({ member, input }, response) => {
      response.json(await listUnreviewed(context, member.id, input));
    },
  );
}

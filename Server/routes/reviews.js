import { reviewSchema } from '@clothing-rental/rules/schemas/reviews';
import { z } from 'zod';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { pageQuery } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { findItem } from '../services/catalog/memory/snapshot.js';
import { deleteReview, reportReview } from '../services/moderation/reviews.js';
import {
  listReviews,
  listUnreviewed,
  readOwnReview,
  saveReview,
} from '../services/reviews/reviews.js';
import * as records from './records.js';

const { count, fit, ITEMS, pageOf, review, size } = records;
const REVIEWS = { ...pageOf('reviews', review), fitCounts: z.record(fit, count) };
const OWN_REVIEW = { review: review.nullable(), sizeRented: size.nullable() };

export function reviewRoutes(api, context) {
  api.get(
    '/items/:itemId/reviews',
    described('List an item’s reviews, and count each fit', { query: pageQuery, reply: REVIEWS }),
    async ({ member, params, input }, response) => {
      const item = await findItem(context, params.itemId);
      response.json(await listReviews(context, member, item.id, input));
    },
  );

  api.post(
    '/items/:itemId/reviews',
    rateLimit(context, 'posts'),
    described('Write or replace the member’s review', {
      roles: MEMBERS,
      body: reviewSchema,
      idempotent: true,
      status: 201,
      reply: { review },
    }),
    (request, response) => {
      const { member, params, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => saveReview(context, member.id, params.itemId, input),
        present: (saved) => ({ review: saved }),
      });
    },
  );

  api.get(
    '/items/:itemId/reviews/mine',
    described('Read the member’s review and size rented', { roles: MEMBERS, reply: OWN_REVIEW }),
    async ({ member, params }, response) => {
      response.json(await readOwnReview(context, member.id, params.itemId));
    },
  );

  api.delete(
    '/items/:itemId/reviews/mine',
    described('Delete the member’s review', { roles: MEMBERS }),
    async ({ member, params }, response) => {
      await deleteReview(context, member.id, params.itemId);
      response.json({});
    },
  );

  api.post(
    '/reviews/:reviewId/reports',
    described('Report a review', { roles: MEMBERS }),
    async ({ member, params }, response) => {
      await reportReview(context, member, params.reviewId);
      response.json({});
    },
  );

  api.get(
    '/members/me/unreviewed-items',
    described('List what awaits a review', { roles: MEMBERS, query: pageQuery, reply: ITEMS }),
    async ({ member, input }, response) => {
      response.json(await listUnreviewed(context, member.id, input));
    },
  );
}

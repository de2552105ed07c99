import { moderationSchema } from '@clothing-rental/rules/schemas/feed';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { listReportedComments, moderateComment } from '../../services/moderation/comments.js';
import { listReported, moderateLook } from '../../services/moderation/looks.js';
import { listReportedReviews, moderateReview } from '../../services/moderation/reviews.js';
import { commentIdOf, lookIdOf, reviewIdOf } from '../ids.js';

export function moderationRoutes(api, context) {
  api.get(
    '/staff/looks',
    described('List the Looks that reports have hidden', { query: pageQuery }),
    async ({ input }, response) => {
      response.json(await listReported(context, input));
    },
  );

  api.patch(
    '/staff/looks/:lookId',
    described('Restore or remove a Look', { body: moderationSchema }),
    async (request, response) => {
      await moderateLook(context, lookIdOf(request), request.input.status);
      response.json({});
    },
  );

  api.get(
    '/staff/comments',
    described('List the reported comments', { query: pageQuery }),
    async ({ input }, response) => {
      response.json(await listReportedComments(context, input));
    },
  );

  api.patch(
    '/staff/comments/:commentId',
    described('Keep or remove a comment', { body: moderationSchema }),
    async (request, response) => {
      await moderateComment(context, commentIdOf(request), request.input.status);
      response.json({});
    },
  );

  api.get(
    '/staff/reviews',
    described('List the reported reviews', { query: pageQuery }),
    async ({ input }, response) => {
      response.json(await listReportedReviews(context, input));
    },
  );

  api.patch(
    '/staff/reviews/:reviewId',
    described('Keep or remove a review', { body: moderationSchema }),
    async (request, response) => {
      await moderateReview(context, reviewIdOf(request), request.input.status);
      response.json({});
    },
  );
}

import { moderationSchema } from '@clothing-rental/rules/schemas/feed';
import { z } from 'zod';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { OPS } from '../../services/accounts/roles.js';
import { listReportedComments, moderateComment } from '../../services/moderation/comments.js';
import { listReported, moderateLook } from '../../services/moderation/looks.js';
import { listReportedReviews, moderateReview } from '../../services/moderation/reviews.js';
import * as records from '../records.js';

const { count, item, pageOf, plus } = records;
const reportedLook = plus(records.look, { reportCount: count });
const reportedComment = plus(records.reportedComment, { isHiddenByAuthor: z.boolean() });
const reportedReview = plus(records.review, {
  item,
  reportCount: count,
  reportedTexts: z.array(z.string()),
});

const DECISION = { roles: OPS, body: moderationSchema };

function queueOf(name, record) {
  return { roles: OPS, query: pageQuery, reply: { ...pageOf(name, record), total: count } };
}

export function moderationRoutes(api, context) {
  const listBy = (list) => async (request, response) => {
    response.json(await list(context, request.input));
  };
  const decideBy = (moderate, idName) => async (request, response) => {
    await moderate(context, request.params[idName], request.input.status);
    response.json({});
  };

  api.get(
    '/staff/looks',
    described('List the Looks that reports have hidden', queueOf('looks', reportedLook)),
    listBy(listReported),
  );

  api.patch(
    '/staff/looks/:lookId',
    described('Restore or remove a Look', DECISION),
    decideBy(moderateLook, 'lookId'),
  );

  api.get(
    '/staff/comments',
    described('List the reported comments', queueOf('comments', reportedComment)),
    listBy(listReportedComments),
  );

  api.patch(
    '/staff/comments/:commentId',
    described('Keep or remove a comment', DECISION),
    decideBy(moderateComment, 'commentId'),
  );

  api.get(
    '/staff/reviews',
    described('List the reported reviews', queueOf('reviews', reportedReview)),
    listBy(listReportedReviews),
  );

  api.patch(
    '/staff/reviews/:reviewId',
    described('Keep or remove a review', DECISION),
    decideBy(moderateReview, 'reviewId'),
  );
}

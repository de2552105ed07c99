import { commentSchema } from '@clothing-rental/rules/schemas/feed';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { pageQuery } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { listComments, postComment } from '../services/feed/comments.js';
import { deleteComment, reportComment } from '../services/moderation/comments.js';
import * as records from './records.js';

const COMMENTS = records.pageOf('comments', records.comment);

export function commentRoutes(api, context) {
  api.get(
    '/looks/:lookId/comments',
    described('List a Look’s comments, oldest first', { query: pageQuery, reply: COMMENTS }),
    async ({ member, params, input }, response) => {
      response.json(await listComments(context, member, params.lookId, input));
    },
  );

  api.post(
    '/looks/:lookId/comments',
    rateLimit(context, 'posts'),
    described('Comment on a Look', {
      roles: MEMBERS,
      body: commentSchema,
      idempotent: true,
      status: 201,
      reply: { comment: records.comment },
    }),
    (request, response) => {
      const { member, params, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => postComment(context, member, params.lookId, input),
        present: (comment) => ({ comment }),
      });
    },
  );

  api.delete(
    '/looks/:lookId/comments/:commentId',
    described('Delete a comment, as its writer, its Look’s author or ops'),
    async ({ member, params }, response) => {
      await deleteComment(context, member, params.lookId, params.commentId);
      response.json({});
    },
  );

  api.post(
    '/looks/:lookId/comments/:commentId/reports',
    described('Report a comment', { roles: MEMBERS }),
    async ({ member, params }, response) => {
      await reportComment(context, member, params.lookId, params.commentId);
      response.json({});
    },
  );
}

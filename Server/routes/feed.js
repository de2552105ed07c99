import { commentSchema, lookSchema } from '@clothing-rental/rules/schemas/feed';
import { id, oneOf } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { BAD_CURSOR, pageQuery, queryFlag } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { block, listBlocked, unblock } from '../services/feed/blocks.js';
import { listComments, postComment } from '../services/feed/comments.js';
import { like, unlike } from '../services/feed/likes.js';
import { listNewest, readLook } from '../services/feed/looks.js';
import { deleteLook, listRentedItems, postLook } from '../services/feed/posting.js';
import { listTrending, RANKED_LIMIT } from '../services/feed/trending.js';
import { deleteComment, reportComment } from '../services/moderation/comments.js';
import { reportLook } from '../services/moderation/looks.js';
import { commentIdOf, lookIdOf, memberIdOf } from './ids.js';

const SORTS = { newest: listNewest, trending: listTrending };

const looksQuery = pageQuery.extend({
  sort: oneOf('sort', Object.keys(SORTS)).default('newest'),
  cursor: z
    .string(BAD_CURSOR)
    .regex(new RegExp(`^\\d{1,15}(\\.\\d{1,15}){0,${RANKED_LIMIT}}$`), BAD_CURSOR)
    .transform((cursor) => cursor.split('.'))
    .optional(),
  mySize: queryFlag.optional(),
  itemId: id.optional(),
  authorId: id.optional(),
});

function lookRoutes(api, context, postingLimit) {
  api.get(
    '/looks',
    described('List Looks', { query: looksQuery }),
    async ({ member, input }, response) => {
      response.json(await SORTS[input.sort](context, member, input));
    },
  );

  api.get('/looks/:lookId', described('Read a Look'), async (request, response) => {
    response.json({ look: await readLook(context, request.member, lookIdOf(request)) });
  });

  api.post(
    '/looks',
    membersOnly,
    postingLimit,
    described('Post a Look', { body: lookSchema, status: 201 }),
    async (request, response) => {
      const { member, input } = request;
      await replyOnce(context, request, response, {
        commit: (context) => postLook(context, member, input),
        present: async (lookId) => ({ look: await readLook(context, member, lookId) }),
      });
      if (input.askFeedback) context.jobs.wake('broadcasts');
    },
  );

  api.delete('/looks/:lookId', described('Delete her own Look'), async (request, response) => {
    await deleteLook(context, request.member.id, lookIdOf(request));
    response.json({});
  });

  api.get(
    '/members/me/rented-items',
    described('List the items that she may tag', { query: pageQuery }),
    async ({ member, input }, response) => {
      response.json(await listRentedItems(context, member.id, input));
    },
  );
}

function reactionRoutes(api, context) {
  const reactBy = (react) => async (request, response) => {
    await react(context, request.member, lookIdOf(request));
    response.json({});
  };

  api.put('/looks/:lookId/like', membersOnly, described('Like a Look'), reactBy(like));
  api.delete('/looks/:lookId/like', membersOnly, described('Take a like back'), reactBy(unlike));
  api.post('/looks/:lookId/reports', membersOnly, described('Report a Look'), reactBy(reportLook));
}

function commentRoutes(api, context, postingLimit) {
  api.get(
    '/looks/:lookId/comments',
    described('List a Look’s comments, oldest first', { query: pageQuery }),
    async (request, response) => {
      response.json(await listComments(context, request.member, lookIdOf(request), request.input));
    },
  );

  api.post(
    '/looks/:lookId/comments',
    membersOnly,
    postingLimit,
    described('Comment on a Look', { body: commentSchema, status: 201 }),
    (request, response) =>
      replyOnce(context, request, response, {
        commit: (context) => postComment(context, request.member, lookIdOf(request), request.input),
        present: (comment) => ({ comment }),
      }),
  );

  api.delete(
    '/looks/:lookId/comments/:commentId',
    described('Delete a comment, as its writer, its Look’s author or ops'),
    async (request, response) => {
      await deleteComment(context, request.member, lookIdOf(request), commentIdOf(request));
      response.json({});
    },
  );

  api.post(
    '/looks/:lookId/comments/:commentId/reports',
    membersOnly,
    described('Report a comment'),
    async (request, response) => {
      await reportComment(context, request.member, lookIdOf(request), commentIdOf(request));
      response.json({});
    },
  );
}

function blockRoutes(api, context) {
  api.get(
    '/blocks',
    described('List the members whom she has blocked', { query: pageQuery }),
    async ({ member, input }, response) => {
      response.json(await listBlocked(context, member.id, input));
    },
  );

  api.put(
    '/blocks/:memberId',
    membersOnly,
    described('Block a member'),
    async (request, response) => {
      await block(context, request.member.id, memberIdOf(request));
      response.json({});
    },
  );

  api.delete('/blocks/:memberId', described('Unblock a member'), async (request, response) => {
    await unblock(context, request.member.id, memberIdOf(request));
    response.json({});
  });
}

export function feedRoutes(api, context) {
  const postingLimit = rateLimit(context, 'posts');
  lookRoutes(api, context, postingLimit);
  reactionRoutes(api, context);
  commentRoutes(api, context, postingLimit);
  blockRoutes(api, context);
}

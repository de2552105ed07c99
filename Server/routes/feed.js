import { commentSchema, lookSchema } from '@clothing-rental/rules/schemas/feed';
import { id, oneOf } from '@clothing-rental/rules/schemas/fields';
import { membersOnly } from '../middleware/access.js';
import { replyOnce } from '../middleware/idempotency.js';
import { bodyOf, idOf, pageQuery, queryFlag, queryOf, serialNumber } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { block, listBlocked, unblock } from '../services/feed/blocks.js';
import { deleteComment, listComments, postComment } from '../services/feed/comments.js';
import { listLooks, readLook } from '../services/feed/looks.js';
import { deleteLook, listRentedItems, postLook } from '../services/feed/posting.js';

const looksQuery = pageQuery.extend({
  sort: oneOf('sort', ['newest']).optional(),
  mySize: queryFlag.optional(),
  itemId: id.optional(),
});

const lookIdOf = (request) => idOf(request, 'lookId', 'Look');

function lookRoutes(api, context, postingLimit) {
  api.get('/looks', async (request, response) => {
    response.json(await listLooks(context, request.member, queryOf(request, looksQuery)));
  });

  api.get('/looks/:lookId', async (request, response) => {
    response.json({ look: await readLook(context, request.member, lookIdOf(request)) });
  });

  api.post('/looks', postingLimit, async (request, response) => {
    const input = bodyOf(request, lookSchema);
    await replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => postLook(inside, request.member, input),
      present: async (lookId) => ({ look: await readLook(context, request.member, lookId) }),
    });
    if (input.askFeedback) context.jobs.wake('broadcasts');
  });

  api.delete('/looks/:lookId', async (request, response) => {
    await deleteLook(context, request.member.id, lookIdOf(request));
    response.json({});
  });

  api.get('/members/me/rented-items', async (request, response) => {
    response.json(await listRentedItems(context, request.member.id, queryOf(request, pageQuery)));
  });
}

function commentRoutes(api, context, postingLimit) {
  api.get('/looks/:lookId/comments', async (request, response) => {
    const page = queryOf(request, pageQuery);
    response.json(await listComments(context, request.member, lookIdOf(request), page));
  });

  api.post('/looks/:lookId/comments', postingLimit, (request, response) => {
    const input = bodyOf(request, commentSchema);
    return replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => postComment(inside, request.member, lookIdOf(request), input),
      present: (comment) => ({ comment }),
    });
  });

  api.delete('/looks/:lookId/comments/:commentId', async (request, response) => {
    const commentId = idOf(request, 'commentId', 'comment', serialNumber);
    await deleteComment(context, request.member.id, lookIdOf(request), commentId);
    response.json({});
  });
}

function blockRoutes(api, context) {
  api.get('/blocks', async (request, response) => {
    response.json(await listBlocked(context, request.member.id, queryOf(request, pageQuery)));
  });

  api.put('/blocks/:memberId', membersOnly, async (request, response) => {
    await block(context, request.member.id, idOf(request, 'memberId', 'member'));
    response.json({});
  });

  api.delete('/blocks/:memberId', async (request, response) => {
    await unblock(context, request.member.id, idOf(request, 'memberId', 'member'));
    response.json({});
  });
}

export function feedRoutes(api, context) {
  const postingLimit = rateLimit(context, 'posts');
  lookRoutes(api, context, postingLimit);
  commentRoutes(api, context, postingLimit);
  blockRoutes(api, context);
}

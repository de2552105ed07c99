import { lookSchema } from '@clothing-rental/rules/schemas/feed';
import { id, oneOf } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { BAD_CURSOR, pageQuery, queryFlag } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { like, unlike } from '../services/feed/likes.js';
import { listNewest, readLook } from '../services/feed/looks.js';
import { deleteLook, listRentedItems, postLook } from '../services/feed/posting.js';
import { listTrending, RANKED_LIMIT } from '../services/feed/trending.js';
import { reportLook } from '../services/moderation/looks.js';
import * as records from './records.js';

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

const look = records.plus(records.look, { isLiked: records.flag });
const POST = { roles: MEMBERS, idempotent: true, status: 201 };

export function feedRoutes(api, context) {
  api.get(
    '/looks',
    described('List Looks', { query: looksQuery, reply: records.pageOf('looks', look) }),
    async ({ member, input }, response) => {
      response.json(await SORTS[input.sort](context, member, input));
    },
  );

  api.get(
    '/looks/:lookId',
    described('Read a Look', { reply: { look } }),
    async ({ member, params }, response) => {
      response.json({ look: await readLook(context, member, params.lookId) });
    },
  );

  api.post(
    '/looks',
    rateLimit(context, 'posts'),
    described('Post a Look', { ...POST, body: lookSchema, reply: { look } }),
    async (request, response) => {
      const { member, input } = request;
      await replyOnce(context, request, response, {
        commit: (context) => postLook(context, member, input),
        present: async (lookId) => ({ look: await readLook(context, member, lookId) }),
      });
      if (input.askFeedback) context.jobs.wake('broadcasts');
    },
  );

  api.get(
    '/members/me/rented-items',
    described('List the items that a Look may tag', { query: pageQuery, reply: records.ITEMS }),
    async ({ member, input }, response) => {
      response.json(await listRentedItems(context, member.id, input));
    },
  );

  const doToLook = (action) => async (request, response) => {
    await action(context, request.member, request.params.lookId);
    response.json({});
  };
  const byMember = (summary) => described(summary, { roles: MEMBERS });

  api.delete('/looks/:lookId', described('Delete a Look, as its author'), doToLook(deleteLook));
  api.put('/looks/:lookId/like', byMember('Like a Look'), doToLook(like));
  api.delete('/looks/:lookId/like', byMember('Take a like back'), doToLook(unlike));
  api.post('/looks/:lookId/reports', byMember('Report a Look'), doToLook(reportLook));
}

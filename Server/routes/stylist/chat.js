import { messageSchema } from '@clothing-rental/rules/schemas/chat';
import { described } from '../../middleware/described.js';
import { replyOnce } from '../../middleware/idempotency.js';
import { pageQuery } from '../../middleware/input.js';
import { rateLimit } from '../../middleware/rateLimits.js';
import { MEMBERS, MEMBERS_AND_STYLISTS } from '../../services/accounts/roles.js';
import { listMessages, readMessage, sendMessage } from '../../services/stylist/chat.js';
import { listPicks } from '../../services/stylist/picks.js';
import * as records from '../records.js';

const roles = MEMBERS_AND_STYLISTS;
const MESSAGES = records.pageOf('messages', records.message);

export function chatRoutes(api, context) {
  api.get(
    '/chat/:threadId/messages',
    described('List a chat’s latest messages', { roles, query: pageQuery, reply: MESSAGES }),
    async ({ member, params, input }, response) => {
      response.json(await listMessages(context, member, params.threadId, input));
    },
  );

  api.post(
    '/chat/:threadId/messages',
    rateLimit(context, 'messages'),
    described('Send a message', {
      roles,
      body: messageSchema,
      idempotent: true,
      status: 201,
      reply: { message: records.message },
    }),
    (request, response) => {
      const { member, params, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => sendMessage(context, member, params.threadId, input),
        present: async (messageId) => ({ message: await readMessage(context, messageId) }),
      });
    },
  );

  api.get(
    '/picks',
    described('List the stylists’ picks', { roles: MEMBERS, reply: records.ITEMS }),
    async ({ member }, response) => {
      response.json({ items: await listPicks(context, member), nextCursor: null });
    },
  );
}

import { messageSchema } from '@clothing-rental/rules/schemas/chat';
import { membersOnly } from '../../middleware/access.js';
import { described } from '../../middleware/described.js';
import { replyOnce } from '../../middleware/idempotency.js';
import { idOf, pageQuery } from '../../middleware/input.js';
import { rateLimit } from '../../middleware/rateLimits.js';
import { listMessages, readMessage, sendMessage } from '../../services/stylist/chat.js';
import { listPicks } from '../../services/stylist/picks.js';

const roles = ['member', 'stylist'];

const threadIdOf = (request) => idOf(request, 'threadId', 'chat');

export function chatRoutes(api, context) {
  api.get(
    '/chat/:threadId/messages',
    described('List a chat’s latest messages', { query: pageQuery, roles }),
    async (request, response) => {
      response.json(
        await listMessages(context, request.member, threadIdOf(request), request.input),
      );
    },
  );

  api.post(
    '/chat/:threadId/messages',
    rateLimit(context, 'messages'),
    described('Send a message', { body: messageSchema, status: 201, roles }),
    (request, response) =>
      replyOnce(context, request, response, {
        commit: (context) =>
          sendMessage(context, request.member, threadIdOf(request), request.input),
        present: async (messageId) => ({ message: await readMessage(context, messageId) }),
      }),
  );

  api.get(
    '/picks',
    membersOnly,
    described('List her stylist’s picks'),
    async ({ member }, response) => {
      response.json({ items: await listPicks(context, member), nextCursor: null });
    },
  );
}

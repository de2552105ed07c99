import { announcementSchema } from '@clothing-rental/rules/schemas/feed';
import { described } from '../../middleware/described.js';
import { replyOnce } from '../../middleware/idempotency.js';
import { pageQuery, queryFlag, searchPageQuery } from '../../middleware/input.js';
import { listCharges } from '../../services/billing/ledger.js';
import { readSubscription } from '../../services/billing/subscriptions.js';
import { queueBroadcast } from '../../services/notifications/broadcasts.js';
import { listMembers, memberSummary } from '../../services/support/directory.js';
import { memberIdOf } from '../ids.js';

const membersQuery = searchPageQuery.extend({ overdue: queryFlag.optional() });

export function staffMemberRoutes(api, context) {
  api.get(
    '/staff/members',
    described('List and search members', { query: membersQuery }),
    async (request, response) => {
      response.json(await listMembers(context, request.input));
    },
  );

  api.get(
    '/staff/members/:memberId',
    described('Read a member’s account and subscription'),
    async (request, response) => {
      response.json({
        member: await memberSummary(context, memberIdOf(request)),
        subscription: await readSubscription(context, memberIdOf(request)),
      });
    },
  );

  api.get(
    '/staff/members/:memberId/charges',
    described('List a member’s charges', { query: pageQuery }),
    async (request, response) => {
      response.json(await listCharges(context, memberIdOf(request), request.input));
    },
  );

  api.post(
    '/staff/announcements',
    described('Send an announcement', { body: announcementSchema, status: 201 }),
    async (request, response) => {
      const { input } = request;
      await replyOnce(context, request, response, {
        commit: (context) => queueBroadcast(context, input),
        present: () => ({ announcement: input }),
      });
      context.jobs.wake('broadcasts');
    },
  );
}

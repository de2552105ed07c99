import { announcementSchema } from '@clothing-rental/rules/schemas/feed';
import { z } from 'zod';
import { described } from '../../middleware/described.js';
import { replyOnce } from '../../middleware/idempotency.js';
import { pageQuery, queryFlag, searchPageQuery } from '../../middleware/input.js';
import { OPS } from '../../services/accounts/roles.js';
import { listCharges } from '../../services/billing/ledger.js';
import { readSubscription } from '../../services/billing/subscriptions.js';
import { queueBroadcast } from '../../services/notifications/broadcasts.js';
import { listMembers, memberSummary } from '../../services/support/directory.js';
import * as records from '../records.js';

const membersQuery = searchPageQuery.extend({ overdue: queryFlag.optional() });

const { pageOf, text } = records;
const SUMMARIES = pageOf('members', records.memberSummary);
const ACCOUNT = { member: records.memberSummary, subscription: records.subscription.nullable() };
const CHARGES = pageOf('charges', records.charge);

export function staffMemberRoutes(api, context) {
  api.get(
    '/staff/members',
    described('List and search members', { roles: OPS, query: membersQuery, reply: SUMMARIES }),
    async ({ input }, response) => response.json(await listMembers(context, input)),
  );

  api.get(
    '/staff/members/:memberId',
    described('Read a member’s account and subscription', { roles: OPS, reply: ACCOUNT }),
    async ({ params }, response) => {
      response.json({
        member: await memberSummary(context, params.memberId),
        subscription: await readSubscription(context, params.memberId),
      });
    },
  );

  api.get(
    '/staff/members/:memberId/charges',
    described('List a member’s charges', { roles: OPS, query: pageQuery, reply: CHARGES }),
    async ({ params, input }, response) => {
      response.json(await listCharges(context, params.memberId, input));
    },
  );

  api.post(
    '/staff/announcements',
    described('Send an announcement', {
      roles: OPS,
      body: announcementSchema,
      idempotent: true,
      status: 201,
      reply: { announcement: z.object({ kind: text, title: text, body: text }) },
    }),
    async (request, response) => {
      await replyOnce(context, request, response, {
        commit: (context) => queueBroadcast(context, request.input),
        present: () => ({ announcement: request.input }),
      });
      context.jobs.wake('broadcasts');
    },
  );
}

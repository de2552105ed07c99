import { announcementSchema } from '@clothing-rental/rules/schemas/feed';
import { replyOnce } from '../../middleware/idempotency.js';
import {
  bodyOf,
  idOf,
  pageQuery,
  queryFlag,
  queryOf,
  searchPageQuery,
} from '../../middleware/input.js';
import { listMembers, memberSummary } from '../../services/accounts/directory.js';
import { listCharges } from '../../services/billing/ledger.js';
import { readSubscription } from '../../services/billing/subscriptions.js';
import { queueBroadcast } from '../../services/notifications/broadcasts.js';

const membersQuery = searchPageQuery.extend({ overdue: queryFlag.optional() });

const memberIdOf = (request) => idOf(request, 'memberId', 'member');

export function staffMemberRoutes(staff, context) {
  staff.get('/members', async (request, response) => {
    response.json(await listMembers(context, queryOf(request, membersQuery)));
  });

  staff.get('/members/:memberId', async (request, response) => {
    response.json({
      member: await memberSummary(context, memberIdOf(request)),
      subscription: await readSubscription(context, memberIdOf(request)),
    });
  });

  staff.get('/members/:memberId/charges', async (request, response) => {
    response.json(await listCharges(context, memberIdOf(request), queryOf(request, pageQuery)));
  });

  staff.post('/announcements', async (request, response) => {
    const input = bodyOf(request, announcementSchema);
    await replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => queueBroadcast(inside, input),
      present: () => ({ announcement: input }),
    });
    context.jobs.wake('broadcasts');
  });
}

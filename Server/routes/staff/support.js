import { emailSchema } from '@clothing-rental/rules/schemas/account';
import { z } from 'zod';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { liftSignInLimits } from '../../middleware/rateLimits.js';
import { listAccountEvents } from '../../services/accounts/accountEvents.js';
import { OPS } from '../../services/accounts/roles.js';
import { readSubscription } from '../../services/billing/subscriptions.js';
import { memberSummary } from '../../services/support/directory.js';
import {
  cancelPlan,
  correctEmail,
  issueResetCode,
  keepPlan,
} from '../../services/support/memberHelp.js';
import * as records from '../records.js';

const { pageOf, text, time } = records;
const SUMMARY = { member: records.memberSummary };
const RESET_CODE = { resetCode: z.object({ email: text, code: text, expiresAt: time }) };
const EVENTS = pageOf('events', records.accountEvent);
const PLAN_CHANGE = { roles: OPS, reply: { subscription: records.subscription } };

/** For a member who is locked out. */
export function supportRoutes(api, context) {
  const changePlanBy = (change) => async (request, response) => {
    await change(context, request.member, request.params.memberId);
    response.json({ subscription: await readSubscription(context, request.params.memberId) });
  };

  api.put(
    '/staff/members/:memberId/email',
    described('Correct a member’s email', { roles: OPS, body: emailSchema, reply: SUMMARY }),
    async ({ member, params, input }, response) => {
      await correctEmail(context, member, params.memberId, input.email);
      response.json({ member: await memberSummary(context, params.memberId) });
    },
  );

  api.post(
    '/staff/members/:memberId/reset-code',
    described('Issue a password reset code', { roles: OPS, status: 201, reply: RESET_CODE }),
    async ({ member, params }, response) => {
      const resetCode = await issueResetCode(context, member, params.memberId);
      await liftSignInLimits(context, resetCode.email);
      response.json({ resetCode });
    },
  );

  api.delete(
    '/staff/members/:memberId/subscription',
    described('Cancel a member’s plan', PLAN_CHANGE),
    changePlanBy(cancelPlan),
  );

  api.post(
    '/staff/members/:memberId/subscription/resume',
    described('Take back a member’s pending cancellation', PLAN_CHANGE),
    changePlanBy(keepPlan),
  );

  api.get(
    '/staff/members/:memberId/events',
    described('List staff’s changes to an account', {
      roles: OPS,
      query: pageQuery,
      reply: EVENTS,
    }),
    async ({ params, input }, response) => {
      response.json(await listAccountEvents(context, params.memberId, input));
    },
  );
}

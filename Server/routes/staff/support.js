import { emailSchema } from '@clothing-rental/rules/schemas/account';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { liftSignInLimits } from '../../middleware/rateLimits.js';
import { listAccountEvents } from '../../services/accounts/accountEvents.js';
import { readSubscription } from '../../services/billing/subscriptions.js';
import { memberSummary } from '../../services/support/directory.js';
import {
  cancelPlan,
  correctEmail,
  issueResetCode,
  keepPlan,
} from '../../services/support/memberHelp.js';
import { memberIdOf } from '../ids.js';

/** For a member who is locked out. */
export function supportRoutes(api, context) {
  const changePlanBy = (change) => async (request, response) => {
    await change(context, request.member, memberIdOf(request));
    response.json({ subscription: await readSubscription(context, memberIdOf(request)) });
  };

  api.put(
    '/staff/members/:memberId/email',
    described('Correct a member’s email', { body: emailSchema }),
    async (request, response) => {
      await correctEmail(context, request.member, memberIdOf(request), request.input.email);
      response.json({ member: await memberSummary(context, memberIdOf(request)) });
    },
  );

  api.post(
    '/staff/members/:memberId/reset-code',
    described('Issue a code with which a member resets her password', { status: 201 }),
    async (request, response) => {
      const resetCode = await issueResetCode(context, request.member, memberIdOf(request));
      await liftSignInLimits(context, resetCode.email);
      response.json({ resetCode });
    },
  );

  api.delete(
    '/staff/members/:memberId/subscription',
    described('Cancel a member’s plan'),
    changePlanBy(cancelPlan),
  );

  api.post(
    '/staff/members/:memberId/subscription/resume',
    described('Take back a member’s pending cancellation'),
    changePlanBy(keepPlan),
  );

  api.get(
    '/staff/members/:memberId/events',
    described('List what staff have done to an account', { query: pageQuery }),
    async (request, response) => {
      response.json(await listAccountEvents(context, memberIdOf(request), request.input));
    },
  );
}

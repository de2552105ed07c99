import * as decisions from '@clothing-rental/rules/billing/decisions';
import {
  acceptedAmountSchema,
  paymentMethodSchema,
  planChoiceSchema,
} from '@clothing-rental/rules/schemas/billing';
import { membersOnly } from '../middleware/access.js';
import { replyOnce } from '../middleware/idempotency.js';
import { bodyOf, pageQuery, queryOf } from '../middleware/input.js';
import { updateMember } from '../services/accounts/members.js';
import { collectOrRefuse } from '../services/billing/collect.js';
import { listCharges } from '../services/billing/ledger.js';
import { bringUpToDate } from '../services/billing/renewals.js';
import { listPlans } from '../services/billing/subscriptionRecord.js';
import { beginPlanChange, quotePlan, readSubscription } from '../services/billing/subscriptions.js';

export function planRoutes(api, context) {
  api.get('/plans', async (_request, response) => {
    response.json({ plans: await listPlans(context) });
  });
}

export function billingRoutes(api, context) {
  const shown = async ({ member }) => ({
    subscription: await readSubscription(context, member.id),
  });

  function carryOut(decide, schema = acceptedAmountSchema, status = 200) {
    return async (request, response) => {
      const input = bodyOf(request, schema);
      const decideForInput = (account) => decide(account, input.planId, input.when);
      await bringUpToDate(context, request.member.id);
      await replyOnce(context, request, response, {
        input,
        status,
        commit: (inside) =>
          beginPlanChange(inside, request.member.id, decideForInput, input.expectedAmount),
        async present(chargeId) {
          if (chargeId) await collectOrRefuse(context, chargeId);
          return shown(request);
        },
      });
    };
  }

  api.get('/subscription', async (request, response) => {
    response.json(await shown(request));
  });

  api.get('/subscription/quote', async (request, response) => {
    const choice = queryOf(request, planChoiceSchema);
    await bringUpToDate(context, request.member.id);
    response.json({ quote: await quotePlan(context, request.member.id, choice) });
  });

  api.post('/subscription', membersOnly, carryOut(decisions.subscribe, planChoiceSchema, 201));
  api.patch('/subscription', carryOut(decisions.changePlan, planChoiceSchema));
  api.delete('/subscription', carryOut(decisions.cancel));
  api.post('/subscription/pause', carryOut(decisions.pause));
  api.post('/subscription/resume', carryOut(decisions.resume));
  api.post('/subscription/pay', carryOut(decisions.payOverdue));

  api.put('/payment-method', async (request, response) => {
    const paymentMethod = bodyOf(request, paymentMethodSchema);
    await updateMember(context, request.member.id, paymentMethod);
    response.json({ paymentMethod });
  });

  api.get('/charges', async (request, response) => {
    response.json(await listCharges(context, request.member.id, queryOf(request, pageQuery)));
  });
}

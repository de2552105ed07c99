import * as decisions from '@clothing-rental/rules/billing/decisions';
import {
  acceptedAmountSchema,
  paymentMethodSchema,
  planChoiceSchema,
} from '@clothing-rental/rules/schemas/billing';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { pageQuery } from '../middleware/input.js';
import { collectOrRefuse } from '../services/billing/collect.js';
import { listCharges } from '../services/billing/ledger.js';
import { bringUpToDate } from '../services/billing/renewals.js';
import { listPlans } from '../services/billing/subscriptionRecord.js';
import { beginPlanChange, quotePlan, readSubscription } from '../services/billing/subscriptions.js';
import { chooseTestCard } from '../services/billing/testCards.js';

const quoteQuery = planChoiceSchema.omit({ expectedAmount: true });

export function planRoutes(api, context) {
  api.get('/plans', described('List the plans', { isPublic: true }), async (_request, response) => {
    response.json({ plans: await listPlans(context), nextCursor: null });
  });
}

export function billingRoutes(api, context) {
  const shown = async ({ member }) => ({
    subscription: await readSubscription(context, member.id),
  });

  function carryOut(decide) {
    return async (request, response) => {
      const { input } = request;
      const decideForInput = (account) => decide(account, input.planId, input.when);
      await bringUpToDate(context, request.member.id);
      await replyOnce(context, request, response, {
        commit: (context) =>
          beginPlanChange(context, request.member.id, decideForInput, input.expectedAmount),
        async present(chargeId) {
          if (chargeId) await collectOrRefuse(context, chargeId);
          return shown(request);
        },
      });
    };
  }

  api.get('/subscription', described('Read her subscription'), async (request, response) => {
    response.json(await shown(request));
  });

  api.get(
    '/subscription/quote',
    described('Quote a plan', { query: quoteQuery }),
    async (request, response) => {
      await bringUpToDate(context, request.member.id);
      response.json({ quote: await quotePlan(context, request.member.id, request.input) });
    },
  );

  api.post(
    '/subscription',
    membersOnly,
    described('Subscribe', { body: planChoiceSchema, status: 201 }),
    carryOut(decisions.subscribe),
  );

  api.patch(
    '/subscription',
    described('Change her plan', { body: planChoiceSchema }),
    carryOut(decisions.changePlan),
  );

  const atPrice = { body: acceptedAmountSchema };
  api.delete('/subscription', described('Cancel her plan', atPrice), carryOut(decisions.cancel));
  api.post('/subscription/pause', described('Pause her plan', atPrice), carryOut(decisions.pause));
  api.post(
    '/subscription/resume',
    described('Resume her plan, or undo a pending pause or cancellation', atPrice),
    carryOut(decisions.resume),
  );
  api.post(
    '/subscription/pay',
    described('Pay an overdue renewal', atPrice),
    carryOut(decisions.payOverdue),
  );

  api.put(
    '/payment-method',
    described('Choose her test card', { body: paymentMethodSchema }),
    async (request, response) => {
      const paymentMethod = request.input;
      await chooseTestCard(context, request.member.id, paymentMethod.testCard);
      response.json({ paymentMethod });
    },
  );

  api.get(
    '/charges',
    described('List her charges, newest first', { query: pageQuery }),
    async (request, response) => {
      response.json(await listCharges(context, request.member.id, request.input));
    },
  );
}

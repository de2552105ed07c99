import {
  cancel,
  changePlan,
  pause,
  payOverdue,
  resume,
  subscribe,
} from '@clothing-rental/rules/billing/decisions';
import {
  acceptedAmountSchema,
  paymentMethodSchema,
  planChoiceSchema,
} from '@clothing-rental/rules/schemas/billing';
import { z } from 'zod';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { pageQuery } from '../middleware/input.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { collectOrRefuse } from '../services/billing/collect.js';
import { listCharges } from '../services/billing/ledger.js';
import { bringUpToDate } from '../services/billing/renewals.js';
import { listPlans } from '../services/billing/subscriptionRecord.js';
import { beginPlanChange, quotePlan, readSubscription } from '../services/billing/subscriptions.js';
import { chooseTestCard } from '../services/billing/testCards.js';
import * as records from './records.js';

const quoteQuery = planChoiceSchema.omit({ expectedAmount: true });

const PLANS = records.pageOf('plans', records.plan);
const CHARGES = records.pageOf('charges', records.charge);
const PAYMENT_METHOD = { paymentMethod: z.object({ testCard: records.testCard }) };

const AT_PRICE = {
  body: acceptedAmountSchema,
  idempotent: true,
  reply: { subscription: records.subscription },
};
const TO_PLAN = { ...AT_PRICE, body: planChoiceSchema };

export function planRoutes(api, context) {
  api.get(
    '/plans',
    described('List the plans', { isPublic: true, reply: PLANS }),
    async (_request, response) => {
      response.json({ plans: await listPlans(context), nextCursor: null });
    },
  );
}

export function billingRoutes(api, context) {
  const shown = async ({ id }) => ({ subscription: await readSubscription(context, id) });

  const carryOut = (decide) => async (request, response) => {
    const { member, input } = request;
    const decideForInput = (account) => decide(account, input.planId, input.when);
    await bringUpToDate(context, member.id);
    await replyOnce(context, request, response, {
      commit: (context) =>
        beginPlanChange(context, member.id, decideForInput, input.expectedAmount),
      async present(chargeId) {
        if (chargeId) await collectOrRefuse(context, chargeId);
        return shown(member);
      },
    });
  };

  api.get(
    '/subscription',
    described('Read the subscription', {
      reply: { subscription: records.subscription.nullable() },
    }),
    async ({ member }, response) => response.json(await shown(member)),
  );

  api.get(
    '/subscription/quote',
    described('Quote a plan', { query: quoteQuery, reply: { quote: records.quote } }),
    async ({ member, input }, response) => {
      await bringUpToDate(context, member.id);
      response.json({ quote: await quotePlan(context, member.id, input) });
    },
  );

  api.post(
    '/subscription',
    described('Subscribe', { ...TO_PLAN, roles: MEMBERS, status: 201 }),
    carryOut(subscribe),
  );
  api.patch('/subscription', described('Change the plan', TO_PLAN), carryOut(changePlan));
  api.delete('/subscription', described('Cancel the plan', AT_PRICE), carryOut(cancel));
  api.post('/subscription/pause', described('Pause the plan', AT_PRICE), carryOut(pause));
  api.post(
    '/subscription/resume',
    described('Resume or keep the plan', AT_PRICE),
    carryOut(resume),
  );
  api.post(
    '/subscription/pay',
    described('Pay an overdue renewal', AT_PRICE),
    carryOut(payOverdue),
  );

  api.put(
    '/payment-method',
    described('Choose a test card', { body: paymentMethodSchema, reply: PAYMENT_METHOD }),
    async ({ member, input }, response) => {
      await chooseTestCard(context, member.id, input.testCard);
      response.json({ paymentMethod: input });
    },
  );

  api.get(
    '/charges',
    described('List the charges, newest first', { query: pageQuery, reply: CHARGES }),
    async ({ member, input }, response) => {
      response.json(await listCharges(context, member.id, input));
    },
  );
}

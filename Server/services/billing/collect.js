import { paymentFailure } from '@clothing-rental/rules/billing/paymentFailure';
import pMap, { pMapSkip } from 'p-map';
import { changeStandings } from '../standing/locks.js';
import { announceScheduledChanges } from './billingNotices.js';
import { saveSubscriptions } from './subscriptionRecord.js';

const ABANDONED_AFTER_MS = 60_000;
const GATEWAY_CALLS_AT_ONCE = 4;

function readCharges({ db }, chargeIds) {
  return db.rows(
    `select id, member_id, kind, amount, lines, status, failure, effect, created_at
     from charges where id = any((select $1)::uuid[])`,
    [chargeIds],
  );
}

/** Returns the ids of those charges that were still pending. */
async function recordOutcomes({ db }, answers) {
  const settled = await db.rows(
    `update charges set status = case when outcome = 'paid' then 'paid' else 'failed' end,
       failure = nullif(outcome, 'paid')
     from unnest($1::uuid[], $2::text[]) as given (charge_id, outcome)
     where id = charge_id and status = 'pending' returning id`,
    [answers.map(({ charge }) => charge.id), answers.map(({ outcome }) => outcome)],
  );
  return new Set(settled.map((charge) => charge.id));
}

/**
 * Writes the gateway's answers and their effects together. Whoever comes second changes nothing.
 * @param answers each a `charge` with its `outcome`, and no two of one member's
 */
function settle(context, answers) {
  const memberIds = answers.map(({ charge }) => charge.memberId);
  return changeStandings(context, memberIds, async (context, standings) => {
    const settledIds = await recordOutcomes(context, answers);
    const planChanges = [];
    for (const [index, { charge, outcome }] of answers.entries()) {
      if (!settledIds.has(charge.id)) continue;
      const isPaid = outcome === 'paid';
      await context.settleSteps[charge.kind]?.(context, charge, isPaid);
      const changes = isPaid ? charge.effect.changes : charge.effect.onFailure;
      if (!changes) continue;
      planChanges.push({ memberId: charge.memberId, standing: standings[index], changes, charge });
    }
    await saveSubscriptions(context, planChanges);
    // Only the clock's charges have `onFailure`. The member is there to see how her own turn out.
    const scheduled = planChanges.filter(({ charge }) => charge.effect.onFailure);
    await announceScheduledChanges(context, scheduled);
  });
}

/**
 * Safe to repeat, and never inside a transaction. The outcome is 'paid', 'declined' or 'timeout'.
 */
async function sendToGateway({ gateway }, charge) {
  const { id, memberId, amount, lines } = charge;
  const answer = await gateway.charge({ id, memberId, amount, description: lines[0].label });
  return { charge, outcome: answer ?? (await gateway.outcomeOf(id)) };
}

async function collect(context, chargeId) {
  const [charge] = await readCharges(context, [chargeId]);
  if (charge.status !== 'pending') return charge.failure ?? 'paid';
  const answer = await sendToGateway(context, charge);
  await settle(context, [answer]);
  return answer.outcome;
}

export async function collectOrRefuse(context, chargeId) {
  const outcome = await collect(context, chargeId);
  if (outcome !== 'paid') throw paymentFailure(outcome);
}

/** A charge opened by this time and still pending was left by a crash. */
export function abandonedBy(context) {
  return new Date(context.now() - ABANDONED_AFTER_MS);
}

/**
 * An abandoned charge is only asked about, never sent: the member has long stopped waiting for it,
 * and the period that it was priced for may be over.
 */
async function answerTo(context, charge) {
  if (charge.createdAt > abandonedBy(context)) return sendToGateway(context, charge);
  const outcome = await context.gateway.outcomeOf(charge.id);
  // A renewal that never reached the member's card has not failed. It stays due, and is opened
  // afresh.
  return { charge: outcome === 'timeout' ? { ...charge, effect: {} } : charge, outcome };
}

/**
 * Finishes charges of different members, and returns the ids of those whose charge is now settled.
 * @param onGatewayError hears why one stays pending; unless it throws, the others go on
 */
export async function finishCharges(context, chargeIds, onGatewayError) {
  const charges = await readCharges(context, chargeIds);
  const unanswered = new Set();
  const answers = await pMap(
    charges.filter((charge) => charge.status === 'pending'),
    (charge) =>
      answerTo(context, charge).catch((error) => {
        onGatewayError(error);
        unanswered.add(charge);
        return pMapSkip;
      }),
    { concurrency: GATEWAY_CALLS_AT_ONCE },
  );
  if (answers.length > 0) await settle(context, answers);
  return charges.filter((charge) => !unanswered.has(charge)).map((charge) => charge.memberId);
}

import { paymentFailure } from '@clothing-rental/rules/billing/paymentFailure';
import { settlePurchase } from '../shipping/purchases.js';
import { changeStanding } from '../shipping/standing.js';
import { announceScheduledChange } from './billingNotices.js';
import { saveSubscription } from './subscriptionRecord.js';

const ABANDONED_AFTER_MS = 60_000;

function readCharge({ db }, chargeId) {
  return db.one(
    `select c.id, c.member_id, c.kind, c.amount, c.status, c.failure, c.effect, c.created_at,
       m.test_card
     from charges c join members m on m.id = c.member_id where c.id = $1`,
    [chargeId],
  );
}

async function settlePlanCharge(context, charge, standing, isPaid) {
  const { changes, onFailure } = charge.effect;
  const applied = isPaid ? changes : onFailure;
  if (!applied) return;
  await saveSubscription(context, charge.memberId, standing.subscription, applied);
  // Only the clock's charges have `onFailure`. She is there to see how her own turn out.
  if (onFailure) await announceScheduledChange(context, standing, applied, charge);
}

/** Writes the gateway's answer and its effect together. Whoever comes second changes nothing. */
function settle(outside, charge, outcome) {
  return changeStanding(outside, charge.memberId, async (context, standing) => {
    const isPaid = outcome === 'paid';
    const settled = await context.db.one(
      `update charges set status = $2, failure = $3 where id = $1 and status = 'pending' returning id`,
      [charge.id, isPaid ? 'paid' : 'failed', isPaid ? null : outcome],
    );
    if (!settled) return;
    if (charge.kind === 'purchase') await settlePurchase(context, charge, isPaid);
    else await settlePlanCharge(context, charge, standing, isPaid);
  });
}

/**
 * Takes a charge to the gateway and settles it. Safe to repeat, and never inside a transaction.
 * Resolves to 'paid', 'declined' or 'timeout'.
 */
async function collect(context, chargeId) {
  const charge = await readCharge(context, chargeId);
  if (charge.status !== 'pending') return charge.failure ?? 'paid';
  const outcome =
    (await context.gateway.charge(charge)) ?? (await context.gateway.outcomeOf(charge.id));
  await settle(context, charge, outcome);
  return outcome;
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
 * Finishes a pending charge. An abandoned one is only asked about, never sent: she has long
 * stopped waiting for it, and the period that it was priced for may be over.
 */
export async function finishCharge(context, chargeId) {
  const charge = await readCharge(context, chargeId);
  if (charge.createdAt > abandonedBy(context)) return collect(context, chargeId);
  const outcome = await context.gateway.outcomeOf(chargeId);
  // A renewal that never reached her card has not failed. It stays due, and is opened afresh.
  const effect = outcome === 'timeout' ? {} : charge.effect;
  await settle(context, { ...charge, effect }, outcome);
  return outcome;
}

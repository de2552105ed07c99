import { paymentFailure } from '@clothing-rental/rules/billing/paymentFailure';
import { settlePurchase } from '../shipping/purchases.js';
import { changeStanding } from '../shipping/standing.js';
import { announceScheduledChange } from './billingNotices.js';
import { saveSubscription } from './subscriptionRecord.js';

function readCharge({ db }, chargeId) {
  return db.one(
    `select c.id, c.member_id, c.kind, c.amount, c.status, c.failure, c.effect, m.test_card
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
export async function collect(context, chargeId) {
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

/**
 * Settles a charge that a crash left pending. One that she made is only asked about, since she
 * has long stopped waiting for it; a renewal is still owed, so it is collected.
 */
export async function settleAbandoned(context, chargeId) {
  const charge = await readCharge(context, chargeId);
  if (charge.effect.onFailure) await collect(context, chargeId);
  else await settle(context, charge, await context.gateway.outcomeOf(chargeId));
}

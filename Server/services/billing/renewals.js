import { isDue, whenDue } from '@clothing-rental/rules/billing/decisions';
import { changeStanding } from '../shipping/standing.js';
import { announceScheduledChange } from './billingNotices.js';
import { abandonedBy, finishCharge } from './collect.js';
import { openCharge, pendingCharge } from './ledger.js';
import { listPlans, saveSubscription } from './subscriptionRecord.js';

const DUE_MEMBERS = `
  select member_id from subscriptions
  where ((status in ('trialing', 'active') and current_period_end <= $1)
    or (status = 'past_due' and next_retry_at <= $1))`;

/** Returns the id of a charge to finish, or null when nothing more is due. */
function beginWhatIsDue(outside, memberId) {
  return changeStanding(outside, memberId, async (context, standing) => {
    const { subscription } = standing;
    const account = { subscription, plans: await listPlans(context), now: context.now() };
    if (!isDue(account)) return null;
    const pending = await pendingCharge(context, memberId);
    if (pending) return pending.id;

    const { charge, ...effect } = whenDue(account, standing.piecesNotSentBack);
    if (charge) return openCharge(context, memberId, charge, effect);
    await saveSubscription(context, memberId, subscription, effect.changes);
    await announceScheduledChange(context, standing, effect.changes);
    return null;
  });
}

async function runWhatIsDue(context, memberId) {
  let chargeId = await beginWhatIsDue(context, memberId);
  while (chargeId) {
    await finishCharge(context, chargeId);
    chargeId = await beginWhatIsDue(context, memberId);
  }
}

/** Runs her renewal now if the job has not reached it, so she never acts on a lapsed period. */
export async function bringUpToDate(context, memberId) {
  const isBehind = await context.db.one(`${DUE_MEMBERS} and member_id = $2`, [
    context.now(),
    memberId,
  ]);
  if (isBehind) await runWhatIsDue(context, memberId);
}

export async function runDueBilling(context) {
  // One member's trouble must not stop everyone else's renewal.
  const logFailure = (error) => context.log.error({ error }, 'billing a member failed');

  const abandoned = await context.db.rows(
    `select id from charges where status = 'pending' and created_at <= $1`,
    [abandonedBy(context)],
  );
  for (const { id } of abandoned) await finishCharge(context, id).catch(logFailure);

  const due = await context.db.rows(DUE_MEMBERS, [context.now()]);
  for (const { memberId } of due) await runWhatIsDue(context, memberId).catch(logFailure);
}

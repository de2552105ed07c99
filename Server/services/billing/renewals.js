import { isDue, whenDue } from '@clothing-rental/rules/billing/decisions';
import { sharedLookup } from '../../database/lookups.js';
import { transaction } from '../../database/transaction.js';
import { DatabaseUnavailable } from '../../database/unavailable.js';
import { lockFreeStandings, lockStandings } from '../standing/locks.js';
import { announceScheduledChanges } from './billingNotices.js';
import { abandonedBy, finishCharges } from './collect.js';
import { openCharges, pendingCharges } from './ledger.js';
import { listPlans, saveSubscriptions } from './subscriptionRecord.js';

// A batch's members are locked together, so a larger one would keep them waiting longer.
const BATCH_SIZE = 50;

const DUE_MEMBERS = `
  select member_id from subscriptions
  where (status in ('trialing', 'active') and current_period_end <= $1)
    or (status = 'past_due' and next_retry_at <= $1)`;

const lookUpDates = sharedLookup(
  'uuid',
  'select status, current_period_end, next_retry_at from subscriptions where member_id = wanted.key',
);

async function dueAmong(context, memberIds) {
  const dates = await Promise.all(memberIds.map((id) => lookUpDates(context.db, id)));
  const now = context.now();
  return memberIds.filter((_id, index) => isDue({ subscription: dates[index], now }));
}

/** Makes the changes that cost nothing, and returns the ids of the charges to finish. */
function beginWhatIsDue(context, memberIds, lock) {
  return transaction(context, async (context) => {
    // Those changes only ever stop a membership, so no box becomes ready here.
    const standings = await lock(context, memberIds);
    const plans = await listPlans(context);
    const now = context.now();
    const pending = await pendingCharges(context, memberIds);
    const [pendingIds, toCharge, toChange] = [[], [], []];
    for (const standing of standings) {
      const account = { subscription: standing.subscription, plans, now };
      if (!isDue(account)) continue;
      const { memberId } = standing.subscription;
      const earlier = pending.find((charge) => charge.memberId === memberId);
      const { charge, ...effect } = whenDue(account, standing.piecesNotSentBack);
      if (earlier) pendingIds.push(earlier.id);
      else if (charge) toCharge.push({ memberId, ...charge, effect });
      else toChange.push({ memberId, standing, changes: effect.changes });
    }
    await saveSubscriptions(context, toChange);
    await announceScheduledChanges(context, toChange);
    return [...pendingIds, ...(await openCharges(context, toCharge))];
  });
}

/** @param options.onGatewayError as `finishCharges` takes it */
async function runWhatIsDue(context, memberIds, { lock, onGatewayError }) {
  let dueIds = memberIds;
  while (dueIds.length > 0) {
    const chargeIds = await beginWhatIsDue(context, dueIds, lock);
    dueIds = await dueAmong(context, await finishCharges(context, chargeIds, onGatewayError));
  }
}

/**
 * Runs the member's renewal now if the job has not reached it, so she never acts on a lapsed
 * period.
 */
export async function bringUpToDate(context, memberId) {
  await runWhatIsDue(context, await dueAmong(context, [memberId]), {
    lock: lockStandings,
    onGatewayError(error) {
      throw error;
    },
  });
}

/** Runs `work(someIds, logFailure)` on each batch in turn, until the server begins to stop. */
async function billInBatches(context, ids, work) {
  function logFailure(error) {
    if (error instanceof DatabaseUnavailable) throw error;
    context.log.error({ error }, 'billing a member failed');
  }

  for (let start = 0; start < ids.length && !context.signal?.aborted; start += BATCH_SIZE) {
    const batch = ids.slice(start, start + BATCH_SIZE);
    try {
      await work(batch, logFailure);
    } catch (error) {
      logFailure(error);
      // One member's trouble must not stop the others of her batch.
      for (const id of batch) await work([id], logFailure).catch(logFailure);
    }
  }
}

export async function runDueBilling(context) {
  const abandoned = await context.db.rows(
    `select id from charges where status = 'pending' and created_at <= $1`,
    [abandonedBy(context)],
  );
  const chargeIds = abandoned.map((charge) => charge.id);
  await billInBatches(context, chargeIds, (ids, onError) => finishCharges(context, ids, onError));

  const due = await context.db.rows(DUE_MEMBERS, [context.now()]);
  const memberIds = due.map((subscription) => subscription.memberId);
  // Waiting for one busy member would hold her whole batch. The next run finds her again.
  await billInBatches(context, memberIds, (ids, onGatewayError) =>
    runWhatIsDue(context, ids, { lock: lockFreeStandings, onGatewayError }),
  );
}

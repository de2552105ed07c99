import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { shippingHold } from '@clothing-rental/rules/shipGate';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { notify } from '../notifications/notify.js';
import { readStandings } from './standing.js';

const memberIdsOf = (standings) => standings.map(({ subscription }) => subscription.memberId);

/** Tells those whose last hold on their next box has been cleared since these standings. */
async function announceIfReady(context, standingsBefore) {
  const held = standingsBefore.filter(shippingHold);
  if (held.length === 0) return;
  const standings = await readStandings(context, memberIdsOf(held));
  const ready = standings.filter((now) => !shippingHold(now) && hasPaidPeriod(now.subscription));
  await notify(context, memberIdsOf(ready), {
    kind: 'box_ready',
    title: 'Your next box is ready to fill',
    body: 'Pick your pieces and tap Ship whenever you like.',
  });
}

/**
 * Runs `work(context, standing, member)` in a transaction with the member locked, and tells her
 * if it cleared the last hold on her next box.
 */
export function changeStanding(context, memberId, work) {
  return transaction(context, async (context) => {
    const member = await lockMember(context, memberId);
    const [before] = await readStandings(context, [memberId]);
    const result = await work(context, before, member);
    await announceIfReady(context, [before]);
    return result;
  });
}

/** Locks many members, and reads their standings in the order given. */
export async function lockStandings(context, memberIds) {
  await context.db.rows('select from members where id = any($1) order by id for no key update', [
    memberIds,
  ]);
  return readStandings(context, memberIds);
}

/** As `lockStandings`, but leaves out any member whom another change has locked. */
export async function lockFreeStandings(context, memberIds) {
  const free = await context.db.rows(
    'select id from members where id = any($1) for no key update skip locked',
    [memberIds],
  );
  return readStandings(
    context,
    free.map(({ id }) => id),
  );
}

/** As `changeStanding`, for many members: runs `work(context, standings)`. */
export function changeStandings(context, memberIds, work) {
  return transaction(context, async (context) => {
    const before = await lockStandings(context, memberIds);
    const result = await work(context, before);
    await announceIfReady(context, before);
    return result;
  });
}

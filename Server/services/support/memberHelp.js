import { cancel, resume } from '@clothing-rental/rules/billing/decisions';
import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { notFound, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { recordAccountEvent } from '../accounts/accountEvents.js';
import { newCode, storeCode } from '../accounts/codes.js';
import { inviteToConfirm, replaceEmail, tellFormerAddress } from '../accounts/emails.js';
import { lockMember } from '../accounts/members.js';
import { replacePassword } from '../accounts/passwords.js';
import { bringUpToDate } from '../billing/renewals.js';
import { beginPlanChange, readSubscription } from '../billing/subscriptions.js';
import { notify } from '../notifications/notify.js';

/* What ops can do for a member who is locked out. Each is recorded, and the member is told. */

// It may travel by a reply to the member's email, which she may not read today.
const ISSUED_CODE_MINUTES = 24 * 60;

// No password has this hash.
const NO_PASSWORD = '';

const NOTICES = {
  email_corrected: {
    title: 'We changed your email',
    body: 'You now sign in with the new address. Please confirm it under Account.',
  },
  reset_code_issued: {
    title: 'We issued a code to reset your password',
    body: 'If you didn’t ask us for one, change your password under Account, which cancels it.',
  },
  plan_canceled: {
    title: 'We canceled your membership',
    body: 'You won’t be charged again. You can restart it under Account.',
  },
  plan_kept: {
    title: 'Your membership continues',
    body: 'We took back its cancellation, so it renews as before.',
  },
};

/** Runs `work(context, member)` with the member locked. A staff account is not ops' to change. */
function withMember(context, memberId, work) {
  return transaction(context, async (context) => {
    const member = await lockMember(context, memberId);
    if (member.role !== 'member') throw notFound('member');
    return work(context, member);
  });
}

async function record(context, event) {
  await recordAccountEvent(context, event);
  await notify(context, [event.memberId], { kind: 'service', ...NOTICES[event.action] });
}

/** The new address signs in at once, and is unconfirmed until the member enters its mailed code. */
export async function correctEmail(context, actor, memberId, email) {
  const { before, after } = await withMember(context, memberId, async (context, member) => {
    if (member.email === email) return {};
    const corrected = await replaceEmail(context, member, { email, emailConfirmed: false });
    // Whoever reads a confirmed address can have reset the password, and be signed in.
    if (member.emailConfirmed) await replacePassword(context, memberId, NO_PASSWORD);
    const detail = `From ${member.email} to ${email}`;
    await record(context, { memberId, actor, action: 'email_corrected', detail });
    return { before: member, after: corrected };
  });
  if (!after) return;
  tellFormerAddress(context, before, after);
  await inviteToConfirm(context, after);
}

/** The code is for ops to pass on, so it needs neither a confirmed address nor a mail server. */
export function issueResetCode(context, actor, memberId) {
  return withMember(context, memberId, async (context, { email }) => {
    const code = newCode();
    const reset = { memberId, purpose: 'reset', email, code, isFromOps: true };
    const expiresAt = await storeCode(context, reset, ISSUED_CODE_MINUTES);
    await record(context, { memberId, actor, action: 'reset_code_issued' });
    return { email, code, expiresAt };
  });
}

const isEnding = ({ status, pendingStatus }) => [status, pendingStatus].includes('canceled');

/** Runs `work(context, subscription)` with the member locked and her billing up to date. */
async function withSubscription(context, memberId, work) {
  await bringUpToDate(context, memberId);
  await withMember(context, memberId, async (context) => {
    const subscription = await readSubscription(context, memberId);
    if (!subscription) throw new Refusal('no_plan', 'This member has never had a plan.');
    await work(context, subscription);
  });
}

/** As the member's own cancellation would, it waits for the end of a paid period. */
export function cancelPlan(context, actor, memberId) {
  return withSubscription(context, memberId, async (context, subscription) => {
    if (isEnding(subscription)) return;
    await beginPlanChange(context, memberId, cancel);
    await record(context, { memberId, actor, action: 'plan_canceled' });
  });
}

/** Takes back a cancellation that has not taken effect. Ops never starts a charge. */
export function keepPlan(context, actor, memberId) {
  return withSubscription(context, memberId, async (context, subscription) => {
    if (!hasPaidPeriod(subscription)) {
      const message = 'No paid month is running, so only the member can restart this plan.';
      throw new Refusal('not_active', message);
    }
    if (!isEnding(subscription)) return;
    await beginPlanChange(context, memberId, resume);
    await record(context, { memberId, actor, action: 'plan_kept' });
  });
}

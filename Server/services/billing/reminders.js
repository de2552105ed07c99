import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { piecesReminder, REMINDER_EVERY_DAYS } from '@clothing-rental/rules/billing/unpaidPieces';
import { notify } from '../notifications/notify.js';
import { readStanding } from '../standing/standing.js';

const PAUSE_WARNING_MS = 3 * DAY_MS;

async function warnOfBlockedPauses(context) {
  const subscriptions = await context.db.rows(
    `select member_id, current_period_end from subscriptions s
     where pending_status = 'paused' and current_period_end <= $1
       and member_id in (select member_id from pieces_out where location <> 'returning')`,
    [new Date(context.now().getTime() + PAUSE_WARNING_MS)],
  );
  for (const { memberId, currentPeriodEnd } of subscriptions) {
    if (context.signal?.aborted) return;
    await notify(context, [memberId], {
      kind: 'billing',
      title: 'Send your pieces back to start your pause',
      body: 'Your month ends within 3 days. Start a return by then, or your membership will renew.',
      onceKey: `pause ${currentPeriodEnd.toISOString()}`,
    });
  }
}

// A notice that a membership has ended also starts the week. So a member whose payment is about
// to be retried waits, since that may end it.
const MEMBERS_TO_REMIND = `
  select s.member_id, last.id as last_notice_id from subscriptions s
  left join lateral (
    select id, created_at from notifications
    where member_id = s.member_id and kind = 'billing'
      and (data ->> 'asksForPieces' = 'true' or data ->> 'status' = 'canceled')
    order by id desc limit 1
  ) last on true
  where s.status in ('past_due', 'paused', 'canceled') and coalesce(s.next_retry_at > $1, true)
    and coalesce(last.created_at <= $2, true)
    and s.member_id in (select member_id from pieces_out where location <> 'at_warehouse')`;

async function remindOfUnpaidPieces(context) {
  const now = context.now();
  const aWeekAgo = new Date(now - REMINDER_EVERY_DAYS * DAY_MS);
  const members = await context.db.rows(MEMBERS_TO_REMIND, [now, aWeekAgo]);
  for (const { memberId, lastNoticeId } of members) {
    if (context.signal?.aborted) return;
    const standing = await readStanding(context, memberId);
    const reminder = standing.subscription && piecesReminder(standing);
    if (!reminder) continue;
    await notify(context, [memberId], {
      kind: 'billing',
      ...reminder,
      data: { status: standing.subscription.status, asksForPieces: true },
      // Two processes that find the member at once make the same key, so only one reminder is
      // stored.
      onceKey: `overdue after ${lastNoticeId}`,
    });
  }
}

export async function sendBillingReminders(context) {
  await warnOfBlockedPauses(context);
  await remindOfUnpaidPieces(context);
}

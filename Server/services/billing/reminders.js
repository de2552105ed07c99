import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { notify } from '../notifications/notify.js';
import { PIECES_NOT_SENT_BACK } from '../shipping/standing.js';

const PAUSE_WARNING_MS = 3 * DAY_MS;
const OVERDUE_REMINDER_MS = 7 * DAY_MS;

const HAS_PIECES = `exists (select from ${PIECES_NOT_SENT_BACK} and box.member_id = s.member_id)`;

async function warnOfBlockedPauses(context) {
  const subscriptions = await context.db.rows(
    `select member_id, current_period_end from subscriptions s
     where pending_status = 'paused' and current_period_end <= $1 and ${HAS_PIECES}`,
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

// These go weekly. A notice that her membership ended counts as the first.
async function remindCanceledMembers(context) {
  const subscriptions = await context.db.rows(
    `select s.member_id, last.id as last_notice_id from subscriptions s
     left join lateral (
       select id, created_at from notifications
       where member_id = s.member_id and kind = 'billing' and data ->> 'status' = 'canceled'
       order by id desc limit 1
     ) last on true
     where s.status = 'canceled' and coalesce(last.created_at <= $1, true) and ${HAS_PIECES}`,
    [new Date(context.now() - OVERDUE_REMINDER_MS)],
  );
  for (const { memberId, lastNoticeId } of subscriptions) {
    if (context.signal?.aborted) return;
    await notify(context, [memberId], {
      kind: 'billing',
      title: 'Please send your pieces back',
      body: 'Your membership has ended. Start a return under Shipments, or buy what you love.',
      data: { status: 'canceled' },
      onceKey: `overdue after ${lastNoticeId}`,
    });
  }
}

export async function sendBillingReminders(context) {
  await warnOfBlockedPauses(context);
  await remindCanceledMembers(context);
}

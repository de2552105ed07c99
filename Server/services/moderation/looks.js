import { REPORTS_TO_HIDE } from '@clothing-rental/rules/feed';
import { notFound, Refusal } from '@clothing-rental/rules/refusal';
import { pageOf } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { checkMayRead } from '../feed/access.js';
import { selectLooks, withTaggedItems } from '../feed/looks.js';
import { notify } from '../notifications/notify.js';
import { withdrawNotices } from '../notifications/updates.js';
import { notBlocked } from '../visibility.js';
import { recordReport } from './posts.js';

const REPORT_COUNT = '(select count(*)::int from look_reports where look_id = l.id)';

const NOTICE_OF_STATUS = {
  reported: {
    title: 'One of your Looks is hidden for now',
    body: 'Members reported it. We’ll look at it and let you know.',
  },
  visible: {
    title: 'Your Look is back in the feed',
    body: 'We looked at it and found nothing wrong.',
  },
  removed: {
    title: 'We removed one of your Looks',
    body: 'We looked at it and found that it isn’t right for the members’ feed.',
  },
};

function tellAuthor(context, authorId, status) {
  return notify(context, [authorId], { kind: 'service', ...NOTICE_OF_STATUS[status] });
}

/** Each member's report counts once. One that arrives just after the Look was hidden is kept. */
export function reportLook(context, member, lookId) {
  return transaction(context, async (context) => {
    await checkMayRead(context, member);
    const look = await context.db.one(
      `select author_id from looks l
       where id = $1 and status <> 'removed' and ${notBlocked('l.author_id', '$2')}
       for no key update`,
      [lookId, member.id],
    );
    if (!look) throw notFound('Look');
    await recordReport(context, 'Look', { id: lookId, writerId: look.authorId }, member);
    const hidden = await context.db.one(
      `update looks l set status = 'reported'
       where id = $1 and status = 'visible' and ${REPORT_COUNT} >= $2 returning id`,
      [lookId, REPORTS_TO_HIDE],
    );
    if (hidden) await tellAuthor(context, look.authorId, 'reported');
  });
}

/** The Looks that reports have hidden, oldest first. */
export async function listReported(context, { cursor = 0, limit }) {
  const rows = await selectLooks(
    context,
    `'commentCount', l.comment_count, 'reportCount', ${REPORT_COUNT}`,
    `where l.status = 'reported' and l.seq > $1 order by l.seq limit $2`,
    [cursor, limit + 1],
  );
  const page = pageOf(rows, limit);
  const { total } = await context.db.one(
    `select count(*)::int as total from looks where status = 'reported'`,
  );
  return { looks: await withTaggedItems(context, page.rows), nextCursor: page.nextCursor, total };
}

async function clearAway(context, lookId, authorId) {
  await context.db.rows('delete from media where look_id = $1', [lookId]);
  await withdrawNotices(context, authorId, 'look_comment', { lookId });
}

/** @param status 'visible' restores the Look and restarts its count; 'removed' is for good */
export function moderateLook(context, lookId, status) {
  return transaction(context, async (context) => {
    const look = await context.db.one(
      'select author_id, status from looks where id = $1 for no key update',
      [lookId],
    );
    if (!look) throw notFound('Look');
    if (look.status === status) return;
    if (look.status === 'removed') {
      throw new Refusal('removed', 'This Look has been removed, and its photos are gone.');
    }
    await context.db.rows('update looks set status = $2 where id = $1', [lookId, status]);
    await context.db.rows('delete from look_reports where look_id = $1', [lookId]);
    if (status === 'removed') await clearAway(context, lookId, look.authorId);
    await tellAuthor(context, look.authorId, status);
  });
}

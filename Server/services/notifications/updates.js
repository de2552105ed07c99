import { notFound } from '@clothing-rental/rules/refusal';
import { publish } from '../../database/events.js';
import { BEFORE_ALL, readPage } from '../../database/paging.js';
import { commentOpenTo, hasBlocks, notBlocked } from '../visibility.js';

export const NOTIFICATION_COLUMNS =
  'n.id, n.kind, n.title, n.body, n.data, n.read_at, n.created_at';

/**
 * SQL that is false while the notice `n` is about a comment or a Look that is kept from its member.
 * It is worked out on reading, so that unblocking or restoring brings the notice back.
 */
export function noticeShownTo(memberId) {
  return `case
    when n.kind = 'look_comment' then not exists (
      select from comments c
      where c.id = (n.data ->> 'commentId')::bigint and not (${commentOpenTo(memberId)})
    )
    when n.kind = 'fit_feedback' and ${hasBlocks(memberId)} then not exists (
      select from looks l
      where l.id = (n.data ->> 'lookId')::uuid and not (${notBlocked('l.author_id', memberId)})
    )
    else true end`;
}

function countUnread({ db }, memberId) {
  return db.one(
    `select count(*)::int as unread from notifications n
     where member_id = $1 and read_at is null and ${noticeShownTo('$1')}`,
    [memberId],
  );
}

export async function listUpdates(context, memberId, page) {
  const select = `select ${NOTIFICATION_COLUMNS} from notifications n
    where member_id = $1 and ${noticeShownTo('$1')}`;
  const { rows, nextCursor } = await readPage(context.db, select, [memberId], page, { by: 'id' });
  return { notifications: rows, nextCursor, ...(await countUnread(context, memberId)) };
}

export function refreshUpdatesOf(context, memberId) {
  return publish(context, { type: 'changed', subject: 'updates', memberId });
}

/** Takes back the member's notices of one kind whose `data` includes `subject`. */
export async function withdrawNotices(context, memberId, kind, subject) {
  const withdrawn = await context.db.one(
    'delete from notifications where member_id = $1 and kind = $2 and data @> $3 returning id',
    [memberId, kind, subject],
  );
  if (withdrawn) await refreshUpdatesOf(context, memberId);
}

async function afterReading(context, memberId) {
  await refreshUpdatesOf(context, memberId);
  return countUnread(context, memberId);
}

export async function markRead(context, memberId, notificationId) {
  const found = await context.db.one(
    `update notifications set read_at = coalesce(read_at, $3)
     where member_id = $1 and id = $2 returning id`,
    [memberId, notificationId, context.now()],
  );
  if (!found) throw notFound('update');
  return afterReading(context, memberId);
}

/**
 * @param upToId the newest that the member has seen, so that one arriving meanwhile stays unread
 */
export async function markAllRead(context, memberId, upToId = BEFORE_ALL) {
  await context.db.rows(
    'update notifications set read_at = $3 where member_id = $1 and id <= $2 and read_at is null',
    [memberId, upToId, context.now()],
  );
  return afterReading(context, memberId);
}

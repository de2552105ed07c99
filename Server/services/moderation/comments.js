import { mayDeleteComment } from '@clothing-rental/rules/feed';
import { notFound } from '@clothing-rental/rules/refusal';
import { publish } from '../../database/events.js';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { checkMaySee } from '../feed/access.js';
import { COMMENT_COLUMNS, COMMENT_ORDER } from '../feed/comments.js';
import { refreshUpdatesOf, withdrawNotices } from '../notifications/updates.js';
import { AUTHOR, commentOpenTo } from '../visibility.js';
import { awaitingOps, deletePost, moderatePost, openReportCount, reportPost } from './posts.js';

const COMMENT = {
  noun: 'comment',
  parentField: 'lookId',
  nameOf: () => 'your comment on a Look',

  async afterChange(context, { id: commentId, lookId, lookAuthorId }, status) {
    const type = status === 'visible' ? 'commented' : 'commentDeleted';
    await publish(context, { type, lookId, commentId });
    // The notice to the Look's author quotes the comment, and is shown only while the comment is.
    await (status === 'removed'
      ? withdrawNotices(context, lookAuthorId, 'look_comment', { commentId })
      : refreshUpdatesOf(context, lookAuthorId));
  },
};

/** Every change to a comment locks its Look first. */
async function lockComment({ db }, commentId, lookId) {
  const look = await db.one(
    `select id, author_id from looks where id = (select look_id from comments where id = $1)
     for no key update`,
    [commentId],
  );
  const comment = await db.one(
    'select id, look_id, author_id as writer_id, status from comments where id = $1',
    [commentId],
  );
  if (!look || !comment || (lookId && lookId !== look.id)) throw notFound('comment');
  return { ...comment, lookAuthorId: look.authorId };
}

/** Its writer is told if ops did it, but not if the Look's author did, who may fear a quarrel. */
export function deleteComment(context, member, lookId, commentId) {
  return transaction(context, async (context) => {
    const comment = await lockComment(context, commentId, lookId);
    if (!mayDeleteComment(member, comment)) throw notFound('comment');
    if (member.role === 'ops') await moderatePost(context, COMMENT, comment, 'removed');
    else await deletePost(context, COMMENT, comment);
  });
}

export function reportComment(context, member, lookId, commentId) {
  return transaction(context, async (context) => {
    await checkMaySee(context, member, lookId);
    await reportPost(context, COMMENT, await lockComment(context, commentId, lookId), member);
    await context.db.rows(
      'update looks set may_hide_comments = true where id = $1 and author_id = $2',
      [lookId, member.id],
    );
  });
}

export function moderateComment(context, commentId, status) {
  return transaction(context, async (context) => {
    await moderatePost(context, COMMENT, await lockComment(context, commentId), status);
  });
}

const WAITING = `select c.* from comments c join looks l on l.id = c.look_id
  where l.status <> 'removed' and c.id in (${awaitingOps(COMMENT)})`;

const ITS_LOOK = `json_build_object(
  'id', l.id, 'caption', l.caption, 'photoUrls', l.photo_urls, 'status', l.status,
  'author', (select ${AUTHOR} from members m where m.id = l.author_id)
)`;

/** Oldest first, each with its Look. */
export async function listReportedComments({ db }, page) {
  const select = `select ${COMMENT_COLUMNS}, c.status, ${ITS_LOOK} as look,
      ${openReportCount(COMMENT, 'c.id')} as report_count,
      c.status = 'visible' and not (${commentOpenTo('l.author_id')}) as is_hidden_by_author
    from (${WAITING}) c join looks l on l.id = c.look_id join members m on m.id = c.author_id`;
  const { total } = await db.one(`select count(*)::int as total from (${WAITING}) c`);
  return { ...(await readPage(db, select, [], page, COMMENT_ORDER)), total };
}

import { notFound } from '@clothing-rental/rules/refusal';
import { pageOf } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { publish } from '../../live/events.js';
import { notify } from '../notifications/notify.js';
import { withdrawNotices } from '../notifications/updates.js';
import {
  AUTHOR,
  checkMayPost,
  checkMaySee,
  lockVisibleLook,
  notBlocked,
  visibleTo,
} from './access.js';

const COMMENTS = `
  select c.id, c.look_id, c.author_id, c.text, c.quick_answer, c.created_at, ${AUTHOR} as author
  from comments c join members m on m.id = c.author_id`;

export function readComment({ db }, commentId) {
  return db.one(`${COMMENTS} where c.id = $1`, [commentId]);
}

/** Oldest first. The cursor is a comment's id, so a client catches up from the last that it has. */
export async function listComments(context, viewer, lookId, { cursor = 0, limit }) {
  await checkMaySee(context, viewer, lookId);
  const rows = await context.db.rows(
    `${COMMENTS} where c.look_id = $1 and c.id > $2 and ${notBlocked('c.author_id', '$3')}
     order by c.id limit $4`,
    [lookId, cursor, viewer.id, limit + 1],
  );
  const { rows: comments, nextCursor } = pageOf(rows, limit, 'id');
  return { comments, nextCursor };
}

export function postComment(outside, author, lookId, { text, quickAnswer = null }) {
  return transaction(outside, async (context) => {
    await checkMayPost(context, author);
    // Locking the Look before taking an id makes its comments commit in the order of their ids.
    const look = await lockVisibleLook(context, author, lookId);
    const { id } = await context.db.one(
      `insert into comments (look_id, author_id, text, quick_answer, created_at)
       values ($1, $2, $3, $4, $5) returning id`,
      [lookId, author.id, text, quickAnswer, context.now()],
    );
    await publish(context, { type: 'commented', lookId, commentId: id });
    if (look.authorId !== author.id) {
      await notify(context, [look.authorId], {
        kind: 'look_comment',
        title: `${author.displayName} commented on your Look`,
        body: text,
        data: { lookId, commentId: id },
      });
    }
    return readComment(context, id);
  });
}

export function deleteComment(outside, authorId, lookId, commentId) {
  return transaction(outside, async (context) => {
    const look = await context.db.one(
      'select author_id from looks where id = $1 for no key update',
      [lookId],
    );
    const deleted = await context.db.one(
      'delete from comments where id = $1 and look_id = $2 and author_id = $3 returning id',
      [commentId, lookId, authorId],
    );
    if (!deleted) throw notFound('comment');

    // The notice quotes the comment, so it goes too.
    await withdrawNotices(context, look.authorId, 'look_comment', { commentId: deleted.id });
    await publish(context, { type: 'commentDeleted', lookId, commentId: deleted.id });
  });
}

/** Which of these members may see this comment now. */
export async function audienceOf({ db }, comment, memberIds) {
  const rows = await db.rows(
    `select viewer.id from unnest($1::uuid[]) as viewer (id), looks l
     where l.id = $2 and ${visibleTo('viewer.id')} and ${notBlocked('viewer.id', '$3')}`,
    [memberIds, comment.lookId, comment.authorId],
  );
  return new Set(rows.map((row) => row.id));
}

import { publish } from '../../database/events.js';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { notify } from '../notifications/notify.js';
import { AUTHOR, commentShownTo, visibleTo } from '../visibility.js';
import { checkMayPost, checkMaySee, lockVisibleLook } from './access.js';

/** SQL for the comment `c` by the member `m`. */
export const COMMENT_COLUMNS = `c.id, c.look_id, c.author_id, c.text, c.quick_answer, c.created_at,
  ${AUTHOR} as author`;

const COMMENTS = `select ${COMMENT_COLUMNS} from comments c join members m on m.id = c.author_id`;

/** Oldest first. The cursor is a comment's id, so a client catches up from the last that it has. */
export const COMMENT_ORDER = { as: 'comments', by: 'id', oldestFirst: true };

export function readComment({ db }, commentId) {
  return db.one(`${COMMENTS} where c.id = $1`, [commentId]);
}

export async function listComments(context, viewer, lookId, page) {
  await checkMaySee(context, viewer, lookId);
  const select = `${COMMENTS} join looks l on l.id = c.look_id
    where c.look_id = $1 and ${commentShownTo('$2')}`;
  return readPage(context.db, select, [lookId, viewer.id], page, COMMENT_ORDER);
}

export function postComment(context, author, lookId, { text, quickAnswer = null }) {
  return transaction(context, async (context) => {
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

/** Which of these members may see this comment now. */
export async function audienceOf({ db }, comment, memberIds) {
  const rows = await db.rows(
    `select viewer.id from unnest($1::uuid[]) as viewer (id),
       comments c join looks l on l.id = c.look_id
     where c.id = $2 and ${visibleTo('viewer.id')} and ${commentShownTo('viewer.id')}`,
    [memberIds, comment.id],
  );
  return new Set(rows.map((row) => row.id));
}

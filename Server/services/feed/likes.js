import { transaction } from '../../database/transaction.js';
import { checkMayPost, lockVisibleLook } from './access.js';

export function like(context, member, lookId) {
  return transaction(context, async (context) => {
    await checkMayPost(context, member);
    await lockVisibleLook(context, member, lookId);
    await context.db.rows(
      `insert into look_likes (look_id, member_id, created_at) values ($1, $2, $3)
       on conflict do nothing`,
      [lookId, member.id, context.now()],
    );
  });
}

/** Taking a like back needs no plan, as deleting a comment needs none. */
export function unlike(context, member, lookId) {
  return transaction(context, async (context) => {
    await lockVisibleLook(context, member, lookId);
    await context.db.rows('delete from look_likes where look_id = $1 and member_id = $2', [
      lookId,
      member.id,
    ]);
  });
}

import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { publish } from '../../database/events.js';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';

/** Has a member's devices fetch posts again, without saying why: a block is not announced. */
export function refreshFeedOf(context, memberId) {
  return publish(context, { type: 'changed', subject: 'feed', memberId });
}

/** @param sql returns a row if it changed anything */
function changeBlock(context, memberIds, sql) {
  return transaction(context, async (context) => {
    if (!(await context.db.one(sql, memberIds))) return;
    for (const memberId of memberIds) await refreshFeedOf(context, memberId);
  });
}

export async function block(context, blockerId, blockedId) {
  if (blockerId === blockedId) throw invalid({ memberId: 'You can’t block yourself.' });
  const blocked = await context.db.one(`select id from members where id = $1 and role = 'member'`, [
    blockedId,
  ]);
  if (!blocked) throw notFound('member');
  await changeBlock(
    context,
    [blockerId, blockedId],
    `insert into blocks (blocker_id, blocked_id) values ($1, $2)
     on conflict do nothing returning seq`,
  );
}

export function unblock(context, blockerId, blockedId) {
  return changeBlock(
    context,
    [blockerId, blockedId],
    'delete from blocks where blocker_id = $1 and blocked_id = $2 returning seq',
  );
}

export function listBlocked({ db }, blockerId, page) {
  const select = `select b.seq, m.id, m.display_name, m.avatar_url
    from blocks b join members m on m.id = b.blocked_id where b.blocker_id = $1`;
  return readPage(db, select, [blockerId], page, { as: 'members' });
}

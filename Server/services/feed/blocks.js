import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';

export async function block({ db }, blockerId, blockedId) {
  if (blockerId === blockedId) throw invalid({ memberId: 'You can’t block yourself.' });
  const blocked = await db.one(`select id from members where id = $1 and role = 'member'`, [
    blockedId,
  ]);
  if (!blocked) throw notFound('member');
  await db.rows(
    'insert into blocks (blocker_id, blocked_id) values ($1, $2) on conflict do nothing',
    [blockerId, blockedId],
  );
}

export async function unblock({ db }, blockerId, blockedId) {
  await db.rows('delete from blocks where blocker_id = $1 and blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

export async function listBlocked({ db }, blockerId, { cursor, limit }) {
  const rows = await db.rows(
    `select b.seq, m.id, m.display_name, m.avatar_url
     from blocks b join members m on m.id = b.blocked_id
     where b.blocker_id = $1 and b.seq < $2 order by b.seq desc limit $3`,
    [blockerId, cursor ?? BEFORE_ALL, limit + 1],
  );
  const { rows: members, nextCursor } = pageOf(rows, limit);
  return { members, nextCursor };
}

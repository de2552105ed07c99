import { notFound } from '@clothing-rental/rules/refusal';
import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { containing } from '../../database/queries.js';
import { OVERDUE, PIECES_NOT_SENT_BACK, PIECES_OUT } from '../shipping/standing.js';

const SUMMARY = `
  select m.id, m.seq, m.display_name, m.email, s.status, p.name as plan_name,
    (select count(*)::int from ${PIECES_OUT} and box.member_id = m.id) as items_out,
    (select count(*)::int from ${PIECES_NOT_SENT_BACK} and box.member_id = m.id)
      as pieces_not_sent_back
  from members m
  left join subscriptions s on s.member_id = m.id
  left join plans p on p.id = s.plan_id
  where m.role = 'member'`;

/** Members as ops sees them, newest first. */
export async function listMembers({ db }, { q = '', overdue = false, cursor, limit }) {
  const rows = await db.search(
    `${SUMMARY} and m.seq < $1 and m.search_text like $2
     ${overdue ? `and ${OVERDUE}` : ''}
     order by m.seq desc limit $3`,
    [cursor ?? BEFORE_ALL, containing(fold(q)), limit + 1],
  );
  const page = pageOf(rows, limit);
  return { members: page.rows, nextCursor: page.nextCursor };
}

export async function memberSummary({ db }, memberId) {
  const member = await db.one(`${SUMMARY} and m.id = $1`, [memberId]);
  if (!member) throw notFound('member');
  return member;
}

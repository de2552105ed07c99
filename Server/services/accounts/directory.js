import { notFound } from '@clothing-rental/rules/refusal';
import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { containing } from '../../database/queries.js';
import { isOverdue, overdueReasons, returnCutoff } from '../shipping/overdue.js';
import { PIECES_NOT_SENT_BACK, PIECES_OUT } from '../shipping/standing.js';

// Its $1 is `returnCutoff`.
const SUMMARY = `
  select m.id, m.seq, m.display_name, m.email, m.email_confirmed, s.status, p.name as plan_name,
    (select count(*)::int from ${PIECES_OUT} and box.member_id = m.id) as items_out,
    (select count(*)::int from ${PIECES_NOT_SENT_BACK} and box.member_id = m.id)
      as pieces_not_sent_back,
    ${overdueReasons('$1')} as overdue_reasons
  from members m
  left join subscriptions s on s.member_id = m.id
  left join plans p on p.id = s.plan_id
  where m.role = 'member'`;

/** Members as ops sees them, newest first. */
export async function listMembers(context, { q = '', overdue = false, cursor, limit }) {
  const rows = await context.db.search(
    `${SUMMARY} and m.seq < $2 and m.search_text like $3
     ${overdue ? `and ${isOverdue('$1')}` : ''}
     order by m.seq desc limit $4`,
    [returnCutoff(context), cursor ?? BEFORE_ALL, containing(fold(q)), limit + 1],
  );
  const page = pageOf(rows, limit);
  return { members: page.rows, nextCursor: page.nextCursor };
}

export async function memberSummary(context, memberId) {
  const member = await context.db.one(`${SUMMARY} and m.id = $2`, [
    returnCutoff(context),
    memberId,
  ]);
  if (!member) throw notFound('member');
  return member;
}

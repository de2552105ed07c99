import { notFound } from '@clothing-rental/rules/refusal';
import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { containing } from '../../database/queries.js';
import { OVERDUE_PIECES, returnCutoff } from '../standing/overdue.js';

// Its $1 is `returnCutoff`.
const SUMMARIES = `
  select m.id, m.seq, m.display_name, m.email, m.email_confirmed, s.status, p.name as plan_name,
    (select count(*)::int from pieces_out where member_id = m.id) as items_out,
    (select count(*)::int from pieces_out where member_id = m.id and location <> 'returning')
      as pieces_not_sent_back,
    to_json(array(
      select distinct reason from (${OVERDUE_PIECES}) overdue where member_id = m.id order by reason
    )) as overdue_reasons
  from members m
  left join subscriptions s on s.member_id = m.id
  left join plans p on p.id = s.plan_id`;

const IS_OVERDUE = `m.id in (select member_id from (${OVERDUE_PIECES}) overdue)`;

/** Members as ops sees them, newest first. */
export async function listMembers(context, { q = '', overdue = false, cursor, limit }) {
  const rows = await context.db.search(
    `${SUMMARIES}
     where m.role = 'member' and m.seq < $2 and m.search_text like $3 and ${overdue ? IS_OVERDUE : 'true'}
     order by m.seq desc limit $4`,
    [returnCutoff(context), cursor ?? BEFORE_ALL, containing(fold(q)), limit + 1],
  );
  const page = pageOf(rows, limit);
  return { members: page.rows, nextCursor: page.nextCursor };
}

export async function memberSummary(context, memberId) {
  const member = await context.db.one(`${SUMMARIES} where m.role = 'member' and m.id = $2`, [
    returnCutoff(context),
    memberId,
  ]);
  if (!member) throw notFound('member');
  return member;
}

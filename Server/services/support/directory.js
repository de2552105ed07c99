import { notFound } from '@clothing-rental/rules/refusal';
import { fold } from '@clothing-rental/rules/text';
import { readPage } from '../../database/paging.js';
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
export function listMembers(context, { q = '', overdue = false, ...page }) {
  const select = `${SUMMARIES}
    where m.role = 'member' and m.search_text like $2 and ${overdue ? IS_OVERDUE : 'true'}`;
  const values = [returnCutoff(context), containing(fold(q))];
  return readPage(context.db, select, values, page, { as: 'members', isSearch: true });
}

export async function memberSummary(context, memberId) {
  const member = await context.db.one(`${SUMMARIES} where m.role = 'member' and m.id = $2`, [
    returnCutoff(context),
    memberId,
  ]);
  if (!member) throw notFound('member');
  return member;
}

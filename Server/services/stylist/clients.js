import { notFound } from '@clothing-rental/rules/refusal';
import { readPage } from '../../database/paging.js';
import { AUTHOR } from '../visibility.js';

/** A member as a stylist sees her: her fit profile, without her email, address or payments. */
export async function findClient({ db }, memberId) {
  const member = await db.one(
    `select id, display_name, avatar_url, is_sample, height_cm, bust_cm, waist_cm, hip_cm, units,
       sizes, fit_pref, style_tags, never_send
     from members where id = $1 and role = 'member'`,
    [memberId],
  );
  if (!member) throw notFound('member');
  return member;
}

/** Unanswered chats first, the longest waiting on top; then the latest answered. */
export async function listChats({ db }, page) {
  const select = `select t.member_id as id, t.place, ${AUTHOR} as member,
      waiting.created_at as waiting_since, last.text as last_text, last.created_at as last_message_at
    from chat_threads t
    join members m on m.id = t.member_id
    join chat_messages last on last.id = t.last_message_id
    left join chat_messages waiting on waiting.id = t.unanswered_id`;
  const { unanswered } = await db.one(
    'select count(*)::int as unanswered from chat_threads where unanswered_id is not null',
  );
  return { ...(await readPage(db, select, [], page, { as: 'chats', by: 'place' })), unanswered };
}

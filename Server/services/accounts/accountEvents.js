import { readPage } from '../../database/paging.js';

/** Records what staff did to someone else's account. The staff command has no `actor`. */
export async function recordAccountEvent(context, { memberId, actor, action, detail = null }) {
  await context.db.rows(
    `insert into account_events (member_id, action, detail, actor_id, created_at)
     values ($1, $2, $3, $4, $5)`,
    [memberId, action, detail, actor?.id, context.now()],
  );
}

export function listAccountEvents({ db }, memberId, page) {
  const select = `select e.id, e.action, e.detail, e.created_at, actor.display_name as actor_name
    from account_events e left join members actor on actor.id = e.actor_id where e.member_id = $1`;
  return readPage(db, select, [memberId], page, { as: 'events', by: 'id' });
}

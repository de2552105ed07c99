import { BEFORE_ALL, pageOf } from '../../database/paging.js';

/** Records what staff did to someone else's account. The staff command has no `actor`. */
export async function recordAccountEvent(context, { memberId, actor, action, detail = null }) {
  await context.db.rows(
    `insert into account_events (member_id, action, detail, actor_id, created_at)
     values ($1, $2, $3, $4, $5)`,
    [memberId, action, detail, actor?.id, context.now()],
  );
}

export async function listAccountEvents({ db }, memberId, { cursor, limit }) {
  const rows = await db.rows(
    `select e.id, e.action, e.detail, e.created_at, actor.display_name as actor_name
     from account_events e left join members actor on actor.id = e.actor_id
     where e.member_id = $1 and e.id < $2 order by e.id desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  const { rows: events, nextCursor } = pageOf(rows, limit, 'id');
  return { events, nextCursor };
}

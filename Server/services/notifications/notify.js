import { TOGGLE_OF_KIND } from '@clothing-rental/rules/notifications';
import { CHANNEL } from '../../live/events.js';

// A NOTIFY payload must stay under 8,000 bytes.
const IDS_PER_EVENT = 100;

/**
 * Creates the notice for each of these members whose toggle allows it, and pushes it on commit.
 * @param notice `kind`, `title`, `body`, `data`, and a `onceKey` if a job may send it again
 */
export async function notify(context, memberIds, { kind, title, body, data = {}, onceKey = null }) {
  if (memberIds.length === 0) return;
  await context.db.rows(
    `with created as (
       insert into notifications (member_id, kind, title, body, data, once_key, created_at)
       select m.id, $2, $3, $4, $5, $6, $7 from members m
       where m.id = any($1::uuid[]) and coalesce((m.notif_prefs ->> $8::text)::boolean, true)
       on conflict do nothing
       returning id, member_id
     ), numbered as (
       select id, member_id, (row_number() over () - 1) / ${IDS_PER_EVENT} as event from created
     )
     select pg_notify('${CHANNEL}', json_build_object(
       'type', 'notified', 'ids', json_object_agg(member_id, id::text)
     )::text)
     from numbered group by event`,
    [memberIds, kind, title, body, data, onceKey, context.now(), TOGGLE_OF_KIND[kind]],
  );
}

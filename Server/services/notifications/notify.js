import { TOGGLE_OF_KIND } from '@clothing-rental/rules/notifications';
import { CHANNEL } from '../../database/events.js';

// A NOTIFY payload must stay under 8,000 bytes.
const IDS_PER_EVENT = 100;

// What these toggles silence also changes the member's screens, which must follow all the same.
const TOGGLES_OF_CHANGES = ['shipments', 'stylist'];

function refreshSilently({ db }, memberIds, toggle) {
  return db.rows(
    `select pg_notify('${CHANNEL}', json_build_object(
       'type', 'changed', 'subject', $2::text, 'memberId', id
     )::text)
     from members where id = any($1::uuid[]) and not (notif_prefs ->> $2::text)::boolean`,
    [memberIds, toggle],
  );
}

/**
 * Creates the notice for each of these members whose toggle allows it, and pushes it on commit.
 * @param notice `kind`, `title`, `body`, `data`, and a `onceKey` if a job may send it again
 */
export async function notify(context, memberIds, { kind, title, body, data = {}, onceKey = null }) {
  if (memberIds.length === 0) return;
  const toggle = TOGGLE_OF_KIND[kind];
  const events = await context.db.rows(
    `with created as (
       insert into notifications (member_id, kind, title, body, data, once_key, created_at)
       select m.id, $2, $3, $4, $5, $6, $7 from members m
       where m.id = any($1::uuid[]) and coalesce((m.notif_prefs ->> $8::text)::boolean, true)
       on conflict do nothing
       returning id, member_id
     ), numbered as (
       select id, member_id, (row_number() over () - 1) / ${IDS_PER_EVENT} as event from created
     )
     select count(*)::int as told, pg_notify('${CHANNEL}', json_build_object(
       'type', 'notified', 'ids', json_object_agg(member_id, id::text)
     )::text)
     from numbered group by event`,
    [memberIds, kind, title, body, data, onceKey, context.now(), toggle],
  );
  const toldCount = events.reduce((sum, { told }) => sum + told, 0);
  if (toldCount < memberIds.length && TOGGLES_OF_CHANGES.includes(toggle)) {
    await refreshSilently(context, memberIds, toggle);
  }
}

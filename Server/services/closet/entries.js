import { isAvailable } from '@clothing-rental/rules/catalog';
import { notFound } from '@clothing-rental/rules/refusal';
import { sharedLookup } from '../../database/lookups.js';
import { isoTime } from '../../database/queries.js';
import { takingKey } from '../idempotencyKeys.js';

const lookUpCloset = sharedLookup(
  'uuid',
  `select closet_version as version, to_json(array(
     select json_build_object(
       'itemId', e.item_id, 'size', e.size, 'addedAt', ${isoTime('e.added_at')},
       'status', i.status, 'stock', s.stock
     )
     from closet_entries e
     join items i on i.id = e.item_id
     join item_sizes s using (item_id, size)
     where e.member_id = wanted.key order by e.position
   )) as rows
   from members where id = wanted.key`,
);

/** A member's `entries`, with the `version` that they are of. */
export async function readVersionedEntries({ db }, memberId) {
  const closet = await lookUpCloset(db, memberId);
  if (!closet) throw notFound('member');
  const entries = closet.rows.map(({ itemId, size, addedAt, status, stock }, position) => ({
    memberId,
    itemId,
    size,
    addedAt,
    position,
    available: isAvailable({ status, sizes: [{ size, stock }] }, size),
  }));
  return { version: closet.version, entries };
}

export async function readEntries(context, memberId) {
  return (await readVersionedEntries(context, memberId)).entries;
}

// Updating the member's row locks it, and PostgreSQL checks the version again after any wait for it.
const WRITE_ENTRIES = `
  with locked as (
    update members set closet_version = closet_version + 1
    where id = $1 and closet_version = coalesce($5, closet_version) returning id
  ), writable as materialized (
    select id from locked where $6::json is null or ${takingKey('$6')}
  ), dropped as (
    delete from closet_entries where member_id = (select id from writable) and item_id <> all($2)
  ), stored as (
    insert into closet_entries (member_id, item_id, size, position, added_at)
    select id, item_id, size, place - 1, $4
    from writable, unnest($2::uuid[], $3::text[]) with ordinality as given (item_id, size, place)
    where (item_id, size, place - 1) not in (
      select item_id, size, position from closet_entries where member_id = $1
    )
    on conflict (member_id, item_id) do update set size = excluded.size, position = excluded.position
  )
  select not exists (select from locked) as is_stale, exists (select from writable) as is_written`;

/**
 * Makes a closet exactly this list, in one statement.
 * @param terms.version the version that the list was made from. Without one, lock the member first
 * @param terms.key an idempotency key to take with it
 * @returns whether it `isWritten` and, if not, whether that is because the version `isStale`
 */
export function writeEntries(context, memberId, entries, { version, key } = {}) {
  const itemIds = entries.map((entry) => entry.itemId);
  const sizes = entries.map((entry) => entry.size);
  return context.db.one(WRITE_ENTRIES, [memberId, itemIds, sizes, context.now(), version, key]);
}

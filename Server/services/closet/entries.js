import { isAvailable } from '@clothing-rental/rules/catalog';
import { sharedLookup } from '../../database/lookups.js';
import { isoTime } from '../../database/queries.js';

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

/** Her `entries`, with the `version` that they are of. */
export async function readVersionedEntries({ db }, memberId) {
  const { version, rows } = (await lookUpCloset(db, memberId)) ?? { version: 0, rows: [] };
  const entries = rows.map(({ itemId, size, addedAt, status, stock }, position) => ({
    memberId,
    itemId,
    size,
    addedAt,
    position,
    available: isAvailable({ status, sizes: [{ size, stock }] }, size),
  }));
  return { version, entries };
}

export async function readEntries(context, memberId) {
  return (await readVersionedEntries(context, memberId)).entries;
}

// Updating her row takes her lock, and PostgreSQL checks the version again after any wait for it.
const WRITE_ENTRIES = `
  with her as (
    update members set closet_version = closet_version + 1
    where id = $1 and closet_version = coalesce($5, closet_version) returning id
  ), claimed as (
    insert into idempotency_keys (member_id, key, fingerprint, reply)
    select id, $6, $7, $8 from her where $6::text is not null
    on conflict do nothing returning key
  ), writable as (
    select id from her where $6 is null or exists (select from claimed)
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
  select id from writable`;

/**
 * Makes her closet exactly this list, and resolves to whether it did.
 * @param terms.version the version that the list was made from. Without one, she must be locked.
 * @param terms.receipt an unused Idempotency-Key's `value`, `fingerprint` and `reply`, to keep with it
 */
export async function writeEntries(context, memberId, entries, { version, receipt } = {}) {
  const written = await context.db.one(WRITE_ENTRIES, [
    memberId,
    entries.map((entry) => entry.itemId),
    entries.map((entry) => entry.size),
    context.now(),
    version,
    receipt?.value,
    receipt?.fingerprint,
    receipt?.reply,
  ]);
  return written !== null;
}

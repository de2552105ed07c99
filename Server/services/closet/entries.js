import { isAvailable } from '@clothing-rental/rules/catalog';

export async function readEntries({ db }, memberId) {
  const rows = await db.rows(
    `select e.member_id, e.item_id, e.size, e.added_at, i.status, s.stock
     from closet_entries e
     join items i on i.id = e.item_id
     join item_sizes s using (item_id, size)
     where e.member_id = $1 order by e.position`,
    [memberId],
  );
  return rows.map(({ status, stock, ...entry }, position) => ({
    ...entry,
    position,
    available: isAvailable({ status, sizes: [{ size: entry.size, stock }] }, entry.size),
  }));
}

/** Makes her closet exactly this list. She must be locked. */
export async function writeEntries(context, memberId, entries) {
  await context.db.rows(
    `with dropped as (
       delete from closet_entries where member_id = $1 and item_id <> all($2)
     )
     insert into closet_entries (member_id, item_id, size, position, added_at)
     select $1, item_id, size, place - 1, $4
     from unnest($2::uuid[], $3::text[]) with ordinality as given (item_id, size, place)
     on conflict (member_id, item_id) do update set size = excluded.size, position = excluded.position`,
    [
      memberId,
      entries.map((entry) => entry.itemId),
      entries.map((entry) => entry.size),
      context.now(),
    ],
  );
}

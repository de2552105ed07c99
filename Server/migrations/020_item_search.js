import { fold } from '@clothing-rental/rules/text';

/** Staff search for any part of an item's name, brand or style code. SQL can't fold as we do. */
export async function up({ db }) {
  await db.query(`alter table items add column search_text text not null default ''`);
  const items = await db.select(
    `select id, concat_ws(' ', name, brand, style_code) as words from items`,
  );
  await db.query(
    `update items set search_text = given.search_text
     from unnest($1::uuid[], $2::text[]) as given (id, search_text) where items.id = given.id`,
    [items.map(({ id }) => id), items.map(({ words }) => fold(words))],
  );
  await db.query(`alter table items alter column search_text drop default`);
  await db.query(
    'create index items_by_text on items using gin (search_text gin_trgm_ops) with (fastupdate = off)',
  );
}

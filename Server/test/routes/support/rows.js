const RECORDER = `
  create function record_change() returns trigger language plpgsql as $$ begin
    if old::text is distinct from new::text then
      insert into recorded_changes values (tg_table_name, concat(old, new));
    end if;
    return null;
  end $$`;

/** Returns a function that lists the rows added, changed or removed since it was last called. */
export async function watchRows({ context: { db, jobs } }) {
  // A photo's smaller sizes are a cache, filled on reading.
  const tables = await db.rows(
    `select tablename as name from pg_tables
     where schemaname = 'public' and tablename <> 'media_versions'`,
  );
  await db.rows('create table recorded_changes ("table" text, line text)');
  await db.rows(RECORDER);
  for (const { name } of tables) {
    await db.rows(
      `create trigger recorded after insert or update or delete on ${name}
       for each row execute function record_change()`,
    );
  }
  const take = () => db.rows('delete from recorded_changes returning *');

  return async function changedRows() {
    const changed = await take();
    if (!changed.some(({ table }) => table === 'broadcasts')) return changed;
    // A broadcast goes out after the reply, and must not be blamed on the next request.
    await jobs.runAll();
    return [...changed, ...(await take())];
  };
}

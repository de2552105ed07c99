const COLUMNS = `
  select format('%I.%I', table_schema, table_name) as table, format('%I', column_name) as column
  from information_schema.columns join information_schema.tables using (table_schema, table_name)
  where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`;

/** Every column of every table that holds any of these texts, as "table.column", sorted. */
export async function columnsHolding({ context: { db } }, texts) {
  const searches = (await db.rows(COLUMNS)).map(
    ({ table, column }) =>
      `select '${table.replace('public.', '')}.${column}' as place
       where exists (select from ${table} where ${column}::text ilike any($1))`,
  );
  const found = await db.rows(searches.join(' union all '), [texts.map((text) => `%${text}%`)]);
  return found.map(({ place }) => place).sort();
}

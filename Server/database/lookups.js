import DataLoader from 'dataloader';

// More at once would leave the server waiting on one connection while the others idle.
const BATCHING = { maxBatchSize: 8, batchScheduleFn: setImmediate, cache: false };

/**
 * Makes `lookUp(db, key)`, which resolves to one row or null. Lookups asked for in the same turn of
 * the event loop share a query, as a round trip costs the server several times what a row does.
 * Each is sent after it was asked for, so none is stale.
 * @param select SQL for the row of `wanted.key`
 * @param keyType its SQL type. One malformed key would fail the others, so none may be raw input.
 */
export function sharedLookup(keyType, select) {
  const read = rowsByKey(keyType, select);
  const loaders = new WeakMap();
  return (db, key) => {
    if (!loaders.has(db)) loaders.set(db, new DataLoader((keys) => read(db, keys), BATCHING));
    return loaders.get(db).load(key);
  };
}

/** Makes `read(db, keys)`, which resolves to a row or null for each key, from one query. */
export function rowsByKey(keyType, select) {
  // The inner select hides how many keys there are, or PostgreSQL would plan anew for every call.
  const text = `
    select found.*, wanted.place::int as place_of_key
    from unnest((select $1::${keyType}[])::${keyType}[]) with ordinality as wanted (key, place),
      lateral (${select} limit 1) as found`;

  return async (db, keys) => {
    const rows = keys.map(() => null);
    for (const { placeOfKey, ...row } of await db.rows(text, [keys])) rows[placeOfKey - 1] = row;
    return rows;
  };
}

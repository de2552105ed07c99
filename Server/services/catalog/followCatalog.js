import { CatalogSnapshot } from './memory/snapshot.js';

const STAMPED_TABLES = `
  select attrelid::regclass::text as name from pg_attribute join pg_class on pg_class.oid = attrelid
  where attname = 'changed_xid' and relkind = 'r' and pg_table_is_visible(attrelid) order by name`;

/**
 * A restored backup brings stamps from another cluster. Those that lie ahead of this one's
 * transactions would each pass for a change when it reached them: a whole import at once.
 */
function restampRestoredRows(database) {
  return database.transaction(async (db) => {
    await db.rows(`select pg_advisory_xact_lock(hashtext('restamping'))`);
    for (const { name } of await db.rows(STAMPED_TABLES)) {
      await db.rows(
        `update ${name} set changed_xid = pg_current_xact_id()
         where changed_xid >= (select pg_snapshot_xmax(pg_current_snapshot()))`,
      );
    }
  });
}

/** The catalog in memory, loaded afresh when the database may have been swapped or rolled back. */
export function followCatalog(db) {
  let current;

  async function begin() {
    await restampRestoredRows(db);
    return new CatalogSnapshot(db);
  }

  return {
    /** As `CatalogSnapshot#refresh`. */
    async refresh() {
      if (current?.generation !== db.generation()) {
        const attempt = { generation: db.generation(), snapshot: begin() };
        attempt.snapshot.catch(() => {
          attempt.generation = null;
        });
        current = attempt;
      }
      return (await current.snapshot).refresh();
    },
  };
}

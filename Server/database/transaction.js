/**
 * Runs `work` with a context whose `db` is one transaction, or joins the one already open.
 * Inside, use only that context: the embedded database has a single connection.
 */
export function transaction(context, work) {
  return context.db.transaction((db) => work({ ...context, db }));
}

export const CHANNEL = 'live';

/** Tells every server process, if and when the transaction commits. Events carry ids only. */
export async function publish({ db }, event) {
  await db.rows(`select pg_notify('${CHANNEL}', $1)`, [JSON.stringify(event)]);
}

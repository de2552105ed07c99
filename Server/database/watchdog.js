import pg from 'pg';

const TICK_MS = 500;
// Counted in ticks and not by the clock, so that a pause of this process is not blamed on the database.
const SILENT_TICKS_LIMIT = 8;

// A restore into the same database breaks no connection, but it drops the foreign keys first and
// makes new ones last. A standby, as during a failover, takes connections and refuses to write.
const PROBE = `
  select min(oid) as "constraintId" from pg_constraint
  where conrelid = to_regclass('item_sizes') and contype = 'f' and not pg_is_in_recovery()`;

/**
 * Probes the database on a connection of its own. A hung or unreachable one sends no error, and
 * a timeout on each query could not tell it from one that is rightly slow.
 * @param handlers `onLost(error)` and `onBack()`, called in turn
 */
export function startWatchdog(connectionString, { onLost, onBack }) {
  let session = null;
  let isUp = true;

  function hangUp() {
    session?.client.connection.stream.destroy();
    session = null;
  }

  function lose(lostSession, error) {
    if (lostSession !== session) return;
    hangUp();
    if (!isUp) return;
    isUp = false;
    onLost(error);
  }

  function openSession() {
    const client = new pg.Client(connectionString);
    const opened = { client, connected: client.connect(), isProbing: false, silentTicks: 0 };
    client.on('error', (error) => lose(opened, error));
    return opened;
  }

  async function probe(current) {
    current.isProbing = true;
    await current.connected;
    const [{ constraintId }] = (await current.client.query({ name: 'probe', text: PROBE })).rows;
    current.constraintId ??= constraintId;
    if (!constraintId || constraintId !== current.constraintId) {
      throw new Error('The database is a standby, or is being restored.');
    }
    Object.assign(current, { isProbing: false, silentTicks: 0 });
    if (isUp || current !== session) return;
    isUp = true;
    onBack();
  }

  function tick() {
    const current = (session ??= openSession());
    if (!current.isProbing) return probe(current).catch((error) => lose(current, error));
    current.silentTicks += 1;
    if (current.silentTicks >= SILENT_TICKS_LIMIT) {
      lose(current, new Error('The database went silent.'));
    }
  }

  const timer = setInterval(tick, TICK_MS);
  tick();

  return {
    /** Counts the database as lost, until a new connection finds it. */
    startOver: (error) => lose(session, error),
    stop() {
      clearInterval(timer);
      session?.client.end();
      hangUp();
    },
  };
}

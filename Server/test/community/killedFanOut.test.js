import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import pg from 'pg';
import { createDatabase } from '../../../testing/postgres.js';
import { onPostgres } from '../../../testing/server.js';
import { openWorld } from '../../../testing/world.js';
import { postLook, until } from './support.js';

const STAND_IN = path.resolve(import.meta.dirname, '../../standIn/index.js');
const AUDIENCE = 12_000;
const GATE = 1;

async function startProcess(t, databaseUrl) {
  const child = spawn(process.execPath, [STAND_IN], {
    env: { ...process.env, PORT: '0', STAND_IN_DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return { child, ...(await openWorld(url)) };
  }
  throw new Error('The stand-in ended before it was ready.');
}

/** Copies a member and her subscription `AUDIENCE` times. */
async function addAudience(sql, model) {
  await sql.query(
    `with copies as (
       insert into members (email, password_hash, display_name, search_text, sizes, notif_prefs, created_at)
       select n || '@example.com', '', 'Copy', '', sizes, notif_prefs, created_at
       from members, generate_series(1, $2) as n where id = $1 returning id
     )
     insert into subscriptions
     select (jsonb_populate_record(s, jsonb_build_object('member_id', copies.id))).*
     from subscriptions s, copies where s.member_id = $1`,
    [model.id, AUDIENCE],
  );
  await sql.query('analyze');
}

/** Makes the fan-out wait at its last member until this connection unlocks `GATE`. */
async function closeGate(sql) {
  const { rows } = await sql.query(
    `select id from members where role = 'member' order by seq desc limit 1`,
  );
  await sql.query(`
    select pg_advisory_lock(${GATE});
    create function wait_at_gate() returns trigger language plpgsql as $$
      begin perform pg_advisory_xact_lock(${GATE}); return new; end $$;
    create trigger wait_at_gate before insert on notifications
      for each row when (new.member_id = '${rows[0].id}') execute function wait_at_gate()`);
}

async function isWaitingAtGate(sql) {
  const waiting = await sql.query(
    `select from pg_locks l join pg_database d on d.oid = l.database
     where d.datname = current_database() and l.locktype = 'advisory' and not l.granted`,
  );
  return waiting.rowCount > 0;
}

async function countNotices(sql) {
  const { rows } = await sql.query(
    `select count(*)::int as notices, count(distinct member_id)::int as members
     from notifications where kind = 'fit_feedback'`,
  );
  return rows[0];
}

test('a server killed during a fan-out finishes it after a restart', onPostgres, async (t) => {
  const databaseUrl = await createDatabase(process.env.TEST_DATABASE_URL);
  const sql = new pg.Client(databaseUrl);
  await sql.connect();
  t.after(() => sql.end());
  const server = await startProcess(t, databaseUrl);
  const author = await server.member();
  await addAudience(sql, author);
  await closeGate(sql);

  await postLook(author, { askFeedback: true });
  await until(() => isWaitingAtGate(sql));
  server.child.kill('SIGKILL');
  await once(server.child, 'exit');
  await sql.query(`select pg_advisory_unlock(${GATE})`);
  const { notices } = await countNotices(sql);
  assert.ok(notices > 0 && notices < AUDIENCE, `${notices} had been told`);

  const restarted = await startProcess(t, databaseUrl);
  await restarted.clock();
  assert.deepEqual(await countNotices(sql), { notices: AUDIENCE, members: AUDIENCE });
});

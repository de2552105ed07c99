import assert from 'node:assert/strict';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import pg from 'pg';
import { onPostgres } from '../../testing/server.js';
import { createLog } from '../config/log.js';
import { openDatabase } from '../database/index.js';
import { describeDatabase } from '../database/location.js';
import { scratchFolder } from './catalogImport/fixtures.js';
import {
  assertRefusedInOneLine,
  emptyDatabase,
  onEmbedded,
  runScript,
} from './startupProcesses.js';

const folder = scratchFolder();
after(folder.remove);

async function query(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

test('a database’s name leaves out its password, wherever the URL has it', () => {
  const urls = [
    'postgres://shop:secret@db.example.com:6432/rental',
    'postgresql://shop@db.example.com:6432/rental?password=secret',
  ];
  for (const databaseUrl of urls) {
    assert.equal(
      describeDatabase({ databaseUrl }),
      'PostgreSQL, “rental” at db.example.com, port 6432',
    );
  }
});

describe('the audit creates no database', { concurrency: true }, () => {
  test('in a data folder', onEmbedded, async () => {
    const DATA_DIR = path.join(folder.path, 'unused');
    mkdirSync(path.join(DATA_DIR, 'database'), { recursive: true });
    const result = await runScript('scripts/audit.js', { DATA_DIR });
    assertRefusedInOneLine(result, /There is no database/);
    assert.equal(result.stdout, `Database: embedded, in ${DATA_DIR} (DATABASE_URL is not set)\n`);
    assert.deepEqual(readdirSync(DATA_DIR, { recursive: true }), ['database']);
  });

  const cases = {
    'in an empty PostgreSQL database': ['select', []],
    'in another program’s': ['create table migrations as select 1 as version', ['migrations']],
  };
  for (const [name, [setUp, tables]] of Object.entries(cases)) {
    test(name, onPostgres, async () => {
      const { DATABASE_URL } = await emptyDatabase();
      await query(DATABASE_URL, setUp);
      const result = await runScript('scripts/audit.js', { DATABASE_URL });
      assertRefusedInOneLine(result, /holds no Clothing Rental data/);
      assert.match(result.stdout, /^Database: PostgreSQL, “test_\w+” at 127.0.0.1, port \d+\n$/);
      const { rows } = await query(DATABASE_URL, 'select relname from pg_stat_user_tables');
      assert.deepEqual(
        rows.map((row) => row.relname),
        tables,
      );
    });
  }
});

test('a database in memory can start from another’s dump', onEmbedded, async () => {
  const log = createLog('silent');
  const original = await openDatabase({}, log);
  await original.rows(`update plans set name = 'Copied' where id = 'four'`);
  const copy = await openDatabase({ embeddedTemplate: await original.dump() }, log);
  assert.deepEqual(await copy.one(`select name from plans where id = 'four'`), { name: 'Copied' });
  await Promise.all([original.close(), copy.close()]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrate } from '../../database/index.js';
import { scratchFolder } from '../catalogImport/fixtures.js';
import { emptyDatabase, loadRelease, readTables } from './shop.js';

test('an upgrade that fails midway changes nothing, and can be run again', async (t) => {
  const folder = scratchFolder();
  const { client, pglite } = await emptyDatabase(folder.path);
  await client.connect();
  t.after(async () => {
    await client.end();
    await pglite?.close();
    await folder.remove();
  });
  await loadRelease(client);
  await client.query('set session_replication_role = default');
  const released = await readTables(client);

  // The last step of migration 020 makes an index of this name.
  await client.query('create index items_by_text on items (name)');
  await assert.rejects(migrate(client), /"items_by_text" already exists/);
  assert.deepEqual(await readTables(client), released);

  await client.query('drop index items_by_text');
  await migrate(client);
  const { items } = await readTables(client);
  assert.ok(items.some((item) => item.search_text.includes('wool coat')));
});

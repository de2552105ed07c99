import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { scratchFolder } from '../catalogImport/fixtures.js';
import { startQuietWorld } from '../community/support.js';

const SCRIPT = `/app-${'0a'.repeat(16)}.js`;

const folder = scratchFolder();
after(folder.remove);
folder.write('dist/index.html', 'The page');
folder.write(`dist${SCRIPT}`, 'The script');
folder.write('dist/.hidden.txt', 'Not for visitors');
folder.write('outside.txt', 'Not for visitors');
const world = await startQuietWorld({ webRoot: path.join(folder.path, 'dist') });

const get = (address, headers) => fetch(world.url + address, { headers });

test('a screen’s address loads the page, and only a hashed file is kept for good', async () => {
  const page = await get('/closet');
  assert.equal(await page.text(), 'The page');
  assert.equal(page.headers.get('Cache-Control'), 'no-cache');
  assert.match((await get(SCRIPT)).headers.get('Cache-Control'), /immutable/);
});

test('a bad address is a 404 that shows no other file', async () => {
  const addresses = ['/..%2Foutside.txt', '/.hidden.txt', '/%00.js', '/%E0%A4%A.js', '/none.js'];
  for (const address of [...addresses, `/${'x'.repeat(5000)}.js`]) {
    const reply = await get(address);
    assert.deepEqual([reply.status, (await reply.json()).code], [404, 'not_found'], address);
  }
});

test('a cache cannot keep a refusal in a file’s place', async () => {
  for (const headers of [{ Range: 'bytes=500-600' }, { 'If-Match': '"another"' }]) {
    const reply = await get(SCRIPT, headers);
    assert.deepEqual([reply.status, (await reply.json()).code], [400, 'unreadable']);
    assert.equal(reply.headers.get('Cache-Control'), 'no-store');
  }
});

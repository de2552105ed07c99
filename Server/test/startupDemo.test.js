import assert from 'node:assert/strict';
import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { createLog } from '../config/log.js';
import { openDatabase } from '../database/index.js';
import { sampleStyles } from '../demo/sampleStyles.js';
import { scratchFolder } from './catalogImport/fixtures.js';
import { onEmbedded, runScript, startProcess } from './startupProcesses.js';

describe('the demo', onEmbedded, () => {
  let folder;
  let server;
  let password;
  let member;

  const passwordFile = () => path.join(folder.path, 'demo-password');

  async function start() {
    server = await startProcess({ DATA_DIR: folder.path });
    [, password] = /password +(\S+)/.exec(server.greeting);
    member = await server.signIn('member@example.com', password);
  }

  before(() => {
    folder = scratchFolder();
    return start();
  });

  after(async () => {
    await server?.stop();
    folder.remove();
  });

  test('its password opens the printed accounts only, and is kept private', async () => {
    assert.match(server.greeting, /member@example.com.*stylist@example.com.*ops@example.com/s);
    assert.equal((await server.signIn('stylist@example.com', password)).role, 'stylist');
    await assert.rejects(server.signIn('sample.ada@example.com', password), { status: 401 });
    assert.equal(statSync(passwordFile()).mode & 0o777, 0o600);
  });

  test('the catalog is in list order, marked as samples, with pictures', async () => {
    const { items } = await member.get('/items?limit=100');
    const live = sampleStyles.filter((style) => style.status === 'live');
    assert.deepEqual(
      items.map((item) => item.styleCode),
      live.map((style) => style.styleCode),
    );
    assert.ok(items.every((item) => item.isSample && item.photoUrls.length === 2));
    assert.equal((await fetch(server.url + items[0].photoUrls[0])).status, 200);
  });

  test('ops has work in every queue', async () => {
    const ops = await server.signIn('ops@example.com', password);
    const { counts } = await ops.get('/staff/counts');
    assert.deepEqual(new Set(Object.values(counts)), new Set([1]));
  });

  test('the member has a history, a feed and this month’s box to fill', async () => {
    const { shipments } = await member.get('/shipments');
    assert.deepEqual(
      shipments.map((shipment) => shipment.status),
      ['cleaned'],
    );
    const { entries, ship } = await member.get('/closet');
    assert.deepEqual([entries.length, ship.reason], [2, 'too_few']);
    assert.equal((await member.get('/notifications')).unread, 2);
    assert.equal((await member.get('/looks')).looks.length, 10);
  });

  test('trending, reviews, her chat and her picks have something to show', async () => {
    const first = async (sort) => (await member.get(`/looks?sort=${sort}`)).looks[0].id;
    assert.notEqual(await first('trending'), await first('newest'));
    const [popular] = (await member.get('/items')).items;
    const { reviews } = await member.get(`/items/${popular.id}/reviews`);
    assert.deepEqual(
      reviews.map((review) => review.photoUrls.length),
      [0, 0, 1],
    );
    const { messages } = await member.get(`/chat/${member.id}/messages`);
    assert.ok(messages.some((message) => message.suggestedItems.length > 0));
    assert.ok(messages.every((message) => message.sender.isSample));
  });

  test('uploads still refuse SVG after the pictures were drawn', async () => {
    const form = new FormData();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    form.append('file', new Blob([svg]), 'drawing.svg');
    await assert.rejects(member.post('/media', form), { code: 'not_a_photo' });
  });

  test('a restart keeps the password and her changes, and loads nothing twice', async () => {
    const firstPassword = password;
    await member.patch('/members/me', { displayName: 'Renamed' });
    await server.stop();
    await start();
    assert.deepEqual([password, member.displayName], [firstPassword, 'Renamed']);
    assert.equal((await member.get('/looks')).looks.length, 10);
  });

  test('deleting the password file gives the accounts a new password', async () => {
    const firstPassword = password;
    await server.stop();
    rmSync(passwordFile());
    await start();
    await assert.rejects(server.signIn(member.email, firstPassword), { status: 401 });
  });

  test('it still starts once the sample member has deleted her account', async () => {
    await member.delete('/account');
    await server.stop();
    server = await startProcess({ DATA_DIR: folder.path });
    assert.doesNotMatch(server.greeting, /member@example.com/);
    assert.equal((await server.signIn('ops@example.com', password)).role, 'ops');
  });

  test('its books are clean', async () => {
    await server.stop();
    const { status, stdout } = await runScript('scripts/audit.js', { DATA_DIR: folder.path });
    assert.equal(status, 0, stdout);
    assert.match(stdout, /^garments: clean/m);
  });

  test('a command points to its removal', async () => {
    const { stdout } = await runScript('scripts/staff.js', { DATA_DIR: folder.path }, ['list']);
    assert.match(stdout, /holds the demo. Before real use, run: npm run samples:remove/);
  });

  test('once removed it leaves nothing, and does not load again', async () => {
    const { stdout } = await runScript('scripts/removeSamples.js', { DATA_DIR: folder.path });
    assert.match(stdout, /^Samples removed: 96 styles, 11 accounts, .*\nNo manager can sign in/m);
    server = await startProcess({ DATA_DIR: folder.path });
    assert.doesNotMatch(server.greeting, /demo/i);
    await assert.rejects(server.signIn('ops@example.com', password), { status: 401 });
    await server.stop();

    const db = await openDatabase({ dataDir: folder.path }, createLog('silent'));
    const filled = [];
    for (const { name } of await db.rows('select relname as name from pg_stat_user_tables')) {
      if (await db.one(`select true from ${name} limit 1`)) filled.push(name);
    }
    await db.close();
    assert.deepEqual(filled.sort(), [
      'migrations',
      'plan_prices',
      'plans',
      'rate_limits',
      'sample_removal',
    ]);
  });
});

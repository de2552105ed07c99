import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { apiClient } from '../../testing/client.js';
import { upload } from '../../testing/photos.js';
import { PASSWORD } from '../../testing/world.js';
import { transaction } from '../database/transaction.js';
import { ensureDemo } from '../demo/index.js';
import { removeSamples } from '../demo/removal/index.js';
import { audit } from '../services/audit/audit.js';
import { startStandIn } from '../standIn/standIn.js';
import { scratchFolder } from './catalogImport/fixtures.js';
import { postLook, updatesOf } from './community/support.js';
import { clean, moveTo, reread, stockOf } from './shipping/helpers.js';
import { chargeForReal, playMixedShop } from './startupMixedShop.js';
import { onEmbedded, runScript } from './startupProcesses.js';

const codesOf = (items) => items.map((item) => item.styleCode).sort();

describe('removing the samples from a shop that grew among them', onEmbedded, () => {
  let folder;
  let server;
  let shop;
  let printed;
  let member;
  let ops;

  const start = () => startStandIn({ PORT: '0' }, { dataDir: folder.path });
  const sql = (text, values) => server.context.db.rows(text, values);
  const count = async (rows) => (await sql(`select count(*)::int from ${rows}`))[0].count;

  before(async () => {
    folder = scratchFolder();
    server = await start();
    shop = await playMixedShop(server, folder);
    await server.context.jobs.stop();
  });

  after(async () => {
    await server?.stop();
    folder.remove();
  });

  test('a failure at its last step removes nothing', async () => {
    const tables = ['members', 'items', 'charges', 'sessions', 'sample_removal'];
    const counts = await Promise.all(tables.map(count));
    await sql(`alter table members add constraint refuses check (is_active)`);
    await assert.rejects(removeSamples(server.context), { constraint: 'refuses' });
    await sql('alter table members drop constraint refuses');
    assert.deepEqual(await Promise.all(tables.map(count)), counts);
  });

  test('it waits for a sample’s pending payment at a real gateway', async () => {
    const attempt = transaction(server.context, async (context) => {
      await chargeForReal(context, { status: 'pending' });
      await removeSamples(context);
    });
    await assert.rejects(attempt, /payment pending/);
  });

  test('it keeps a sample’s box if real money bought a piece of it', async () => {
    const trial = transaction(server.context, async (context) => {
      const { shipmentId } = await context.db.one(
        `insert into purchases (member_id, shipment_id, item_id, charge_id, price, status, created_at)
         select c.member_id, box.id, item_id, c.id, amount, c.status, now()
         from charges c join shipments box using (member_id)
         join shipment_items on shipment_id = box.id
         where c.id = $1 limit 1 returning shipment_id`,
        [await chargeForReal(context, { kind: 'purchase', status: 'paid' })],
      );
      await removeSamples(context);
      assert.ok(await context.db.one('select id from shipments where id = $1', [shipmentId]));
      throw new Error('Undo the trial');
    });
    await assert.rejects(trial, /Undo the trial/);
  });

  test('the command says what it removed and what it kept', async () => {
    await server.stop();
    const result = await runScript('scripts/removeSamples.js', { DATA_DIR: folder.path });
    server = await start();
    [member, ops] = [shop.member, shop.ops].map(({ token }) => apiClient(server.url, token));
    printed = result.stdout;

    assert.equal(result.status, 0, result.stderr);
    assert.match(printed, /Samples removed: 82 styles, 8 accounts, 14 boxes, 8 Looks\./);
    assert.ok(printed.includes(`11 styles (${codesOf(shop.retired).join(', ')})`), printed);
    assert.ok(printed.includes(`3 styles (${codesOf(shop.adopted).join(', ')})`), printed);
    assert.match(printed, /closed.*3 accounts \(Sample Bea, Sample Ops, Sample Stylist\)/);
    assert.match(printed, /hidden.*2 Looks/);
    assert.ok(!existsSync(path.join(folder.path, 'demo-password')));
  });

  test('the books are clean, and charges are protected again', async () => {
    assert.deepEqual(Object.values(await audit(server.context)).flat(), []);
    await assert.rejects(sql('delete from charges'), /only be settled/);
  });

  test('no sample account can be used or is listed', async () => {
    const visitor = apiClient(server.url);
    for (const { token, email } of Object.values(shop.sample)) {
      await assert.rejects(apiClient(server.url, token).get('/members/me'), { status: 401 });
      const credentials = { email, password: shop.password };
      await assert.rejects(visitor.post('/auth/login', credentials), { status: 401 });
    }
    assert.equal((await ops.get('/staff/members')).members.length, 2);
    assert.equal(await count(`members where is_sample and email like '%@%'`), 0);
  });

  test('only the shop’s own styles are on offer, with their photos', async () => {
    const { items } = await member.get('/items?limit=100');
    const idsOf = (rows) => rows.map((row) => row.id).sort();
    assert.deepEqual(idsOf(items), idsOf([...shop.adopted, ...shop.realItems]));
    assert.ok(items.every((item) => !item.isSample));
    for (const url of items.flatMap((item) => item.photoUrls)) {
      assert.equal((await fetch(server.url + url)).status, 200);
    }
    assert.deepEqual((await member.get('/previews')).items, []);
    assert.equal(await count(`media where purpose = 'catalog'`), (11 + 3) * 2 - 1);
  });

  test('real stock lacks only what real members have, and a later count stands', async () => {
    const pieces = shop.realItems.map(({ id }) => ({ itemId: id, size: 'M' }));
    assert.deepEqual(await stockOf(ops, pieces), [4, 4, 4, 9]);
    assert.match(printed, /Back in stock from sample boxes: 4 garments/);
  });

  test('only real boxes and books are left, with those that a real gateway saw', async () => {
    assert.deepEqual(
      await Promise.all(['shipments', 'subscriptions', 'charges', 'purchases'].map(count)),
      [2, 3, 5, 1],
    );
    assert.equal(await count(`subscriptions where status = 'active'`), 2);
  });

  test('the real member keeps her review, favorite, closet, chat and reactions', async () => {
    const { reviews } = await member.get(`/items/${shop.box.items[0].itemId}/reviews`);
    assert.deepEqual(
      reviews.map((review) => review.text),
      ['Real words'],
    );
    assert.equal((await member.get('/favorites')).items.length, 1);
    assert.equal((await member.get('/closet')).entries.length, 1);
    const { messages } = await member.get(`/chat/${shop.member.id}/messages`);
    assert.deepEqual(
      messages.map(({ sender, suggestedItems }) => [sender.displayName, suggestedItems.length]),
      [
        ['Real Member', 0],
        ['Sample Stylist', 1],
      ],
    );
    assert.deepEqual(await sql('select text from comments'), [{ text: 'A real comment' }]);
    assert.equal(await count('look_likes'), 1);
  });

  test('the feed holds her Look alone, without the samples’ reactions', async () => {
    const { looks } = await member.get('/looks');
    assert.deepEqual(
      looks.map((look) => [look.id, look.taggedItems.length, look.likeCount, look.commentCount]),
      [[shop.look.id, 1, 0, 0]],
    );
    assert.deepEqual(await updatesOf(member, 'look_comment'), []);
  });

  test('her box keeps its history, and she can return it', async () => {
    const { events } = await reread(ops, shop.box);
    assert.equal(events.find(({ step }) => step === 'packing').actorName, 'Sample Ops');
    const started = (await member.post(`/shipments/${shop.box.id}/returns`, {})).return;
    const items = started.itemIds.map((itemId) => ({ itemId, condition: 'good' }));
    await ops.post(`/staff/returns/${started.id}/receive`, { items });
    await clean(ops, started);
    assert.equal((await reread(member, shop.box)).status, 'cleaned');
  });

  test('a second run removes nothing more, and the demo stays away', async () => {
    const { adopted, styles, accounts, boxes, looks } = await removeSamples(server.context);
    assert.deepEqual(
      [styles.removed, accounts.removed, boxes.removed, boxes.garmentsPutBack, looks.removed],
      [0, 0, 0, 0, 0],
    );
    assert.deepEqual(styles.retired, codesOf(shop.retired));
    assert.deepEqual(adopted, { accounts: [], styles: [] });
    assert.deepEqual(Object.values(await audit(server.context)).flat(), []);
    assert.equal(await ensureDemo(server.context), null);
  });
});

describe('removing the samples once the demo’s accounts were given real emails', onEmbedded, () => {
  let folder;
  let server;
  let demoPassword;
  let look;
  let box;
  let printed;

  const start = () => startStandIn({ PORT: '0' }, { dataDir: folder.path });
  const startDemo = async () => /password +(\S+)/.exec(await ensureDemo(server.context))[1];
  const problems = async () => Object.values(await audit(server.context)).flat();

  async function signIn(email, password = PASSWORD) {
    const { token, member } = await apiClient(server.url).post('/auth/login', { email, password });
    return { ...apiClient(server.url, token), ...member };
  }

  before(async () => {
    folder = scratchFolder();
    server = await start();
    demoPassword = await startDemo();
    const [member, ops] = await Promise.all(
      ['member', 'ops'].map((role) => signIn(`${role}@example.com`, demoPassword)),
    );
    for (const client of [member, ops]) {
      const change = { currentPassword: demoPassword, newPassword: PASSWORD };
      await client.put('/members/me/password', change);
    }
    await server.context.db.rows(
      `update members set email = replace(email, 'example.com', 'shop.test')
       where email ~ '^(member|ops|sample.ada)@'`,
    );
    // The stylist keeps her demo address, and Ada the demo's password.
    rmSync(path.join(folder.path, 'demo-password'));
    demoPassword = await startDemo();
    await server.context.db.rows(
      `update members set password_hash =
         (select password_hash from members where email = 'stylist@example.com')
       where email = 'sample.ada@shop.test'`,
    );
    await upload(await signIn('stylist@example.com', demoPassword));
    look = await postLook(member);
    box = (await (await signIn('sample.ada@shop.test', demoPassword)).get('/shipments'))
      .shipments[0];

    await server.stop();
    const result = await runScript('scripts/removeSamples.js', { DATA_DIR: folder.path });
    assert.equal(result.status, 0, result.stderr);
    printed = result.stdout;
    server = await start();
  });

  after(async () => {
    await server?.stop();
    folder.remove();
  });

  test('they are the shop’s own, with their passwords, a Look and the manager', async () => {
    assert.match(printed, /new email: member@shop.test\.\n/);
    assert.match(printed, /new email: ops@shop.test\.\n/);
    assert.doesNotMatch(printed, /No manager/);
    const { looks } = await (await signIn('member@shop.test')).get('/looks');
    assert.deepEqual([looks[0].id, looks[0].author.isSample], [look.id, false]);
    assert.deepEqual(await problems(), []);
  });

  test('one that still had the demo’s password gets a new one', async () => {
    const [, password] = /sample.ada@shop.test.*shown once: (\S+)/.exec(printed);
    await assert.rejects(signIn('sample.ada@shop.test', demoPassword), { status: 401 });
    assert.equal((await signIn('sample.ada@shop.test', password)).id, box.memberId);
  });

  test('a photo uploaded through an account that stayed a sample is saved as a file', async () => {
    await assert.rejects(signIn('stylist@example.com', demoPassword), { status: 401 });
    assert.match(printed, /demo-photos: 1 photo uploaded/);
    assert.equal(readdirSync(path.join(folder.path, 'demo-photos')).length, 1);
  });

  test('their box of sample styles can be finished', async () => {
    const ops = await signIn('ops@shop.test');
    const ada = await signIn('sample.ada@shop.test', /shown once: (\S+)/.exec(printed)[1]);
    await moveTo(ops, box, 'packing');
    await moveTo(ops, box, 'shipped', 'REAL-1');
    await moveTo(ops, box, 'delivered');
    const started = (await ada.post(`/shipments/${box.id}/returns`, {})).return;
    const items = started.itemIds.map((itemId) => ({ itemId, condition: 'good' }));
    await ops.post(`/staff/returns/${started.id}/receive`, { items });
    await clean(ops, started);
    assert.equal((await reread(ada, box)).status, 'cleaned');
    assert.deepEqual(await problems(), []);
  });

  test('a second run spares the books of one that was deleted since', async () => {
    await (await signIn('member@shop.test')).delete('/account');
    assert.equal((await removeSamples(server.context)).boxes.removed, 0);
  });
});

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { apiClient } from '../../testing/client.js';
import { transaction } from '../database/transaction.js';
import { ensureDemo } from '../demo/index.js';
import { removeSamples } from '../demo/removal/index.js';
import { audit } from '../services/audit/audit.js';
import { startStandIn } from '../standIn/standIn.js';
import { scratchFolder } from './catalogImport/fixtures.js';
import { updatesOf } from './community/support.js';
import { clean, reread, stockOf } from './shipping/helpers.js';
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
    const { styles, accounts, boxes, looks } = await removeSamples(server.context);
    assert.deepEqual(
      [styles.removed, accounts.removed, boxes.removed, boxes.garmentsPutBack, looks.removed],
      [0, 0, 0, 0, 0],
    );
    assert.deepEqual([styles.retired, styles.adopted], [codesOf(shop.retired), []]);
    assert.deepEqual(Object.values(await audit(server.context)).flat(), []);
    assert.equal(await ensureDemo(server.context), null);
  });
});

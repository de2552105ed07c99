import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import pg from 'pg';
import { apiClient } from '../../../testing/client.js';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { emptyCatalog, idsOf, setStatus, setStock } from '../shipping/helpers.js';
import { forYou, rate } from './helpers.js';

describe('two servers on one database', onPostgres, () => {
  let writer;
  let reader;

  before(async () => {
    writer = await startWorld();
    reader = await startWorld({ databaseUrl: writer.databaseUrl });
  });
  after(() => Promise.all([writer.stop(), reader.stop()]));
  beforeEach(() => emptyCatalog(writer));

  async function memberOnBoth() {
    const her = await writer.member({ plan: 'unlimited' });
    return { her, elsewhere: apiClient(reader.url, her.token) };
  }

  test('each change made on one shows in the very next request to the other', async () => {
    const { her, elsewhere } = await memberOnBoth();
    const scores = async () => (await forYou(elsewhere)).map((item) => item.score);
    const item = await writer.item({ status: 'incoming', sizes: [{ size: 'M', stock: 1 }] });
    assert.deepEqual(await scores(), []);

    await rate(her, item, 5);
    assert.equal((await elsewhere.get(`/items/${item.id}`)).item.avgRating, 5);
    await setStatus(writer.ops, item, 'live');
    assert.deepEqual(await scores(), [0.6]);
    await her.put(`/favorites/${item.id}`);
    assert.deepEqual(await scores(), [0.7]);
    await her.patch('/members/me', { styleTags: ['classic'] });
    assert.deepEqual(await scores(), [0.9]);

    await writer.ops.patch(`/staff/items/${item.id}`, { name: 'Zephyr Gown' });
    assert.equal((await elsewhere.get('/items?q=zephyr')).total, 1);
    assert.equal((await elsewhere.get('/items?q=piece')).total, 0);

    await her.post('/shipments', { items: await writer.fillCloset(her, [item]) }, { key: 'tap' });
    assert.deepEqual(await scores(), []);
  });

  test('a request never settles for a refresh that began before its change', async () => {
    const { elsewhere } = await memberOnBoth();
    const items = await writer.items(8);
    await Promise.all(
      items.map(async (item) => {
        for (let stock = 10; stock < 30; stock += 1) {
          await setStock(writer.ops, item, 'M', stock);
          assert.equal((await elsewhere.get(`/items/${item.id}`)).item.sizes[0].stock, stock);
        }
      }),
    );
  });

  test('a transaction that commits long after newer ones is still seen', async (t) => {
    const { elsewhere } = await memberOnBoth();
    const [slow, quick, untouched] = await writer.items(3);
    const client = new pg.Client(writer.databaseUrl);
    await client.connect();
    t.after(() => client.end());
    await client.query('begin');
    await client.query('update item_sizes set stock = 0 where item_id = $1', [slow.id]);

    await setStock(writer.ops, quick, 'M', 0);
    assert.deepEqual(idsOf(await forYou(elsewhere)), idsOf([untouched, slow]));
    await setStock(writer.ops, quick, 'M', 1);
    assert.deepEqual(idsOf(await forYou(elsewhere)), idsOf([untouched, quick, slow]));
    await client.query('commit');
    assert.deepEqual(idsOf(await forYou(elsewhere)), idsOf([untouched, quick]));
  });
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startWorld } from '../../testing/server.js';

let world;

before(async () => {
  world = await startWorld();
});

after(() => world.stop());

const change = async ({ id }, changes) =>
  (await world.ops.patch(`/staff/items/${id}`, changes)).item;

const assertRefused = (request, fields) => assert.rejects(request, { status: 422, fields });

test('a new item’s member price can equal retail, but not pass it', async () => {
  await assertRefused(world.item({ retailPrice: 19900, purchasePrice: 40000 }), {
    purchasePrice: 'The member price ($400) can’t be above retail ($199).',
  });
  const item = await world.item({ retailPrice: 19900, purchasePrice: 19900 });
  assert.equal(item.purchasePrice, 19900);
});

test('a change of one price is checked against the other, as stored', async () => {
  const item = await world.item({ retailPrice: 40000, purchasePrice: 19900 });
  await assertRefused(change(item, { purchasePrice: 40001 }), {
    purchasePrice: 'The member price ($400.01) can’t be above retail ($400).',
  });
  await assertRefused(change(item, { retailPrice: 10000, name: 'Renamed' }), {
    retailPrice: 'The member price ($199) can’t be above retail ($100).',
  });

  const lowered = await change(item, { retailPrice: 10000, purchasePrice: 5000 });
  assert.deepEqual([lowered.retailPrice, lowered.purchasePrice], [10000, 5000]);
  assert.equal(lowered.name, item.name);
});

test('an item stored with swapped prices can still be stocked, retired and corrected', async () => {
  const item = await world.item({ status: 'incoming' });
  const swapped = { retailPrice: 19900, purchasePrice: 40000 };
  await world.context.db.rows(
    'update items set retail_price = $2, purchase_price = $3 where id = $1',
    [item.id, swapped.retailPrice, swapped.purchasePrice],
  );

  await change(item, { ...swapped, status: 'live' });
  const stocked = await change(item, { sizes: [{ size: 'M', stock: 2 }] });
  assert.equal(stocked.sizes[0].stock, 2);
  assert.equal((await change(item, { status: 'retired' })).status, 'retired');
  await assert.rejects(change(item, { purchasePrice: 30000 }), { status: 422 });
  assert.equal((await change(item, { purchasePrice: 9900 })).purchasePrice, 9900);
});

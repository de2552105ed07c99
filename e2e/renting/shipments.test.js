import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplePhoto } from '../../testing/photos.js';
import { pieceStates } from '../support/records.js';
import { eventually, setStage } from '../support/stage.js';

const stage = setStage();

async function openBox(status) {
  const member = await stage.member();
  const box = await stage.box(member, { status });
  const device = await stage.deviceOf(member);
  await device.tab('Shipments');
  await device.open(`Box #${box.seq}`);
  return { member, box, device };
}

test('a declined card buys nothing, and another card then does', async () => {
  const { member, box, device } = await openBox('delivered');
  const testCard = async () => (await member.get('/members/me')).member.testCard;
  await device.tap(`Buy: ${box.items[0].item.name}`);
  await device.tap('Declines', 'radio');
  await eventually(testCard, 'declines');
  device.expectRefusal(402, '/purchases');
  await device.tap('Pay $199');
  await device.seeAlert('Your card was declined.');
  assert.deepEqual(await pieceStates(member, box), ['out', 'out', 'out', 'out']);

  await device.tap('Approves', 'radio');
  await eventually(testCard, 'approves');
  await device.tap('Pay $199');
  await device.seeTitle('Receipt');
});

test('a payment that is answered after she has left does not move her', async () => {
  const { box, device } = await openBox('delivered');
  await device.tap(`Buy: ${box.items[0].item.name}`);
  const slowRoute = new Promise((resolve) => device.page.route('**/api/purchases', resolve));
  await device.tap('Pay $199');
  const held = await slowRoute;
  await device.tap('Back');
  await device.tap('Back');
  await held.continue();

  await device.see('You have 3 pieces to wear');
  await device.tab('Account');
  assert.equal(await device.control('heading', 'Receipt').count(), 0);
});

test('she confirms delivery, returns some pieces, and takes that return back', async () => {
  const { member, box, device } = await openBox('shipped');
  await device.tap('It’s arrived');
  await device.tap('Yes, it’s here');
  await device.tap('Start a return');
  await device.tap(box.items[0].item.name, 'checkbox');
  await device.tap('Return 3 pieces');
  await device.see('We’re expecting 3 pieces back.');
  assert.equal(await device.text('On its way back').count(), 3);

  await device.tap('Take back this return');
  await device.tap('Keep the pieces');
  await device.see('You have 4 pieces to wear');
  assert.equal((await member.get(`/shipments/${box.id}`)).shipment.status, 'delivered');
});

test('once her pause has begun a return stands, and a stale screen says why', async () => {
  const { member, box, device } = await openBox('delivered');
  await member.post(`/shipments/${box.id}/returns`);
  const { subscription } = await member.post('/subscription/pause');
  await device.tap('Take back this return');
  stage.setClock(subscription.currentPeriodEnd);
  device.expectRefusal(409, '/returns');
  await device.tap('Keep the pieces');
  await device.seeAlert('Your membership is paused, so this return can’t be taken back.');

  await device.tap('Close');
  await device.see('Please mail it. To keep the pieces, resume your membership first.');
  assert.equal(await device.control('button', 'Take back this return').count(), 0);
  await device.tap('See my membership');
  await device.see('Resume membership');
});

test('her closet says that a lost box is owed, also after a renewal', async () => {
  const member = await stage.member();
  const box = await stage.box(member, { status: 'shipped' });
  await stage.ops.patch(`/staff/shipments/${box.id}`, { status: 'lost' });
  await stage.clock((await member.get('/subscription')).subscription.currentPeriodEnd);
  const device = await stage.deviceOf(member);
  await device.tab('Closet');
  await device.see('We owe you 1 box. It won’t expire');
});

test('ops finds a box by its tracking code, checks it in, and writes off what is missing', async () => {
  const member = await stage.member({ name: 'Sample Inès' });
  const box = await stage.box(member);
  await member.post(`/shipments/${box.id}/returns`);
  const [missing, torn] = box.items.map((piece) => piece.item);
  const ops = await stage.opsDevice();
  const checkOf = (item) => ops.control('group', item.name);

  await ops.field('Member, box or tracking code').fill(box.trackingCode.toLowerCase());
  await ops.tap('Check in return');
  await checkOf(missing).getByRole('radio', { name: 'Missing' }).click();
  await checkOf(torn).getByRole('radio', { name: 'Major damage' }).click();
  await ops.tap('Retire this garment', 'switch');
  await ops.tap('Check in 4 pieces');
  await ops.seeTitle('Inbox');
  await ops.open('Sample Inès');
  await ops.tap('Write off');
  await ops.tap('Write it off');
  await ops.tap('Mark cleaned');

  await eventually(
    () => pieceStates(member, box),
    ['written_off', 'returned', 'returned', 'returned'],
  );
  await ops.open(torn.name);
  await ops.see('Size M: 4 on the shelf');
  await ops.tap('Damage flags', 'radio');
  await ops.see('Garment retired');
});

test('ops’ double tap moves one box, not the next member’s too', async () => {
  const boxes = [];
  for (const name of ['Sample First', 'Sample Second']) {
    boxes.push(await stage.box(await stage.member({ name }), { status: 'queued' }));
  }
  const ops = await stage.opsDevice();
  await ops.page.clock.install();
  const button = ops.control('button', 'Start packing').first();
  await button.hover();
  await ops.page.clock.pauseAt(Date.now() + 60_000);
  const tapInPlace = () => ops.page.mouse.down().then(() => ops.page.mouse.up());

  await tapInPlace();
  // The app's clock barely moves while the list catches up, as between two halves of a double tap.
  await eventually(async () => {
    await ops.page.clock.runFor(1);
    return ops.text('Sample First').count();
  }, 0);
  await tapInPlace();
  await ops.page.clock.resume();

  await ops.tap('To ship: 1', 'radio');
  await ops.see('Sample First');
  assert.equal((await stage.ops.get(`/shipments/${boxes[1].id}`)).shipment.status, 'queued');
});

test('ops adds a style with a photo, stocks it and makes it live', async () => {
  const ops = await stage.opsDevice();
  await ops.tab('Stock');
  await ops.tap('Add a style');
  await ops.choosePhotos([await samplePhoto('olive')]);
  await ops.field('Brand').fill('Sample Atelier');
  await ops.field('Name').fill('Olive Cape');
  await ops.field('Colors').fill('Olive, gold');
  await ops.field('Retail price ($)').fill('$1,250');
  await ops.field('Member price ($)').fill('499,50');
  await ops.tap('Outerwear', 'radio');
  await ops.tap('Save and add stock');
  await ops.tap('Add a size');
  await ops.tap('M', 'radio');
  await ops.field('Garments on the shelf').fill('3');
  await ops.tap('Set stock');
  await ops.see('Counted, size M');
  await ops.tap('Go live');
  await ops.confirm('Go live');
  await ops.see(/^Live$/);

  const [item] = (await stage.ops.get('/items?q=cape')).items;
  assert.deepEqual(
    [item.retailPrice, item.purchasePrice, item.colors, item.sizes, item.photoUrls.length],
    [125000, 49950, ['olive', 'gold'], [{ size: 'M', stock: 3 }], 1],
  );
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fillFitProfile, signUp } from './support/signUp.js';
import { eventually, setStage } from './support/stage.js';

const stage = setStage();

test('she signs up, fills her closet and ships it; it comes back and is restocked', async () => {
  const items = await stage.items(3);
  const best = await stage.item({ name: 'Rose Tea Dress', styleTags: ['romantic'] });
  items.push(best, ...(await stage.items(1, { sizes: [{ size: 'XS', stock: 5 }] })));
  const stock = async () => {
    const read = items.map((item) => stage.ops.get(`/items/${item.id}`));
    return (await Promise.all(read)).map(({ item }) => item.sizes[0].stock);
  };

  const her = await stage.newDevice();
  const account = await signUp(her);
  await fillFitProfile(her);
  await her.tap('Save and see plans');
  await her.tap('Choose 4-item');
  await her.tap('Pay $79');
  await her.see('Chosen for you');
  assert.match(await her.control('link').first().innerText(), /1 of your styles.*Rose Tea Dress/s);
  await her.tap('Favorite Rose Tea Dress', 'checkbox');

  for (const item of items.slice(0, 3)) {
    await her.open(item.name);
    await her.tap('Add size M to closet');
    await her.tap('Back');
  }
  await her.tab('Closet');
  await her.see('Add 1 more piece to ship your box.');
  assert.equal(await her.control('button', 'Ship').isDisabled(), true);

  await her.tap('Favorites', 'radio');
  await her.open(best.name);
  await her.tap('Add size M to closet');
  await her.tap('In your closet · View');
  await her.tap('Ship');
  await her.field('Street address').fill('1 Sample Street');
  await her.field('City').fill('Portland');
  await her.field('State').fill('OR');
  await her.field('ZIP code').fill('97201');
  await her.tap('Use this address');
  await her.tap('Confirm and ship');
  await her.see('We’ll start packing soon.');
  assert.deepEqual(await stock(), [4, 4, 4, 4, 5]);

  const ops = await stage.opsDevice();
  await ops.open('Sample Noor');
  const download = ops.page.waitForEvent('download');
  await ops.tap('Packing slip (PDF)');
  assert.match(await readFile(await (await download).path(), 'latin1'), /^%PDF/);
  await ops.tap('Start packing');
  await ops.tap('Add tracking and ship');
  await ops.field('Tracking code').fill('1Z SAMPLE 42');
  await ops.tap('Mark shipped');
  await her.see('1Z SAMPLE 42');
  await ops.tap('Mark delivered');
  await ops.tap('Back');

  await her.tap('Start a return');
  await her.tap('Return 4 pieces');
  await her.see('We’re expecting 4 pieces back.');

  await ops.tap(/^To check in/, 'radio');
  await ops.tap('Check in return');
  await ops.tap('Minor damage', 'radio');
  await ops.tap('Check in 4 pieces');
  await ops.tap('To clean: 1', 'radio');
  assert.deepEqual(await stock(), [4, 4, 4, 4, 5]);
  await ops.tap('Mark cleaned');

  await eventually(stock, [5, 5, 5, 5, 5]);
  await her.see('Everything in this box is settled.');
  const { charges } = await (await stage.anotherDevice(account)).get('/charges');
  assert.deepEqual(
    charges.map(({ amount, status }) => [amount, status]),
    [[7900, 'paid']],
  );
});

test('a session that has ended returns her to Welcome, and a 403 shows its reason', async () => {
  const member = await stage.member({ plan: null });
  const device = await stage.deviceOf(member);
  device.expectRefusal(403, '/looks');
  await device.tab('Feed');
  await device.see('The feed is for members.');

  device.expectRefusal(401, '/');
  await stage.context.db.rows('delete from sessions where member_id = $1', [member.id]);
  await device.tab('Shipments');
  await device.control('button', 'Sign in').waitFor();
  assert.equal(await device.page.evaluate(() => localStorage.getItem('sessionToken')), null);
});

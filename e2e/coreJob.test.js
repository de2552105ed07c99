import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { apiClient } from '../testing/client.js';
import { PASSWORD } from '../testing/world.js';
import { eventually, setStage } from './support/stage.js';

const stage = setStage();

async function signUp(email) {
  const device = await stage.newDevice();
  await device.field('Name').fill('Sample Noor');
  await device.field('Email').fill(email);
  await device.field('Password').fill(PASSWORD);
  await device.tap('Create account');
  await device.control('heading', 'Fit Profile').waitFor();
  return device;
}

async function fillFitProfile(device) {
  for (const [label, size] of Object.entries({ Tops: 'M', Bottoms: '8', Dresses: '8' })) {
    await device.tap(`${label} size: not chosen`);
    await device.tap(size, 'radio');
  }
  await device.tap('Inches', 'radio');
  await device.field('Height').fill('5’6”');
  await device.tap('Romantic', 'checkbox');
}

async function clientOf(email) {
  const { token } = await stage.visitor.post('/auth/login', { email, password: PASSWORD });
  return apiClient(stage.url, token);
}

test('a new member who completes her fit profile sees three plans', async () => {
  const device = await signUp('plans@example.com');
  await fillFitProfile(device);
  await device.tap('Save and see plans');

  await device.control('button', 'Choose Unlimited').waitFor();
  assert.equal(await device.control('group', /plan$/).count(), 3);
  const { member } = await (await clientOf('plans@example.com')).get('/members/me');
  assert.equal(member.heightCm, 167.6);
  assert.deepEqual(member.sizes, { top: 'M', bottom: '8', dress: '8' });
});

test('a waist of −5 gets an inline error and is not saved', async () => {
  const device = await signUp('waist@example.com');
  await device.tap('Save and see plans');
  await device.see('Height is needed.');
  await fillFitProfile(device);
  await device.field('Waist (optional)').fill('−5');
  await device.tap('Save and see plans');

  await device.see('Waist must be a positive number.');
  const { member } = await (await clientOf('waist@example.com')).get('/members/me');
  assert.equal(member.sizes, null);
});

test('she signs up, fills her closet and ships it; it comes back and is restocked', async () => {
  const items = await stage.items(3);
  const best = await stage.item({ name: 'Rose Tea Dress', styleTags: ['romantic'] });
  items.push(best, ...(await stage.items(1, { sizes: [{ size: 'XS', stock: 5 }] })));
  const stock = async () => {
    const read = items.map((item) => stage.ops.get(`/items/${item.id}`));
    return (await Promise.all(read)).map(({ item }) => item.sizes[0].stock);
  };

  const her = await signUp('journey@example.com');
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
  const { charges } = await (await clientOf('journey@example.com')).get('/charges');
  assert.deepEqual(
    charges.map(({ amount, status }) => [amount, status]),
    [[7900, 'paid']],
  );
});

test('a screen’s own address loads that screen, with a way back', async () => {
  const device = await stage.deviceOf(await stage.member());
  await device.page.goto(`${stage.url}/membership`);
  await device.see('Pause membership');
  await device.tap('Back');
  await device.see('Your next box');

  const reply = await fetch(`${stage.url}/membership`, { redirect: 'manual' });
  assert.equal(reply.status, 200);
});

test('a session that has ended returns her to Welcome, and a 403 shows its reason', async () => {
  const member = await stage.member({ plan: null });
  const device = await stage.deviceOf(member);
  await device.tab('Feed');
  await device.see('The feed is for members.');

  await stage.context.db.rows('delete from sessions where member_id = $1', [member.id]);
  await device.tab('Shipments');
  await device.control('button', 'Create account').waitFor();
  assert.equal(await device.page.evaluate(() => localStorage.getItem('sessionToken')), null);
});

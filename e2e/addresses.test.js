// access/screens.test.js loads every screen at its own address.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { postLook } from './support/looks.js';
import { eventually, setStage } from './support/stage.js';

let item;
let look;

const stage = setStage(async () => {
  item = await stage.item({ name: 'Linked Dress' });
  look = await postLook(await stage.member(), { caption: 'A linked Look' });
});

const expectAddress = (device, path) => eventually(device.address, path);

test('the browser’s Back and Forward retrace her steps, also after a reload', async () => {
  const device = await stage.deviceOf(await stage.member(), { serviceWorkers: 'allow' });
  const { page } = device;
  await device.tab('Browse');
  await device.open('Linked Dress');
  await expectAddress(device, `/items/${item.id}`);
  await device.tap('Size chart');
  await device.control('dialog').waitFor();

  await page.goBack();
  await device.seeTitle('Browse');
  await device.control('dialog').waitFor({ state: 'detached' });
  await page.goForward();
  await device.seeTitle('Linked Dress');
  await page.reload();
  await device.seeTitle('Linked Dress');
  await page.goBack();
  await device.seeTitle('Browse');
  await page.goBack();
  await device.see('Your next box');
});

test('Back goes through the tabs in the order that she opened them', async () => {
  const device = await stage.deviceOf(await stage.member());
  for (const tab of ['Browse', 'Shipments', 'Account']) {
    await device.tab(tab);
    await expectAddress(device, `/${tab.toLowerCase()}`);
  }
  await device.page.goBack();
  await device.seeTitle('Shipments');
  await device.page.goBack();
  await device.seeTitle('Browse');
});

test('the browser’s Back asks before it drops her changes', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/account' });
  await device.tap(/Edit name and photo/);
  await device.field('Name').fill('Sample Unsaved');
  await device.page.goBack();
  await device.tap('Keep editing');
  assert.equal(await device.field('Name').inputValue(), 'Sample Unsaved');
  await expectAddress(device, '/name-and-photo');

  await device.page.goBack();
  await device.tap('Discard');
  await device.seeTitle('Account');
  await expectAddress(device, '/account');
});

test('a reload keeps the view that she chose within a tab', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/closet' });
  await device.tap('Favorites', 'radio');
  await device.page.waitForURL(/view=favorites/);
  await device.page.reload();
  assert.equal(await device.control('radio', 'Favorites').isChecked(), true);
});

test('a link opened while signed out leads to its item or Look once she has signed in', async () => {
  const member = await stage.member();
  const links = { [`/items/${item.id}`]: 'Linked Dress', [`/looks/${look.id}`]: 'A linked Look' };
  for (const [path, words] of Object.entries(links)) {
    const device = await stage.newDevice({ path });
    await device.signIn(member);
    await device.control('button', 'Back').waitFor();
    await device.see(words);
    await expectAddress(device, path);
    await device.tap('Back');
    await device.see('Your next box');
  }
});

test('after she signs out, the next person starts at home and not on her screen', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/account' });
  await device.tap('Sign out');
  await device.signIn(await stage.member());
  await device.see('Your next box');
});

test('an unknown address, or another role’s, says so and leads home', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/stock' });
  await device.see('There is nothing at this address.');
  await device.tap('Go to the start');
  await device.see('Your next box');
  await expectAddress(device, '/for-you');

  const reply = await fetch(`${stage.url}/stock`, { redirect: 'manual' });
  assert.equal(reply.status, 200);
});

test('a link to something missing, or someone else’s, says so', async () => {
  const member = await stage.member();
  const ownBox = await stage.box(member);
  const otherBox = await stage.box(await stage.member());
  const device = await stage.deviceOf(member, { refusals: [[404, '/']] });
  const missing = randomUUID();
  const paths = [
    `/items/${missing}`,
    '/items/not-an-id',
    `/items/${missing}/reviews`,
    `/items/${missing}/review`,
    `/looks/${missing}`,
    `/receipts/${missing}`,
    `/shipments/${otherBox.id}`,
    `/shipments/${ownBox.id}/buy/${missing}`,
  ];
  for (const path of paths) {
    await device.visit(path);
    await device.seeAlert(/We couldn.t find that/);
  }
});

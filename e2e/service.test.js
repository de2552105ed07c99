import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setStage } from './support/stage.js';

const service = {
  name: 'Second Wear',
  supportEmail: 'help@example.com',
  privacyUrl: 'https://example.com/privacy',
  termsUrl: null,
};
const stage = setStage(undefined, () => ({ service }));

/** Resolves to the address that a tap asks the browser to open, without going there. */
async function openedBy(device, name) {
  await device.page.evaluate(() => {
    window.open = (url) => (window.opened = url);
  });
  await device.tap(name);
  return device.page.evaluate(() => window.opened);
}

test('Welcome and Account show the service’s name and links, also with no reply', async () => {
  const device = await stage.newDevice();
  await device.seeTitle('SECOND WEAR');
  assert.equal(await openedBy(device, 'Privacy policy'), service.privacyUrl);
  assert.equal(await device.control('button', 'Terms').count(), 0);

  await device.waitUntilStored(service.supportEmail);
  await device.page.route('**/api/service', () => {});
  await device.restart();
  assert.equal(await openedBy(device, 'help@example.com'), 'mailto:help@example.com');
  await device.signIn(await stage.member());
  await device.seeTitle('SECOND WEAR');
  await device.tab('Account');
  assert.equal(await openedBy(device, /Privacy policy/), service.privacyUrl);

  const ops = await stage.opsDevice({ path: '/account' });
  assert.equal(await openedBy(ops, /Email support/), 'mailto:help@example.com');
});

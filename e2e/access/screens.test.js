import assert from 'node:assert/strict';
import { test } from 'node:test';
import ADDRESSES from '../../Mobile/src/navigation/addresses.json' with { type: 'json' };
import { signUp } from '../support/signUp.js';
import { OFFLINE, OPS, setStage, STYLIST } from '../support/stage.js';
import { audit } from './audit.js';
import { setScene } from './scene.js';
import { STOPS_OF_ROLE } from './stops.js';

let scene;
const stage = setStage(async () => {
  scene = await setScene(stage);
});

function pathOf(address, params) {
  if (address === '*') return '/no/such/screen';
  return `/${address.replace(/:(\w+)/g, (_param, name) => params[name])}`;
}

async function auditSheet(device, opener) {
  await device.tap(opener);
  await device.control('dialog').waitFor();
  const problems = await audit(device, `The sheet behind ${opener}`);
  await device.page.keyboard.press('Escape');
  await device.control('dialog').waitFor({ state: 'detached' });
  return problems;
}

async function auditStop(device, { shows, sheets = [], views = {} }) {
  await device.see(shows);
  const problems = await audit(device, 'The screen');
  for (const opener of sheets) problems.push(...(await auditSheet(device, opener)));
  for (const [view, words] of Object.entries(views)) {
    await device.tap(view, 'radio');
    await device.see(words);
    problems.push(...(await audit(device, view)));
  }
  return problems;
}

for (const role of Object.keys(STOPS_OF_ROLE)) {
  const tabs = { ...ADDRESSES.everyone.tabs, ...ADDRESSES[role].tabs };
  const screens = { ...ADDRESSES.everyone.screens, ...ADDRESSES[role].screens };

  for (const [name, address] of Object.entries({ ...tabs, ...screens })) {
    test(`${role}: ${name} loads at its address, passes axe and has a way back`, async () => {
      const stops = STOPS_OF_ROLE[role](scene)[name];
      assert.ok(stops, `Add ${name} to stops.js.`);
      const account = { member: scene.member, ops: OPS, stylist: STYLIST }[role];

      for (const stop of [stops].flat()) {
        const path = pathOf(address, stop.params);
        const device = await stage.deviceOf(stop.as ?? account, { path });
        assert.deepEqual(await auditStop(device, stop), []);
        assert.equal(device.address(), path);
        if (name in screens) await device.tap('Back');
        await device.control('tablist').waitFor();
      }
    });
  }
}

test('signed out: signing up, its errors, signing in and resetting pass axe', async () => {
  const device = await stage.newDevice();
  await device.tap('Create account');
  await device.control('alert').first().waitFor();
  const problems = await audit(device, 'Sign up');
  await device.tap('I’m a member', 'radio');
  problems.push(...(await audit(device, 'Sign in')));
  await device.tap('Forgot your password?');
  await device.seeTitle('Reset your password');
  problems.push(...(await audit(device, 'Reset')));
  assert.deepEqual(problems, []);
});

test('a new member’s first screens, with nothing in them, pass axe', async () => {
  const device = await stage.newDevice({ refusals: [[403, '/looks']] });
  await signUp(device);
  await device.tap('Save and see plans');
  await device.seeAlert('Height is needed.');
  const problems = await audit(device, 'Fit Profile');
  await device.tap('Later');
  const firstWords = {
    'For You': 'Newest arrivals',
    Closet: 'Your closet is empty.',
    Shipments: /^Shipments$/,
    Feed: 'The feed is for members.',
  };
  for (const [tab, words] of Object.entries(firstWords)) {
    await device.tab(tab);
    await device.see(words);
    problems.push(...(await audit(device, tab)));
  }
  assert.deepEqual(problems, []);
});

test('what comes over a screen passes axe: a question, a failed message, being offline', async () => {
  const device = await stage.deviceOf(scene.member, { path: '/account' });
  await device.tap(/Edit name and photo/);
  await device.field('Name').fill('Sample Unsaved');
  const problems = await auditSheet(device, 'Back');
  await device.tap('Back');
  await device.tap('Discard');

  await device.tap(/^Chat with your stylist/);
  problems.push(...(await auditSheet(device, 'Rent Small Dress')));
  await device.setNetwork({ isDown: true });
  await device.field('Message').fill('Hello?');
  await device.tap('Send');
  await device.seeAlert(OFFLINE);
  problems.push(...(await audit(device, 'A failed message')));
  assert.deepEqual(problems, []);
});

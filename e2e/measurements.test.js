import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIT_PROFILE } from '../testing/world.js';
import { fillFitProfile, signUp } from './support/signUp.js';
import { eventually, setStage } from './support/stage.js';

const stage = setStage();

const GIRTHS = ['Bust (optional)', 'Waist (optional)', 'Hip (optional)'];
const QUESTION = 'Check your measurements';

const memberWith = (figures) => stage.member({ profile: { ...FIT_PROFILE, ...figures } });
const shownOn = (device) => Promise.all(GIRTHS.map((label) => device.field(label).inputValue()));

async function typeGirths(device, figures) {
  for (const [index, label] of GIRTHS.entries()) await device.field(label).fill(figures[index]);
}

async function storedFor(client) {
  const { heightCm, bustCm, waistCm, hipCm, units } = (await client.get('/members/me')).member;
  return [heightCm, bustCm, waistCm, hipCm, units];
}

async function newProfile(locale) {
  const device = await stage.newDevice({ locale });
  const account = await signUp(device);
  await fillFitProfile(device);
  return { device, client: await stage.anotherDevice(account) };
}

async function openProfile(device) {
  await device.tab('Account');
  await device.tap(/^Fit profile/i);
  await device.seeTitle('Fit Profile');
}

test('a profile starts in her locale’s unit, and the switch leaves what she typed', async () => {
  const { device, client } = await newProfile('en-US');
  assert.equal(await device.control('radio', 'Inches').isChecked(), true);
  await device.tap('Centimeters', 'radio');
  await typeGirths(device, ['48', '42', '52']);
  await device.tap('Inches', 'radio');
  assert.deepEqual(await shownOn(device), ['48', '42', '52']);

  await device.tap('Save and see plans');
  await device.seeTitle('Plans');
  assert.deepEqual(await storedFor(client), [167.6, 121.9, 106.7, 132.1, 'in']);
});

test('inches typed as centimeters are not saved until she answers, with one tap', async () => {
  const { device, client } = await newProfile('de-DE');
  await typeGirths(device, ['50', '43', '53']);
  await device.tap('Save and see plans');
  await device.seeAlert('43 looks like inches. Which did you mean?');
  assert.deepEqual(await storedFor(client), [null, null, null, null, 'cm']);

  await device.tap('Bust: 50 inches');
  await device.seeGone('looks like inches');
  await device.tap('Save and see plans');
  await device.seeTitle('Plans');
  assert.deepEqual(await storedFor(client), [167.6, 127, 109.2, 134.6, 'in']);
});

test('a petite member is asked once, and her stored figures never drift', async () => {
  const member = await memberWith({ bustCm: 76.3, hipCm: 82 });
  const device = await stage.deviceOf(member);
  await openProfile(device);
  await device.field('Waist (optional)').fill('49');
  await device.tap('Save');
  await device.tap('Waist: 49 centimeters');
  await device.tap('Save');
  await device.see('Fit profile saved');

  await device.restart();
  await device.see('Chosen for you');
  await openProfile(device);
  await device.tap('Inches', 'radio');
  assert.deepEqual(await shownOn(device), ['30', '19.3', '32.3']);
  assert.equal(await device.text(QUESTION).count(), 0);
  await device.tap('Save');
  await eventually(() => storedFor(member), [168, 76.3, 49, 82, 'in']);
});

test('For You offers to correct rewritten figures, and the correction can be undone', async () => {
  const member = await memberWith({ bustCm: 121.9, waistCm: 41.9, hipCm: 52.1, units: 'in' });
  const device = await stage.deviceOf(member);
  await device.see('Waist is saved as 16.5 in. Did you mean 42 in?');
  await device.tap('Yes, correct them');
  await device.seeGone(QUESTION);
  assert.deepEqual(await storedFor(member), [168, 121.9, 106.7, 132.1, 'in']);

  await device.tap('Undo');
  await device.see('Hip is saved as 20.5 in. Did you mean 52 in?');
});

test('figures that she calls right are not asked about again until they change', async () => {
  const member = await memberWith({ bustCm: 50, waistCm: 43, hipCm: 53 });
  const device = await stage.deviceOf(member);
  await device.tap('No, they’re right');
  await device.seeGone(QUESTION);
  await device.waitUntilStored('confirmedFigures');

  await member.patch('/members/me', { waistCm: 44 });
  await device.restart();
  await device.see('Waist is saved as 44 cm. Did you mean 44 in?');
  assert.equal(await device.text(/^(Bust|Hip) is saved/).count(), 0);
});

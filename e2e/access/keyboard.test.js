import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../testing/world.js';
import { closetOnServer, editEntry, inSizeM, openCloset } from '../support/closet.js';
import { eventually, setStage } from '../support/stage.js';

const stage = setStage();

const MOST_STOPS = 60;

/** The focused element's name, and whether it can be seen to have the focus. */
function focusOf({ page }) {
  return page.evaluate(() => {
    const focused = document.activeElement;
    const isOutlined = (element) => {
      const { outlineStyle, outlineWidth } = getComputedStyle(element);
      return outlineStyle !== 'none' && outlineWidth !== '0px';
    };
    return {
      name: focused.ariaLabel ?? focused.innerText,
      isMarked: [focused, focused.parentElement].some(isOutlined),
      isCovered: Boolean(focused.closest('[aria-hidden="true"]')),
      isInSheet: Boolean(focused.closest('[role="dialog"]')),
      isOutsideApp: focused === document.body,
    };
  });
}

const focusedName = async (device) => (await focusOf(device)).name;

/** Presses Tab until `name` has the focus. Every stop on the way is in sight and marked. */
async function tabTo(device, name) {
  const stops = [];
  while (stops.length < MOST_STOPS) {
    await device.page.keyboard.press('Tab');
    const stop = await focusOf(device);
    stops.push(stop);
    if (stop.isOutsideApp) continue;
    assert.deepEqual([stop.name, stop.isMarked, stop.isCovered], [stop.name, true, false]);
    if (stop.name.includes(name)) return stops;
  }
  assert.fail(`Tab never reached ${name}.`);
}

async function use(device, name, key) {
  await tabTo(device, name);
  await device.page.keyboard.press(key);
}

test('she signs in, finds a piece, hearts it and rents it without a pointer', async () => {
  const item = await stage.item({ name: 'Key Dress' });
  const member = await stage.member();
  const device = await stage.newDevice();
  const { keyboard } = device.page;
  await device.see('Create account');
  await use(device, 'I’m a member', 'Space');
  const stops = await tabTo(device, 'Email');
  assert.equal(stops.length, 1);
  await keyboard.type(member.email);
  await tabTo(device, 'Password');
  await keyboard.type(PASSWORD);
  await keyboard.press('Enter');

  await device.see('Key Dress');
  await use(device, 'Browse', 'Enter');
  await device.see(/^1 piece$/);
  await tabTo(device, 'Search pieces');
  await use(device, 'Key Dress', 'Enter');
  await device.seeTitle('Key Dress');
  assert.equal(await focusedName(device), item.brand);
  await use(device, 'Favorite Key Dress', 'Space');
  await use(device, 'Add size M to closet', 'Enter');
  await eventually(() => closetOnServer(member), inSizeM([item]));
  await eventually(async () => (await member.get('/favorites')).items.length, 1);

  await use(device, 'Back', 'Enter');
  await eventually(
    () => device.control('link', /Key Dress/).evaluate((link) => link.matches(':focus')),
    true,
  );
});

test('Space and Enter each work a switch, a radio button and a checkbox once', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/account' });
  const isChecked = (role, name) => () => device.control(role, name).isChecked();
  await device.see('Offers');

  await use(device, 'Offers', 'Space');
  await eventually(isChecked('switch', 'Offers'), true);
  await device.page.keyboard.press('Enter');
  await eventually(isChecked('switch', 'Offers'), false);

  await use(device, 'Light', 'Space');
  await eventually(isChecked('radio', 'Light'), true);
  await use(device, 'Dark', 'Enter');
  await eventually(isChecked('radio', 'Dark'), true);

  await use(device, 'Fit profile', 'Space');
  await device.seeTitle('Fit Profile');
  await use(device, 'Romantic', 'Space');
  await eventually(isChecked('checkbox', 'Romantic'), true);
  await device.page.keyboard.press('Enter');
  await eventually(isChecked('checkbox', 'Romantic'), false);
});

test('a sheet holds the focus, and Escape closes it and gives the focus back', async () => {
  const item = await stage.item();
  const device = await stage.deviceOf(await stage.member(), { path: `/items/${item.id}` });
  await device.see('Nobody has reviewed');
  await use(device, 'Never send this', 'Enter');
  await device.control('dialog').waitFor();
  await eventually(async () => (await focusOf(device)).isInSheet, true);

  const lap = [...(await tabTo(device, 'Anything navy')), ...(await tabTo(device, 'This piece'))];
  assert.deepEqual(
    lap.filter((stop) => !stop.isInSheet),
    [],
  );
  await device.page.keyboard.press('Escape');
  await device.control('dialog').waitFor({ state: 'detached' });
  await eventually(() => focusedName(device), 'Never send this');
});

test('Tab follows the closet’s order after it has changed', async () => {
  const [first, second] = await stage.items(2);
  const { member, device } = await openCloset(stage, [first, second]);
  await editEntry(device, second, 'Move up');
  await eventually(() => closetOnServer(member), inSizeM([second, first]));

  await tabTo(device, 'Favorites');
  const [stop] = await tabTo(device, 'size M');
  assert.ok(stop.name.includes(second.name), stop.name);
});

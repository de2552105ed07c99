import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closetOnScreen, closetOnServer, editEntry, inSizeM } from '../support/closet.js';
import { eventually, OFFLINE, setStage } from '../support/stage.js';

const stage = setStage();

async function waitUntilCached(device, member, kinds) {
  const cachedKinds = async () => {
    const stored = await device.page.evaluate(
      (key) => localStorage.getItem(key),
      `cache:${member.id}`,
    );
    const queries = JSON.parse(stored)?.clientState.queries ?? [];
    return kinds.filter((kind) => queries.some((query) => query.queryKey[0] === kind));
  };
  await eventually(cachedKinds, kinds);
}

/** Offline, she adds a fourth piece, moves it up and removes the first. */
async function editOffline(deviceOptions) {
  const [first, second, third, added] = await stage.items(4);
  const member = await stage.member();
  await stage.fillCloset(member, [first, second, third]);
  await member.put(`/favorites/${second.id}`);
  const device = await stage.deviceOf(member, deviceOptions);
  await waitUntilCached(device, member, ['forYou', 'closet', 'favorites']);

  await device.setNetwork({ isDown: true });
  await device.open(added.name);
  await device.tap('Add size M to closet');
  await device.tap('In your closet · View');
  await editEntry(device, added, 'Move up');
  await editEntry(device, first, 'Remove');
  const expected = inSizeM([second, added, third]);
  await eventually(() => closetOnScreen(device), expected);
  const before = inSizeM([first, second, third]);
  return { member, device, expected, before, first, second, third, added };
}

test('edits made offline survive a restart and are replayed in order', async () => {
  const { member, device, expected, before, second, added } = await editOffline({
    serviceWorkers: 'allow',
  });
  await device.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await device.page.context().setOffline(true);
  await device.restart();
  await device.see('Offline. Showing what’s saved.');
  await device.see(added.name);
  await device.tab('Closet');
  await eventually(() => closetOnScreen(device), expected);
  await device.see('3 changes will sync');
  await device.tap('Favorites', 'radio');
  await device.see(second.name);
  await device.tap('Closet', 'radio');
  assert.deepEqual(await closetOnServer(member), before);

  await device.page.context().setOffline(false);
  await device.setNetwork({ isDown: false });
  await eventually(() => closetOnServer(member), expected);
  await device.seeGone('Offline.');
  await eventually(() => closetOnScreen(device), expected);
});

test('an edit whose reply is lost is not applied twice', async () => {
  const { member, device, first, second, third, added } = await editOffline();
  const isReorder = (request) => request.url().endsWith('/closet/order');
  await device.setNetwork({ isDown: false, losesReplyTo: isReorder });
  await eventually(() => closetOnServer(member), inSizeM([first, second, added, third]));

  // Her other device reorders meanwhile. Replaying the lost edit would undo that.
  await member.post('/closet/order', { itemIds: [third.id] });
  await device.restart();
  await device.setNetwork({ losesReplyTo: null });
  await device.tab('Closet');

  const expected = inSizeM([third, second, added]);
  await eventually(() => closetOnServer(member), expected);
  await eventually(() => closetOnScreen(device), expected);
});

test('a refused edit is explained and does not block the rest', async () => {
  const { member, device, expected, added } = await editOffline();
  await stage.ops.patch(`/staff/items/${added.id}`, { status: 'retired' });
  device.expectRefusal(409, `/closet/${added.id}`);
  await device.setNetwork({ isDown: false });

  await device.see(`We couldn’t save your change to ${added.name}.`);
  const rest = [expected[0], expected[2]];
  await eventually(() => closetOnServer(member), rest);
  await eventually(() => closetOnScreen(device), rest);
});

test('a second account on the device sees and replays none of the first one’s edits', async () => {
  const { member, device, expected, before } = await editOffline();
  const other = await stage.member();
  await device.tab('Account');
  await device.tap('Sign out');
  await device.control('button', 'Sign in').waitFor();
  await device.setNetwork({ isDown: false });

  await device.signIn(other);
  await device.tab('Closet');
  await device.see('Your closet is empty.');
  assert.deepEqual(await closetOnServer(other), []);
  assert.deepEqual(await closetOnServer(member), before);

  await device.tab('Account');
  await device.tap('Sign out');
  await device.signIn(member);
  await eventually(() => closetOnServer(member), expected);
});

test('Ship offline says so and keeps her address; a lost reply makes one box', async () => {
  const member = await stage.member({ address: null });
  await stage.fillCloset(member, await stage.items(4));
  const device = await stage.deviceOf(member);
  await device.tab('Closet');
  await device.tap('Ship');
  const address = {
    'Street address': '2 Sample Lane',
    City: 'Salem',
    State: 'OR',
    'ZIP code': '97301',
  };
  for (const [label, value] of Object.entries(address)) await device.field(label).fill(value);

  await device.setNetwork({ isDown: true });
  await device.tap('Use this address');
  await device.see(OFFLINE);
  await device.tap('Close');
  await device.tap('Ship');
  assert.equal(await device.field('Street address').inputValue(), '2 Sample Lane');

  await device.setNetwork({
    isDown: false,
    losesReplyTo: (request) => request.method() === 'POST',
  });
  await device.tap('Use this address');
  await device.tap('Confirm and ship');
  await device.see(OFFLINE);
  await device.setNetwork({ losesReplyTo: null });
  await device.tap('Confirm and ship');
  await device.see('We’ll start packing soon.');
  assert.equal((await member.get('/shipments')).shipments.length, 1);
});

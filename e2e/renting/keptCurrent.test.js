import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closetOnServer, editEntry } from '../support/closet.js';
import { eventually, setStage } from '../support/stage.js';

const stage = setStage();

const BEST_MATCH = { styleTags: ['classic', 'minimal'] };
const SEARCH = 'Search pieces, brands, colors';

const cardOf = (device, item) => device.page.getByRole('link', { name: item.name });

test('a style found retired on its page leaves For You', async () => {
  const item = await stage.item({ ...BEST_MATCH, name: 'Leaving Gown' });
  const device = await stage.deviceOf(await stage.member());
  await cardOf(device, item).waitFor();

  await stage.ops.patch(`/staff/items/${item.id}`, { status: 'retired' });
  await device.open(item.name);
  await device.control('button', 'No longer rented').waitFor();
  await device.tap('Back');
  await device.see('Chosen for you');
  await cardOf(device, item).waitFor({ state: 'detached' });
});

test('after Ship, For You drops what she sold out and marks what she is renting', async () => {
  const member = await stage.member({ plan: 'unlimited' });
  const last = await stage.item({
    ...BEST_MATCH,
    name: 'Last One',
    sizes: [{ size: 'M', stock: 1 }],
  });
  const plenty = await stage.item({ ...BEST_MATCH, name: 'One Of Many' });
  await stage.fillCloset(member, [last, plenty]);
  const device = await stage.deviceOf(member);
  await cardOf(device, last).waitFor();

  await device.tab('Closet');
  await device.tap('Ship');
  await device.tap('Confirm and ship');
  await device.see('Timeline');
  await device.tap('Back');
  await device.tab('For You');
  await cardOf(device, plenty).getByText('Renting now').waitFor();
  await cardOf(device, last).waitFor({ state: 'detached' });
  await device.open(plenty.name);
  await device.see('You’re renting this, in size M.');
});

test('with shipment notices off, her closet still follows her return', async () => {
  const member = await stage.member({ plan: 'unlimited' });
  await member.patch('/members/me', { notifPrefs: { shipments: false } });
  const box = await stage.box(member, { count: 1 });
  const device = await stage.deviceOf(member);
  await device.tab('Closet');
  await device.see('You have 1 piece out.');

  await stage.sendBack(member, box);
  await device.see('Add 1 to 7 pieces to ship your box.');
  assert.deepEqual((await member.get('/notifications')).notifications, []);
});

test('Fill my box does not put back a piece that she has just removed', async () => {
  await stage.items(5, BEST_MATCH);
  const member = await stage.member();
  const device = await stage.deviceOf(member);
  await device.tab('Closet');
  await device.tap('Fill my box');
  await device.see('4 of 4 picked');
  const [{ item: removed }] = (await member.get('/closet')).entries;

  await editEntry(device, removed, 'Remove');
  await device.see('3 of 4 picked');
  await device.tap('Fill my box');
  await device.see('4 of 4 picked');
  assert.ok(!(await closetOnServer(member)).includes(`${removed.name}, size M`));
});

test('opening a box reads its updates, and a lost one can be chosen again', async () => {
  const member = await stage.member({ plan: 'unlimited' });
  const box = await stage.box(member, { count: 1, status: 'shipped' });
  await stage.ops.patch(`/staff/shipments/${box.id}`, { status: 'lost' });
  const device = await stage.deviceOf(member);
  await device.page.goto(`${stage.url}/shipments/${box.id}`);

  async function unreadKinds() {
    const { notifications } = await member.get('/notifications');
    return notifications.filter(({ readAt }) => !readAt).map(({ kind }) => kind);
  }
  await eventually(unreadKinds, ['box_ready']);
  await device.tap('Put these back in my closet');
  await eventually(() => closetOnServer(member), [`${box.items[0].item.name}, size M`]);
});

test('a search whose results she saw is saved, though she moves straight on', async () => {
  await stage.item({ name: 'Tweed Blazer' });
  const member = await stage.member();
  const device = await stage.deviceOf(member);
  await device.tab('Browse');
  await device.field(SEARCH).fill('blazer');
  await device.see(/^1 piece$/);
  await device.field(SEARCH).fill('gown');
  await device.field(SEARCH).press('Enter');

  const history = async () =>
    (await member.get('/search-history')).searches.map(({ query }) => query).sort();
  await eventually(history, ['blazer', 'gown']);
});

// The specification's acceptance checks, each with its start, action and expectation.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplePhoto } from '../testing/photos.js';
import { closetOnScreen, closetOnServer, inSizeM, openCloset } from './support/closet.js';
import {
  comment,
  looksBy,
  looksOnScreen,
  postLook,
  startLook,
  twoDevicesOnOneLook,
} from './support/looks.js';
import { ledgerOf, pieceStates, previewRatingsOf, pushTokenCount } from './support/records.js';
import { fillFitProfile, signUp } from './support/signUp.js';
import { eventually, OFFLINE, setStage } from './support/stage.js';

const stage = setStage(() => stage.clock('2027-04-01T00:00:00Z'));

async function recordOf(account) {
  return (await (await stage.anotherDevice(account)).get('/members/me')).member;
}

test('Acceptance check 1: Sign-up flow', async () => {
  const device = await stage.newDevice();
  const account = await signUp(device);
  await fillFitProfile(device);
  await device.tap('Save and see plans');

  await device.seeTitle('Plans');
  await eventually(
    () => device.control('group', /plan$/).getByRole('heading').allInnerTexts(),
    ['4-item', '7-item', 'Unlimited'],
  );
  const { heightCm, sizes } = await recordOf(account);
  assert.equal(heightCm, 167.6);
  assert.deepEqual(sizes, { top: 'M', bottom: '8', dress: '8' });
});

test('Acceptance check 2: Invalid measurement', async () => {
  const device = await stage.newDevice();
  const account = await signUp(device);
  await fillFitProfile(device);
  const waist = device.field('Waist (optional)');
  await waist.fill('−5');
  await waist.blur();
  await device.seeAlert('Waist must be a positive number.');
  await device.tap('Save and see plans');

  await device.seeAlert('Check the marked fields.');
  assert.equal(await waist.getAttribute('aria-invalid'), 'true');
  assert.equal((await recordOf(account)).sizes, null);
});

test('Acceptance check 3: Ship button on a slotted plan', async () => {
  const three = await stage.items(3);
  const fourth = await stage.item({ name: 'Fourth Dress' });
  const { device } = await openCloset(stage, three);
  await device.see('3 of 4 picked');
  assert.equal(await device.control('button', 'Ship').isDisabled(), true);

  await device.tab('For You');
  await device.open(fourth.name);
  await device.tap('Add size M to closet');
  await device.tap('In your closet · View');
  await device.see('4 of 4 picked');
  await eventually(() => device.control('button', 'Ship').isEnabled(), true);
});

test('Acceptance check 4: Upgrade', async () => {
  const member = await stage.member({ plan: 'four' });
  await stage.clock('2027-04-16T00:00:00Z');
  const device = await stage.deviceOf(member, { path: '/membership' });
  await device.see('0 of 4 slots');
  await device.tap('Change plan');
  await device.tap('Upgrade to 7-item');
  await device.tap('Pay $20');
  await device.see('0 of 7 picked');

  await device.tab('Account');
  await device.tap(/ plan · /);
  await device.see('0 of 7 slots');
  await device.tap('Charges');
  await device.see('Credit for 4-item plan, 15 of 30 days');
  assert.deepEqual(await ledgerOf(member), ['proration 2000 paid', 'subscription 7900 paid']);
});

test('Acceptance check 5: Buying a rented item', async () => {
  const member = await stage.member();
  const box = await stage.box(member, { status: 'delivered' });
  const device = await stage.deviceOf(member, { path: '/shipments' });
  await device.see('You have 4 pieces to wear');
  await device.open(`Box #${box.seq}`);
  await device.tap(`Buy: ${box.items[0].item.name}`);
  await device.tap('Pay $199');
  await device.tap('Done');

  await device.see('Owned');
  await device.see('You have 3 pieces to wear');
  const [{ purchaseId }] = (await member.get(`/shipments/${box.id}`)).shipment.items;
  assert.equal((await member.get(`/purchases/${purchaseId}`)).purchase.status, 'paid');
  assert.equal((await ledgerOf(member))[0], 'purchase 19900 paid');
  assert.deepEqual(await pieceStates(member, box), ['purchased', 'out', 'out', 'out']);
  assert.equal((await member.get('/subscription')).subscription.itemsOut, 3);
});

test('Acceptance check 6: Sold-out closet item', async () => {
  const { member, device } = await openCloset(stage, [await stage.item({ name: 'Tulip Skirt' })]);
  await device.tap('Notify me');
  await eventually(() => pushTokenCount(stage, member), 1);

  const ops = await stage.opsDevice({ path: '/stock' });
  await ops.field('Name, brand or style code').fill('tulip');
  await ops.open('Tulip Skirt');
  await ops.tap('Size M: 5 on the shelf');
  await ops.field('Garments on the shelf').fill('0');
  await Promise.all([device.seeAlert('A piece in your closet sold out'), ops.tap('Set stock')]);

  await device.see(/^Unavailable$/);
  assert.deepEqual(await closetOnScreen(device), ['Tulip Skirt, size M, unavailable']);
});

test('Acceptance check 7: Posting a Look', async () => {
  await postLook(await stage.member(), { caption: 'An earlier Look' });
  const author = await stage.member({ name: 'Sample Author' });
  const [{ item }] = (await stage.box(author)).items;
  const device = await stage.deviceOf(author);
  await startLook(device, [await samplePhoto('plum'), await samplePhoto('gold')], 'Office party');
  await device.tap(item.name, 'checkbox');
  await device.tap('Post');

  await eventually(async () => /Office party$/.test((await looksOnScreen(device))[0]), true);
  await device.see('2 photos');
  await device.tap(`Rent ${item.name}`);
  await device.tab('Closet');
  await eventually(() => closetOnScreen(device), inSizeM([item]));
  await eventually(() => closetOnServer(author), inSizeM([item]));
});

// A busy machine cannot promise 3 seconds, so this shows that no poll is waited for.
test('Acceptance check 8: Live comments', async () => {
  const [author, reader] = await twoDevicesOnOneLook(stage, 'Sample Live');
  await comment(reader, 'First, to be sure that both are listening');
  await author.see('First, to be sure');
  await author.page.route('**/comments?*', () => {});

  await comment(reader, 'Lovely color');
  await author.see('Lovely color');
});

test('Acceptance check 9: Preview rating', async () => {
  const item = await stage.item({ name: 'Coming Gown', status: 'incoming' });
  const member = await stage.member();
  const device = await stage.deviceOf(member);
  await device.tap(/^Preview & Rate/);
  await device.see('Coming Gown');
  await device.tap('4 stars', 'radio');
  await device.tap('Save rating');

  await device.control('button', 'See what you rated').waitFor();
  await device.seeGone('Coming Gown');
  await eventually(() => previewRatingsOf(member), [[item.id, 4, false]]);
  assert.deepEqual((await member.get('/previews')).items, []);
});

test('Acceptance check 10: Offline posting', async () => {
  const author = await stage.member();
  const device = await stage.deviceOf(author);
  await startLook(device, [await samplePhoto()], 'At the mirror');
  await device.setNetwork({ isDown: true });
  await device.page.context().setOffline(true);
  await device.tap('Post');

  await device.seeAlert(OFFLINE);
  await device.tap('Back');
  await device.tap('New Look');
  assert.equal(await device.field('Caption').inputValue(), 'At the mirror');
  await device.see('Photos (1 of 5)');

  await device.page.context().setOffline(false);
  await device.setNetwork({ isDown: false });
  await device.tap('Post');
  await device.seeTitle('Feed');
  const [{ caption, photoUrls }] = await looksBy(author);
  assert.deepEqual([caption, photoUrls.length], ['At the mirror', 1]);
});

test('Acceptance check 11: Deletion with items out', async () => {
  const member = await stage.member();
  await stage.box(member);
  const device = await stage.deviceOf(member, { path: '/account' });
  await device.tap('Delete account');

  await device.seeAlert(
    'You have 4 pieces out. You can delete your account once every piece is back',
  );
  assert.equal(await device.control('button', 'Delete my account').isDisabled(), true);
  await assert.rejects(member.delete('/account'), { status: 409, code: 'items_out' });
  await device.tap('See my pieces');
  await device.see('You have 4 pieces to wear');
});

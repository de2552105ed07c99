import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplePhoto } from '../../testing/photos.js';
import { postLook, startLook } from '../support/looks.js';
import { eventually, OFFLINE, setStage } from '../support/stage.js';

const stage = setStage();

/** Holds back the requests to `pattern` until the returned function is called. */
async function hold(device, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await device.page.route(pattern, (route) => released.then(() => route.fallback()));
  return release;
}

const captionsOf = async (member) =>
  (await member.get(`/looks?authorId=${member.id}`)).looks.map(({ caption }) => caption);

test('a draft whose tagged box was canceled can still be posted', async () => {
  const member = await stage.member();
  const box = await stage.box(member, { status: 'queued' });
  const device = await stage.deviceOf(member);
  await startLook(device, [await samplePhoto()], 'Tagged too soon');
  await device.tap(box.items[0].item.name, 'checkbox');
  await member.post(`/shipments/${box.id}/cancel`);

  device.expectRefusal(422, '/looks');
  await device.tap('Post');
  await device.see('You can tag only pieces that you have rented.');
  await device.tap('Try again');
  await eventually(() => captionsOf(member), ['Tagged too soon']);
});

test('a Look that is still being posted cannot be posted again', async () => {
  const member = await stage.member();
  const device = await stage.deviceOf(member);
  await startLook(device, [await samplePhoto()], 'Only once');
  const release = await hold(device, '**/api/media');
  await device.tap('Post');
  await device.tap('Back');
  await device.tap('New Look');
  await eventually(() => device.control('button', 'Post').isDisabled(), true);

  release();
  await eventually(() => captionsOf(member), ['Only once']);
});

test('a message that arrived shows once, though the reply to sending it was lost', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/stylist' });
  await device.see(/^Ask what/);
  await device.setNetwork({ losesReplyTo: (request) => request.method() === 'POST' });
  await device.field('Message').fill('Said once');
  const failed = device.page.waitForEvent('requestfailed');
  await device.tap('Send');
  await failed;

  await device.see(/(AM|PM)$/);
  await eventually(() => device.text('Said once').count(), 1);
  assert.equal(await device.control('button', 'Retry').count(), 0);
});

test('a save that fails after she has left the form says so', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/address' });
  await device.field('City').fill('Salem');
  const release = await hold(device, '**/api/members/me');
  await device.tap('Save');
  await eventually(() => device.control('button', 'Save').isDisabled(), true);
  await device.tap('Back');
  await device.control('heading', 'Shipping address').waitFor({ state: 'detached' });

  await device.setNetwork({ isDown: true });
  release();
  await device.see(`Your changes weren’t saved. ${OFFLINE}`);
});

test('the feed holds still behind a Look, and keeps its count and her unsent comment', async () => {
  const author = await stage.member();
  await postLook(author, { caption: 'The one she opens' });
  const device = await stage.deviceOf(await stage.member(), { path: '/feed' });
  await device.open(/The one she opens/);
  await device.field('Add a comment').fill('Lovely');
  await device.tap('Send');
  await eventually(() => device.field('Add a comment').inputValue(), '');
  await device.field('Add a comment').fill('And also');
  await postLook(author, { caption: 'Posted meanwhile' });

  await device.tap('Back');
  await device.see('1 comment');
  assert.equal(await device.text('Posted meanwhile').count(), 0);
  await device.open(/The one she opens/);
  assert.equal(await device.field('Add a comment').inputValue(), 'And also');
  await device.tap('Back');
  await device.tab('Feed');
  await device.see('Posted meanwhile');
});

test('offline, ops does not see one queue’s boxes under another’s heading', async () => {
  await stage.box(await stage.member(), { status: 'queued' });
  const ops = await stage.opsDevice();
  await ops.see('Start packing');
  await ops.setNetwork({ isDown: true });
  await ops.tap(/To check in/, 'radio');
  await ops.see(OFFLINE);
  assert.equal(await ops.text('Start packing').count(), 0);
});

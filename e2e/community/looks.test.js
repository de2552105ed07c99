import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { samplePhoto } from '../../testing/photos.js';
import { closetOnServer } from '../support/closet.js';
import {
  bylineOf,
  comment,
  looksBy,
  looksOnScreen,
  postLook,
  startLook,
  twoDevicesOnOneLook,
} from '../support/looks.js';
import { eventually, OFFLINE, setStage } from '../support/stage.js';

const stage = setStage();

const topLook = async (device) => (await looksOnScreen(device))[0];

async function report(look, times) {
  for (let count = 0; count < times; count += 1) {
    await (await stage.member()).post(`/looks/${look.id}/reports`);
  }
}

test('a large photo is shrunk, and a post whose reply is lost is posted once', async () => {
  const author = await stage.member();
  const device = await stage.deviceOf(author);
  await startLook(device, [await samplePhoto('plum', { width: 3000, height: 4000 })], 'Mirror');
  const isPost = (request) => request.method() === 'POST' && request.url().endsWith('/looks');
  await device.setNetwork({ losesReplyTo: isPost });
  await device.tap('Post');
  await device.seeAlert(OFFLINE);
  await device.setNetwork({ losesReplyTo: null });
  await device.tap('Try again');
  await device.seeTitle('Feed');

  const looks = await looksBy(author);
  assert.equal(looks.length, 1);
  const stored = await author.http.get(stage.url + looks[0].photoUrls[0], {
    responseType: 'arraybuffer',
  });
  assert.equal((await sharp(stored.data).metadata()).height, 1600);
});

test('her words outlive a restart of the app', async () => {
  const device = await stage.deviceOf(await stage.member(), { path: '/new-look' });
  await device.field('Caption').fill('Half a thought');
  await device.waitUntilStored('Half a thought');
  await device.page.reload();
  assert.equal(await device.field('Caption').inputValue(), 'Half a thought');
});

test('Rent takes the reader’s size, and the piece and the author both lead to the Look', async () => {
  const author = await stage.member({ name: 'Sample Wearer' });
  const [{ item }] = (await stage.box(author)).items;
  await stage.ops.put(`/staff/items/${item.id}/stock`, { size: 'S', stock: 1 });
  await postLook(author, { caption: 'Office party', taggedItemIds: [item.id] });
  const reader = await stage.member({ profile: { sizes: { dress: '4' } } });
  const device = await stage.deviceOf(reader, { path: `/items/${item.id}` });

  await device.open('Look by Sample Wearer');
  await device.tap(`Rent ${item.name}`);
  await eventually(() => closetOnServer(reader), [`${item.name}, size S`]);
  await bylineOf(device, 'Sample Wearer').click();
  await eventually(() => looksOnScreen(device), ['Look by Sample Wearer. Office party']);
});

test('with the socket cut, comments come by polling, with no gap or repeat', async () => {
  const [author, reader] = await twoDevicesOnOneLook(stage, 'Sample Polled');
  await author.setNetwork({ isSocketDown: true });
  await comment(reader, 'Note one');
  await author.see('Note one');

  await author.setNetwork({ isDown: true });
  await comment(reader, 'Note two');
  await author.setNetwork({ isDown: false, isSocketDown: false });
  await comment(reader, 'Note three');

  await author.see('Note three');
  await author.page.mouse.wheel(0, 2000);
  await eventually(
    () => author.text(/^Note /).allInnerTexts(),
    ['Note one', 'Note two', 'Note three'],
  );
});

test('a quick answer is tallied, and each can delete her own comment or Look', async () => {
  const [author, reader] = await twoDevicesOnOneLook(stage, 'Sample Asker');
  await reader.tap('Size down');
  await author.see('Size down · 1');
  await reader.tap('Delete comment');
  await reader.confirm('Delete comment');
  await author.see('No comments yet.');

  for (const device of [author, reader]) device.expectRefusal(404, '/looks/');
  await author.tap('Delete Look');
  await author.confirm('Delete Look');
  await author.control('heading', 'Look').waitFor({ state: 'detached' });
  await reader.page.reload();
  await reader.seeAlert('Look');
});

test('a like is counted once, lifts a Look in Trending, and can be taken back', async () => {
  const author = await stage.member({ name: 'Sample Liked' });
  const older = await postLook(author, { caption: 'Older' });
  for (const fan of [author, await stage.member(), await stage.member(), await stage.member()]) {
    await fan.put(`/looks/${older.id}/like`);
  }
  await postLook(author, { caption: 'Newer' });
  const likeCount = async () => (await author.get(`/looks/${older.id}`)).look.likeCount;
  const device = await stage.deviceOf(await stage.member(), { path: '/feed' });
  await eventually(() => topLook(device), 'Look by Sample Liked. Newer');

  await device.tap('Trending', 'radio');
  await eventually(() => topLook(device), 'Look by Sample Liked. Older');
  await device.tap('Like, 4 likes', 'checkbox');
  await eventually(likeCount, 5);
  await device.open('Older');
  await device.seeTitle('Look');
  assert.equal(await device.control('checkbox', 'Like, 5 likes').isChecked(), true);

  await device.tap('Like, 5 likes', 'checkbox');
  await eventually(likeCount, 4);
  await device.tap('Back');
  assert.equal(await device.control('checkbox', 'Like, 4 likes').isChecked(), false);
});

test('a third report hides a Look, until ops restores it or removes it for good', async () => {
  const author = await stage.member({ name: 'Sample Reported' });
  const look = await postLook(author, { caption: 'In dispute' });
  await report(look, 2);
  const refusals = [[404, `/looks/${look.id}`]];
  const reader = await stage.deviceOf(await stage.member(), { path: '/feed', refusals });
  await reader.open('In dispute');
  await reader.tap('Report Look');
  await reader.confirm('Report Look');
  await reader.seeTitle('Feed');
  await reader.seeGone('In dispute');

  const ops = await stage.opsDevice();
  await ops.tap('Reported 1', 'radio');
  await ops.see('3 reports');
  await ops.tap('Restore');
  await ops.see('No Look is waiting.');
  const bystander = await stage.deviceOf(await stage.member(), { path: '/feed' });
  await bystander.see('In dispute');

  await report(look, 3);
  await ops.page.reload();
  await ops.tap('Remove');
  await ops.confirm('Remove Look');
  await ops.see('No Look is waiting.');
  assert.deepEqual(await looksBy(author), []);
  const [notice] = (await author.get('/notifications')).notifications;
  assert.equal(notice.title, 'We removed one of your Looks');
});

test('a Look’s author deletes one comment and reports another, which ops removes', async () => {
  const [author, writer] = [await stage.member(), await stage.member({ name: 'Sample Rude' })];
  const look = await postLook(author, { caption: 'My best dress' });
  for (const text of ['Unkind words', 'More of them']) {
    await writer.post(`/looks/${look.id}/comments`, { text });
  }
  const device = await stage.deviceOf(author, { path: `/looks/${look.id}` });
  // The list draws its rows one after another, and a tap goes to the last that is there.
  await device.see('More of them');
  await device.tap('Options: Comment by Sample Rude');
  await device.confirm('Delete comment');
  await device.seeGone('More of them');
  await device.tap('Options: Comment by Sample Rude');
  await device.confirm('Report comment');
  await device.see('No comments yet.');

  const ops = await stage.opsDevice();
  await ops.tap('Reported 1', 'radio');
  await ops.see('Unkind words');
  await ops.see('My best dress');
  await ops.tap('Remove');
  await ops.confirm('Remove comment');
  await ops.see('No comment is waiting.');
  assert.deepEqual((await writer.get(`/looks/${look.id}/comments`)).comments, []);
});

test('a block closes the Look on both members’ screens, and unblocking opens it', async () => {
  const [blocker, blocked] = [await stage.member(), await stage.member()];
  const refusals = [[404, '/looks/']];
  async function watching(viewer, author) {
    const { id } = await postLook(author, { caption: 'Left open' });
    const device = await stage.deviceOf(viewer, { path: `/looks/${id}`, refusals });
    await device.see('No comments yet.');
    return device;
  }
  const devices = [await watching(blocker, blocked), await watching(blocked, blocker)];
  const polling = await watching(blocked, blocker);
  await polling.setNetwork({ isSocketDown: true });

  await blocker.put(`/blocks/${blocked.id}`);
  for (const device of [...devices, polling]) {
    await device.seeAlert("We couldn't find that Look.");
    await device.seeGone('Left open');
  }
  await blocker.delete(`/blocks/${blocked.id}`);
  for (const device of [...devices, polling]) await device.see('Left open');
});

test('blocking an author takes her Looks out of the feed until she is unblocked', async () => {
  const look = await postLook(await stage.member({ name: 'Sample Blocked' }), { caption: 'Hi' });
  const refusals = [[404, `/looks/${look.id}`]];
  const reader = await stage.deviceOf(await stage.member(), { path: '/feed', refusals });
  await reader.open('Look by Sample Blocked');
  await reader.tap('Block Sample Blocked');
  await reader.confirm('Block Sample Blocked');
  await reader.seeTitle('Feed');
  await reader.seeGone('Sample Blocked');

  await reader.tab('Account');
  await reader.tap('Blocked members');
  await reader.tap('Unblock Sample Blocked');
  await reader.tap('Go to the feed');
  await reader.see('Sample Blocked');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { samplePhoto, upload } from '../testing/photos.js';
import { closetOnServer } from './support/closet.js';
import { eventually, setStage } from './support/stage.js';

const stage = setStage();

async function looksBy(member) {
  return (await member.get('/looks')).looks.filter((look) => look.authorId === member.id);
}

async function startLook(member, photos, caption) {
  const device = await stage.deviceOf(member);
  await device.tab('Feed');
  await device.tap('New Look');
  await device.choosePhotos(photos);
  await device.field('Caption').fill(caption);
  return device;
}

async function twoDevicesOnOneLook(caption) {
  const author = await stage.member({ name: `Sample ${caption}` });
  await author.post('/looks', {
    photoUrls: [await upload(author)],
    caption,
    askFeedback: true,
  });
  const devices = [await stage.deviceOf(author), await stage.deviceOf(await stage.member())];
  for (const device of devices) {
    await device.tab('Feed');
    await device.open(caption);
    await device.see('No comments yet.');
  }
  return devices;
}

async function comment(device, words) {
  await device.field('Add a comment').fill(words);
  await device.tap('Send');
  await eventually(() => device.field('Add a comment').inputValue(), '');
}

test('a Look with two photos tops the feed, and Rent adds its piece in the reader’s size', async () => {
  const author = await stage.member();
  const [{ item }] = (await stage.box(author)).items;
  await stage.ops.put(`/staff/items/${item.id}/stock`, { size: 'S', stock: 1 });
  const large = await samplePhoto('plum', { width: 3000, height: 4000 });
  const device = await startLook(author, [large, await samplePhoto('gold')], 'Office party');
  await device.tap(item.name, 'checkbox');
  await device.tap('Post');
  await device.see('Your Look is posted');
  assert.match(await device.control('link').first().innerText(), /Office party.*2 photos/s);

  const [{ photoUrls }] = await looksBy(author);
  const stored = await author.http.get(stage.url + photoUrls[0], { responseType: 'arraybuffer' });
  assert.equal((await sharp(stored.data).metadata()).height, 1600);

  const reader = await stage.member({ profile: { sizes: { dress: '4' } } });
  const other = await stage.deviceOf(reader);
  await other.tab('Feed');
  await other.open('Office party');
  await other.tap(`Rent ${item.name}`);
  await eventually(() => closetOnServer(reader), [`${item.name}, size S`]);
});

test('posting offline says so and loses nothing, and a retry posts once', async () => {
  const author = await stage.member();
  const device = await startLook(author, [await samplePhoto('navy')], 'At the mirror');
  await device.setNetwork({ isDown: true });
  await device.tap('Post');
  await device.see("You're offline — try again when connected.");
  await device.tap('Back');
  await device.tap('New Look');
  assert.equal(await device.field('Caption').inputValue(), 'At the mirror');
  await device.see('Photos (1 of 5)');

  const isPost = (request) => request.method() === 'POST' && request.url().endsWith('/looks');
  await device.setNetwork({ isDown: false, losesReplyTo: isPost });
  await device.tap('Post');
  await device.see("You're offline — try again when connected.");
  await device.setNetwork({ losesReplyTo: null });
  await device.tap('Try again');
  await device.see('Your Look is posted');
  assert.equal((await looksBy(author)).length, 1);
});

test('her words outlive a restart of the app', async () => {
  const device = await startLook(await stage.member(), [await samplePhoto()], 'Half a thought');
  await device.page.waitForFunction(() => JSON.stringify(localStorage).includes('Half a thought'));
  await device.page.reload();
  assert.equal(await device.field('Caption').inputValue(), 'Half a thought');
});

test('a comment reaches another device over the socket, with no request of its own', async () => {
  const [author, reader] = await twoDevicesOnOneLook('Live');
  await comment(reader, 'First, to be sure that both are listening');
  await author.see('First, to be sure');
  await author.page.route('**/comments?*', () => {});
  await comment(reader, 'Lovely <b>color</b>');
  await reader.tap('Size down');

  await author.see('Lovely <b>color</b>');
  await author.see('Size down · 1');
});

test('with the socket cut, comments come by polling, with no gap or repeat', async () => {
  const [author, reader] = await twoDevicesOnOneLook('Polled');
  await author.setNetwork({ isSocketDown: true });
  await comment(reader, 'Note one');
  await author.see('Note one');

  await author.setNetwork({ isDown: true });
  await comment(reader, 'Note two');
  await author.setNetwork({ isDown: false, isSocketDown: false });
  await comment(reader, 'Note three');

  await author.see('Note three');
  await author.page.mouse.wheel(0, 2000);
  const notes = async () => (await author.text(/^Note /).allInnerTexts()).sort();
  await eventually(notes, ['Note one', 'Note three', 'Note two']);
});

test('blocking an author takes her Looks out of the feed until she is unblocked', async () => {
  const [, reader] = await twoDevicesOnOneLook('Blocked');
  await reader.tap('Block Sample Blocked');
  await reader.control('dialog').getByRole('button', { name: 'Block Sample Blocked' }).click();
  await reader.control('heading', 'Feed').waitFor();
  await reader.seeGone('Sample Blocked');

  await reader.tab('Account');
  await reader.tap('Blocked members');
  await reader.tap('Unblock Sample Blocked');
  await reader.tap('Go to the feed');
  await reader.see('Sample Blocked');
});

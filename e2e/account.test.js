import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplePhoto } from '../testing/photos.js';
import { PASSWORD } from '../testing/world.js';
import { bylineOf, looksOnScreen, postLook } from './support/looks.js';
import { eventually, setStage } from './support/stage.js';

const NEW_PASSWORD = 'another sample password';

const stage = setStage();

const SESSION_ENDS = { refusals: [[401, '/']] };

function loadedPhotos(locator) {
  return locator
    .locator('img')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}

test('her new name and photo show on her Looks, and the photo can be removed', async () => {
  const member = await stage.member();
  await postLook(member, { caption: 'Hello' });
  const device = await stage.deviceOf(member, { path: '/feed' });
  await device.see('Hello');
  await device.tab('Account');
  await device.tap(/Edit name and photo/);
  await device.choosePhotos([await samplePhoto('teal')]);
  await device.field('Name').fill('Sample Renamed');
  await device.tap('Save');

  await device.tab('Feed');
  await eventually(() => loadedPhotos(bylineOf(device, 'Sample Renamed')), 1);

  await device.tab('Account');
  await device.tap(/Edit name and photo/);
  await device.tap('Remove photo');
  await device.tap('Save');
  await device.seeTitle('Account');
  assert.equal((await member.get('/members/me')).member.avatarUrl, null);
  assert.equal(await loadedPhotos(device.control('button', /Edit name and photo/)), 0);
});

test('a new password signs her other device out, and keeps this one signed in', async () => {
  const member = await stage.member();
  const other = await stage.deviceOf(member, SESSION_ENDS);
  const device = await stage.deviceOf(member, { path: '/account' });
  await device.tap('Change password');
  await device.field('Current password').fill('not her password');
  await device.field('New password').fill(NEW_PASSWORD);
  device.expectRefusal(422, '/members/me/password');
  await device.tap('Save');
  await device.seeAlert('That isn’t your current password.');
  await device.field('Current password').fill(PASSWORD);
  await device.tap('Save');
  await device.seeTitle('Account');

  await other.see('You have been signed out.');
  await other.signIn(member, NEW_PASSWORD);
  await other.see('Your next box');
  await device.tap('Charges');
  await device.see('4-item plan, one month');
});

test('deleting her account leaves nothing of her on the device or in the feed', async () => {
  const stayer = await stage.member({ name: 'Sample Stayer' });
  const liked = await postLook(stayer, { caption: 'Still here' });
  const member = await stage.member({ name: 'Sample Leaver' });
  await postLook(member, { caption: 'Goodbye' });
  await member.put(`/looks/${liked.id}/like`);
  const device = await stage.deviceOf(member, { path: '/account', ...SESSION_ENDS });
  await device.waitUntilStored(`cache:${member.id}`);
  await device.tap('Delete account');
  await device.tap('Delete my account');
  await device.confirm('Yes, delete everything');

  await device.see('Your account has been deleted.');
  const stored = () => device.page.evaluate(() => JSON.stringify(localStorage));
  await eventually(async () => (await stored()).includes(member.id), false);
  await assert.rejects(stage.anotherDevice(member), { status: 401 });

  await device.signIn(stayer);
  await device.tab('Feed');
  await eventually(
    async () => (await looksOnScreen(device))[0],
    'Look by Sample Stayer. Still here',
  );
  assert.match(
    await device.control('checkbox', /^Like/).first().getAttribute('aria-label'),
    /0 likes/,
  );
});

test('markup, emoji and right-to-left text stay text in names, captions and messages', async () => {
  const name = '<b>Sample</b> 👩🏽‍🎤 נועה';
  const caption = '<img src=x onerror="throw 1"> &amp; 👗 فستان';
  const remark = 'مرحبا <script>throw 2</script> 🎉';
  const message = '<a href="/closet">שלום</a> **hi** 🧵';
  const member = await stage.member({ name });
  await postLook(member, { caption });
  const her = await stage.deviceOf(member, { path: '/feed' });
  const stylist = await stage.stylistDevice();

  async function expectAsText(device, texts) {
    for (const words of texts) await device.see(words);
    assert.equal(await device.page.locator('#root :is(b, script, [onerror])').count(), 0);
  }

  await expectAsText(her, [name, caption]);
  await her.open(caption);
  await her.field('Add a comment').fill(remark);
  await her.tap('Send');
  await her.control('button', 'Delete comment').waitFor();
  await expectAsText(her, [name, caption, remark]);
  const direction = her
    .text(remark)
    .first()
    .evaluate((words) => getComputedStyle(words).direction);
  assert.equal(await direction, 'rtl');

  await her.tap('Back');
  await her.tap('Chat with your stylist');
  await her.field('Message').fill(message);
  await her.tap('Send');
  await expectAsText(stylist, [name, message]);
  await stylist.open(name);
  await stylist.seeTitle(name);
  await expectAsText(stylist, [message]);
  await expectAsText(her, [message]);
});

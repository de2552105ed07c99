import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIT_PROFILE } from '../../testing/world.js';
import { closetOnServer, inSizeM } from '../support/closet.js';
import { eventually, OFFLINE, setStage } from '../support/stage.js';

const stage = setStage();

async function write(device, words) {
  await device.field('Message').fill(words);
  await device.tap('Send');
}

async function textsInChatOf(member) {
  return (await member.get(`/chat/${member.id}/messages`)).messages.map(({ text }) => text);
}

test('a stylist answers a member live, with a piece that she rents', async () => {
  const item = await stage.item({ name: 'Garden Dress' });
  const member = await stage.member({ name: 'Sample Guest' });
  const stylist = await stage.stylistDevice();
  await stylist.see('No member has written yet.');
  const her = await stage.deviceOf(member);
  await her.tap('Chat with your stylist');
  await write(her, 'What do I wear to a June wedding?');

  await stylist.see('1 unanswered');
  await stylist.open('Sample Guest');
  await stylist.see('What do I wear to a June wedding?');
  await stylist.tap('Attach pieces');
  await stylist.field('Search pieces, brands, colors').fill('garden');
  await stylist.tap('Attach: Garden Dress');
  await stylist.tap('Done');
  await write(stylist, 'This one moves beautifully.');

  await her.see('This one moves beautifully.');
  await her.tap('Rent Garden Dress');
  await her.see('In your closet, size M');
  await eventually(() => closetOnServer(member), inSizeM([item]));
  await eventually(async () => (await member.get('/notifications')).unread, 0);
  await stylist.tap('Back');
  await stylist.see('All answered');
});

test('a stylist is warned of a never-send piece, and her pick reaches For You and Updates', async () => {
  await stage.item({ name: 'Neon Slip', colors: ['orange'] });
  await stage.item({ name: 'Quiet Slip' });
  const member = await stage.member({ profile: { ...FIT_PROFILE, neverSend: ['orange'] } });
  const her = await stage.deviceOf(member);
  await her.see('Chosen for you');
  const stylist = await stage.stylistDevice({ path: `/chats/${member.id}` });
  await stylist.tap('Attach pieces');
  await stylist.see('Never send: orange');
  await stylist.tap('Attach: Neon Slip');
  await stylist.tap('Done');
  await stylist.seeAlert('On her never-send list: Neon Slip.');

  await stylist.tap('Her profile, closet and picks');
  await stylist.see('Classic, minimal');
  await stylist.tap('Add picks');
  assert.equal(await stylist.control('button', 'Pick: Neon Slip').isDisabled(), true);
  await stylist.tap('Pick: Quiet Slip');

  await her.seeTitle('From your stylist');
  assert.match(await her.control('link').first().innerText(), /Quiet Slip/);
  await her.tap('Updates, 1 unread');
  await her.tap(/Sample Stylist picked a piece for you/);
  await her.seeTitle('Quiet Slip');
});

test('a failed message stays, also over a reload, and a retry sends it under the same key', async () => {
  const member = await stage.member();
  const her = await stage.deviceOf(member, { path: '/stylist' });
  await her.see('Ask what to wear');
  const keys = [];
  her.page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/messages'))
      keys.push(request.headers()['idempotency-key']);
  });
  await her.setNetwork({ isDown: true });
  await write(her, 'Is the wrap dress lined?');
  await her.seeAlert(`Not sent. ${OFFLINE}`);
  await her.waitUntilStored(OFFLINE);
  await her.page.reload();
  await her.see('Is the wrap dress lined?');
  assert.deepEqual(await textsInChatOf(member), []);

  await her.setNetwork({ isDown: false });
  await her.tap('Retry');

  await her.seeGone('Not sent.');
  await her.seeGone('Sending…');
  await eventually(() => her.text('Is the wrap dress lined?').count(), 1);
  assert.deepEqual(await textsInChatOf(member), ['Is the wrap dress lined?']);
  assert.deepEqual(keys, [keys[0], keys[0]]);
});

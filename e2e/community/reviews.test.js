import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplePhoto } from '../../testing/photos.js';
import { setStage } from '../support/stage.js';

const stage = setStage();

async function memberWhoReturned(item) {
  const member = await stage.member({ plan: 'unlimited' });
  const { shipment } = await member.post('/shipments', {
    items: await stage.fillCloset(member, [item]),
  });
  await stage.sendBack(member, await stage.advance(shipment, 'delivered'));
  return member;
}

test('she writes, edits and deletes a review, and the summary follows', async () => {
  const item = await stage.item({ name: 'Wrap Dress' });
  const other = await memberWhoReturned(item);
  await other.post(`/items/${item.id}/reviews`, { fit: 'small', sizeWorn: 'M', text: 'Tight.' });
  const device = await stage.deviceOf(await memberWhoReturned(item), { path: '/shipments' });

  await device.tap('Review Wrap Dress');
  await device.tap('Post review');
  await device.seeAlert('Choose how it fit.');
  await device.tap('Runs small', 'radio');
  await device.field('Your review').fill('Snug at the ribs.');
  await device.tap('4 stars', 'radio');
  await device.choosePhotos([await samplePhoto()]);
  await device.tap('Post review');
  await device.seeTitle('Shipments');
  await device.seeGone('How did they fit?');

  await device.tab('For You');
  await device.open('Wrap Dress');
  await device.see('Runs small: 2 of 2');
  await device.see('Snug at the ribs.');
  await device.control('img', '4 stars').waitFor();
  await device.control('img', 'Photo 1 by Sample Member').waitFor();

  await device.tap('Edit your review');
  assert.equal(await device.field('Your review').inputValue(), 'Snug at the ribs.');
  await device.tap('True to size', 'radio');
  await device.field('Your review').fill('It eased after an hour.');
  await device.tap('Save');
  await device.see('Runs small: 1 of 2 · True to size: 1 of 2');
  await device.see('It eased after an hour.');

  await device.tap('Edit your review');
  await device.tap('Delete review');
  await device.confirm('Delete review');
  await device.see('Runs small: 1 of 1');
  await device.control('button', 'Write a review').waitFor();
  const { reviews } = await other.get(`/items/${item.id}/reviews`);
  assert.deepEqual(
    reviews.map(({ text }) => text),
    ['Tight.'],
  );
});

test('a reported review leaves her screen; ops keeps it, and later removes it', async () => {
  const item = await stage.item({ name: 'Disputed Dress' });
  const writer = await memberWhoReturned(item);
  await writer.post(`/items/${item.id}/reviews`, { fit: 'small', sizeWorn: 'M', text: 'Spam.' });
  const device = await stage.deviceOf(await stage.member(), { path: `/items/${item.id}` });
  await device.tap('Options: Review by Sample Member');
  await device.confirm('Report review');
  await device.seeGone('Spam.');
  await device.seeGone('Runs small');

  const ops = await stage.opsDevice();
  await ops.tap('Reported 1', 'radio');
  await ops.see('Disputed Dress');
  await ops.tap('Keep');
  await ops.see('No review is waiting.');

  await ops.visit(`/stock/${item.id}`);
  await ops.tap('Reviews', 'radio');
  await ops.tap('Remove review');
  await ops.confirm('Remove review');
  await ops.see('Nobody has reviewed this style yet.');
  assert.equal((await writer.get(`/items/${item.id}/reviews/mine`)).review, null);
});

test('a piece that she has not worn cannot be reviewed, even by its address', async () => {
  const item = await stage.item();
  const device = await stage.deviceOf(await stage.member(), { path: `/items/${item.id}/review` });
  await device.see('You can review a piece once it is returned or yours.');
  await device.tap('See this piece');
  await device.see('Nobody has reviewed this piece yet.');
  assert.equal(await device.control('button', 'Write a review').count(), 0);
});

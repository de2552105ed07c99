import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { upload } from '../../../testing/photos.js';
import { ODD_TEXT } from './oddText.js';
import { postLook, startQuietWorld } from './support.js';

const world = await startQuietWorld();
const reader = await world.member({ plan: null });

const REVIEW = { fit: 'small', sizeWorn: 'M', text: 'Snug in the shoulders.' };

async function review(her, itemId, fields) {
  return (await her.post(`/items/${itemId}/reviews`, { ...REVIEW, ...fields })).review;
}

const reviewsOf = (itemId, her = reader, query = '') =>
  her.get(`/items/${itemId}/reviews?${query}`);
const ratingOf = async (itemId) => (await reader.get(`/items/${itemId}`)).item.avgRating;
const statusOf = async (her, url) => (await her.http.get(url.replace('/api', ''))).status;

async function unreviewed(her) {
  return (await her.get('/members/me/unreviewed-items')).items.map((item) => item.id);
}

async function memberWhoReturned(item, options) {
  const her = await world.member({ plan: 'unlimited', ...options });
  const { shipment } = await her.post('/shipments', { items: await world.fillCloset(her, [item]) });
  await world.sendBack(her, await world.advance(shipment, 'delivered'));
  return her;
}

describe('a review', () => {
  test('is invited and taken only for a piece that she returned or bought', async () => {
    const her = await world.member();
    const box = await world.box(her);
    const [returned, bought, onItsWay, atHome] = box.items.map((piece) => piece.itemId);
    assert.deepEqual(await unreviewed(her), []);
    await world.sendBack(her, box, [returned]);
    await her.post('/purchases', { shipmentId: box.id, itemId: bought });
    await her.post(`/shipments/${box.id}/returns`, { itemIds: [onItsWay] });

    assert.deepEqual(await unreviewed(her), [returned, bought]);
    for (const itemId of [onItsWay, atHome, (await world.item()).id]) {
      await assert.rejects(review(her, itemId), { code: 'not_reviewable' });
      assert.equal((await her.get(`/items/${itemId}/reviews/mine`)).sizeRented, null);
    }
    await assert.rejects(review(reader, returned), { code: 'not_reviewable' });
    await assert.rejects(review(world.ops, returned), { status: 403 });

    assert.deepEqual(await her.get(`/items/${bought}/reviews/mine`), {
      review: null,
      sizeRented: 'M',
    });
    await review(her, bought);
    assert.deepEqual(await unreviewed(her), [returned]);
    await review(her, returned);
    assert.deepEqual(await unreviewed(her), []);
  });

  test('is one per member and item, which she edits or deletes', async () => {
    const item = await world.item();
    const her = await memberWhoReturned(item);
    const twins = await Promise.all([review(her, item.id), review(her, item.id)]);
    const edited = await review(her, item.id, { fit: 'large', sizeWorn: 'small', text: 'Roomy.' });
    assert.deepEqual(
      twins.map(({ id }) => id),
      [edited.id, edited.id],
    );
    const { reviews, fitCounts } = await reviewsOf(item.id);
    assert.deepEqual(
      reviews.map(({ fit, sizeWorn, text }) => [fit, sizeWorn, text]),
      [['large', 'S', 'Roomy.']],
    );
    assert.deepEqual(fitCounts, { small: 0, true: 0, large: 1 });

    await assert.rejects(reader.delete(`/items/${item.id}/reviews/mine`), { status: 404 });
    await her.delete(`/items/${item.id}/reviews/mine`);
    assert.deepEqual((await reviewsOf(item.id)).reviews, []);
    assert.deepEqual(await unreviewed(her), [item.id]);
  });

  test('names each invalid field, and a refusal leaves the earlier one', async () => {
    const item = await world.item();
    const her = await memberWhoReturned(item);
    await review(her, item.id);
    const wrong = { fit: 'huge', sizeWorn: '40', text: ' ', stars: 6 };
    await assert.rejects(review(her, item.id, wrong), ({ fields }) => {
      assert.deepEqual(Object.keys(fields).sort(), Object.keys(wrong).sort());
      return true;
    });
    assert.equal((await reviewsOf(item.id)).reviews[0].text, REVIEW.text);
  });

  test('shows her name and words as typed, and nothing private', async () => {
    const item = await world.item();
    const her = await memberWhoReturned(item, { name: ODD_TEXT });
    await review(her, item.id, { text: ODD_TEXT });
    const [shown] = (await reviewsOf(item.id)).reviews;
    assert.equal(shown.text, ODD_TEXT);
    assert.deepEqual(shown.author, {
      id: her.id,
      displayName: ODD_TEXT,
      avatarUrl: null,
      isSample: false,
    });
    assert.ok(!JSON.stringify(shown).includes(her.email));
  });
});

describe('a review’s photos', () => {
  test('need a sign-in, and go when she takes them out or deletes it', async () => {
    const item = await world.item();
    const her = await memberWhoReturned(item);
    const [kept, dropped] = [await upload(her), await upload(her)];
    await review(her, item.id, { photoUrls: [kept, dropped] });
    assert.deepEqual(
      [await statusOf(reader, dropped), await statusOf(world.visitor, dropped)],
      [200, 401],
    );

    await review(her, item.id, { photoUrls: [kept] });
    assert.deepEqual([await statusOf(her, kept), await statusOf(her, dropped)], [200, 404]);
    await her.delete(`/items/${item.id}/reviews/mine`);
    assert.equal(await statusOf(her, kept), 404);
  });

  test('are her own unused uploads, and a refusal loses none', async () => {
    const item = await world.item();
    const her = await memberWhoReturned(item);
    const photoUrls = [await upload(her)];
    await review(her, item.id, { photoUrls });
    for (const url of [
      await upload(reader),
      (await postLook(her)).photoUrls[0],
      '/elsewhere.jpg',
    ]) {
      await assert.rejects(review(her, item.id, { photoUrls: [url] }), { code: 'unknown_photo' });
    }
    assert.deepEqual((await reviewsOf(item.id)).reviews[0].photoUrls, photoUrls);
    assert.equal(await statusOf(reader, photoUrls[0]), 200);
  });
});

test('reviews are paged newest first, and every page counts the fits of all', async () => {
  const item = await world.item();
  for (const [text, fit] of [
    ['first', 'small'],
    ['second', 'true'],
    ['third', 'small'],
  ]) {
    await review(await memberWhoReturned(item), item.id, { text, fit });
  }
  const first = await reviewsOf(item.id, reader, 'limit=2');
  const last = await reviewsOf(item.id, reader, `limit=2&cursor=${first.nextCursor}`);
  const texts = [...first.reviews, ...last.reviews].map(({ text }) => text);
  assert.deepEqual([texts, last.nextCursor], [['third', 'second', 'first'], null]);
  for (const page of [first, last])
    assert.deepEqual(page.fitCounts, { small: 2, true: 1, large: 0 });
});

test('a block hides a review and its photos, whoever made the block', async () => {
  const item = await world.item();
  const her = await memberWhoReturned(item);
  const { photoUrls } = await review(her, item.id, { photoUrls: [await upload(her)] });
  const [blocker, blocked] = [await world.member(), await world.member()];
  await blocker.put(`/blocks/${her.id}`);
  await her.put(`/blocks/${blocked.id}`);
  for (const other of [blocker, blocked]) {
    assert.deepEqual((await reviewsOf(item.id, other)).reviews, []);
    assert.equal(await statusOf(other, photoUrls[0]), 404);
  }
  assert.equal((await reviewsOf(item.id)).reviews.length, 1);
});

test('ops sees an incoming style’s previews, and reviews then join them in its rating', async () => {
  const item = await world.item({ status: 'incoming' });
  const previews = async () => (await world.ops.get(`/staff/items/${item.id}`)).item.previews;
  const rate = (her, stars, wouldRent) =>
    her.put(`/preview-ratings/${item.id}`, { stars, wouldRent });
  assert.deepEqual(await previews(), { ratingCount: 0, avgStars: null, wouldRentCount: 0 });
  await rate(reader, 1, true);
  await rate(reader, 2, false);
  await rate(await world.member(), 5, true);
  const summary = { ratingCount: 2, avgStars: 3.5, wouldRentCount: 1 };
  assert.deepEqual(await previews(), summary);

  await world.ops.patch(`/staff/items/${item.id}`, { status: 'live' });
  const her = await memberWhoReturned(item);
  for (const [stars, rating] of [
    [null, 3.5],
    [5, 4],
    [2, 3],
    [null, 3.5],
    [5, 4],
  ]) {
    await review(her, item.id, { stars });
    assert.equal(await ratingOf(item.id), rating, `with ${stars} stars`);
  }
  assert.deepEqual(await previews(), summary);
  await her.delete(`/items/${item.id}/reviews/mine`);
  assert.equal(await ratingOf(item.id), 3.5);
});

import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { startWorld } from '../../../testing/server.js';
import { FIT_PROFILE } from '../../../testing/world.js';
import {
  allPages,
  emptyCatalog,
  idsOf,
  NOT_FOUND,
  noticesOf,
  setStatus,
  setStock,
} from '../shipping/helpers.js';
import { forYou, rate, storeReview } from './helpers.js';

const PROFILE = {
  ...FIT_PROFILE,
  sizes: { top: 'S', bottom: '12', dress: '8' },
  styleTags: ['classic', 'minimal', 'boho', 'glam'],
};

const world = await startWorld();
const { ops } = world;
after(world.stop);
beforeEach(() => emptyCatalog(world));

const member = (changes) => world.member({ plan: null, profile: { ...PROFILE, ...changes } });
const inSize = (size, stock = 1) => ({ sizes: [{ size, stock }] });

/** Scores 0.12 for her: only the three stars of an unrated piece. */
const plainItem = (fields) => world.item({ styleTags: [], ...inSize('3X'), ...fields });

async function scoreOf(her, item) {
  return (await forYou(her)).find(({ id }) => id === item.id).score;
}

describe('the terms', () => {
  test('2 of 4 tags, her size, 4.5 stars and a favorite in the category make 0.68', async () => {
    const [her, rater, reviewer, silent] = await Promise.all([1, 2, 3, 4].map(() => member()));
    const item = await world.item({ styleTags: ['classic', 'boho', 'edgy'], status: 'incoming' });
    await rate(rater, item, 5, true);
    await setStatus(ops, item, 'live');
    await storeReview(world, reviewer, item, 4);
    await storeReview(world, silent, item, null);
    await her.put(`/favorites/${(await plainItem()).id}`);

    const [first] = await forYou(her);
    assert.deepEqual([first.id, first.score, first.avgRating], [item.id, 0.68, 4.5]);
    assert.deepEqual(first.reasons.slice(0, 2), ['2 of your styles', 'In your size']);
    const { terms } = (await her.get(`/items/${item.id}`)).item;
    assert.deepEqual(terms, { style: 0.5, size: 1, rating: 0.9, favorite: 1, wouldRent: 0 });
  });

  test('style is a share of her tags, and 0 if she has none', async () => {
    const item = await plainItem({ styleTags: ['glam', 'edgy', 'bold'] });
    assert.equal(await scoreOf(await member(), item), 0.22);
    assert.equal(await scoreOf(await member({ styleTags: ['glam'] }), item), 0.52);
    assert.equal(await scoreOf(await member({ styleTags: [] }), item), 0.12);
  });

  test('size needs stock in a match for the category’s own size', async () => {
    const her = await member();
    const soldOutInHers = [
      { size: 'M', stock: 0 },
      { size: 'XL', stock: 3 },
    ];
    const cases = [
      [0.32, 'dress', inSize('M')],
      [0.32, 'jumpsuit', inSize('8')],
      [0.32, 'knitwear', inSize('6')],
      [0.32, 'outerwear', inSize('One size')],
      [0.32, 'pants', inSize('L')],
      [0.12, 'dress', inSize('10')],
      [0.12, 'top', inSize('M')],
      [0.12, 'skirt', inSize('8')],
      [0.12, 'dress', { sizes: soldOutInHers }],
    ];
    for (const [score, category, sizes] of cases) {
      assert.equal(await scoreOf(her, await plainItem({ category, ...sizes })), score, category);
    }
  });

  test('a favorite lifts its whole category, once, until it is removed', async () => {
    const her = await member();
    const [first, second] = [await plainItem(), await plainItem()];
    const skirt = await plainItem({ category: 'skirt' });
    for (const { id } of [first, first, second]) await her.put(`/favorites/${id}`);
    assert.deepEqual(idsOf(await allPages(her, '/favorites?limit=1')), idsOf([second, first]));
    assert.deepEqual([await scoreOf(her, first), await scoreOf(her, skirt)], [0.22, 0.12]);
    for (const { id } of [first, second, second]) await her.delete(`/favorites/${id}`);
    assert.equal(await scoreOf(her, first), 0.12);
    await assert.rejects(her.put(`/favorites/${her.id}`), NOT_FOUND);
  });

  test('“would rent” counts only for the member who said it', async () => {
    const [her, other] = [await member(), await member()];
    const item = await plainItem({ status: 'incoming' });
    await rate(her, item, 1, true);
    await setStatus(ops, item, 'live');
    assert.deepEqual([await scoreOf(her, item), await scoreOf(other, item)], [0.14, 0.04]);
  });
});

describe('what is listed', () => {
  test('incoming, retired and sold-out styles are left out', async () => {
    const [shown, sellsOut] = await world.items(2);
    for (const fields of [{ status: 'incoming' }, { status: 'retired' }, { sizes: [] }]) {
      await world.item(fields);
    }
    const members = [await member(), await world.member({ plan: null, profile: null })];
    await setStock(ops, sellsOut, 'M', 0);
    for (const her of members) assert.deepEqual(idsOf(await forYou(her)), [shown.id]);
  });

  test('never-send matches a whole brand, category, color, tag or id; Browse marks it', async () => {
    const redwood = await world.item({ brand: 'Redwood', name: 'Red', colors: ['dark red'] });
    const banned = [
      await world.item(),
      await world.item({ brand: 'Chloé Mer' }),
      await world.item({ brand: 'Søren Łąka' }),
      await world.item({ category: 'skirt' }),
      await world.item({ colors: ['navy', 'Red'] }),
      await world.item({ styleTags: ['classic', 'edgy'] }),
    ];
    const neverSend = [
      banned[0].id.toUpperCase(),
      'CHLOE mer',
      'soren laka',
      'Skirt',
      'red',
      'édgy',
    ];
    const her = await member({ neverSend });
    assert.deepEqual(idsOf(await forYou(her)), [redwood.id]);
    const marked = (await her.get('/items')).items.filter((item) => item.neverSend);
    assert.deepEqual(idsOf(marked), idsOf(banned).reverse());
  });

  test('ties, and a member with no profile, go by who went live last', async () => {
    const lateArrival = await plainItem({ status: 'incoming' });
    const [older, newer] = [await plainItem(), await plainItem()];
    await setStatus(ops, lateArrival, 'live');
    await ops.patch(`/staff/items/${older.id}`, { name: 'Renamed', status: 'live' });
    const newestFirst = idsOf([lateArrival, newer, older]);
    assert.deepEqual(idsOf(await forYou(await member(), 1)), newestFirst);

    const newcomer = await world.member({ plan: null, profile: null });
    await storeReview(world, newcomer, older, 5);
    assert.deepEqual(idsOf(await forYou(newcomer, 1)), newestFirst);
  });

  test('equal scores reached by different terms also go by who went live last', async () => {
    const her = await member();
    const items = [];
    for (const category of Array(3).fill(['dress', 'skirt']).flat()) {
      const item = await plainItem({ category, status: 'incoming' });
      await rate(her, item, 5, category === 'skirt');
      await setStatus(ops, item, 'live');
      items.unshift(item);
    }
    await her.put(`/favorites/${items.at(-1).id}`);
    assert.deepEqual(idsOf(await forYou(her, 1)), idsOf(items));
  });
});

describe('cursors', () => {
  test('hearting or a new profile reshuffles only the next first page', async () => {
    const her = await member();
    const skirt = await plainItem({ category: 'skirt', styleTags: ['edgy'] });
    const [oldest, middle, newest] = [await plainItem(), await plainItem(), await plainItem()];
    const first = await her.get('/items/for-you?limit=2');
    await her.put(`/favorites/${skirt.id}`);
    await her.patch('/members/me', { styleTags: ['edgy'], sizes: { bottom: '3X' } });

    const second = await her.get(`/items/for-you?limit=2&cursor=${first.nextCursor}`);
    const scrolled = idsOf([...first.items, ...second.items]);
    assert.deepEqual(scrolled, idsOf([newest, middle, oldest, skirt]));
    assert.equal(second.nextCursor, null);
    assert.equal((await forYou(her))[0].id, skirt.id);
  });

  test('“Never send this” applies at once, also mid-scroll, and can be undone', async () => {
    const her = await member();
    const [unwanted] = await world.items(2);
    const list = (listed) => her.patch('/members/me/never-send', { entry: unwanted.id, listed });
    const { nextCursor } = await her.get('/items/for-you?limit=1');
    await list(true);
    assert.deepEqual((await her.get(`/items/for-you?cursor=${nextCursor}`)).items, []);
    await list(false);
    assert.equal((await forYou(her)).length, 2);
  });

  test('a bad cursor or limit is a 422 that names it', async () => {
    const her = await member();
    const encoded = ['null', '{}', '[1]'].map((text) => Buffer.from(text).toString('base64url'));
    const queries = [
      ...[...encoded, 'abc', '-1', '%00', '9'.repeat(30), '1&cursor=2'].map((c) => `cursor=${c}`),
      ...['0', '101', '1.5', 'many'].map((limit) => `limit=${limit}`),
    ];
    for (const path of ['/items/for-you', '/items', '/favorites', '/previews', '/search-history']) {
      for (const query of queries) {
        const refusal = await her.get(`${path}?${query}`).catch((error) => error);
        assert.equal(refusal.status, 422, `${path}?${query}`);
        assert.deepEqual(Object.keys(refusal.fields), [query.split('=')[0]]);
      }
    }
  });
});

describe('previews', () => {
  test('a rated style leaves her stack, and the rating is editable until it is live', async () => {
    const [her, other] = [await member(), await member()];
    const [item, ...unrated] = await world.items(3, { status: 'incoming' });
    await world.item();
    assert.equal((await rate(her, item, 4)).rating.stars, 4);
    assert.deepEqual(idsOf(await allPages(her, '/previews?limit=1')), idsOf(unrated).reverse());
    assert.equal((await other.get('/previews')).items.length, 3);

    await rate(her, item, 2, true);
    await setStatus(ops, item, 'live');
    await assert.rejects(rate(her, item, 5), { status: 409 });
    const [rating, ...others] = (await her.get('/preview-ratings')).ratings;
    assert.deepEqual([rating.stars, rating.wouldRent, others], [2, true, []]);
    assert.deepEqual([rating.item.avgRating, rating.item.ratingCount], [2, 1]);
  });

  test('stars are whole, from 1 to 5, from a member, on a real style', async () => {
    const her = await member();
    const item = await world.item({ status: 'incoming' });
    for (const stars of [0, 6, 4.5, '4', null]) {
      await assert.rejects(rate(her, item, stars), { status: 422 });
    }
    await assert.rejects(rate(ops, item, 5), { status: 403 });
    await assert.rejects(rate(her, { id: her.id }, 5), NOT_FOUND);
  });

  test('its arrival is told once, to those who would rent it and allow promos', async () => {
    const item = await world.item({ status: 'incoming' });
    const [keen, lukewarm, quiet] = [
      await member({ notifPrefs: { promos: true } }),
      await member({ notifPrefs: { promos: true } }),
      await member(),
    ];
    for (const her of [keen, lukewarm, quiet]) await rate(her, item, 5, her !== lukewarm);
    await setStatus(ops, item, 'live');
    await setStatus(ops, item, 'live');
    const told = await Promise.all(
      [keen, lukewarm, quiet].map((m) => noticesOf(m, 'preview_live')),
    );
    assert.deepEqual(
      told.map((notices) => notices.length),
      [1, 0, 0],
    );
  });
});

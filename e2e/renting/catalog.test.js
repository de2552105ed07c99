import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upload } from '../../testing/photos.js';
import { previewRatingsOf } from '../support/records.js';
import { eventually, setStage } from '../support/stage.js';

const photoOf = new Map();

const stage = setStage(async () => {
  for (let number = 1; number <= 60; number += 1) {
    const photoUrls = [await upload(stage.ops)];
    const item = await stage.item({ name: `Day Dress ${number}`, photoUrls });
    photoOf.set(item.name, photoUrls[0]);
  }
  await stage.item({
    name: 'Velvet Blazer',
    brand: 'Maison Élan',
    category: 'outerwear',
    colors: ['red'],
    styleTags: ['glam'],
  });
});

/** The cards in view, in reading order. */
function cardsInView(device) {
  return device.control('link').evaluateAll((links) =>
    links
      .map((link) => ({ link, box: link.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 100 && box.top < window.innerHeight)
      .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
      .map(({ link, box }) => ({
        name: /Day Dress \d+|Velvet Blazer/.exec(link.innerText)[0],
        photo: link.querySelector('img') && new URL(link.querySelector('img').src).pathname,
        top: Math.round(box.top),
      })),
  );
}

const namesInView = async (device) => (await cardsInView(device)).map((card) => card.name);

test('the grid pages on, never shows another item’s photo, and keeps her place', async () => {
  const device = await stage.deviceOf(await stage.member());
  await device.see('Day Dress 60');
  await device.page.mouse.move(195, 500);
  while (!(await namesInView(device)).includes('Day Dress 10')) {
    await device.page.mouse.wheel(0, 400);
    for (const { name, photo } of await cardsInView(device)) {
      if (photo) assert.equal(photo, photoOf.get(name));
    }
  }

  const numbers = (await device.control('link').allInnerTexts()).map((words) =>
    Number(/Day Dress (\d+)/.exec(words)[1]),
  );
  assert.deepEqual(
    numbers,
    numbers.toSorted((first, second) => second - first),
    'Tab follows the order on screen',
  );

  const card = device.control('link', /Day Dress 10 /);
  await card.hover();
  const place = await card.boundingBox();
  await card.click();
  await device.tap('Favorite Day Dress 10', 'checkbox');
  await device.tap('Back');
  await eventually(() => card.boundingBox(), place);
  assert.equal(await device.control('checkbox', 'Favorite Day Dress 10').isChecked(), true);
});

test('editing her fit profile re-ranks For You, and Item Detail says why', async () => {
  const device = await stage.deviceOf(await stage.member());
  await device.tab('Account');
  await device.tap(/^Fit profile/);
  for (const tag of ['Classic', 'Glam']) await device.tap(tag, 'checkbox');
  await device.tap('Save');
  await device.tab('For You');
  await eventually(async () => (await namesInView(device))[0], 'Velvet Blazer');

  await device.open('Velvet Blazer');
  await device.see('Shares glam');
  await device.see('52% match');
});

test('“Never send this” takes a brand out of For You at once, and can be undone', async () => {
  const member = await stage.member({ profile: null });
  const device = await stage.deviceOf(member);
  await device.see('Newest arrivals');
  await device.open('Velvet Blazer');
  await device.tap('Never send this');
  await device.tap('Anything by Maison Élan');
  await device.tap('Back');
  await eventually(async () => (await namesInView(device))[0], 'Day Dress 60');

  await device.tap('Undo');
  await eventually(async () => (await namesInView(device))[0], 'Velvet Blazer');
  assert.deepEqual((await member.get('/members/me')).member.neverSend, []);
});

test('Browse remembers the search that she settled on, and a slow reply never wins', async () => {
  const member = await stage.member();
  const device = await stage.deviceOf(member);
  await device.tab('Browse');
  const search = device.field('Search pieces, brands, colors');

  const slowRoute = new Promise((resolve) => device.page.route('**/api/items?q=dress&*', resolve));
  await search.fill('dress');
  const held = await slowRoute;
  await search.fill('');
  await search.pressSequentially('elan balzers');
  await device.see(/^1 piece$/);
  await held.continue();
  await search.press('Enter');
  const latestSearch = async () => (await member.get('/search-history')).searches[0]?.query;
  await eventually(latestSearch, 'elan balzers');
  assert.deepEqual(await namesInView(device), ['Velvet Blazer']);

  await device.tap('Clear search');
  await device.see('61 pieces');
  await device.tap('Color: any');
  await device.tap('Red', 'radio');
  await device.see(/^1 piece$/);
  await device.tap('Clear filters');
  await device.tap('elan balzers');
  assert.equal(await search.inputValue(), 'elan balzers');
  await device.tap('Clear search');
  await device.control('button', 'elan balzers').waitFor();
  await device.tap('Clear history');
  await device.seeGone('Recent searches');
});

test('a swipe rates a preview, and she can change the rating', async () => {
  const swiped = await stage.item({ name: 'Coming Cape', status: 'incoming' });
  const member = await stage.member();
  const ratings = () => previewRatingsOf(member);
  const device = await stage.deviceOf(member);
  await device.tap(/^Preview & Rate/);

  await device.tap('5 stars', 'radio');
  await device.page.mouse.move(100, 350);
  await device.page.mouse.down();
  await device.page.mouse.move(330, 350, { steps: 12 });
  await device.page.mouse.up();
  await eventually(ratings, [[swiped.id, 5, true]]);
  await device.tap('See what you rated');
  await device.tap('2 stars', 'radio');
  await eventually(ratings, [[swiped.id, 2, true]]);
});

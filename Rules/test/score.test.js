import assert from 'node:assert/strict';
import { test } from 'node:test';
import { neverSendMatches } from '../catalog.js';
import { reasonsFor, scoreOf, scoreTerms } from '../score.js';

const ITEM = {
  id: 'a1',
  brand: 'Redwood Café',
  category: 'skirt',
  colors: ['dark red'],
  styleTags: ['boho', 'glam', 'edgy'],
  sizes: [{ size: 'M', stock: 1 }],
  avgRating: 4.5,
  ratingCount: 2,
};

const TASTE = {
  styleTags: ['boho', 'glam', 'classic', 'bold'],
  sizes: { top: 'XS', bottom: '8', dress: 'XS' },
  favoriteCategories: ['skirt'],
  wouldRentIds: new Set(),
};

const score = (item, taste) => scoreOf(scoreTerms({ ...ITEM, ...item }, { ...TASTE, ...taste }));

test('each term moves the worked example by its weight', () => {
  assert.equal(score(), 0.68);
  assert.equal(score({}, { styleTags: [] }), 0.48);
  assert.equal(score({}, { styleTags: ['edgy'] }), 0.88);
  assert.equal(score({ sizes: [{ size: 'M', stock: 0 }] }), 0.48);
  assert.equal(score({}, { sizes: null }), 0.48);
  assert.equal(score({ avgRating: 0, ratingCount: 0 }), 0.62);
  assert.equal(score({}, { favoriteCategories: ['pants'] }), 0.58);
  assert.equal(score({}, { wouldRentIds: new Set(['a1']) }), 0.78);
});

test('sums that are equal on paper tie exactly', () => {
  const none = { style: 0, size: 0, rating: 0, favorite: 0, wouldRent: 0 };
  assert.equal(
    scoreOf({ ...none, style: 0.5, rating: 0.6, favorite: 1 }),
    scoreOf({ ...none, style: 0.75, rating: 0.6 }),
  );
});

test('reasons run strongest first, and never praise an unrated piece', () => {
  const reasons = (item, taste) => reasonsFor(scoreTerms(item, taste), item, taste);
  assert.deepEqual(reasons(ITEM, { ...TASTE, styleTags: ['boho', 'classic', 'bold'] }), [
    'In your size',
    'Rated 4.5 by members',
    '1 of your styles',
    'Like your favorites',
  ]);
  const stranger = { ...TASTE, styleTags: [], sizes: null, favoriteCategories: [] };
  assert.deepEqual(reasons({ ...ITEM, avgRating: 0, ratingCount: 0 }, stranger), []);
});

test('a never-send entry matches only whole words, whatever their case or accents', () => {
  const whole = ['A1', ' redwood  CAFE ', 'Skirt', 'Dark Red', 'GLAM'];
  assert.deepEqual(neverSendMatches(ITEM, [...whole, 'red', 'redwood', 'a', 'gla']), whole);

  const brands = { Søren: 'soren', Łódź: 'lodz', Cœur: 'COEUR', Weiß: 'weiss', 'L’Été': `l'ete` };
  for (const [brand, typed] of Object.entries(brands)) {
    assert.deepEqual(neverSendMatches({ ...ITEM, brand }, [typed]), [typed]);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chartBandOf, normalizeSize, preferredSize, SIZES, sizesMatch } from '../sizes.js';

const CHART = [
  ['XXS', ['00'], [78, 60, 86]],
  ['XS', ['0', '2'], [83, 65, 91]],
  ['S', ['4', '6'], [88, 70, 96]],
  ['M', ['8', '10'], [93, 75, 101]],
  ['L', ['12', '14'], [101, 83, 109]],
  ['XL', ['16'], [108, 90, 116]],
  ['XXL', ['18', '20'], [116, 99, 124]],
  ['3X', ['22', '24'], [126, 110, 134]],
];

const matchesOf = (size) => new Set(SIZES.filter((other) => sizesMatch(size, other)));

test('a letter matches its numbers; a number matches its letter but not its neighbor', () => {
  for (const [letter, numbers] of CHART) {
    assert.deepEqual(matchesOf(letter), new Set([letter, ...numbers, 'One size']));
    for (const number of numbers) {
      assert.deepEqual(matchesOf(number), new Set([number, letter, 'One size']));
    }
  }
  assert.deepEqual(matchesOf('One size'), new Set(SIZES));
});

test('the chart gives each size its bust, waist and hip', () => {
  for (const [letter, numbers, measurements] of CHART) {
    for (const { bust, waist, hip } of [letter, ...numbers].map(chartBandOf)) {
      assert.deepEqual([bust, waist, hip], measurements);
    }
  }
});

test('every way of writing a size is that one size', () => {
  const spellings = {
    M: ['medium', ' m ', 'M', 'Size M'],
    XS: ['X Small', 'X-Sm.', 'extra_small'],
    XL: ['x-large', 'Extra Large', 'X–Large'],
    XXL: ['2 XL', '2X-Large', 'XX Large'],
    '3X': ['3x', 'XXXL'],
    8: [8, 'US 8', '8 US', '8 (US)', 'US size 8', 'Size US 8'],
    0: [0, '0'],
    '00': ['00'],
    'One size': ['ONE SIZE', 'one-size', 'OS', 'O/S', 'OSFA'],
  };
  for (const [size, written] of Object.entries(spellings)) {
    for (const typed of written) assert.equal(normalizeSize(typed), size);
  }
  for (const typed of [
    '',
    '7',
    '26',
    '-8',
    '1 0',
    'M/L',
    'S/M',
    'UK 8',
    '8 AUS',
    '40',
    '02',
    '1X',
    'constructor',
    null,
  ]) {
    assert.equal(normalizeSize(typed), null);
  }
});

test('of her matches in stock, fitted takes the smaller and relaxed the larger', () => {
  const choose = (stockBySize, dress, fitPref) => {
    const sizes = Object.entries(stockBySize).map(([size, stock]) => ({ size, stock }));
    return preferredSize({ category: 'jumpsuit', sizes }, { sizes: { dress }, fitPref });
  };
  assert.equal(choose({ 6: 1, 8: 1, 10: 1, 12: 1 }, 'M', 'fitted'), '8');
  assert.equal(choose({ 6: 1, 8: 1, 10: 1, 12: 1 }, 'M', 'relaxed'), '10');
  assert.equal(choose({ 8: 0, 10: 1 }, 'M', 'fitted'), '10');
  assert.equal(choose({ 10: 1 }, '8', 'relaxed'), null);
  assert.equal(choose({ M: 1 }, undefined, 'fitted'), null);
});

test('a range of sizes is not read as one of its ends', () => {
  for (const range of ['S-M', 'S–M', 'S M', 'S/M', 'XS-M', 'M-L'])
    assert.equal(normalizeSize(range), null, range);
});

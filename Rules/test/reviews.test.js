import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitSummary } from '../reviews.js';

test('the fit summary gives the commonest answer, out of all reviews', () => {
  assert.equal(fitSummary({ small: 7, true: 1, large: 1 }), 'Runs small: 7 of 9');
  assert.equal(fitSummary({ small: 0, true: 1, large: 0 }), 'True to size: 1 of 1');
});

test('a tie names each of its answers', () => {
  assert.equal(
    fitSummary({ small: 2, true: 1, large: 2 }),
    'Runs small: 2 of 5 · Runs large: 2 of 5',
  );
});

test('no reviews give no summary', () => {
  assert.equal(fitSummary({ small: 0, true: 0, large: 0 }), null);
});

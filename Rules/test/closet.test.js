import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyClosetEdit } from '../closet.js';

const SIZES = [
  { size: 'M', stock: 1 },
  { size: 'L', stock: 0 },
];

function put(id, { size = 'M', status = 'live', position } = {}) {
  return { type: 'put', item: { id, name: id, status, sizes: SIZES }, size, position };
}

const closetOf = (ids) => ids.map((id) => put(id)).reduce(applyClosetEdit, []);

function orderAfter(edit) {
  const before = closetOf(['a', 'b', 'c']);
  const after = applyClosetEdit(before, edit);
  assert.deepEqual(before, closetOf(['a', 'b', 'c']), 'an edit leaves its input alone');
  assert.ok(after.every((entry, index) => entry.position === index));
  return after.map((entry) => entry.itemId).join('');
}

test('a new piece goes last, or to the place given', () => {
  assert.equal(orderAfter(put('d')), 'abcd');
  assert.equal(orderAfter(put('d', { position: 0 })), 'dabc');
  assert.equal(orderAfter(put('d', { position: 40 })), 'abcd');
});

test('adding a piece again changes its size in place; a sold-out size waits', () => {
  const [entry, ...others] = applyClosetEdit(closetOf(['a', 'b']), put('a', { size: 'L' }));
  assert.deepEqual([entry.itemId, entry.size, entry.available], ['a', 'L', false]);
  assert.equal(others.length, 1);
});

test('removing and ordering ignore ids that are not there', () => {
  assert.equal(orderAfter({ type: 'remove', itemIds: ['b', 'z'] }), 'ac');
  assert.equal(orderAfter({ type: 'toFavorites', itemIds: ['c', 'a'] }), 'b');
  assert.equal(orderAfter({ type: 'order', itemIds: ['z', 'c', 'c'] }), 'cab');
  assert.equal(orderAfter({ type: 'order', itemIds: [] }), 'abc');
});

test('a full closet takes a new size but no new piece', () => {
  const full = closetOf(Array.from({ length: 50 }, (_, index) => `piece ${index}`));
  assert.throws(() => applyClosetEdit(full, put('more')), { code: 'closet_full' });
  assert.equal(applyClosetEdit(full, put('piece 0', { size: 'L' }))[0].size, 'L');
});

test('only a live style can be added', () => {
  for (const status of ['incoming', 'retired']) {
    assert.throws(() => applyClosetEdit([], put('a', { status })), { code: 'item_not_live' });
  }
});

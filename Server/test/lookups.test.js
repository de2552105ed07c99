import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../testing/client.js';
import { sharedLookup } from '../database/lookups.js';
import { startQuietWorld } from './community/support.js';

const world = await startQuietWorld();

const lookUpTenth = sharedLookup('int', 'select 10 / wanted.key as tenth where wanted.key <> 3');

test('lookups made together share queries, and each gets its own row or null', async (t) => {
  const db = { rows: t.mock.fn(world.context.db.rows) };
  const keys = [5, 3, 1, 5, 2, 10, 3, 1, 2, 5];
  assert.deepEqual(
    await Promise.all(keys.map((key) => lookUpTenth(db, key))),
    keys.map((key) => (key === 3 ? null : { tenth: 10 / key })),
  );
  assert.equal(db.rows.mock.callCount(), 2);
});

test('a failed query fails its lookups, and not the next ones', async () => {
  const { db } = world.context;
  const outcomes = await Promise.allSettled([lookUpTenth(db, 0), lookUpTenth(db, 1)]);
  assert.deepEqual(
    outcomes.map((outcome) => outcome.status),
    ['rejected', 'rejected'],
  );
  assert.deepEqual(await lookUpTenth(db, 1), { tenth: 10 });
});

test('members who ask at once each get their own closet, and a stranger none', async () => {
  const members = [];
  for (const item of await world.items(12)) {
    const her = await world.member();
    await world.fillCloset(her, [item]);
    members.push({ her, item });
  }
  await Promise.all(
    members.map(async ({ her, item }) => {
      const [{ entries, standing }] = await Promise.all([
        her.get('/closet'),
        assert.rejects(apiClient(world.url, `not${her.token}`).get('/closet'), { status: 401 }),
      ]);
      assert.deepEqual([entries[0].itemId, standing.subscription.memberId], [item.id, her.id]);
    }),
  );
});

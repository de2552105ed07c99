import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onPostgres } from '../../../testing/server.js';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../../services/accounts/members.js';
import { moneyTaken } from './gatewayFaults.js';
import {
  laterCharges,
  MAY_1,
  PRICES,
  setCard,
  startQuietWorld,
  subscriber,
  subscriptionOf,
  updatesOf,
} from './support.js';

const world = await startQuietWorld({ logLevel: 'silent' });

const KINDS_OF_MEMBER = [
  { plan: 'four', status: 'active', charges: ['renewal 7900 paid'] },
  { plan: 'seven', status: 'active', charges: ['renewal 11900 paid'] },
  {
    plan: 'unlimited',
    status: 'past_due',
    charges: ['renewal 14900 failed'],
    prepare: (her) => setCard(her, 'declines'),
  },
  { plan: 'four', status: 'canceled', charges: [], prepare: (her) => her.delete('/subscription') },
];

test('more members than a batch holds each get their own renewal and notice', async () => {
  const members = [];
  while (members.length < 60) {
    const kind = KINDS_OF_MEMBER[members.length % KINDS_OF_MEMBER.length];
    const her = await subscriber(world, kind.plan);
    await kind.prepare?.(her);
    members.push({ her, ...kind });
  }

  await world.clock(MAY_1);
  for (const { her, plan, status, charges } of members) {
    assert.equal((await subscriptionOf(her)).status, status);
    assert.deepEqual(await laterCharges(her), charges);
    assert.deepEqual(await moneyTaken(world, her), status === 'active' ? [PRICES[plan]] : []);
    const [notice, ...others] = await updatesOf(her, 'billing');
    assert.deepEqual([notice.data.status, others], [status, []]);
    if (status === 'active') assert.ok(notice.body.includes(`$${PRICES[plan] / 100}`));
  }
});

test('a member whose renewal cannot be written does not hold up her batch', async () => {
  const [first, stuck, last] = [
    await subscriber(world),
    await subscriber(world),
    await subscriber(world),
  ];
  await world.context.db.rows(
    `alter table charges add check (member_id <> '${stuck.id}') not valid`,
  );

  await world.clock(MAY_1);
  assert.deepEqual(await laterCharges(stuck), []);
  for (const her of [first, last]) assert.deepEqual(await laterCharges(her), ['renewal 7900 paid']);
});

test('a member who is busy is left for the next run, and holds up nobody', onPostgres, async () => {
  const [busy, free] = [await subscriber(world, 'four'), await subscriber(world, 'four')];
  await transaction(world.context, async (context) => {
    await lockMember(context, busy.id);
    await world.clock(MAY_1);
    assert.deepEqual(await laterCharges(free), ['renewal 7900 paid']);
    assert.deepEqual(await laterCharges(busy), []);
  });
  await world.clock(MAY_1);
  assert.deepEqual(await laterCharges(busy), ['renewal 7900 paid']);
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { audit } from '../../services/audit/audit.js';
import { holdCharge } from '../billing/gatewayFaults.js';
import {
  at,
  MAY_1,
  quoteOf,
  setCard,
  startQuietWorld,
  subscriber,
  subscriptionOf,
} from '../billing/support.js';
import { moveTo, noticesOf, shipReasonOf } from './helpers.js';

const world = await startQuietWorld();
const { ops } = world;
const items = await world.items(7, { sizes: [{ size: 'M', stock: 500 }] });

const JUNE_1 = at('2027-06-01');

async function ship(member, status = 'queued') {
  const { slots } = await subscriptionOf(member);
  const pieces = await world.fillCloset(member, items.slice(0, slots));
  const { shipment } = await member.post('/shipments', { items: pieces });
  return world.advance(shipment, status);
}

const lose = async (member) => moveTo(ops, await ship(member, 'shipped'), 'lost');
const wear = async (member) => world.sendBack(member, await ship(member, 'delivered'));
const cancel = (member, box) => member.post(`/shipments/${box.id}/cancel`);
const owedTo = async (member) => (await subscriptionOf(member)).boxesOwed;

/** Ships and returns boxes until her monthly plan says no, and counts them. */
async function boxesSheCanHave(member) {
  let count = 0;
  for (; count < 5 && (await shipReasonOf(member)) !== 'monthly_limit'; count += 1) {
    await wear(member);
  }
  return count;
}

describe('a box that we lose or cancel', () => {
  for (const [from, to] of Object.entries({ packing: 'canceled', shipped: 'lost' })) {
    test(`is owed once, through renewals, if ${to} an hour before one`, async () => {
      const member = await subscriber(world);
      const box = await ship(member, from);
      world.setClock(at('2027-04-30', '23:00:00'));
      await Promise.all([moveTo(ops, box, to), moveTo(ops, box, to)]);
      const [notice] = await noticesOf(member, 'shipment_status');
      assert.match(notice.body, /We owe you a box in its place, and it won’t expire/);
      assert.equal((await ops.get(`/staff/members/${member.id}`)).subscription.boxesOwed, 1);

      await world.clock(MAY_1);
      await world.clock(JUNE_1);
      const { swapsUsedThisPeriod, extraShipments } = await subscriptionOf(member);
      assert.deepEqual([swapsUsedThisPeriod, extraShipments], [0, 1]);
      assert.equal(await boxesSheCanHave(member), 2);
      await world.clock(at('2027-07-01'));
      assert.equal(await boxesSheCanHave(member), 1);
    });
  }

  test('is owed if she is past due, and still after her membership ends', async () => {
    const member = await subscriber(world);
    const box = await ship(member, 'shipped');
    await setCard(member, 'declines');
    await world.clock(MAY_1);
    await moveTo(ops, box, 'lost');
    await world.clock(JUNE_1);
    assert.equal(await shipReasonOf(member), 'billing');

    await setCard(member, 'approves');
    await member.post('/subscription', { planId: 'seven' });
    assert.equal(await boxesSheCanHave(member), 2);
  });

  test('is owed if lost while her payment to come back goes through, and after a pause', async (t) => {
    const member = await subscriber(world);
    await lose(member);
    const box = await ship(member, 'shipped');
    await member.delete('/subscription');
    await world.clock(JUNE_1);
    const held = holdCharge(t, world, member);
    const resuming = member.post('/subscription/resume');
    const release = await held;
    await moveTo(ops, box, 'lost').finally(release);
    await resuming;

    await member.post('/subscription/pause');
    await world.clock(at('2027-09-01'));
    await member.post('/subscription/resume');
    assert.equal(await boxesSheCanHave(member), 2);
  });

  test('is used after the month’s own box, and shows in a quote', async () => {
    const member = await subscriber(world);
    await lose(member);
    await world.clock(MAY_1);
    await wear(member);
    assert.equal(await owedTo(member), 1);
    assert.equal((await quoteOf(member, 'seven')).boxThisPeriod, true);

    await wear(member);
    assert.equal(await owedTo(member), 0);
    assert.equal((await quoteOf(member, 'seven')).boxThisPeriod, false);
  });

  test('adds to one that is already owed', async () => {
    const member = await subscriber(world);
    await lose(member);
    await world.clock(MAY_1);
    await lose(member);
    await world.clock(JUNE_1);
    assert.equal(await boxesSheCanHave(member), 3);
  });

  test('stays owed if she cancels its replacement', async () => {
    const member = await subscriber(world);
    await lose(member);
    const replacement = await ship(member);
    await world.clock(MAY_1);
    await cancel(member, replacement);
    await world.clock(JUNE_1);
    assert.equal(await boxesSheCanHave(member), 2);
  });
});

test('a box that she cancels lasts only for the period in which she cancels it', async () => {
  const [early, late] = [await subscriber(world), await subscriber(world)];
  await cancel(early, await ship(early));
  const box = await ship(late);
  await world.clock(MAY_1);
  await cancel(late, box);
  assert.equal(await boxesSheCanHave(early), 1);
  assert.equal((await subscriptionOf(late)).extraShipments, 1);

  await world.clock(JUNE_1);
  assert.equal(await boxesSheCanHave(late), 1);
});

describe('on Unlimited', () => {
  async function boxesAfterDowngrade(member) {
    await member.patch('/subscription', { planId: 'four' });
    await world.clock(MAY_1);
    return boxesSheCanHave(member);
  }

  test('her next box makes a lost one good, so nothing piles up', async () => {
    const member = await subscriber(world, 'unlimited');
    await lose(member);
    await lose(member);
    assert.equal(await owedTo(member), 1);
    await wear(member);
    assert.equal(await boxesAfterDowngrade(member), 1);
  });

  test('one that she had no time to replace follows her to a monthly plan', async () => {
    const member = await subscriber(world, 'unlimited');
    await lose(member);
    assert.equal(await boxesAfterDowngrade(member), 2);
  });

  test('a box owed from a monthly plan is not spent', async () => {
    const member = await subscriber(world);
    await lose(member);
    await member.patch('/subscription', { planId: 'unlimited' });
    await lose(member);
    await wear(member);
    await wear(member);
    assert.equal(await boxesAfterDowngrade(member), 2);
  });
});

test('the books are clean after all of these', async () => {
  assert.deepEqual((await audit(world.context)).slots, []);
});

test('the migration finds what is owed from the counts that were kept before it', async () => {
  async function upgrade(member) {
    world.setClock(at('2027-04-10'));
    await member.patch('/subscription', { planId: 'unlimited' });
  }
  async function shipAndCancel(member) {
    await cancel(member, await ship(member));
  }
  const endAfterRenewal = (status, end) => async (member) => {
    const box = await ship(member, status);
    world.setClock(MAY_1);
    await end(member, box);
  };
  const loseAfterRenewal = endAfterRenewal('shipped', (_member, box) => moveTo(ops, box, 'lost'));
  const cancelAfterRenewal = endAfterRenewal('queued', cancel);
  const decline = (member) => setCard(member, 'declines');
  const downgrade = (member) => member.patch('/subscription', { planId: 'four' });

  // In none of these does an owed box cross a renewal, so the older counts are as they were.
  const histories = [
    ['four', [lose], 1],
    ['four', [lose, wear], 0],
    ['four', [lose, lose], 1],
    ['four', [lose, ship], 0],
    ['four', [shipAndCancel], 0],
    ['four', [lose, upgrade, wear], 1],
    ['four', [wear, upgrade, lose], 1],
    ['unlimited', [lose, wear, lose], 1],
    ['unlimited', [lose, ship], 0],
    ['four', [cancelAfterRenewal], 0],
    ['four', [loseAfterRenewal, ship], 1],
    ['four', [loseAfterRenewal, wear, ship], 0],
    ['four', [decline, loseAfterRenewal], 1],
    ['unlimited', [downgrade, loseAfterRenewal, wear], 1],
  ];
  const memberIds = [];
  for (const [plan, steps, owed] of histories) {
    const member = await subscriber(world, plan);
    for (const step of steps) await step(member);
    assert.equal(await owedTo(member), owed);
    memberIds.push(member.id);
  }

  const { db } = world.context;
  const readOwed = () =>
    db.rows(
      `select s.boxes_owed, s.is_swap_owed, box.is_swap, box.status = 'queued' and box.was_owed as was_owed
       from subscriptions s join shipments box using (member_id)
       where member_id = any($1) order by box.seq`,
      [memberIds],
    );
  const expected = await readOwed();
  await db.rows('alter table subscriptions drop column boxes_owed, drop column is_swap_owed');
  await db.rows('alter table shipments drop column is_swap, drop column was_owed');
  const migration = await readFile(
    new URL('../../migrations/015_owed_boxes.sql', import.meta.url),
    'utf8',
  );
  for (const statement of migration.split(/;\n(?=\n)/)) await db.rows(statement);
  assert.deepEqual(await readOwed(), expected);
  assert.deepEqual((await audit(world.context)).slots, []);
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  APRIL_1,
  APRIL_16,
  at,
  laterCharges,
  MAY_1,
  periodOf,
  PRICES,
  quoteOf,
  setCard,
  shipReasonOf,
  startQuietWorld,
  subscriber,
  subscriptionOf,
} from './support.js';

const world = await startQuietWorld();

const changeTo = (her, planId, more) => her.patch('/subscription', { planId, ...more });
const amountsOf = ({ lines }) => lines.map((line) => line.amount);

test('the three plans have their prices, slots and cadence', async () => {
  const { plans } = await world.visitor.get('/plans');
  assert.deepEqual(
    plans.map(({ id, price, slots, cadence }) => [id, price, slots, cadence]),
    [
      ['four', 7900, 4, 'monthly'],
      ['seven', 11900, 7, 'monthly'],
      ['unlimited', 14900, 7, 'swap_anytime'],
    ],
  );
});

test('joining costs the quoted month, and can be tried again after a decline', async () => {
  const her = await subscriber(world, null);
  const quote = await quoteOf(her, 'seven');
  assert.deepEqual([quote.amount, quote.renewsAt, quote.nextShipAt], [11900, MAY_1, APRIL_1]);

  await setCard(her, 'declines');
  await assert.rejects(her.post('/subscription', { planId: 'seven' }), { status: 402 });
  assert.equal(await subscriptionOf(her), null);

  await setCard(her, 'approves');
  await her.post('/subscription', { planId: 'seven' });
  await assert.rejects(her.post('/subscription', { planId: 'four' }), { status: 409 });
  assert.deepEqual(await laterCharges(her), ['subscription 11900 paid']);
  assert.deepEqual(await periodOf(her), [APRIL_1, MAY_1]);
});

describe('an upgrade', () => {
  const PRORATION_TABLE = [
    ['four', 'seven', APRIL_1, APRIL_16, [5950, -3950], 2000],
    ['four', 'seven', at('2027-01-31'), at('2027-02-10'), [7650, -5079], 2571],
    ['four', 'seven', at('2027-01-01'), at('2027-01-11'), [8061, -5352], 2709],
    ['seven', 'unlimited', APRIL_1, at('2027-04-21'), [4967, -3967], 1000],
    ['four', 'unlimited', APRIL_1, at('2027-04-30', '23:00:00'), [497, -263], 234],
  ];

  for (const [from, to, start, day, lines, amount] of PRORATION_TABLE) {
    test(`from ${from} to ${to} at ${day} costs ${amount}, on quote and receipt`, async () => {
      const her = await subscriber(world, from, start);
      const period = await periodOf(her);
      world.setClock(day);

      const quote = await quoteOf(her, to);
      assert.deepEqual([quote.amount, amountsOf(quote)], [amount, lines]);
      assert.deepEqual([quote.effectiveAt, quote.renewalAmount], [day, PRICES[to]]);

      const { subscription } = await changeTo(her, to, { expectedAmount: amount });
      assert.deepEqual([subscription.planId, subscription.slots], [to, 7]);
      assert.deepEqual(await periodOf(her), period);
      assert.deepEqual(await laterCharges(her), [`proration ${amount} paid`]);
      assert.deepEqual((await her.get('/charges')).charges[0].lines, quote.lines);
    });
  }

  test('twice in one period credits the plan that she has each time', async () => {
    const her = await subscriber(world);
    world.setClock(APRIL_16);
    await changeTo(her, 'seven');
    world.setClock(at('2027-04-21'));
    await changeTo(her, 'unlimited');
    await world.clock(MAY_1);
    assert.deepEqual(await laterCharges(her), [
      'proration 2000 paid',
      'proration 1000 paid',
      'renewal 14900 paid',
    ]);
  });

  test('keeps her used shipment, says so, and can start at renewal instead', async () => {
    const her = await subscriber(world);
    await world.sendBack(her, await world.box(her));
    world.setClock(APRIL_16);

    const quote = await quoteOf(her, 'seven');
    assert.deepEqual([quote.boxThisPeriod, quote.nextShipAt], [false, MAY_1]);
    const later = await quoteOf(her, 'seven', 'renewal');
    assert.deepEqual([later.amount, later.effectiveAt, later.renewalAmount], [0, MAY_1, 11900]);
    const { subscription } = await changeTo(her, 'seven', { when: 'renewal' });
    assert.deepEqual([subscription.planId, subscription.pendingPlanId], ['four', 'seven']);
    assert.deepEqual(await laterCharges(her), []);

    await changeTo(her, 'seven');
    assert.equal(await shipReasonOf(her), 'monthly_limit');
    assert.equal((await quoteOf(her, 'unlimited')).nextShipAt, APRIL_16);
  });

  test('is refused when the quote that she saw has changed', async () => {
    const her = await subscriber(world);
    world.setClock(APRIL_16);
    const { amount } = await quoteOf(her, 'seven');
    world.setClock(at('2027-05-02'));
    await assert.rejects(changeTo(her, 'seven', { expectedAmount: amount }), {
      status: 409,
      code: 'quote_changed',
    });
    assert.deepEqual(await laterCharges(her), ['renewal 7900 paid']);
  });

  for (const [card, code] of Object.entries({ declines: 'declined', times_out: 'timeout' })) {
    test(`with a card that ${card} changes nothing, and she can try again`, async () => {
      const her = await subscriber(world, 'seven');
      const { subscription: before } = await changeTo(her, 'four');
      await setCard(her, card);
      await assert.rejects(changeTo(her, 'unlimited'), { status: 402, code });
      assert.deepEqual(await subscriptionOf(her), before);

      await setCard(her, 'approves');
      assert.equal((await changeTo(her, 'unlimited')).subscription.planId, 'unlimited');
      assert.deepEqual(await laterCharges(her), ['proration 3000 failed', 'proration 3000 paid']);
    });
  }
});

describe('a change that waits for the period’s end', () => {
  const PENDING_CHANGES = {
    downgrade: { choose: (her) => changeTo(her, 'four'), shownAs: ['four', null] },
    pause: { choose: (her) => her.post('/subscription/pause'), shownAs: [null, 'paused'] },
    cancellation: { choose: (her) => her.delete('/subscription'), shownAs: [null, 'canceled'] },
  };
  const pendingIn = ({ subscription }) => [subscription.pendingPlanId, subscription.pendingStatus];

  for (const [name, { choose, shownAs }] of Object.entries(PENDING_CHANGES)) {
    test(`a ${name} is shown until then, and choosing her own plan undoes it`, async () => {
      const her = await subscriber(world, 'seven');
      const chosen = await choose(her);
      assert.deepEqual(pendingIn(chosen), shownAs);
      assert.deepEqual([chosen.subscription.status, chosen.subscription.slots], ['active', 7]);

      assert.deepEqual(pendingIn(await changeTo(her, 'seven')), [null, null]);
      await world.clock(MAY_1);
      assert.deepEqual(await laterCharges(her), ['renewal 11900 paid']);
    });

    test(`a ${name} replaces each earlier choice, and a paid upgrade clears it`, async () => {
      const her = await subscriber(world, 'seven');
      for (const earlier of Object.values(PENDING_CHANGES)) {
        await earlier.choose(her);
        assert.deepEqual(pendingIn(await choose(her)), shownAs);
      }
      assert.deepEqual(pendingIn(await changeTo(her, 'unlimited')), [null, null]);
    });
  }

  test('resuming before a pause has begun takes it back at no charge', async () => {
    const her = await subscriber(world);
    await her.post('/subscription/pause');
    assert.deepEqual(pendingIn(await her.post('/subscription/resume')), [null, null]);
    assert.deepEqual(await laterCharges(her), []);
  });

  test('a downgrade with 7 pieces out holds the next box until they are back', async () => {
    const her = await subscriber(world, 'seven');
    const shipment = await world.box(her, { count: 7 });
    const quote = await quoteOf(her, 'four');
    assert.deepEqual([quote.amount, quote.effectiveAt, quote.returnFirst], [0, MAY_1, 7]);
    await changeTo(her, 'four');
    await world.fillCloset(her, await world.items(4));

    await world.clock(MAY_1);
    const { slots, itemsOut } = await subscriptionOf(her);
    assert.deepEqual([slots, itemsOut], [4, 7]);
    assert.deepEqual(await laterCharges(her), ['renewal 7900 paid']);
    assert.equal(await shipReasonOf(her), 'items_out');

    await world.sendBack(her, shipment);
    assert.equal(await shipReasonOf(her), null);
  });
});

test('bad input and a missing plan are refused without a charge', async () => {
  const her = await subscriber(world, null);
  await assert.rejects(her.post('/subscription', { planId: 'gold' }), { status: 422 });
  await assert.rejects(her.get('/subscription/quote'), { status: 422 });
  await assert.rejects(changeTo(her, 'four', { expectedAmount: 1.5 }), { status: 422 });
  await assert.rejects(setCard(her, 'amex'), { status: 422 });
  await assert.rejects(changeTo(her, 'four'), { status: 409, code: 'no_plan' });
  for (const action of ['pause', 'resume', 'pay']) {
    await assert.rejects(her.post(`/subscription/${action}`), { status: 409, code: 'no_plan' });
  }
  await assert.rejects(world.ops.post('/subscription', { planId: 'four' }), { status: 403 });
  assert.deepEqual((await her.get('/charges')).charges, []);
});

describe('the ledger', () => {
  test('is paged newest first, and only ops sees another member’s', async () => {
    const her = await subscriber(world);
    await changeTo(her, 'seven');
    const first = await her.get('/charges?limit=1');
    const second = await her.get(`/charges?limit=1&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [first.charges[0].kind, second.charges[0].kind, second.nextCursor],
      ['proration', 'subscription', null],
    );

    const record = `/staff/members/${her.id}`;
    assert.equal((await world.ops.get(record)).subscription.planId, 'seven');
    assert.deepEqual(await world.ops.get(`${record}/charges`), await her.get('/charges'));
    for (const other of [her, await world.staff('stylist')]) {
      await assert.rejects(other.get(`${record}/charges`), { status: 403 });
    }
  });

  test('lets a charge be settled once, and never edited or removed', async () => {
    const her = await subscriber(world, null);
    const { db } = world.context;
    const { id } = await db.one(
      `insert into charges (member_id, kind, amount, lines, effect, created_at)
       values ($1, 'renewal', 100, '[]', '{}', now()) returning id`,
      [her.id],
    );
    const edit = (change) => db.rows(`update charges set ${change} where id = $1`, [id]);
    const refusal = /can only be settled/;

    for (const change of ['amount = 1', `lines = '[1]'`, `created_at = '2020-01-01'`]) {
      await assert.rejects(edit(change), refusal, change);
    }
    await edit(`status = 'paid'`);
    await assert.rejects(edit(`status = 'pending'`), refusal);
    await assert.rejects(db.rows('delete from charges where id = $1', [id]), refusal);
    await assert.rejects(db.rows('truncate charges cascade'), refusal);
  });
});

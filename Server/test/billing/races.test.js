import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { crashCharge, holdCharge, moneyTaken } from './gatewayFaults.js';
import {
  APRIL_16,
  at,
  laterCharges,
  MAY_1,
  pastDueMember,
  periodOf,
  setCard,
  startQuietWorld,
  subscriber,
  subscriptionOf,
  updatesOf,
} from './support.js';

// The crashes below are meant, so their errors would only be noise.
const world = await startQuietWorld({ logLevel: 'silent' });

const MAY_2 = at('2027-05-02');
const LAST_SECOND_OF_APRIL = at('2027-04-30', '23:59:59');

const upgrade = (her, key) => her.patch('/subscription', { planId: 'seven' }, { key });

async function halfwayThroughApril() {
  const her = await subscriber(world);
  world.setClock(APRIL_16);
  return her;
}

/** Her plan, our ledger and the gateway's own books must tell one story. */
async function assertSettled(her, planId, paidAmounts) {
  const subscription = await subscriptionOf(her);
  assert.deepEqual([subscription.planId, subscription.status], [planId, 'active']);
  const standing = (await laterCharges(her)).filter((charge) => !charge.endsWith('failed'));
  assert.deepEqual(
    standing.map((charge) => charge.replace(/^\w+ /, '')),
    paidAmounts.map((amount) => `${amount} paid`),
  );
  assert.deepEqual(await moneyTaken(world, her), paidAmounts);
}

describe('a double tap', () => {
  test('with one key is one charge and one reply', async () => {
    const her = await halfwayThroughApril();
    const [first, second] = await Promise.all([upgrade(her, 'tap'), upgrade(her, 'tap')]);
    assert.deepEqual(second, first);
    await assertSettled(her, 'seven', [2000]);
  });

  test('with two keys is still one charge', async () => {
    const her = await halfwayThroughApril();
    await Promise.allSettled([upgrade(her, 'first'), upgrade(her, 'second'), upgrade(her)]);
    await assertSettled(her, 'seven', [2000]);
  });

  test('on joining is one charge', async () => {
    const her = await subscriber(world, null);
    const join = () => her.post('/subscription', { planId: 'four' });
    await Promise.allSettled([join(), join(), join()]);
    await assertSettled(her, 'four', []);
  });
});

test('a retry after a lost reply gets that reply, and the key fits no other body', async () => {
  const her = await halfwayThroughApril();
  const first = await upgrade(her, 'lost');
  await her.patch('/subscription', { planId: 'four' });
  assert.deepEqual(await upgrade(her, 'lost'), first);
  assert.equal((await subscriptionOf(her)).pendingPlanId, 'four');
  await assert.rejects(her.patch('/subscription', { planId: 'unlimited' }, { key: 'lost' }), {
    status: 422,
  });
  await assertSettled(her, 'seven', [2000]);
});

test('a retry of a declined payment is declined again without a new attempt', async () => {
  const her = await halfwayThroughApril();
  await setCard(her, 'declines');
  await assert.rejects(upgrade(her, 'lost'), { status: 402 });
  await setCard(her, 'approves');
  await assert.rejects(upgrade(her, 'lost'), { status: 402 });
  assert.deepEqual(await laterCharges(her), ['proration 2000 failed']);
});

test('a pending charge keeps no lock, yet holds off her other payments and that return', async (t) => {
  const her = await halfwayThroughApril();
  const shipment = await world.box(her);
  const buy = ({ itemId }) => her.post('/purchases', { shipmentId: shipment.id, itemId });
  const held = holdCharge(t, world, her);
  const buying = buy(shipment.items[0]);
  const release = await held;

  const heldOff = { status: 409, code: 'payment_pending' };
  try {
    await her.patch('/members/me', { displayName: 'Not Locked' });
    await assert.rejects(upgrade(her), heldOff);
    await assert.rejects(buy(shipment.items[1]), heldOff);
    await assert.rejects(her.post(`/shipments/${shipment.id}/returns`, {}), heldOff);
  } finally {
    release();
  }
  await buying;
  await assertSettled(her, 'four', [19900]);
});

describe('an upgrade racing the renewal', () => {
  test('that got there first is paid, and she renews on the new plan', async (t) => {
    const her = await subscriber(world);
    world.setClock(LAST_SECOND_OF_APRIL);
    const held = holdCharge(t, world, her);
    const upgrading = upgrade(her);
    const release = await held;
    await world.clock(MAY_1).finally(release);
    await upgrading;
    await assertSettled(her, 'seven', [134, 11900]);
  });

  test('that came second is prorated over the new period', async (t) => {
    const her = await subscriber(world);
    const held = holdCharge(t, world, her);
    const renewing = world.clock(MAY_1);
    const release = await held;
    await upgrade(her).finally(release);
    await renewing;
    await assertSettled(her, 'seven', [7900, 4000]);
  });
});

describe('“Pay now” racing a retry', () => {
  async function aboutToBeRetried() {
    const { her } = await pastDueMember(world);
    await setCard(her, 'approves');
    world.setClock(at('2027-05-01', '23:59:59'));
    return her;
  }

  test('is one charge when she was first', async (t) => {
    const her = await aboutToBeRetried();
    const held = holdCharge(t, world, her);
    const paying = her.post('/subscription/pay');
    const release = await held;
    await world.clock(MAY_2).finally(release);
    await paying;
    await assertSettled(her, 'four', [7900]);
  });

  test('is one charge when the retry was first, and she is shown that it is paid', async (t) => {
    const her = await aboutToBeRetried();
    const held = holdCharge(t, world, her);
    const retrying = world.clock(MAY_2);
    const release = await held;
    const paid = await her.post('/subscription/pay', { expectedAmount: 7900 }).finally(release);
    await retrying;
    assert.equal(paid.subscription.status, 'active');
    await assertSettled(her, 'four', [7900]);
  });
});

test('two servers renewing at once charge and tell each member once', onPostgres, async (t) => {
  const other = await startWorld({ databaseUrl: world.databaseUrl });
  t.after(() => other.stop());
  await other.context.jobs.stop();
  const members = await Promise.all(Array.from({ length: 12 }, () => subscriber(world)));

  await Promise.all([world.clock(MAY_1), other.clock(MAY_1)]);
  for (const her of members) {
    assert.deepEqual(await laterCharges(her), ['renewal 7900 paid']);
    assert.deepEqual(await moneyTaken(world, her), [7900]);
    assert.equal((await updatesOf(her, 'billing')).length, 1);
  }
});

describe('a crash during an upgrade', () => {
  async function crashedUpgrade(t, moment) {
    const her = await halfwayThroughApril();
    crashCharge(t, world, her, moment);
    await assert.rejects(upgrade(her, 'crashed'), { status: 500 });
    assert.deepEqual(await laterCharges(her), ['proration 2000 pending']);
    return her;
  }

  for (const moment of ['before', 'after']) {
    test(`${moment} the gateway is finished by her retry`, async (t) => {
      const her = await crashedUpgrade(t, moment);
      await upgrade(her, 'crashed');
      await assertSettled(her, 'seven', [2000]);
    });
  }

  test('after the gateway gives her the plan that she paid for', async (t) => {
    const her = await crashedUpgrade(t, 'after');
    await world.clock(at('2027-04-17'));
    await assertSettled(her, 'seven', [2000]);
  });

  test('before the gateway charges nothing, also on a late retry', async (t) => {
    const her = await crashedUpgrade(t, 'before');
    await world.clock(at('2027-04-17'));
    await assert.rejects(upgrade(her, 'crashed'), { status: 402, code: 'timeout' });
    await assertSettled(her, 'four', []);
  });

  test('before the gateway is not charged weeks later, when she is back before the job', async (t) => {
    const her = await crashedUpgrade(t, 'before');
    world.setClock(MAY_2);
    await her.get('/subscription/quote?planId=seven');
    await assertSettled(her, 'four', [7900]);
  });
});

describe('a crash during a renewal', () => {
  async function crashedRenewal(t, moment) {
    const her = await subscriber(world);
    crashCharge(t, world, her, moment);
    const next = await subscriber(world);
    await world.clock(MAY_1);
    assert.deepEqual(await laterCharges(her), ['renewal 7900 pending']);
    assert.deepEqual(await laterCharges(next), ['renewal 7900 paid']);
    return her;
  }

  for (const moment of ['before', 'after']) {
    test(`${moment} the gateway ends with one charge and one notice`, async (t) => {
      const her = await crashedRenewal(t, moment);
      await world.clock(MAY_2);
      await assertSettled(her, 'four', [7900]);
      assert.deepEqual(await periodOf(her), [MAY_1, at('2027-06-01')]);
      assert.equal((await updatesOf(her, 'billing')).length, 1);
    });
  }

  test('and months of downtime charge only the current period', async (t) => {
    const her = await crashedRenewal(t, 'before');
    await world.clock(at('2027-08-20'));
    await assertSettled(her, 'four', [7900]);
    assert.deepEqual(await periodOf(her), [at('2027-08-01'), at('2027-09-01')]);
  });
});

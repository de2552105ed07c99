import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  at,
  laterCharges,
  MAY_1,
  pastDueMember,
  periodOf,
  quoteOf,
  setCard,
  shipReasonOf,
  startQuietWorld,
  subscriber,
  subscriptionOf,
  updatesOf,
} from './support.js';

const world = await startQuietWorld();

const FAILED_RENEWAL = 'renewal 7900 failed';
const PAID_RENEWAL = 'renewal 7900 paid';

const statusOf = async (her) => (await subscriptionOf(her)).status;
const billingNotices = (her) => updatesOf(her, 'billing');
const justBefore = (time) => new Date(Date.parse(time) - 1).toISOString();

async function isOverdue(her) {
  const { members } = await world.ops.get(`/staff/members?overdue=true&q=${her.email}`);
  return members.some((member) => member.id === her.id);
}

test('14 months from January 31 keep the anchor day, with one charge each', async () => {
  const renewalDays = `
    2027-02-28 2027-03-31 2027-04-30 2027-05-31 2027-06-30 2027-07-31 2027-08-31 2027-09-30
    2027-10-31 2027-11-30 2027-12-31 2028-01-31 2028-02-29 2028-03-31 2028-04-30`;
  const renewals = renewalDays.match(/\S+/g).map((day) => at(day, '18:30:00'));
  const her = await subscriber(world, 'four', at('2027-01-31', '18:30:00'));

  for (const [month, renewal] of renewals.slice(0, 14).entries()) {
    await world.clock(justBefore(renewal));
    assert.equal((await laterCharges(her)).length, month);
    await world.clock(renewal);
    assert.deepEqual(await periodOf(her), [renewal, renewals[month + 1]]);
  }
  assert.deepEqual(await laterCharges(her), Array(14).fill(PAID_RENEWAL));
  assert.equal((await billingNotices(her)).length, 14);
});

test('after downtime only the current period is charged, and its shipment is free to use', async () => {
  const her = await subscriber(world);
  await world.box(her, { status: 'queued' });
  assert.equal((await subscriptionOf(her)).swapsUsedThisPeriod, 1);

  await world.clock(at('2027-08-20'));
  assert.deepEqual(await periodOf(her), [at('2027-08-01'), at('2027-09-01')]);
  assert.deepEqual(await laterCharges(her), [PAID_RENEWAL]);
  assert.equal((await subscriptionOf(her)).swapsUsedThisPeriod, 0);
});

describe('a failed renewal', () => {
  test('is tried again 1, 3 and 7 days later, and then she is canceled', async () => {
    const { her } = await pastDueMember(world);
    for (const [index, day] of ['2027-05-02', '2027-05-04', '2027-05-08'].entries()) {
      await world.clock(justBefore(at(day)));
      assert.equal(await statusOf(her), 'past_due');
      assert.equal((await laterCharges(her)).length, index + 1);
      await world.clock(at(day));
      assert.equal((await laterCharges(her)).length, index + 2);
    }
    assert.equal(await statusOf(her), 'canceled');

    await world.clock(at('2027-07-01'));
    assert.deepEqual(await laterCharges(her), Array(4).fill(FAILED_RENEWAL));
    const [, ...warnings] = await billingNotices(her);
    assert.deepEqual(
      warnings.map(({ body }) => body.split('try again ')[1]),
      [
        'within 4 days. If that fails, your membership ends.',
        'within 2 days. Pay now to keep shipping.',
        'within 1 day. Pay now to keep shipping.',
      ],
    );
  });

  test('that a retry pays starts a new period that day', async () => {
    const { her } = await pastDueMember(world);
    await setCard(her, 'approves');
    await world.clock(at('2027-05-02'));
    assert.deepEqual(await periodOf(her), [at('2027-05-02'), at('2027-06-02')]);
    await world.clock(at('2027-05-09'));
    assert.deepEqual(await laterCharges(her), [FAILED_RENEWAL, PAID_RENEWAL]);
  });

  test('can be paid now, at the plan that she has since switched to', async () => {
    const { her } = await pastDueMember(world);
    const before = await subscriptionOf(her);
    const noon = at('2027-05-01', '12:00:00');
    world.setClock(noon);
    await assert.rejects(her.post('/subscription/pay'), { status: 402, code: 'declined' });
    assert.deepEqual(await subscriptionOf(her), before);

    assert.equal((await quoteOf(her, 'seven')).amount, 0);
    const { subscription } = await her.patch('/subscription', { planId: 'seven' });
    assert.deepEqual([subscription.planId, subscription.status], ['seven', 'past_due']);
    await setCard(her, 'approves');
    await her.post('/subscription/pay');
    assert.deepEqual(await periodOf(her), [noon, at('2027-06-01', '12:00:00')]);
    assert.deepEqual(await laterCharges(her), [
      FAILED_RENEWAL,
      FAILED_RENEWAL,
      'renewal 11900 paid',
    ]);
  });

  test('by a timeout also makes her past_due, on the plan that she was moving to', async () => {
    const her = await subscriber(world, 'seven');
    await her.patch('/subscription', { planId: 'four' });
    await setCard(her, 'times_out');
    await world.clock(MAY_1);
    const { status, planId } = await subscriptionOf(her);
    assert.deepEqual([status, planId], ['past_due', 'four']);
    assert.deepEqual(await laterCharges(her), [FAILED_RENEWAL]);
  });

  test('is not retried once she cancels, which applies at once', async () => {
    const { her } = await pastDueMember(world);
    assert.equal((await her.delete('/subscription')).subscription.status, 'canceled');
    await setCard(her, 'approves');
    await world.clock(at('2027-05-09'));
    assert.deepEqual(await laterCharges(her), [FAILED_RENEWAL]);
  });
});

for (const status of ['past_due', 'canceled']) {
  test(`${status} blocks Ship, and leaves browsing and returns open`, async () => {
    const { her, shipment } = await pastDueMember(world, { withBox: true });
    if (status === 'canceled') await her.delete('/subscription');
    const items = await world.fillCloset(her, await world.items(4));

    assert.ok((await her.get('/items')).items.length > 0);
    assert.deepEqual((await her.get('/looks')).looks, []);
    assert.equal((await world.sendBack(her, shipment)).status, 'received');
    assert.equal(await shipReasonOf(her), 'billing');
    await assert.rejects(her.post('/shipments', { items }), { status: 409, code: 'billing' });
  });
}

describe('a pause', () => {
  async function pausingWithBox() {
    const her = await subscriber(world);
    const shipment = await world.box(her);
    await her.post('/subscription/pause');
    return { her, shipment };
  }

  test('starts when all is on its way back, costs nothing, and resumes on a new period', async () => {
    const { her, shipment } = await pausingWithBox();
    await her.post(`/shipments/${shipment.id}/returns`, {});
    await world.clock(at('2027-04-29'));
    assert.deepEqual(await billingNotices(her), []);

    await world.clock(MAY_1);
    await world.clock(at('2027-08-10'));
    assert.equal(await statusOf(her), 'paused');
    assert.equal(await shipReasonOf(her), 'billing');
    await her.patch('/subscription', { planId: 'unlimited' });
    assert.deepEqual(await laterCharges(her), []);

    await her.post('/subscription/resume');
    assert.deepEqual(await periodOf(her), [at('2027-08-10'), at('2027-09-10')]);
    assert.deepEqual(await laterCharges(her), ['subscription 14900 paid']);
  });

  test('never starts with a piece at home: she is warned once 3 days ahead, then renews', async () => {
    const { her, shipment } = await pausingWithBox();
    const allButOne = shipment.items.slice(1).map((piece) => piece.itemId);
    await world.sendBack(her, shipment, allButOne);

    await world.clock(justBefore(at('2027-04-28')));
    assert.deepEqual(await billingNotices(her), []);
    await world.clock(at('2027-04-28'));
    assert.equal((await billingNotices(her)).length, 1);
    await world.clock(at('2027-04-30'));
    assert.equal((await billingNotices(her)).length, 1);

    await world.clock(MAY_1);
    assert.equal(await statusOf(her), 'active');
    assert.deepEqual(await laterCharges(her), [PAID_RENEWAL]);
    assert.match((await billingNotices(her))[0].body, /pause didn’t start/);
  });

  test('that has begun can be canceled at once', async () => {
    const her = await subscriber(world);
    await her.post('/subscription/pause');
    await world.clock(MAY_1);
    assert.equal((await her.delete('/subscription')).subscription.status, 'canceled');
  });
});

describe('a canceled member', () => {
  const returnReminders = async (her) =>
    (await billingNotices(her)).filter(({ title, body }) => /send .*back/.test(title + body));

  test('with pieces out is reminded weekly and listed as overdue, until they are back', async () => {
    const her = await subscriber(world);
    const shipment = await world.box(her);
    await her.delete('/subscription');
    assert.equal(await isOverdue(her), false);

    const remindersBy = { '2027-05-01': 1, '2027-05-07': 1, '2027-05-08': 2, '2027-05-15': 3 };
    for (const [day, count] of Object.entries(remindersBy)) {
      await world.clock(at(day));
      assert.equal((await returnReminders(her)).length, count, day);
    }
    assert.equal(await isOverdue(her), true);

    await world.sendBack(her, shipment);
    await world.clock(at('2027-06-15'));
    assert.equal((await returnReminders(her)).length, 3);
    assert.equal(await isOverdue(her), false);
    assert.deepEqual(await laterCharges(her), []);
  });

  test('who left while past_due is asked for her pieces once that day', async () => {
    const { her } = await pastDueMember(world, { withBox: true });
    await her.delete('/subscription');
    await world.clock();
    await world.clock();
    assert.equal((await returnReminders(her)).length, 1);
  });

  test('who comes back starts a new period that day', async () => {
    const her = await subscriber(world);
    await her.delete('/subscription');
    await world.clock(at('2027-05-20'));
    await assert.rejects(her.post('/subscription/pause'), { status: 409 });
    await her.post('/subscription/resume');
    assert.deepEqual(await periodOf(her), [at('2027-05-20'), at('2027-06-20')]);
    assert.deepEqual(await laterCharges(her), ['subscription 7900 paid']);
  });
});

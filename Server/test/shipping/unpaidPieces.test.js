import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { onPostgres } from '../../../testing/server.js';
import { sendBillingReminders } from '../../services/billing/reminders.js';
import { withdrawReturn } from '../../services/shipping/returns.js';
import { at, MAY_1, setCard, startQuietWorld, subscriber, updatesOf } from '../billing/support.js';
import { checkIn, conflict, idsOf, reread, startReturn } from './helpers.js';

const world = await startQuietWorld();
const { ops } = world;

/** How a member comes to each status on May 1. */
const LAPSES = {
  paused: (member) => member.post('/subscription/pause'),
  canceled: (member) => member.delete('/subscription'),
  past_due: (member) => setCard(member, 'declines'),
};

/** On April 30, a member who is about to lapse starts a return of `returning` of her 4 pieces. */
async function aboutToLapse(status, { returning = 4, boxStatus = 'delivered' } = {}) {
  const member = await subscriber(world);
  const box = await world.box(member, { status: boxStatus });
  world.setClock(at('2027-04-30'));
  const itemIds = idsOf(box.items).slice(0, returning);
  const started = returning > 0 && (await startReturn(member, box, itemIds));
  await LAPSES[status](member);
  return { member, box, started };
}

const takeBack = (member, started) => member.delete(`/returns/${started.id}`);

async function remindersOf(member) {
  const notices = await updatesOf(member, 'billing');
  return notices.filter(({ body }) => /piece/.test(body));
}

async function reminderDaysOf(member) {
  return (await remindersOf(member)).map(({ createdAt }) => createdAt.slice(5, 10)).reverse();
}

async function passDaysOfMay(first, last) {
  for (let day = first; day <= last; day += 1) {
    await world.clock(at(`2027-05-${String(day).padStart(2, '0')}`));
  }
}

/** Why ops' list has her, or null if it does not. Her own page must agree. */
async function overdueReasonsOf({ id, email }) {
  const [listed] = (await ops.get(`/staff/members?overdue=true&q=${email}`)).members;
  const { member } = await ops.get(`/staff/members/${id}`);
  assert.deepEqual(member.overdueReasons, listed?.overdueReasons ?? []);
  return listed?.overdueReasons ?? null;
}

describe('taking a return back', () => {
  const periodEnds = {
    'once the job has run': () => world.clock(MAY_1),
    'before the job has reached her': () => world.setClock(MAY_1),
  };
  for (const status of Object.keys(LAPSES)) {
    for (const [when, endPeriod] of Object.entries(periodEnds)) {
      test(`is refused when ${status}, ${when}, until she pays`, async () => {
        const { member, box, started } = await aboutToLapse(status);
        await endPeriod();
        await assert.rejects(takeBack(member, started), conflict('billing'));
        assert.equal((await reread(member, box)).status, 'return_started');

        await setCard(member, 'approves');
        await member.post('/subscription/resume');
        assert.equal((await takeBack(member, started)).shipment.status, 'delivered');
      });
    }
  }

  test('is allowed if her renewal, which was due, is paid', async () => {
    const member = await subscriber(world);
    const started = await startReturn(member, await world.box(member));
    world.setClock(MAY_1);
    assert.equal((await takeBack(member, started)).shipment.status, 'delivered');
  });

  test('is refused if her period ends while the request waits for her lock', async () => {
    const { member, started } = await aboutToLapse('paused');
    world.setClock(MAY_1);
    await assert.rejects(withdrawReturn(world.context, member, started.id), {
      code: 'payment_pending',
    });
  });
});

describe('reminders', () => {
  test('come once a week, whatever stopped her plan, until her pieces are back', async () => {
    const cases = [
      await aboutToLapse('paused'),
      await aboutToLapse('canceled'),
      await aboutToLapse('past_due'),
    ];
    const keepers = [
      await aboutToLapse('canceled', { returning: 0 }),
      await aboutToLapse('past_due', { returning: 0 }),
    ];
    await passDaysOfMay(1, 16);
    for (const { started } of cases) await checkIn(ops, started);
    for (const { member, box } of keepers) await world.sendBack(member, box);
    await world.clock(at('2027-06-30'));

    for (const { member } of [...cases, ...keepers]) {
      assert.deepEqual(await reminderDaysOf(member), ['05-01', '05-08', '05-15']);
    }
  });

  test('say where each of her pieces is', async () => {
    const paused = await aboutToLapse('paused');
    const partly = await aboutToLapse('canceled', { returning: 3 });
    const late = await aboutToLapse('past_due', { returning: 0 });
    const short = await aboutToLapse('paused');
    await world.clock(MAY_1);
    const latestTo = async ({ member }) => (await remindersOf(member))[0].body;
    assert.match(await latestTo(late), /If you don’t renew, please send back or buy the 4 pieces/);

    await checkIn(ops, short.started, { [short.started.itemIds[0]]: { condition: 'missing' } });
    await world.clock(at('2027-05-08'));
    assert.deepEqual(await Promise.all([paused, partly, short].map(latestTo)), [
      'Your membership is paused. We’re still expecting your return of 4 pieces. Please mail it if you haven’t yet.',
      'Your membership has ended. We’re still expecting your return of 3 pieces. Please mail it if you haven’t yet. Please send back or buy the 1 piece you still have.',
      'Your membership is paused. We didn’t find 1 piece in an earlier return. Please look at home, and send back what you find.',
    ]);
  });

  test('wait for a box to leave us but not for her to confirm it, and stop when she resumes', async () => {
    const { member, box } = await aboutToLapse('canceled', { returning: 0, boxStatus: 'packing' });
    await world.clock(MAY_1);
    await world.clock(at('2027-05-10'));
    assert.deepEqual(await remindersOf(member), []);
    assert.doesNotMatch((await member.get('/closet')).ship.message, /send back/);

    await ops.patch(`/staff/shipments/${box.id}`, { status: 'shipped', trackingCode: 'TRACK' });
    await world.clock();
    assert.match(JSON.stringify(await remindersOf(member)), /We sent you 4 pieces/);
    await member.post('/subscription/resume');
    await world.clock(at('2027-05-25'));
    assert.deepEqual(await reminderDaysOf(member), ['05-10']);
  });

  test('do not go out just ahead of the notice that her last retry failed', async () => {
    const { member } = await aboutToLapse('past_due');
    await passDaysOfMay(1, 4);
    world.setClock(at('2027-05-08'));
    await sendBillingReminders(world.context);
    await world.clock();
    assert.deepEqual(await reminderDaysOf(member), ['05-01', '05-08']);
  });

  test('are sent once by two servers', onPostgres, async () => {
    const other = await startQuietWorld({ databaseUrl: world.databaseUrl });
    const { member } = await aboutToLapse('paused');
    for (const day of ['2027-05-01', '2027-05-08', '2027-05-15']) {
      await Promise.all([world.clock(at(day)), other.clock(at(day))]);
    }
    assert.deepEqual(await reminderDaysOf(member), ['05-01', '05-08', '05-15']);
  });
});

describe('ops’ overdue list', () => {
  test('has a paused member once her return is 14 days old, until it arrives', async () => {
    const { member, started } = await aboutToLapse('paused');
    const overdueCount = async () => (await ops.get('/staff/counts')).counts.overdue;
    await world.clock(at('2027-05-13', '23:59:59'));
    assert.equal(await overdueReasonsOf(member), null);
    const countBefore = await overdueCount();

    world.setClock(at('2027-05-14'));
    assert.deepEqual(await overdueReasonsOf(member), ['return_late']);
    const { members } = await ops.get('/staff/members?overdue=true&limit=100');
    assert.ok(members.length > countBefore);
    assert.equal(await overdueCount(), members.length);

    await checkIn(ops, started);
    assert.equal(await overdueReasonsOf(member), null);
  });

  test('has the others at once, and says why', async () => {
    const short = await aboutToLapse('paused');
    const cases = [
      [await aboutToLapse('canceled', { returning: 3 }), ['at_home', 'returning']],
      [await aboutToLapse('past_due'), ['returning']],
      [await aboutToLapse('canceled', { returning: 0, boxStatus: 'shipped' }), ['undelivered']],
      [short, ['missing']],
    ];
    for (const [{ member }] of cases) assert.equal(await overdueReasonsOf(member), null);

    await world.clock(MAY_1);
    await checkIn(ops, short.started, { [short.started.itemIds[0]]: { condition: 'missing' } });
    for (const [{ member }, reasons] of cases) {
      assert.deepEqual(await overdueReasonsOf(member), reasons);
    }
  });
});

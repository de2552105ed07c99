import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/*
 * What billing relies on in any gateway. Each check takes:
 *   gateway     the one under test
 *   reopen()    resolves to another instance, as a second process or a restart would have
 *   paying      the id of a member whose card is good
 *   declining   the id of one whose card is declined
 */

const CENTS = 100;

const chargeFor = (memberId, amount = CENTS) => ({
  id: randomUUID(),
  memberId,
  amount,
  description: 'A check of the payment gateway',
});

/** Sends a charge as billing does, which asks again when it gets no answer. */
async function send(gateway, charge) {
  return (await gateway.charge(charge)) ?? gateway.outcomeOf(charge.id);
}

function expectOutcome(found, expected, what) {
  assert.equal(found, expected, `${what} was “${found}”, and should be “${expected}”.`);
}

async function expectRecord(gateway, charge, outcome) {
  const records = (await gateway.payments()).filter(({ id }) => id === charge.id);
  assert.equal(records.length, 1, `payments() lists the charge ${records.length} times, not once.`);
  expectOutcome(records[0].outcome, outcome, 'Its outcome in payments()');
  if (outcome === 'paid') expectOutcome(records[0].amount, charge.amount, 'Its amount');
}

async function expectSettled(gateway, charge, outcome) {
  expectOutcome(await send(gateway, charge), outcome, 'The answer to charge()');
  expectOutcome(await gateway.outcomeOf(charge.id), outcome, 'The answer to outcomeOf()');
  await expectRecord(gateway, charge, outcome);
}

const CHECKS = {
  'A good card is charged': ({ gateway, paying }) =>
    expectSettled(gateway, chargeFor(paying), 'paid'),

  'A declined card is reported': ({ gateway, declining }) =>
    expectSettled(gateway, chargeFor(declining), 'declined'),

  'A charge of nothing is paid': ({ gateway, paying }) =>
    expectSettled(gateway, chargeFor(paying, 0), 'paid'),

  async 'A charge that is sent again, by another process, is taken once'(trial) {
    const charge = chargeFor(trial.paying);
    await send(trial.gateway, charge);
    await expectSettled(await trial.reopen(), charge, 'paid');
  },

  async 'A charge that is sent three times at once is taken once'({ gateway, paying }) {
    const charge = chargeFor(paying);
    await Promise.all([1, 2, 3].map(() => gateway.charge(charge)));
    await expectSettled(gateway, charge, 'paid');
  },

  async 'A charge that is asked about before it arrives is never taken'(trial) {
    const charge = chargeFor(trial.paying);
    expectOutcome(await trial.gateway.outcomeOf(charge.id), 'timeout', 'An unknown charge');
    await expectSettled(await trial.reopen(), charge, 'timeout');
  },

  async 'A charge that is asked about as it arrives has one outcome'({ gateway, paying }) {
    const charge = chargeFor(paying);
    const [, outcome] = await Promise.all([gateway.charge(charge), gateway.outcomeOf(charge.id)]);
    await expectSettled(gateway, charge, outcome);
  },
};

/** Runs every check. Returns each one's `name`, with its `problem` or null. */
export async function checkContract(trial) {
  const results = [];
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      await check(trial);
      results.push({ name, problem: null });
    } catch (error) {
      results.push({ name, problem: error.message });
    }
  }
  return results;
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxSize, shipGate } from '../shipGate.js';
import { canMove } from '../shipmentSteps.js';

const FOUR = { slots: 4, cadence: 'monthly' };
const SEVEN = { slots: 7, cadence: 'monthly' };
const UNLIMITED = { slots: 7, cadence: 'swap_anytime' };

/** The gate for `count` available entries beside one that is not. */
function gate(plan, count, standing, timeZone = 'UTC') {
  const subscription = plan && {
    status: 'active',
    swapsUsedThisPeriod: 0,
    extraShipments: 0,
    currentPeriodEnd: '2030-05-01T02:00:00Z',
    ...plan,
  };
  const settled = { itemsOut: 0, returnPending: false, returnedSinceLastShipment: false };
  const entries = [...Array(count).fill({ available: true }), { available: false }];
  return shipGate({ ...settled, subscription, ...standing }, entries, timeZone);
}

const reason = (...inputs) => gate(...inputs).reason;

const shippableCounts = (plan, standing) =>
  [0, 1, 2, 3, 4, 5, 6, 7, 8].filter((count) => gate(plan, count, standing).enabled);

test('the first reason that applies is the one given', () => {
  const used = { ...FOUR, swapsUsedThisPeriod: 1 };
  const returning = { itemsOut: 4, returnPending: true };
  assert.equal(reason(null, 0, returning), 'no_plan');
  for (const status of ['past_due', 'canceled', 'paused']) {
    assert.equal(reason({ ...used, status }, 0, returning), 'billing');
  }
  assert.equal(reason(used, 0, returning), 'return_pending');
  assert.equal(reason(used, 0, { itemsOut: 1, returnedSinceLastShipment: true }), 'items_out');
  assert.equal(reason(used, 0), 'monthly_limit');
  assert.equal(reason(FOUR, 3), 'too_few');
  assert.equal(reason(FOUR, 5), 'too_many');
  assert.equal(reason({ ...FOUR, status: 'trialing' }, 4), null);
});

test('a monthly box holds exactly its slots, once, plus any given back', () => {
  assert.deepEqual(shippableCounts(FOUR), [4]);
  assert.deepEqual(shippableCounts(SEVEN), [7]);
  assert.equal(reason({ ...FOUR, swapsUsedThisPeriod: 1, extraShipments: 1 }, 4), null);
  assert.equal(reason({ ...FOUR, swapsUsedThisPeriod: 2, extraShipments: 1 }, 4), 'monthly_limit');
});

test('Unlimited fills her free slots, any number of times, after a return', () => {
  const plan = { ...UNLIMITED, swapsUsedThisPeriod: 9 };
  const returned = { returnedSinceLastShipment: true };
  assert.deepEqual(shippableCounts(plan), [1, 2, 3, 4, 5, 6, 7]);
  assert.deepEqual(shippableCounts(plan, { ...returned, itemsOut: 5 }), [1, 2]);
  assert.equal(reason(plan, 1, { itemsOut: 1 }), 'items_out');
  assert.equal(reason(plan, 1, { ...returned, itemsOut: 7 }), 'items_out');
});

test('the date of her next box is in her own zone, and is not promised if she is leaving', () => {
  const used = { ...FOUR, swapsUsedThisPeriod: 1 };
  assert.match(gate(used, 4).message, /can ship on May 1\./);
  assert.match(gate(used, 4, {}, 'America/Los_Angeles').message, /can ship on April 30\./);
  assert.match(
    gate({ ...used, pendingStatus: 'canceled' }, 4).message,
    /ends on May 1, so no box follows/,
  );
  assert.match(
    gate({ ...used, pendingStatus: 'paused' }, 4).message,
    /pauses on May 1, so no box follows/,
  );
});

test('too few and too many say by how much', () => {
  assert.match(gate(FOUR, 3).message, /Add 1 more piece /);
  assert.match(gate(SEVEN, 0).message, /Add 7 pieces /);
  assert.match(gate(FOUR, 6).message, /4 pieces.* 6/);
});

test('a queued box is canceled by her or by ops, never by a stylist', () => {
  const mayCancel = ['member', 'ops', 'stylist'].map((role) => canMove(role, 'queued', 'canceled'));
  assert.deepEqual(mayCancel, [true, true, false]);
});

test('a hold names every condition that is left before her next box', () => {
  const used = { ...SEVEN, swapsUsedThisPeriod: 1 };
  const oneReturning = { itemsOut: 7, piecesNotSentBack: 6, returnPending: true };
  assert.match(
    gate(used, 0, oneReturning).message,
    /from May 1, once we receive it and the 6 pieces still with you\./,
  );
  assert.match(gate(UNLIMITED, 0, oneReturning).message, /can ship once we receive it\.$/);
  assert.match(gate(used, 0, { itemsOut: 7 }).message, /from May 1, once everything is back\./);
  assert.match(
    gate({ ...used, status: 'canceled' }, 0, { ...oneReturning, piecesAtHome: 6 }).message,
    /send back 6 pieces/,
  );
});

test('on Unlimited she plans for the slots that her return will free', () => {
  const returning = { subscription: UNLIMITED, itemsOut: 7, returnPending: true };
  assert.deepEqual(boxSize({ ...returning, piecesNotSentBack: 5 }), { min: 1, max: 2 });
  assert.equal(gate(UNLIMITED, 0).message, 'Add 1 to 7 pieces to ship your box.');
});

test('with pieces out, a pause or cancellation ahead is named in place of a promise', () => {
  const pausing = { ...FOUR, swapsUsedThisPeriod: 1, pendingStatus: 'paused' };
  assert.equal(
    gate(pausing, 4, { itemsOut: 4 }).message,
    'You have 4 pieces out. Your membership pauses on May 1, so no box follows unless you keep it.',
  );
});

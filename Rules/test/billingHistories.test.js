import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { runs } from '../../testing/properties.js';
import { boxesLeft, consumeShipment, restoreShipment, withChanges } from '../billing/allowance.js';
import * as decisions from '../billing/decisions.js';
import { DAY_MS } from '../billing/periods.js';
import { prorationLines } from '../billing/proration.js';
import { quoteFor } from '../billing/quote.js';
import { hasPaidPeriod } from '../billing/status.js';
import { Refusal } from '../refusal.js';
import { isMonthlyShipmentUsed } from '../shipGate.js';

const PLAN_IDS = ['four', 'seven', 'unlimited'];
const NO_PIECES = { itemsOut: 0, returnedSinceLastShipment: false };

const planId = fc.constantFrom(...PLAN_IDS);
const price = fc.integer({ min: 1, max: 50_000 });
const prices = fc.oneof(fc.constant([7900, 11900, 14900]), fc.tuple(price, price, price));
const start = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-12-31'),
  noInvalidDate: true,
});

const upTo = (days) => fc.integer({ min: 0, max: days * DAY_MS });
const step = fc.record({
  waitMs: fc.oneof({ arbitrary: upTo(8), weight: 4 }, upTo(70)),
  action: fc.oneof(
    { arbitrary: fc.constant('changePlan'), weight: 2 },
    fc.constantFrom('cancel', 'pause', 'resume', 'payOverdue'),
  ),
  planId,
  when: fc.constantFrom('now', 'now', 'renewal'),
  cardWorks: fc.constantFrom(true, true, true, false),
  piecesAtHome: fc.constantFrom(0, 4),
});

/** One member's account, with what each of her paid periods has cost. */
class History {
  periods = [];

  constructor(planPrices, now) {
    const plans = PLAN_IDS.map((id, index) => ({ id, name: id, price: planPrices[index] }));
    this.account = { subscription: null, plans, now };
  }

  apply({ charge, changes, onFailure }, cardWorks) {
    const isFailure = charge && !cardWorks;
    const applied = isFailure ? onFailure : changes;
    this.account.subscription = withChanges(this.account.subscription, applied ?? {});
    if (charge && cardWorks) this.record(charge);
  }

  record({ kind, amount, lines }) {
    assert.ok(Number.isInteger(amount) && amount >= 0, `${amount} is not whole cents`);
    const sumOfLines = lines.reduce((sum, line) => sum + line.amount, 0);
    assert.equal(sumOfLines, amount);

    const { subscription, now } = this.account;
    const { currentPeriodStart: from, currentPeriodEnd: to } = subscription;
    assert.ok(from <= now && now < to, 'she paid for a period that is not the current one');
    if (kind !== 'proration') this.periods.push({ from, to, cost: 0, planPrices: [] });
    this.periods.at(-1).cost += amount;
    this.periods.at(-1).planPrices.push(decisions.planOf(this.account, subscription.planId).price);
  }

  wait({ waitMs, cardWorks, piecesAtHome }) {
    this.account.now = new Date(this.account.now.getTime() + waitMs);
    if (!decisions.isDue(this.account)) return;
    this.apply(decisions.whenDue(this.account, piecesAtHome), cardWorks);
    assert.ok(!decisions.isDue(this.account), 'one run of the clock left something due');
  }

  act({ action, planId: chosenId, when, cardWorks }) {
    try {
      const decision = decisions[action](this.account, chosenId, when);
      if (action === 'changePlan') {
        const quote = quoteFor(this.account, NO_PIECES, chosenId, when);
        assert.equal(decision.charge?.amount ?? 0, quote.amount);
      }
      this.apply(decision, cardWorks);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

function checkHistory(planPrices, startTime, firstPlanId, steps) {
  const history = new History(planPrices, startTime);
  history.apply(decisions.subscribe(history.account, firstPlanId), true);
  for (const next of steps) {
    history.wait(next);
    history.act(next);
    const { subscription, now } = history.account;
    assert.equal(hasPaidPeriod(subscription), now < history.periods.at(-1).to);
  }

  for (const [index, { from, cost, planPrices: held }] of history.periods.entries()) {
    const changeCount = held.length - 1;
    assert.ok(cost <= Math.max(...held) + changeCount, `${cost} for plans of ${held}`);
    if (index > 0) assert.ok(from >= history.periods[index - 1].to, 'two paid periods overlap');
  }
}

test('any plan history costs whole cents, as quoted, and at most the dearest plan a period', () => {
  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  fc.assert(fc.property(prices, start, planId, steps, checkHistory), runs(1000));
});

/** A history with boxes, beside a plain list of those that she has yet to use, in order of use. */
class BoxHistory extends History {
  unused = [];
  travelling = null;

  record(charge) {
    super.record(charge);
    if (charge.kind === 'proration') return;
    this.unused = ['expiring', ...this.unused.filter((kind) => kind !== 'expiring')];
  }

  get subscription() {
    const { subscription } = this.account;
    const cadence = subscription.planId === 'unlimited' ? 'swap_anytime' : 'monthly';
    return { ...subscription, cadence };
  }

  ship() {
    const { subscription, unused } = this;
    if (this.travelling || !hasPaidPeriod(subscription)) return;
    if (isMonthlyShipmentUsed(subscription)) return;
    const { box, changes } = consumeShipment(subscription);
    this.apply({ changes });

    const order = box.isSwap ? ['owedSwap'] : ['expiring', 'owedSwap', 'owed'];
    const kind = order.find((candidate) => unused.includes(candidate));
    if (kind) unused.splice(unused.indexOf(kind), 1);
    this.travelling = { box, wasOwed: kind === 'owed' || kind === 'owedSwap' };
  }

  finishBox(ending) {
    if (!this.travelling) return;
    const { box, wasOwed } = this.travelling;
    this.travelling = null;
    if (ending === 'delivered') return;
    const isOurDoing = ending === 'lost';
    this.apply({ changes: restoreShipment(this.subscription, box, { isOurDoing }) });

    if (!isOurDoing && !wasOwed) this.unused.push('expiring');
    else if (!box.isSwap) this.unused.push('owed');
    else if (!this.unused.includes('owedSwap')) this.unused.push('owedSwap');
  }
}

function checkBoxes(startTime, firstPlanId, steps) {
  const history = new BoxHistory([7900, 11900, 14900], startTime);
  history.apply(decisions.subscribe(history.account, firstPlanId), true);
  for (const [next, ships, ending] of steps) {
    history.wait(next);
    if (ending) history.finishBox(ending);
    else history.act(next);
    if (ships) history.ship();

    const { subscription, unused } = history;
    assert.equal(subscription.boxesOwed, unused.filter((kind) => kind !== 'expiring').length);
    if (hasPaidPeriod(subscription) && subscription.cadence === 'monthly') {
      assert.equal(boxesLeft(subscription), unused.length);
    }
  }
}

test('in any history a box that we lose is kept until it is used, and no other is', () => {
  const ending = fc.constantFrom(null, null, null, 'delivered', 'lost', 'canceledByMember');
  const steps = fc.array(fc.tuple(step, fc.boolean(), ending), { maxLength: 60, size: 'max' });
  fc.assert(fc.property(start, planId, steps, checkBoxes), runs(500));
});

test('half a cent rounds up on both lines of an upgrade', () => {
  const april = {
    currentPeriodStart: new Date('2027-04-01'),
    currentPeriodEnd: new Date('2027-05-01'),
  };
  const lines = prorationLines({ price: 101 }, { price: 203 }, april, new Date('2027-04-16'));
  assert.deepEqual(
    lines.map((line) => line.amount),
    [102, -51],
  );
});

import { openWorld } from '../../testing/world';
import { setSession } from '../src/services/api/client';
import { BillingService } from '../src/services/billing/BillingService';
import { createLocalBillingService } from '../src/services/billing/localBillingService';
import { SERVER_URL } from '../src/services/device/serverAddress';
import { createLocalPaymentService } from '../src/services/payment/localPaymentService';
import { createPaymentService } from '../src/services/payment/PaymentService';

const APRIL_1 = '2027-04-01T00:00:00.000Z';
const APRIL_16 = '2027-04-16T00:00:00.000Z';
const MAY_1 = '2027-05-01T00:00:00.000Z';
const CARD_THAT_FAILS = { declined: 'declines', timeout: 'times_out' };

let world;

beforeAll(async () => {
  world = await openWorld(SERVER_URL);
});

/* Each version gives its service, and `failing(reason, pay)`, which makes that one payment fail. */

async function onServer(options) {
  await world.clock(APRIL_1);
  const member = await world.member(options);
  setSession({ token: member.token });
  async function failing(reason, pay) {
    await member.put('/payment-method', { testCard: CARD_THAT_FAILS[reason] });
    return pay().finally(() => member.put('/payment-method', { testCard: 'approves' }));
  }
  return { member, failing };
}

function failingOn(service) {
  return (reason, pay) => {
    service.failNext(reason);
    return pay();
  };
}

async function serverBilling() {
  const { failing } = await onServer({ plan: null });
  return { billing: BillingService, failing, setClock: world.clock };
}

async function localBilling() {
  let time = APRIL_1;
  const { plans } = await world.visitor.get('/plans');
  const billing = createLocalBillingService({ plans, now: () => new Date(time) });
  const setClock = (next) => {
    time = next;
  };
  return { billing, failing: failingOn(billing), setClock };
}

async function serverPayments() {
  const { member, failing } = await onServer();
  const box = await world.box(member);
  return { payments: createPaymentService(box.id), failing, itemId: box.items[0].itemId };
}

async function localPayments() {
  const payments = createLocalPaymentService();
  return { payments, failing: failingOn(payments), itemId: 'a-piece' };
}

// On the server, "cancelled" is closing the sheet, which sends nothing.
const LOCAL_FAILURES = ['declined', 'cancelled', 'timeout'];
const SERVER_FAILURES = Object.keys(CARD_THAT_FAILS);

describe.each([
  ['local', localBilling, LOCAL_FAILURES],
  ['server-backed', serverBilling, SERVER_FAILURES],
])('the %s BillingService', (_name, open, failures) => {
  test('lists three plans, and starts a month on subscribing', async () => {
    const { billing } = await open();
    expect((await billing.getPlans()).map((plan) => plan.price)).toEqual([7900, 11900, 14900]);
    expect(await billing.getStatus()).toBeNull();
    expect(await billing.subscribe('four')).toMatchObject({
      status: 'active',
      slots: 4,
      currentPeriodEnd: MAY_1,
    });
    await expect(billing.subscribe('four')).rejects.toMatchObject({ code: 'already_subscribed' });
  });

  test('upgrades at once, for the quoted amount only', async () => {
    const { billing, setClock } = await open();
    await billing.subscribe('four');
    await setClock(APRIL_16);
    const quote = await billing.getQuote('seven');
    expect(quote).toMatchObject({ amount: 2000, lines: [{ amount: 5950 }, { amount: -3950 }] });

    await expect(billing.changePlan('seven', { expectedAmount: 1999 })).rejects.toMatchObject({
      code: 'quote_changed',
    });
    expect(await billing.changePlan('seven', { expectedAmount: 2000 })).toMatchObject({
      slots: 7,
      currentPeriodEnd: MAY_1,
    });
  });

  test('downgrades at the end of the period', async () => {
    const { billing, setClock } = await open();
    await billing.subscribe('seven');
    expect(await billing.changePlan('four')).toMatchObject({ slots: 7, pendingPlanId: 'four' });
    await setClock(MAY_1);
    expect(await billing.getStatus()).toMatchObject({ slots: 4, pendingPlanId: null });
  });

  test.each([
    ['cancel', 'canceled'],
    ['pause', 'paused'],
  ])('lets %s wait for the end of the period, and resumes', async (method, status) => {
    const { billing, setClock } = await open();
    await billing.subscribe('four');
    expect(await billing[method]()).toMatchObject({ status: 'active', pendingStatus: status });
    await setClock(MAY_1);
    expect(await billing.getStatus()).toMatchObject({ status });
    expect(await billing.resume()).toMatchObject({ status: 'active', currentPeriodStart: MAY_1 });
  });

  test('is past due after a failed renewal, until she pays', async () => {
    const { billing, failing, setClock } = await open();
    await billing.subscribe('four');
    const renew = async () => {
      await setClock(MAY_1);
      return billing.getStatus();
    };
    expect(await failing('declined', renew)).toMatchObject({ status: 'past_due' });
    expect(await billing.payNow()).toMatchObject({ status: 'active' });
  });

  test.each(failures)('leaves all as it was when a payment is %s', async (reason) => {
    const { billing, failing } = await open();
    await billing.subscribe('seven');
    const before = await billing.changePlan('four');
    const upgrade = () => billing.changePlan('unlimited');

    await expect(failing(reason, upgrade)).rejects.toMatchObject({ code: reason, status: 402 });
    expect(await billing.getStatus()).toEqual(before);
    expect(await upgrade()).toMatchObject({ planId: 'unlimited', pendingPlanId: null });
  });
});

describe.each([
  ['local', localPayments, LOCAL_FAILURES],
  ['server-backed', serverPayments, SERVER_FAILURES],
])('the %s PaymentService', (_name, open, failures) => {
  test.each(failures)(
    'reports a %s payment as failed, then sells the piece once',
    async (reason) => {
      const { payments, failing, itemId } = await open();
      const buy = () => payments.charge(itemId, 19900);

      expect(await failing(reason, buy)).toMatchObject({ status: 'failed', reason });
      expect(await buy()).toMatchObject({ status: 'paid', purchase: { itemId, price: 19900 } });
      await expect(buy()).rejects.toMatchObject({ code: 'not_buyable' });
    },
  );
});

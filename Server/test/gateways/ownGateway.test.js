import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { audit } from '../../services/audit/audit.js';
import { checkGatewayIsNotForgotten } from '../../gateways/choice.js';
import { startQuietWorld, subscriptionOf } from '../billing/support.js';
import { startProvider } from './provider.js';

const provider = await startProvider();
after(provider.close);
process.env.PROVIDER_URL = provider.url;
const world = await startQuietWorld({
  paymentGateway: path.join(import.meta.dirname, 'providerGateway.js'),
  gatewayTimeoutMs: 3000,
  logLevel: 'silent',
});

const newcomer = () => world.member({ plan: null });
const subscribe = (member, key) => member.post('/subscription', { planId: 'four' }, { key });
const gatewayProblems = async () => (await audit(world.context)).gateway;

function takenFrom(member) {
  return [...provider.payments.values()]
    .filter(({ memberId, outcome }) => memberId === member.id && outcome === 'paid')
    .map(({ amount, description }) => [amount, description]);
}

test('an operator’s gateway takes the money, and there are no test cards', async () => {
  const member = await world.member();
  assert.deepEqual(takenFrom(member), [[7900, '4-item plan, one month']]);
  assert.equal(member.testCard, null);
  assert.equal((await world.anotherDevice(member)).testCard, null);
  assert.equal((await member.get('/members/me')).member.testCard, null);
  await assert.rejects(member.put('/payment-method', { testCard: 'approves' }), {
    status: 409,
    code: 'no_test_cards',
  });
});

test('its refusal gives no plan', async () => {
  const member = await newcomer();
  provider.declining.add(member.id);
  await assert.rejects(subscribe(member), { status: 402, code: 'declined' });
  assert.equal(await subscriptionOf(member), null);
});

for (const trouble of ['fails', 'hangs', 'babbles']) {
  test(`when it takes the money and then ${trouble}, her retry gets the plan for one charge`, async () => {
    const member = await newcomer();
    provider.trouble = trouble;
    await assert.rejects(subscribe(member, 'attempt'), { status: 500 });
    assert.equal(await subscriptionOf(member), null);

    provider.trouble = null;
    assert.equal((await subscribe(member, 'attempt')).subscription.status, 'active');
    assert.equal(takenFrom(member).length, 1);
  });
}

test('the audit compares its books with ours, and leaves another gateway’s charges alone', async () => {
  const member = await newcomer();
  await world.context.db.rows(
    `insert into charges (member_id, kind, amount, lines, status, failure, effect, created_at, gateway)
     values ($1, 'renewal', 0, '[]', 'failed', 'declined', '{}', now(), 'local')`,
    [member.id],
  );
  assert.deepEqual(await gatewayProblems(), []);

  const [payment] = provider.payments.values();
  payment.amount = 100;
  assert.deepEqual(await gatewayProblems(), [
    `Charge ${payment.id} is paid for 7900 cents here, and paid for 100 cents at the gateway.`,
  ]);
});

test('a shop that has used it does not fall back to test cards when the setting is forgotten', async () => {
  const { db } = world.context;
  await assert.rejects(
    checkGatewayIsNotForgotten({ db, settings: { isGatewayChosen: false } }),
    /taken payments through sample-provider. Set PAYMENT_GATEWAY/,
  );
  await checkGatewayIsNotForgotten({ db, settings: { isGatewayChosen: true } });
});

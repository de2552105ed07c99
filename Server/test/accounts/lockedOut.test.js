import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import bcrypt from 'bcrypt';
import { apiClient } from '../../../testing/client.js';
import { codeIn } from '../../../testing/mailbox.js';
import { APRIL_1, at, laterCharges, MAY_1, pastDueMember, subscriber } from '../billing/support.js';
import { updatesOf } from '../community/support.js';
import { NEW_PASSWORD, startWorldWithMail } from './support.js';

const shop = await startWorldWithMail();
const { world, mailbox, signIn, reset } = shop;
const { ops } = world;

const correctEmail = ({ id }, email) => ops.put(`/staff/members/${id}/email`, { email });
const cancelPlan = ({ id }) => ops.delete(`/staff/members/${id}/subscription`);
const keepPlan = ({ id }) => ops.post(`/staff/members/${id}/subscription/resume`);

async function issueCode({ id }) {
  return (await ops.post(`/staff/members/${id}/reset-code`)).resetCode;
}

/** Oldest first. */
async function historyOf({ id }) {
  const { events } = await ops.get(`/staff/members/${id}/events`);
  return events.reverse().map(({ action, actorName, detail }) => [action, actorName, detail]);
}

test('ops lets in a member who mistyped her email and forgot her password', async () => {
  const member = await world.member();
  const email = `right-${member.email}`;
  await correctEmail(member, email);
  const corrected = await correctEmail(member, email);
  assert.deepEqual([corrected.member.email, corrected.member.emailConfirmed], [email, false]);

  const confirmed = await member.post('/members/me/email/confirm', {
    code: codeIn(await mailbox.next(email)),
  });
  assert.equal(confirmed.member.emailConfirmed, true);
  const { code } = await issueCode(member);
  assert.equal((await updatesOf(member, 'service')).length, 2);
  assert.equal((await reset({ email }, code)).member.id, member.id);

  await assert.rejects(member.get('/members/me'), { status: 401 });
  assert.deepEqual(await historyOf(member), [
    ['email_corrected', 'Sample ops', `From ${member.email} to ${email}`],
    ['reset_code_issued', 'Sample ops', null],
  ]);
});

test('an issued code needs no mail server, lasts a day, and confirms no address', async (t) => {
  t.after(() => world.setClock(null));
  shop.useSettings(t, { smtpUrl: undefined });
  world.setClock(APRIL_1);
  const [prompt, late] = [await world.member({ plan: null }), await world.member({ plan: null })];
  const [first, second] = [await issueCode(prompt), await issueCode(late)];
  assert.equal(first.expiresAt, at('2027-04-02'));

  world.setClock(at('2027-04-01', '23:59:59'));
  assert.equal((await reset(prompt, first.code)).member.emailConfirmed, false);
  world.setClock(first.expiresAt);
  await assert.rejects(reset(late, second.code), { code: 'wrong_code' });
});

test('a correction refuses another account’s address, and voids a code sent to the old one', async () => {
  const [member, other] = [await shop.confirmedMember(), await world.member()];
  const code = await shop.mailedCode(member);
  await assert.rejects(correctEmail(member, other.email), { status: 409, code: 'email_taken' });
  assert.deepEqual(await historyOf(member), []);

  const email = `right-${member.email}`;
  await correctEmail(member, email);
  await assert.rejects(reset({ email }, code), { code: 'wrong_code' });
  assert.match((await mailbox.next(member.email)).subject, /email has changed/);
});

test('correcting a confirmed address puts out a stranger who has taken the account', async () => {
  const member = await shop.confirmedMember();
  const { token } = await reset(member, await shop.mailedCode(member), 'a stranger’s password');
  const email = `right-${member.email}`;
  await correctEmail(member, email);

  await assert.rejects(apiClient(world.url, token).get('/members/me'), { status: 401 });
  await assert.rejects(signIn({ email }, 'a stranger’s password'), { status: 401 });
  assert.equal((await reset({ email }, (await issueCode(member)).code)).member.id, member.id);
});

test('an issued code outlasts a request for a mailed one, and either ends both', async () => {
  const member = await shop.confirmedMember();
  const { code } = await issueCode(member);
  const mailed = await shop.mailedCode(member);
  assert.equal((await reset(member, code)).member.id, member.id);
  await assert.rejects(reset(member, mailed), { code: 'wrong_code' });
});

test('none of it opens a colleague’s account', async () => {
  const manager = await world.staff('ops');
  await assert.rejects(correctEmail(manager, 'mine@example.com'), { status: 404 });
  await assert.rejects(issueCode(manager), { status: 404 });
});

describe('the limits on failed tries', () => {
  // All these tries come from one address, which has a limit too.
  beforeEach(() => world.context.db.rows('delete from rate_limits'));

  async function lockOut(t, member) {
    shop.useSettings(t, { limitsRates: true });
    for (let tries = 0; tries < 15; tries += 1) await assert.rejects(signIn(member, 'a guess'));
    await assert.rejects(signIn(member), { status: 429 });
  }

  test('are lifted by a reset', async (t) => {
    const member = await shop.confirmedMember();
    await lockOut(t, member);
    await reset(member, await shop.mailedCode(member));
    assert.equal((await signIn(member, NEW_PASSWORD)).member.id, member.id);
  });

  test('do not count a try that failed on our side', async (t) => {
    const member = await shop.confirmedMember();
    const code = await shop.mailedCode(member);
    shop.useSettings(t, { limitsRates: true });
    const broken = t.mock.method(bcrypt, 'hash', () => Promise.reject(new Error('Failed')));
    for (let tries = 0; tries < 11; tries += 1) {
      await assert.rejects(reset(member, code), { status: 500 });
    }
    broken.mock.restore();
    assert.equal((await reset(member, code)).member.id, member.id);
  });

  test('do not hold up a code that ops has issued', async (t) => {
    const member = await world.member();
    shop.useSettings(t, { limitsRates: true });
    for (let tries = 0; tries < 10; tries += 1) await assert.rejects(reset(member, '12345678'));
    await assert.rejects(reset(member, '12345678'), { status: 429 });
    assert.equal((await reset(member, (await issueCode(member)).code)).member.id, member.id);
  });
});

describe('ops cancels a plan', () => {
  test('at the end of the paid month, once however often it is asked', async () => {
    const member = await subscriber(world);
    const replies = await Promise.all([cancelPlan(member), cancelPlan(member)]);
    assert.equal(replies[0].subscription.pendingStatus, 'canceled');
    await world.clock(MAY_1);

    assert.equal((await member.get('/subscription')).subscription.status, 'canceled');
    assert.deepEqual(await laterCharges(member), []);
    assert.deepEqual(await historyOf(member), [['plan_canceled', 'Sample ops', null]]);
    assert.equal((await updatesOf(member, 'service'))[0].title, 'We canceled your membership');
  });

  test('and can take that back while the month runs', async () => {
    const member = await subscriber(world);
    await cancelPlan(member);
    assert.equal((await keepPlan(member)).subscription.pendingStatus, null);
    const actions = (await historyOf(member)).map(([action]) => action);
    assert.deepEqual(actions, ['plan_canceled', 'plan_kept']);
  });

  test('at once if she is past due, and never restarts it at her cost', async () => {
    const { her: member } = await pastDueMember(world);
    assert.equal((await cancelPlan(member)).subscription.status, 'canceled');
    await assert.rejects(keepPlan(member), { code: 'not_active' });
    assert.deepEqual(await laterCharges(member), ['renewal 7900 failed']);
  });

  test('only if she has one', async () => {
    await assert.rejects(cancelPlan(await world.member({ plan: null })), { code: 'no_plan' });
  });
});

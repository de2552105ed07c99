import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ledgerOf } from '../support/records.js';
import { eventually, OFFLINE, setStage } from '../support/stage.js';

const stage = setStage();

async function memberSince(start, options) {
  await stage.clock(start);
  return stage.member(options);
}

async function openMembership(member) {
  const device = await stage.deviceOf(member);
  await device.tab('Account');
  await device.tap(/ plan · /);
  return device;
}

const subscriptionOf = async (member) => (await member.get('/subscription')).subscription;

test('a quote shows its sums, and closing it changes nothing', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z');
  await stage.clock('2027-04-16T00:00:00Z');
  const device = await openMembership(member);
  await device.tap('Change plan');

  await device.tap('Upgrade to 7-item');
  for (const line of ['$59.50', '−$39.50', 'From May 1', '$119 a month']) await device.see(line);
  await device.tap('Close');
  assert.deepEqual(await ledgerOf(member), ['subscription 7900 paid']);
});

test('a payment whose reply is lost is charged once', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z');
  const device = await openMembership(member);
  await device.tap('Change plan');
  await device.tap('Upgrade to Unlimited');
  await device.setNetwork({ losesReplyTo: (request) => request.method() === 'PATCH' });
  await device.tap('Pay $70');
  await device.see(OFFLINE);

  await device.setNetwork({ losesReplyTo: null });
  await device.tap('Pay $70');
  await device.see('You’re on the Unlimited plan');
  assert.deepEqual(await ledgerOf(member), ['proration 7000 paid', 'subscription 7900 paid']);
});

test('an upgrade that brings no box this month can start at renewal instead', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z');
  await stage.box(member);
  const device = await openMembership(member);
  await device.tap('Change plan');
  await device.tap('Upgrade to 7-item');
  await device.see('upgrading now won’t bring another');
  await device.tap('Start at renewal', 'radio');
  await device.tap('Switch on May 1');

  await device.see('You move to the 7-item plan on May 1');
  assert.deepEqual(await ledgerOf(member), ['subscription 7900 paid']);
});

test('a downgrade shows its date and what to send back, and can be undone', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z', { plan: 'seven' });
  await stage.box(member, { count: 7 });
  const device = await openMembership(member);
  await device.tap('Change plan');
  await device.tap('Switch to 4-item');
  await device.see('once you have sent back 7 pieces');
  await device.tap('Switch on May 1');
  await device.see('You move to the 4-item plan on May 1');
  assert.equal((await subscriptionOf(member)).pendingPlanId, 'four');

  await device.tap('Undo');
  await device.seeGone('You move to the 4-item plan');
  assert.equal((await subscriptionOf(member)).pendingPlanId, null);
});

test('past due, she pays now; then she pauses, resumes and cancels', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z');
  await member.put('/payment-method', { testCard: 'declines' });
  await stage.clock('2027-05-01T00:00:00Z');
  const device = await stage.deviceOf(member);
  await device.see('Your last payment didn’t go through.');
  await device.tap('Pay now');
  await device.see('Payment due');
  await device.tap('Approves', 'radio');
  await eventually(async () => (await member.get('/members/me')).member.testCard, 'approves');
  await device.tap('Pay now');
  await device.tap('Pay $79');

  await device.tap('Pause membership');
  await device.tap('Schedule pause');
  await device.see('Your membership pauses on June 1.');
  await stage.clock('2027-06-05T00:00:00Z');
  await device.tap('Resume membership');
  await device.tap('Pay $79');
  await device.see('$79 on July 5');

  await device.tap('Cancel membership');
  await device.tap('Yes, cancel it');
  await device.see('Your membership ends on July 5.');
  assert.deepEqual(await ledgerOf(member), [
    'subscription 7900 paid',
    'renewal 7900 paid',
    'renewal 7900 failed',
    'subscription 7900 paid',
  ]);
});

test('ops sees an overdue member’s plan and charges', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z', { name: 'Sample Overdue' });
  await stage.box(member);
  await member.delete('/subscription');
  await stage.clock('2027-05-02T00:00:00Z');
  const ops = await stage.opsDevice();
  await ops.tab('Members');
  await ops.tap('Overdue 1', 'radio');
  await eventually(() => ops.control('link').count(), 1);
  await ops.open('Sample Overdue');

  await ops.see('4 of 4 slots');
  await ops.see('4-item plan, one month');
});

test('a change of plan says that it takes back her cancellation', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z', { plan: 'seven' });
  await member.delete('/subscription');
  const device = await openMembership(member);
  await device.tap('Change plan');
  await device.tap('Switch to 4-item');
  await device.see('This takes back your cancellation.');
});

test('a former member resumes on another plan in one step, knowing what holds her box', async () => {
  const member = await memberSince('2027-04-01T00:00:00Z');
  await stage.box(member);
  await member.delete('/subscription');
  await stage.clock('2027-05-10T00:00:00Z');
  const device = await openMembership(member);
  const warning = 'Your next box ships once you have sent back 4 pieces.';
  await device.tap('Resume membership');
  await device.see(warning);
  await device.tap('Close');

  await device.tap('Change plan');
  await device.tap('Resume on 7-item');
  await device.see(warning);
  await device.tap('Pay $119');
  await device.see('You’re on the 7-item plan');
  const { planId, status } = await subscriptionOf(member);
  assert.deepEqual([planId, status], ['seven', 'active']);
  assert.deepEqual(await ledgerOf(member), ['subscription 11900 paid', 'subscription 7900 paid']);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { codeIn, confirmEmail, openMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/world.js';
import { audit } from './access/audit.js';
import { setStage, STYLIST } from './support/stage.js';

const NEW_PASSWORD = 'another sample password';

const mailbox = await openMailbox();
const stage = setStage(null, () => ({ smtpUrl: mailbox.url }));
after(mailbox.close);

async function openReset(device, email) {
  await device.tap('I’m a member', 'radio');
  await device.field('Email').fill(email);
  await device.tap('Forgot your password?');
}

test('after paying she is asked to confirm her email, and corrects a slip in it', async () => {
  const member = await stage.member({ plan: null });
  const device = await stage.deviceOf(member, { path: '/plans' });
  await device.tap('Choose 4-item');
  await device.confirm('Pay $79');
  await device.see(`Is ${member.email} right?`);
  await device.tap('Confirm email');

  const email = `right-${member.email}`;
  await device.tap('Correct the address');
  await device.field('New email').fill(email);
  await device.field('Password').fill(PASSWORD);
  await device.confirm('Send a code');
  await device.control('dialog').waitFor({ state: 'detached' });
  await device.field('Code').fill(codeIn(await mailbox.next(email)));
  await device.tap('Confirm email');

  await device.see('Your next box');
  await device.seeGone(/^Is .* right\?/);
  const saved = (await member.get('/members/me')).member;
  assert.deepEqual([saved.email, saved.emailConfirmed], [email, true]);
});

test('she resets a forgotten password with a mailed code, after the app has restarted', async () => {
  const member = await confirmEmail(mailbox, await stage.member({ name: '<b>Sample</b> نور 👗' }));
  const device = await stage.newDevice();
  await openReset(device, member.email);
  await device.tap('Email me a code');
  const mail = await mailbox.next(member.email);
  assert.equal(mail.html, false);
  assert.match(mail.text, /^Hello <b>Sample<\/b> نور 👗,/);
  await device.field('Code').waitFor();
  await device.restart();

  const code = codeIn(mail);
  await device.field('Code').fill(code.replace(/\d/, (digit) => (Number(digit) + 1) % 10));
  await device.field('New password').fill(NEW_PASSWORD);
  device.expectRefusal(422, '/auth/reset-password');
  await device.tap('Save and sign in');
  await device.seeAlert('That code is wrong or has expired.');
  assert.deepEqual(await audit(device, 'The code'), []);
  await device.field('Code').fill(code);
  await device.tap('Save and sign in');

  await device.see('Your next box');
  await assert.rejects(member.get('/members/me'), { status: 401 });
  await stage.visitor.post('/auth/login', { email: member.email, password: NEW_PASSWORD });
});

test('ops corrects a locked-out member’s email, and gives her a code that lets her in', async () => {
  const member = await stage.member();
  const email = `right-${member.email}`;
  const ops = await stage.opsDevice({ path: `/members/${member.id}` });
  await ops.tap(/^Correct her email/);
  await ops.field('Email').fill(email);
  await ops.confirm('Save email');
  await ops.see(`From ${member.email} to ${email}`);
  await ops.tap('Issue a reset code');
  await ops.confirm('Issue a code');
  const code = await ops.text(/^\d{4} \d{4}$/).textContent();

  const device = await stage.newDevice();
  await openReset(device, email);
  await device.tap('I already have a code');
  await device.field('Code').fill(code);
  await device.field('New password').fill(NEW_PASSWORD);
  await device.tap('Save and sign in');
  await device.see('Your next box');
});

test('a sign-in that meets a busy server goes through by itself', async () => {
  const member = await stage.member();
  const device = await stage.newDevice({ refusals: [[503, '/auth/login']] });
  const busy = {
    status: 503,
    headers: { 'Retry-After': '1' },
    json: { code: 'busy', message: 'Busy.' },
  };
  await device.page.route('**/api/auth/login', (route) => route.fulfill(busy), { times: 2 });
  await device.signIn(member);
  await device.see('Your next box');
});

test('a manager deactivates a stylist, whose open app signs out', async () => {
  const stylist = await stage.stylistDevice({ refusals: [[401, '/']] });
  const manager = await stage.opsDevice({ path: '/account' });
  await manager.tap('Team');
  await manager.open(STYLIST.email);
  await manager.tap('Deactivate');
  await manager.confirm('Deactivate');
  await manager.control('button', 'Reactivate').waitFor();

  await stylist.see('You have been signed out.');
  await stylist.field('Email').fill(STYLIST.email);
  await stylist.field('Password').fill(PASSWORD);
  stylist.expectRefusal(403, '/auth/login');
  await stylist.tap('Sign in');
  await stylist.seeAlert('This account has been deactivated.');
});

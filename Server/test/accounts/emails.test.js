import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { codeIn } from '../../../testing/mailbox.js';
import { PASSWORD } from '../../../testing/world.js';
import { MAIL_TROUBLES, NEW_PASSWORD, otherThan, startWorldWithMail } from './support.js';

const shop = await startWorldWithMail();
const { world, mailbox, confirmedMember, signIn, reset } = shop;

const newEmail = () => `new-${randomUUID()}@example.com`;
const codeSentTo = async (email) => codeIn(await mailbox.next(email));
const stateOf = ({ email, emailConfirmed, pendingEmail }) => [email, emailConfirmed, pendingEmail];

async function confirm(member, code) {
  return (await member.post('/members/me/email/confirm', { code })).member;
}

async function changeTo(member, email, password = PASSWORD) {
  return (await member.put('/members/me/email', { email, password })).member;
}

describe('a new account', () => {
  test('is mailed a code that says nothing of her, and confirms with it', async () => {
    const member = await world.member({ name: 'Philippa Private' });
    assert.equal(member.emailConfirmed, false);
    const mail = await mailbox.next(member.email);
    assert.doesNotMatch(mail.text + mail.subject, /Philippa/);

    const code = codeIn(mail);
    await assert.rejects(confirm(member, otherThan(code)), { status: 422, code: 'wrong_code' });
    assert.deepEqual(stateOf(await confirm(member, code)), [member.email, true, null]);
  });

  test('with a mistyped email can’t be taken by the stranger who gets the mail', async () => {
    const member = await world.member();
    const code = await codeSentTo(member.email);

    assert.deepEqual(await shop.askForCode(member), {});
    assert.deepEqual(mailbox.unreadBy(member.email), []);
    await assert.rejects(reset(member, code), { code: 'wrong_code' });
    const stranger = await world.member();
    await assert.rejects(confirm(stranger, code), { code: 'wrong_code' });
    assert.equal((await member.get('/members/me')).member.emailConfirmed, false);
  });

  test('confirms once when the code is sent twice, or again after a lost reply', async () => {
    const member = await world.member();
    const code = await codeSentTo(member.email);
    const replies = await Promise.all([confirm(member, code), confirm(member, code)]);
    replies.push(await confirm(member, code));
    assert.deepEqual(
      replies.map(({ emailConfirmed }) => emailConfirmed),
      [true, true, true],
    );
    await assert.rejects(member.post('/members/me/email/code'), { code: 'already_confirmed' });
  });

  test('has a day and five tries, and can then ask for another code', async (t) => {
    t.after(() => world.setClock(null));
    world.setClock('2027-04-01T10:00:00Z');
    const member = await world.member({ plan: null });
    const late = await codeSentTo(member.email);
    world.setClock('2027-04-02T10:00:00Z');
    await assert.rejects(confirm(member, late), { code: 'wrong_code' });

    await member.post('/members/me/email/code');
    const guessed = await codeSentTo(member.email);
    for (let tries = 0; tries < 5; tries += 1) {
      await assert.rejects(confirm(member, otherThan(guessed)), { code: 'wrong_code' });
    }
    await assert.rejects(confirm(member, guessed), { code: 'wrong_code' });

    await member.post('/members/me/email/code');
    world.setClock('2027-04-03T09:59:59Z');
    assert.equal((await confirm(member, await codeSentTo(member.email))).emailConfirmed, true);
  });

  test('is made without waiting for the mail server', async (t) => {
    let greet;
    const isGreeted = new Promise((resolve) => (greet = resolve));
    let hasHungUp = false;
    await shop.breakMail(t, {
      onConnect: (_session, done) => isGreeted.then(done),
      onClose: () => (hasHungUp = true),
    });
    await world.member({ plan: null });
    assert.equal(hasHungUp, false);
    greet();
  });
});

describe('a change of email', () => {
  test('corrects a mistyped address once the new one is confirmed', async () => {
    const member = await world.member();
    const strangersCode = await codeSentTo(member.email);
    const email = newEmail();
    const changing = await changeTo(member, ` ${email.toUpperCase()} `);
    assert.deepEqual(stateOf(changing), [member.email, false, email]);
    await assert.rejects(signIn({ email }), { status: 401 });
    await assert.rejects(confirm(member, strangersCode), { code: 'wrong_code' });

    assert.deepEqual(stateOf(await confirm(member, await codeSentTo(email))), [email, true, null]);
    await assert.rejects(signIn(member), { status: 401 });
    assert.equal((await reset({ email }, await shop.mailedCode({ email }))).member.id, member.id);
    assert.deepEqual(mailbox.unreadBy(member.email), []);
    const { members } = await world.ops.get(`/staff/members?q=${email}`);
    assert.equal(members[0].id, member.id);
  });

  test('tells the confirmed address that it leaves, and voids a reset code sent there', async () => {
    const member = await confirmedMember();
    const resetCode = await shop.mailedCode(member);
    const email = newEmail();
    await changeTo(member, email);
    await confirm(member, await codeSentTo(email));

    const { subject, text } = await mailbox.next(member.email);
    assert.match(subject, /email has changed/);
    assert.ok(!text.includes(email));
    await assert.rejects(reset(member, resetCode), { code: 'wrong_code' });
    await assert.rejects(reset({ email }, resetCode), { code: 'wrong_code' });
  });

  test('needs her password, and an address that no other account has', async () => {
    const [member, other] = [await confirmedMember(), await confirmedMember()];
    await assert.rejects(changeTo(member, newEmail(), 'a guess'), ({ fields }) => {
      return 'password' in fields;
    });
    await assert.rejects(changeTo(member, other.email), { status: 409, code: 'email_taken' });
    assert.equal((await member.get('/members/me')).member.pendingEmail, null);
  });

  test('is refused if another account takes the address before she confirms', async () => {
    const member = await confirmedMember();
    const email = newEmail();
    await changeTo(member, email);
    const code = await codeSentTo(email);
    await world.visitor.post('/auth/signup', { email, password: PASSWORD, displayName: 'Quick' });
    await assert.rejects(confirm(member, code), { code: 'email_taken' });
    assert.equal((await signIn(member)).member.id, member.id);
  });

  test('confirms only the address that the code went to', async () => {
    const member = await confirmedMember();
    const [hers, someoneElses] = [newEmail(), newEmail()];
    await changeTo(member, hers);
    await changeTo(member, someoneElses);
    await assert.rejects(confirm(member, await codeSentTo(hers)), { code: 'wrong_code' });
  });

  test('that is dropped mails a new code to an old address that was unconfirmed', async () => {
    const member = await world.member();
    await codeSentTo(member.email);
    await changeTo(member, newEmail());
    await member.delete('/members/me/pending-email');
    assert.equal((await confirm(member, await codeSentTo(member.email))).emailConfirmed, true);
  });

  const WAYS_OUT = {
    'she keeps the old address': (member) => member.delete('/members/me/pending-email'),
    'she types the old address again': (member) => changeTo(member, member.email),
    'her password changes': (member) =>
      member.put('/members/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
  };
  for (const [wayOut, take] of Object.entries(WAYS_OUT)) {
    test(`is dropped when ${wayOut}`, async () => {
      const member = await confirmedMember();
      const email = newEmail();
      await changeTo(member, email);
      await take(member);
      const unchanged = await confirm(member, await codeSentTo(email));
      assert.deepEqual(stateOf(unchanged), [member.email, true, null]);
    });
  }

  for (const [name, trouble] of Object.entries(MAIL_TROUBLES)) {
    test(`when the mail server ${name}, says so and leaves the last code in force`, async (t) => {
      const member = await world.member();
      const code = await codeSentTo(member.email);
      await shop.breakMail(t, trouble);

      await world.member({ plan: null });
      await assert.rejects(changeTo(member, newEmail()), { status: 503, code: 'no_mail' });
      assert.deepEqual(stateOf(await confirm(member, code)), [member.email, true, null]);
    });
  }
});

test('a profile change can’t set or confirm the email', async () => {
  const member = await world.member();
  const forged = { email: newEmail(), emailConfirmed: true, pendingEmail: newEmail() };
  const reply = await member.patch('/members/me', forged);
  assert.deepEqual(stateOf(reply.member), [member.email, false, null]);
});

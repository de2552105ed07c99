import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { apiClient } from '../../../testing/client.js';
import { PASSWORD } from '../../../testing/world.js';
import { scratchFolder } from '../catalogImport/fixtures.js';
import { ODD_TEXT } from '../community/oddText.js';
import { listenAs } from '../community/sockets.js';
import { startQuietWorld } from '../community/support.js';

const NEW_PASSWORD = 'a newer sample password';
const SIGNED_OUT = 4401;

const mailbox = [];

/** A mail server on loopback that takes one login, and puts what it gets in `mailbox`. */
async function startSmtp(options) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      const isKnown = username === 'shop' && password === 'p@ss';
      done(isKnown ? null : new Error('Unknown login'), { user: username });
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

const smtp = await startSmtp();
after(smtp.stop);
const world = await startQuietWorld({
  smtpUrl: smtp.url,
  mailFrom: 'Shop <shop@example.com>',
  logLevel: 'silent',
});

const codeIn = (mail) => /\d{8}/.exec(mail.text)[0];
const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');
const signIn = ({ email }, password) => world.visitor.post('/auth/login', { email, password });
const askForCode = ({ email }) => world.visitor.post('/auth/reset-code', { email });

function reset({ email }, code, password = NEW_PASSWORD) {
  return world.visitor.post('/auth/reset-password', { email, code, password });
}

function change(her, currentPassword = PASSWORD, newPassword = NEW_PASSWORD) {
  return her.put('/members/me/password', { currentPassword, newPassword });
}

async function mailedCode(her) {
  await askForCode(her);
  return codeIn(mailbox.at(-1));
}

function useSettings(t, changes) {
  const { settings } = world.context;
  const before = { ...settings };
  Object.assign(settings, changes);
  t.after(() => Object.assign(settings, before));
}

describe('changing her password', () => {
  test('keeps this device, and ends her other sessions and their sockets', async () => {
    const her = await world.member();
    const tablet = await world.anotherDevice(her);
    const [here, there] = [await listenAs(world, her), await listenAs(world, tablet)];
    await change(her);

    assert.equal(await there.closed, SIGNED_OUT);
    await assert.rejects(tablet.get('/members/me'), { status: 401 });
    assert.deepEqual(await here.drain(), []);
    assert.equal((await her.get('/members/me')).member.id, her.id);
    await assert.rejects(signIn(her, PASSWORD), { status: 401 });
    assert.equal((await signIn(her, NEW_PASSWORD)).member.id, her.id);
  });

  test('needs the current one and a good new one, and a refusal ends nothing', async () => {
    const her = await world.member();
    const tablet = await world.anotherDevice(her);
    await assert.rejects(
      change(her, 'not her password'),
      ({ fields }) => 'currentPassword' in fields,
    );
    await assert.rejects(change(her, PASSWORD, 'short'), ({ fields }) => 'newPassword' in fields);
    assert.equal((await tablet.get('/members/me')).member.id, her.id);
    assert.equal((await signIn(her, PASSWORD)).member.id, her.id);
  });

  test('cancels a code that was mailed before', async () => {
    const her = await world.member();
    const code = await mailedCode(her);
    await change(her);
    await assert.rejects(reset(her, code), { code: 'wrong_code' });
  });
});

describe('a mailed code', () => {
  test('goes to her alone as plain text, whatever her name holds', async () => {
    const her = await world.member({ name: ODD_TEXT });
    await askForCode({ email: ` ${her.email.toUpperCase()} ` });
    const { recipients, from, html, text } = mailbox.at(-1);
    assert.deepEqual(
      [recipients, from.value[0].address, html],
      [[her.email], 'shop@example.com', false],
    );
    assert.ok(text.startsWith(`Hello ${ODD_TEXT},\n`), text);
  });

  test('signs her in with the new password, and ends every other session', async () => {
    const her = await world.member();
    const listener = await listenAs(world, her);
    const code = await mailedCode(her);
    const { token } = await reset(her, ` ${code.slice(0, 4)} ${code.slice(4)}`);

    assert.equal((await apiClient(world.url, token).get('/members/me')).member.id, her.id);
    assert.equal(await listener.closed, SIGNED_OUT);
    await assert.rejects(her.get('/members/me'), { status: 401 });
    await assert.rejects(signIn(her, PASSWORD), { status: 401 });
    assert.equal((await signIn(her, NEW_PASSWORD)).member.id, her.id);
  });

  test('works once, also when it is sent three times at once', async () => {
    const her = await world.member();
    const code = await mailedCode(her);
    const passwords = [1, 2, 3].map((number) => `${NEW_PASSWORD} ${number}`);
    const outcomes = await Promise.allSettled(
      passwords.map((password) => reset(her, code, password)),
    );
    const accepted = passwords.filter((_, index) => outcomes[index].status === 'fulfilled');
    assert.equal(accepted.length, 1);
    await assert.rejects(reset(her, code), { code: 'wrong_code' });
    assert.equal((await signIn(her, accepted[0])).member.id, her.id);
  });

  test('expires after 15 minutes', async (t) => {
    t.after(() => world.setClock(null));
    const [prompt, late] = [await world.member(), await world.member()];
    world.setClock('2027-04-01T10:00:00Z');
    const codes = [await mailedCode(prompt), await mailedCode(late)];
    world.setClock('2027-04-01T10:14:59Z');
    await reset(prompt, codes[0]);
    world.setClock('2027-04-01T10:15:00Z');
    await assert.rejects(reset(late, codes[1]), { code: 'wrong_code' });
  });

  test('allows five tries, and a weak password uses none', async () => {
    const her = await world.member();
    async function afterWrongTries(count) {
      const code = await mailedCode(her);
      const wrongTry = () => assert.rejects(reset(her, otherThan(code)), { code: 'wrong_code' });
      await Promise.all(Array.from({ length: count }, wrongTry));
      await assert.rejects(reset(her, code, 'short'), ({ fields }) => 'password' in fields);
      return reset(her, code);
    }
    await assert.rejects(afterWrongTries(5), { code: 'wrong_code' });
    assert.equal((await afterWrongTries(4)).member.id, her.id);
  });

  test('opens no other account, and gives way to a newer one', async () => {
    const [her, other] = [await world.member(), await world.member()];
    await mailedCode(other);
    const [older, newer] = [await mailedCode(her), await mailedCode(her)];
    await assert.rejects(reset(other, newer), { code: 'wrong_code' });
    await assert.rejects(reset(her, older), { code: 'wrong_code' });
    assert.equal((await reset(her, newer)).member.id, her.id);
  });

  test('is not sent for an unknown email, which gets the same replies', async () => {
    const nobody = { email: 'nobody@example.com' };
    const reply = await askForCode(await world.member());
    const sent = mailbox.length;
    assert.deepEqual(await askForCode(nobody), reply);
    assert.equal(mailbox.length, sent);
    await assert.rejects(reset(nobody, '12345678'), { code: 'wrong_code' });
  });
});

describe('without working mail', () => {
  const TROUBLES = {
    'is down': { isDown: true },
    'refuses the message': { onRcptTo: (_address, _session, done) => done(new Error('No')) },
    'never answers': { onConnect() {} },
  };

  for (const [trouble, { isDown, ...options }] of Object.entries(TROUBLES)) {
    test(`when the server ${trouble}, she is told, and her last code still works`, async (t) => {
      const her = await world.member();
      const code = await mailedCode(her);
      const broken = await startSmtp(options);
      if (isDown) await broken.stop();
      else t.after(broken.stop);
      useSettings(t, { smtpUrl: broken.url });

      await assert.rejects(askForCode(her), { status: 503, code: 'no_mail' });
      assert.equal((await reset(her, code)).member.id, her.id);
    });
  }

  test('a real service without SMTP_URL says so, and writes no code to its disk', async (t) => {
    const folder = scratchFolder();
    t.after(folder.remove);
    useSettings(t, { smtpUrl: undefined, dataDir: folder.path, databaseUrl: 'postgres://set' });
    await assert.rejects(askForCode(await world.member()), { status: 503, code: 'no_mail' });
    assert.deepEqual(readdirSync(folder.path), []);
  });

  test('the demo writes the mail to a private folder', async (t) => {
    const folder = scratchFolder();
    t.after(folder.remove);
    useSettings(t, { smtpUrl: undefined, dataDir: folder.path, databaseUrl: undefined });
    const her = await world.member();
    await askForCode(her);

    const mailFolder = path.join(folder.path, 'mail');
    const [file] = readdirSync(mailFolder);
    assert.equal(statSync(mailFolder).mode & 0o777, 0o700);
    const saved = readFileSync(path.join(mailFolder, file), 'utf8');
    const code = codeIn(await simpleParser(saved));
    assert.ok(saved.includes(code), 'the code can be read in a text editor');
    assert.equal((await reset(her, code)).member.id, her.id);
  });
});

import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { simpleParser } from 'mailparser';
import { apiClient } from '../../../testing/client.js';
import { codeIn } from '../../../testing/mailbox.js';
import { PASSWORD } from '../../../testing/world.js';
import { scratchFolder } from '../catalogImport/fixtures.js';
import { ODD_TEXT } from '../community/oddText.js';
import { listenAs } from '../community/sockets.js';
import {
  MAIL_TROUBLES,
  NEW_PASSWORD,
  otherThan,
  SIGNED_OUT,
  startWorldWithMail,
} from './support.js';

const shop = await startWorldWithMail();
const { world, mailbox, confirmedMember, signIn, askForCode, mailedCode, reset } = shop;

function change(her, currentPassword = PASSWORD, newPassword = NEW_PASSWORD) {
  return her.put('/members/me/password', { currentPassword, newPassword });
}

describe('changing her password', () => {
  test('keeps this device, and ends her other sessions and their sockets', async () => {
    const her = await confirmedMember();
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
    const her = await confirmedMember();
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
    const her = await confirmedMember();
    const code = await mailedCode(her);
    await change(her);
    await assert.rejects(reset(her, code), { code: 'wrong_code' });
  });
});

describe('a mailed code', () => {
  test('goes to her alone as plain text, whatever her name holds', async () => {
    const her = await confirmedMember({ name: ODD_TEXT });
    await askForCode({ email: ` ${her.email.toUpperCase()} ` });
    const { recipients, from, html, text } = await mailbox.next(her.email);
    assert.deepEqual(
      [recipients, from.value[0].address, html],
      [[her.email], 'shop@example.com', false],
    );
    assert.ok(text.startsWith(`Hello ${ODD_TEXT},\n`), text);
  });

  test('signs her in with the new password, and ends every other session', async () => {
    const her = await confirmedMember();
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
    const her = await confirmedMember();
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
    const [prompt, late] = [await confirmedMember(), await confirmedMember()];
    world.setClock('2027-04-01T10:00:00Z');
    const codes = [await mailedCode(prompt), await mailedCode(late)];
    world.setClock('2027-04-01T10:14:59Z');
    await reset(prompt, codes[0]);
    world.setClock('2027-04-01T10:15:00Z');
    await assert.rejects(reset(late, codes[1]), { code: 'wrong_code' });
  });

  test('allows five tries, and a weak password uses none', async () => {
    const her = await confirmedMember();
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
    const [her, other] = [await confirmedMember(), await confirmedMember()];
    await mailedCode(other);
    const [older, newer] = [await mailedCode(her), await mailedCode(her)];
    await assert.rejects(reset(other, newer), { code: 'wrong_code' });
    await assert.rejects(reset(her, older), { code: 'wrong_code' });
    assert.equal((await reset(her, newer)).member.id, her.id);
  });

  test('is not sent for an unknown email, which gets the same replies', async () => {
    const nobody = { email: 'nobody@example.com' };
    const reply = await askForCode(await confirmedMember());
    assert.deepEqual(await askForCode(nobody), reply);
    assert.deepEqual(mailbox.unreadBy(nobody.email), []);
    await assert.rejects(reset(nobody, '12345678'), { code: 'wrong_code' });
  });
});

describe('without working mail', () => {
  for (const [name, trouble] of Object.entries(MAIL_TROUBLES)) {
    test(`when the server ${name}, she is told, and her last code still works`, async (t) => {
      const her = await confirmedMember();
      const code = await mailedCode(her);
      await shop.breakMail(t, trouble);

      await assert.rejects(askForCode(her), { status: 503, code: 'no_mail' });
      assert.equal((await reset(her, code)).member.id, her.id);
    });
  }

  test('a real service without SMTP_URL says so, and writes no code to its disk', async (t) => {
    const folder = scratchFolder();
    t.after(folder.remove);
    shop.useSettings(t, {
      smtpUrl: undefined,
      dataDir: folder.path,
      databaseUrl: 'postgres://set',
    });
    await assert.rejects(askForCode(await world.member()), { status: 503, code: 'no_mail' });
    assert.deepEqual(readdirSync(folder.path), []);
  });

  test('the demo writes the mail to a private folder', async (t) => {
    const folder = scratchFolder();
    t.after(folder.remove);
    const her = await confirmedMember();
    shop.useSettings(t, { smtpUrl: undefined, dataDir: folder.path, databaseUrl: undefined });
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

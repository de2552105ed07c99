import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { openMailbox } from '../../../testing/mailbox.js';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { scratchFolder } from '../catalogImport/fixtures.js';
import { listenAs } from '../community/sockets.js';
import { assertRefusedInOneLine, onEmbedded, runScript } from '../startupProcesses.js';
import { SIGNED_OUT } from './support.js';

const passwordIn = ({ stdout }) => /shown once: (\S+)/.exec(stdout)[1];

test('only adding an account makes a database', onEmbedded, async (t) => {
  const folder = scratchFolder();
  t.after(folder.remove);
  const DATA_DIR = path.join(folder.path, 'data');
  assert.equal((await runScript('scripts/staff.js', { DATA_DIR }, ['list'])).status, 1);
  assert.equal(existsSync(DATA_DIR), false);
});

describe('beside a running server', onPostgres, async () => {
  const world = await startWorld();
  after(world.stop);
  const mailbox = await openMailbox();
  after(mailbox.close);
  const settings = {
    DATABASE_URL: world.databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'shop@example.com',
  };
  const staff = (...args) => runScript('scripts/staff.js', settings, args);
  const signIn = (password) =>
    world.visitor.post('/auth/login', { email: 'sam@example.com', password });

  test('it adds a manager, deactivates her at once, and lets her back in', async () => {
    const added = await staff('--email', 'sam@example.com', '--name', 'Sam', '--role', 'ops');
    const session = await signIn(passwordIn(added));
    assert.equal(session.member.emailConfirmed, false);
    assert.match((await mailbox.next('sam@example.com')).subject, /Confirm your email/);
    const listener = await listenAs(world, session);

    await staff('deactivate', ' Sam@Example.com');
    assert.equal(await listener.closed, SIGNED_OUT);
    assert.match(
      (await staff('list')).stdout,
      /sam@example.com +Sam \(ops, manager, deactivated\)/,
    );

    await staff('reactivate', '--email', 'sam@example.com');
    const renewed = await staff('new-password', 'sam@example.com');
    await assert.rejects(signIn(passwordIn(added)), { status: 401 });
    assert.equal((await signIn(passwordIn(renewed))).member.role, 'ops');
  });

  test('it refuses the last manager, a member’s email and an unknown action', async () => {
    await staff('deactivate', 'sam@example.com');
    assertRefusedInOneLine(await staff('deactivate', world.ops.email), /is the last manager/);
    const { email } = await world.member();
    assertRefusedInOneLine(await staff('new-password', email), /No staff account has the email/);
    assertRefusedInOneLine(await staff('remove', email), /^Usage/);
  });
});

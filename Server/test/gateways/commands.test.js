import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { onPostgres } from '../../../testing/server.js';
import { scratchFolder } from '../catalogImport/fixtures.js';
import {
  assertRefusedInOneLine,
  emptyDatabase,
  onEmbedded,
  runScript,
  startProcess,
} from '../startupProcesses.js';
import { startProvider } from './provider.js';

const OWN_GATEWAY = path.join(import.meta.dirname, 'providerGateway.js');

const folder = scratchFolder();
after(folder.remove);

describe('check-gateway', onEmbedded, () => {
  async function checkOwnGateway(t, trouble) {
    const provider = await startProvider();
    t.after(provider.close);
    const [paying, declining] = [randomUUID(), randomUUID()];
    provider.declining.add(declining);
    provider.trouble = trouble;
    const settings = {
      PAYMENT_GATEWAY: OWN_GATEWAY,
      PROVIDER_URL: provider.url,
      PROVIDER_KEEPS_TIMER: 'yes',
    };
    const members = ['--paying', paying, '--declining', declining];
    return runScript('scripts/checkGateway.js', settings, members);
  }

  const passedIn = (stdout) => stdout.match(/^passed/gm).length;

  test('passes the local gateway', async () => {
    const { status, stdout } = await runScript('scripts/checkGateway.js', {});
    assert.deepEqual([status, passedIn(stdout)], [0, 7], stdout);
  });

  test('passes an operator’s that keeps the contract', async (t) => {
    const { status, stdout } = await checkOwnGateway(t, null);
    assert.deepEqual([status, passedIn(stdout)], [0, 7], stdout);
  });

  test('fails one that would take a charge after calling it closed', async (t) => {
    const { status, stdout } = await checkOwnGateway(t, 'forgets');
    assert.equal(status, 1);
    assert.match(
      stdout,
      /FAILED {2}A charge that is asked about before.*“paid”, and should be “timeout”/,
    );
  });

  test('refuses a module that is not a gateway, and says why', async () => {
    const PAYMENT_GATEWAY = folder.write('half.mjs', 'export default () => ({ charge() {} });');
    const result = await runScript('scripts/checkGateway.js', { PAYMENT_GATEWAY });
    assertRefusedInOneLine(result, /half.mjs: it has no function “outcomeOf”/);
  });
});

describe('in production', () => {
  test('neither the server nor the audit assumes a gateway', onEmbedded, async () => {
    // Refused before any connection is tried.
    const settings = { NODE_ENV: 'production', DATABASE_URL: 'postgres://127.0.0.1:1/none' };
    for (const script of ['index.js', 'scripts/audit.js']) {
      assertRefusedInOneLine(await runScript(script, settings), /Set PAYMENT_GATEWAY/);
    }
  });

  test('staff can be added without one, and `local` starts the server', onPostgres, async () => {
    const settings = { ...(await emptyDatabase(folder.path)), NODE_ENV: 'production' };
    const sam = ['--email', 'sam@example.com', '--name', 'Sam', '--role', 'ops'];
    assert.equal((await runScript('scripts/staff.js', settings, sam)).status, 0);
    const server = await startProcess({ ...settings, PAYMENT_GATEWAY: 'local' });
    assert.equal((await server.stop()).status, 0);
  });
});

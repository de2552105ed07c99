import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { apiClient } from '../../testing/client.js';
import { onPostgres } from '../../testing/server.js';
import { PASSWORD } from '../../testing/world.js';
import { csvOf, plainPhoto, scratchFolder } from './catalogImport/fixtures.js';
import {
  assertRefusedInOneLine,
  emptyDatabase,
  onEmbedded,
  runScript,
  startProcess,
} from './startupProcesses.js';

const folder = scratchFolder();
const DATA_DIR = path.join(folder.path, 'data');
after(folder.remove);

describe('a bad setting is refused in one line', { ...onEmbedded, concurrency: true }, () => {
  const cases = {
    'a port that is no number': [{ PORT: 'eighty' }, /PORT/],
    'another kind of database': [{ DATABASE_URL: 'sqlite:data' }, /must be a postgres:\/\/ URL/],
    'production without a database': [{ NODE_ENV: 'production' }, /DATABASE_URL: is required/],
    'a data folder that is a file': [{ DATA_DIR: folder.write('file', '') }, /DATA_DIR/],
  };
  for (const [name, [settings, pattern]] of Object.entries(cases)) {
    test(name, async () => {
      assertRefusedInOneLine(await runScript('index.js', { DATA_DIR, ...settings }), pattern);
    });
  }
});

describe('the commands, then the real server', () => {
  let settings;
  let staffPassword;
  let server;

  const addStaff = (email, role) =>
    runScript('scripts/staff.js', settings, ['--email', email, '--name', 'Sam', '--role', role]);
  const runImport = (...args) =>
    runScript('scripts/importCatalog.js', { ...settings, INIT_CWD: folder.path }, args);

  before(async () => {
    settings = { ...(await emptyDatabase(DATA_DIR)), LOG_LEVEL: 'debug' };
  });
  after(() => server?.stop());

  test('staff:add prints a generated password, and refuses another role', async () => {
    const { status, stdout } = await addStaff('Sam@Example.com', 'ops');
    assert.equal(status, 0);
    [, staffPassword] = /Added sam@example.com as ops. Password, shown once: (\S{20})/.exec(stdout);
    assertRefusedInOneLine(await addStaff('boss@example.com', 'admin'), /one of: ops, stylist/);
  });

  test('catalog:import finds its file from where npm was run, and sums up', async () => {
    folder.write('spring/front.png', await plainPhoto('navy'));
    folder.write('spring/catalog.csv', csvOf([{ Photos: 'front.png' }]));
    const first = await runImport('spring/catalog.csv');
    assert.match(first.stderr, /Styles: 1 of 1/);
    assert.match(first.stdout, /^Database: .*1 added.*3 garments.*1 new of 1/s);

    folder.write('spring/catalog.csv', csvOf([{ Stock: '8' }]));
    const second = await runImport('spring/catalog.csv', '--set-stock');
    assert.match(second.stdout, /1 updated.*8 garments/s);
    assertRefusedInOneLine(await runImport(), /^Usage/);
  });

  test('the server has what the commands stored, and loads no demo beside it', async () => {
    server = await startProcess({ ...settings, DEMO: 'true' });
    const ops = await server.signIn('sam@example.com', staffPassword);
    const { items } = await ops.get('/staff/items');
    assert.deepEqual(
      items.map(({ styleCode, sizes }) => [styleCode, sizes[0].stock]),
      [['A-1', 8]],
    );
    assert.deepEqual((await ops.get('/staff/members')).members, []);
    assert.doesNotMatch(server.greeting, /demo/i);
    assert.match(server.greeting, /^Database: /);
  });

  test('a second start on its data folder is refused', onEmbedded, async () => {
    assertRefusedInOneLine(await runScript('index.js', settings), /already running/);
    assert.deepEqual(await server.visitor.get('/health'), { status: 'ready' });
  });

  test('a second start on its port is refused', onPostgres, async () => {
    const PORT = new URL(server.url).port;
    assertRefusedInOneLine(await runScript('index.js', { ...settings, PORT }), /port is in use/);
  });

  test('a database that does not exist is refused', onPostgres, async () => {
    const DATABASE_URL = `${settings.DATABASE_URL}_absent`;
    assertRefusedInOneLine(await runScript('index.js', { DATABASE_URL }), /Could not connect/);
  });

  test('it has none of the stand-in’s routes', async () => {
    const ops = await server.signIn('sam@example.com', staffPassword);
    for (const route of ['/stand-in/staff', '/stand-in/clock']) {
      await assert.rejects(server.visitor.post(route, { role: 'ops' }), { status: 401 });
      await assert.rejects(ops.post(route, { role: 'ops' }), { status: 404 });
    }
  });

  test('it limits sign-in tries for one email, however it is spelled', async () => {
    const tryAs = (email) => server.visitor.http.post('/auth/login', { email });
    for (let tries = 0; tries < 15; tries += 1) {
      assert.equal((await tryAs('tried@example.com')).status, 422);
    }
    const { status, data, headers } = await tryAs(' Tried@Example.com');
    assert.deepEqual([status, data.code], [429, 'too_fast']);
    assert.ok(Number(headers['retry-after']) > 0);
    assert.equal((await tryAs('other@example.com')).status, 422);
  });

  test('signing in rightly does not use up those tries', async () => {
    const tryAs = (password) =>
      server.visitor.http.post('/auth/login', { email: 'often@example.com', password });
    await server.visitor.post('/auth/signup', {
      email: 'often@example.com',
      password: PASSWORD,
      displayName: 'Often',
    });
    for (let tries = 0; tries < 14; tries += 1) await tryAs();
    for (let tries = 0; tries < 2; tries += 1) assert.equal((await tryAs(PASSWORD)).status, 200);
  });

  test('it stops cleanly, and its log held no token, email, password or search', async () => {
    const account = { email: 'private@example.com', password: PASSWORD, displayName: 'Philippa' };
    const { token } = await server.visitor.post('/auth/signup', account);
    await assert.rejects(server.visitor.post('/auth/signup', account), { status: 409 });
    const her = apiClient(server.url, token);
    await her.get('/items?q=maternity');
    await assert.rejects(her.get('/no-such-route/maternity'), { status: 404 });

    const { status, stdout, stderr } = await server.stop();
    assert.equal(status, 0);
    assert.match(stdout, /"route":"\/items"/);
    for (const secret of [token, ...Object.values(account), 'maternity']) {
      assert.ok(!(stdout + stderr).includes(secret), `The log holds “${secret}”.`);
    }
  });
});

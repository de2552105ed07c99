import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { ROOT } from '../scripts/setup.js';
import { csvOf, plainPhoto, scratchFolder } from '../Server/test/catalogImport/fixtures.js';
import { apiClient } from '../testing/client.js';
import { installationIn, packageSource } from './installation.js';

const home = scratchFolder();
const installed = installationIn(home.path);
let source;
let staffPassword;
let server;

before(async () => {
  source = await packageSource(home.path);
  await installed.install(source);
});

after(async () => {
  await server?.stop();
  home.remove();
});

const readJson = (file) => JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'));

async function signIn(email, password) {
  const { token } = await apiClient(server.url).post('/auth/login', { email, password });
  return apiClient(server.url, token);
}

async function importedStyle() {
  const ops = await signIn('sam@example.com', staffPassword);
  const { items } = await ops.get('/staff/items?q=PACKED-1');
  return items[0];
}

test('the lockfile names no registry', () => {
  const packages = Object.values(readJson('package-lock.json').packages);
  assert.deepEqual(
    packages.filter(({ resolved, link }) => resolved && !link),
    [],
  );
});

test('it holds the server, the web build and the docs, without Expo or tests', () => {
  const contents = (folder) => readdirSync(path.join(installed.folder, folder)).sort();
  const top = ['CHANGELOG.md', 'Mobile', 'README.md', 'Server', 'docs', 'node_modules'];
  assert.deepEqual(contents('.'), [...top, 'package.json']);
  assert.deepEqual(contents('Mobile'), ['dist']);
  const absent = [
    'Server/test',
    'Server/standIn',
    'Server/node_modules',
    'node_modules/@clothing-rental/rules/test',
    'node_modules/expo',
    'node_modules/react-native',
  ];
  assert.deepEqual(
    absent.filter((name) => existsSync(path.join(installed.folder, name))),
    [],
  );
});

test('it explains itself, and refuses what it does not know', async () => {
  assert.equal((await installed.run('--version')).stdout.trim(), readJson('package.json').version);
  assert.match((await installed.run('--help')).stdout, /start.*import FILE.*staff.*audit/s);
  assert.match((await installed.run('staff', '--help')).stdout, /^Usage: clothing-rental staff/);
  await assert.rejects(installed.run('imprt'), { code: 1, stderr: /“imprt” is not a command/ });
  await assert.rejects(installed.run('start', '80'), { code: 1, stderr: /takes no arguments/ });
  await assert.rejects(installed.run('import'), { stderr: /^Usage: clothing-rental import FILE/ });
  assert.ok(!existsSync(path.join(home.path, '.clothing-rental')));
});

test('it starts with the demo, and then removes it', async () => {
  server = await installed.start();
  const password = readFileSync(path.join(home.path, '.clothing-rental/demo-password'), 'utf8');
  const member = await signIn('member@example.com', password.trim());
  assert.ok((await member.get('/items/for-you')).items.length > 0);
  await server.stop();

  assert.match((await installed.run('audit')).stdout, /run: clothing-rental remove-samples/);
  assert.match((await installed.run('remove-samples')).stdout, /Samples removed: 96 styles/);
});

test('it adds staff and imports a catalog', async () => {
  const details = ['--email', 'sam@example.com', '--name', 'Sam', '--role', 'ops'];
  [, staffPassword] = /shown once: (\S+)/.exec((await installed.run('staff', ...details)).stdout);

  home.write('spring/front.png', await plainPhoto('navy'));
  home.write('spring/catalog.csv', csvOf([{ 'Style code': 'PACKED-1', Photos: 'front.png' }]));
  assert.match((await installed.run('import', 'spring/catalog.csv')).stdout, /1 added/);
});

test('it serves the whole web build and what was imported', async () => {
  server = await installed.start();
  assert.match(await (await fetch(`${server.url}/closet`)).text(), /<div id="root">/);

  const webBuild = path.join(installed.folder, 'Mobile/dist');
  const listed = readFileSync(path.join(webBuild, 'appFiles.js'), 'utf8').match(/(?<=")\/[^"]+/g);
  const { photoUrls } = await importedStyle();
  for (const url of [...listed, photoUrls[0]]) {
    const response = await fetch(server.url + url);
    assert.equal(response.status, 200, url);
    await response.arrayBuffer();
  }

  assert.deepEqual(await server.stop(), [0, null]);
});

test('its audit finds the books in order', () => assert.doesNotReject(installed.run('audit')));

test('the data outlives the package', async () => {
  await installed.uninstall();
  await installed.install(source);
  server = await installed.start();
  assert.equal((await importedStyle()).name, 'Wrap Dress');
});

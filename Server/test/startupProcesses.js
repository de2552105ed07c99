import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { apiClient } from '../../testing/client.js';
import { createDatabase } from '../../testing/postgres.js';

const CLUSTER_URL = process.env.TEST_DATABASE_URL;

/** Options for a test that gains nothing from a second run in the PostgreSQL suite. */
export const onEmbedded = { skip: Boolean(CLUSTER_URL) && 'runs on the embedded database' };

/** Settings for an empty database of this run's kind, without the demo. */
export async function emptyDatabase(dataDir) {
  if (!CLUSTER_URL) return { DATA_DIR: dataDir, DEMO: 'false' };
  return { DATA_DIR: dataDir, DATABASE_URL: await createDatabase(CLUSTER_URL) };
}

// Only the given settings reach it, so a developer's own DATABASE_URL is never touched.
function launch(script, settings, args = []) {
  const file = path.resolve(import.meta.dirname, '..', script);
  const child = spawn(process.execPath, [file, ...args], { env: { PORT: '0', ...settings } });
  const printed = { stdout: '', stderr: '' };
  for (const stream of Object.keys(printed)) {
    child[stream].setEncoding('utf8').on('data', (text) => {
      printed[stream] += text;
    });
  }
  const ended = once(child, 'close').then(([status]) => ({ status, ...printed }));
  return { child, printed, ended };
}

/** Runs a script of the server's to its end. Resolves to its `status`, `stdout` and `stderr`. */
export function runScript(script, settings, args) {
  return launch(script, settings, args).ended;
}

export function assertRefusedInOneLine({ status, stderr }, pattern) {
  assert.equal(status, 1);
  assert.match(stderr, pattern);
  assert.equal(stderr.trim().split('\n').length, 1, stderr);
}

/** Starts the real server as a process. `stop`, given any signal, resolves as `runScript` does. */
export async function startProcess(settings) {
  const { child, printed, ended } = launch('index.js', settings);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)\n/.exec(printed.stdout) ?? [];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  const visitor = apiClient(url);

  return {
    url,
    visitor,
    greeting: printed.stdout,
    async signIn(email, password) {
      const { token, member } = await visitor.post('/auth/login', { email, password });
      return { ...apiClient(url, token), ...member };
    },
    signal: (name) => child.kill(name),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

// Usage: npm test [-- SUITE...]. Runs every suite unless some are named.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ensureInstalled, ensureWebBuild, MOBILE, ROOT, runNode } from './setup.js';

ensureInstalled();
const { findChromium, NO_CHROMIUM } = await import('../testing/chromium.js');
const { findPostgres, NO_POSTGRES, startPostgres } = await import('../testing/postgres.js');

const SKIPPED = 'skipped';

// These start their own clusters, to stop and restore them.
const FAULT_TESTS = path.join('Server', 'test', 'faults');

const tool = (file) => path.join(ROOT, 'node_modules', file);

function nodeTests(folder, { env, concurrency = 3 } = {}) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file))
    .filter((file) => folder === FAULT_TESTS || !file.startsWith(FAULT_TESTS));
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`];
  return runNode([...options, ...files], { env });
}

function missing(howToGetIt) {
  console.log(howToGetIt);
  return process.env.CI === 'true' ? false : SKIPPED;
}

const SUITES = {
  lint: () => runNode([tool('eslint/bin/eslint.js'), '--max-warnings=0', '.']),
  format: () => runNode([tool('prettier/bin/prettier.cjs'), '--check', '.']),
  rules: () => nodeTests('Rules/test'),
  api: () => nodeTests('Server/test', { env: { TEST_DATABASE_URL: '' } }),
  async postgres() {
    if (!findPostgres()) return missing(NO_POSTGRES);
    const postgres = await startPostgres();
    try {
      return nodeTests('Server/test', { env: { TEST_DATABASE_URL: postgres.url } });
    } finally {
      await postgres.stop();
    }
  },
  faults: () => (findPostgres() ? nodeTests(FAULT_TESTS) : missing(NO_POSTGRES)),
  screens: () => runNode([tool('jest/bin/jest.js')], { cwd: MOBILE }),
  browser() {
    if (!findChromium()) return missing(NO_CHROMIUM);
    ensureWebBuild();
    return nodeTests('e2e', { concurrency: 2 });
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!names.every((name) => name in SUITES)) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

const results = [];
for (const name of names) {
  console.log(`\n=== ${name} ===`);
  results.push({ name, outcome: await SUITES[name]() });
}

console.log();
for (const { name, outcome } of results) {
  console.log(`${name.padEnd(10)}${{ true: 'passed', false: 'FAILED' }[outcome] ?? outcome}`);
}
process.exit(results.some(({ outcome }) => !outcome) ? 1 : 0);

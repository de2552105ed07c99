/*
 * A suite resolves to its `jobs`, each a Node process, or to the program that it is `missing`.
 * It may add a job to run `first`, a `note` to print, and a way to `stop` what it started.
 */
import { randomInt } from 'node:crypto';
import path from 'node:path';
import { findChromium, NO_CHROMIUM } from '../../testing/chromium.js';
import { findPostgres, NO_POSTGRES, startPostgres } from '../../testing/postgres.js';
import { MOBILE, ROOT } from '../setup.js';
import { filesOf, imports } from './files.js';

const BUILD_WEB_APP = { name: 'web build', args: ['scripts/build.js'] };
const BUILD_TEMPLATE = { name: 'template database', args: ['testing/buildTemplate.js'] };

// A test file is over before optimizing PGlite's WebAssembly would pay off.
const NO_OPTIMIZING = '--liftoff-only';

const tool = (name, file, args, cwd) => ({
  name,
  args: [path.join(ROOT, 'node_modules', file), ...args],
  cwd,
});

const jest = (platform) =>
  tool(`Jest on ${platform}`, 'jest/bin/jest.js', ['--selectProjects', platform], MOBILE);

function nodeTests(files, env) {
  return files.map((file) => ({
    name: file,
    args: [NO_OPTIMIZING, '--test', '--test-reporter=spec', file],
    env: { TEST_DATABASE_URL: '', ...env },
  }));
}

function inChromium(files) {
  if (!findChromium()) return { missing: NO_CHROMIUM };
  return { first: BUILD_WEB_APP, jobs: nodeTests(files) };
}

// Jobs start in the order of these lists, so the long ones come first and short ones fill the end.

export const QUICK = {
  screens: () => ({ jobs: [jest('ios')] }),
  acceptance: () => inChromium(filesOf('acceptance')),
  api: () => ({ first: BUILD_TEMPLATE, jobs: nodeTests(filesOf('api')) }),
  lint: () => ({ jobs: [tool('ESLint', 'eslint/bin/eslint.js', ['--max-warnings=0', '.'])] }),
  format: () => ({ jobs: [tool('Prettier', 'prettier/bin/prettier.cjs', ['--check', '.'])] }),
  rules: () => ({ jobs: nodeTests(filesOf('rules')) }),
};

export const FULL = {
  android: () => ({ jobs: [jest('android')] }),
  browser: () => inChromium(filesOf('browser')),
  phones: () => ({ jobs: nodeTests(filesOf('phones')) }),
  commands: () => ({ jobs: nodeTests(filesOf('commands')) }),
  faults: () =>
    findPostgres() ? { jobs: nodeTests(filesOf('faults')) } : { missing: NO_POSTGRES },

  properties() {
    const seed = process.env.TEST_SEED || String(randomInt(2 ** 31));
    const isSeeded = (file) => imports(file, 'fast-check') || imports(file, 'badValues.js');
    const files = filesOf('api', 'rules').filter(isSeeded);
    return {
      jobs: nodeTests(files, { TEST_SEED: seed }),
      note: `To repeat this run: TEST_SEED=${seed} npm run test:full -- properties`,
    };
  },

  async postgres() {
    if (!findPostgres()) return { missing: NO_POSTGRES };
    const { url, stop } = await startPostgres();
    return { jobs: nodeTests(filesOf('commands', 'api'), { TEST_DATABASE_URL: url }), stop };
  },
};

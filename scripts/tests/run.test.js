import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSuites } from './run.js';

const script = (name, code) => ({ name, args: ['--test-reporter=spec', '-e', code] });

// Node's runner would otherwise take the job for a part of this file.
const nodeTest = (name, code) => ({
  ...script(name, `const { test } = require('node:test'); ${code}`),
  env: { NODE_TEST_CONTEXT: undefined },
});

async function run(suites, options) {
  const printed = [];
  const print = (text) => printed.push(text);
  const hasPassed = await runSuites(suites, { print, isCi: false, ...options });
  return { hasPassed, output: printed.join('\n') };
}

test('a failure fails the run, and only its output is shown', async () => {
  const jobs = [
    nodeTest('good', `test('a quiet one', () => {}); test.skip('a skipped one')`),
    nodeTest('bad', `test('a broken one', () => { throw new Error('The reason') })`),
    script('jest', `console.error('Tests:  2 failed, 3 passed, 5 total'); process.exit(1)`),
    script('crash', `process.kill(process.pid, 'SIGKILL')`),
  ];
  const { hasPassed, output } = await run({ sample: () => ({ jobs }) });

  assert.equal(hasPassed, false);
  assert.match(output, /=== FAILED sample: bad ===[^=]*The reason/);
  assert.doesNotMatch(output, /a quiet one/);
  assert.match(output, /\n4 passed, 4 failed, 1 skipped in \d+ s$/);
});

test('when its first job fails, a suite runs no other, and is still stopped', async (context) => {
  const stop = context.mock.fn();
  const suite = { first: script('build', 'process.exit(1)'), jobs: [script('later', '0')], stop };
  const { hasPassed, output } = await run({ sample: () => suite });

  assert.equal(hasPassed, false);
  assert.doesNotMatch(output, /later/);
  assert.equal(stop.mock.callCount(), 1);
});

test('a suite whose program is missing is skipped, but fails in CI', async () => {
  const suites = { sample: () => ({ missing: 'Install it.' }) };
  const { hasPassed, output } = await run(suites);
  assert.equal(hasPassed, true);
  assert.match(output, /skipped\. Install it\./);
  assert.equal((await run(suites, { isCi: true })).hasPassed, false);
});

// Usage: npm test [-- SUITE...] or npm run test:full [-- SUITE...].
// Each runs its own suites, unless some are named.
import { parseArgs } from 'node:util';
import { ensureInstalled } from './setup.js';

ensureInstalled();
const { runSuites } = await import('./tests/run.js');
const { FULL, QUICK } = await import('./tests/suites.js');

const { values, positionals } = parseArgs({
  options: { full: { type: 'boolean' } },
  allowPositionals: true,
});
const suites = { ...QUICK, ...FULL };
const names = positionals.length > 0 ? positionals : Object.keys(values.full ? FULL : QUICK);
if (!names.every((name) => name in suites)) {
  console.error(`The suites are: ${Object.keys(suites).join(', ')}.`);
  process.exit(1);
}

// After an interrupt the suites still stop what they started, such as a PostgreSQL cluster.
const interrupt = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interrupt.abort());

const chosen = Object.fromEntries(names.map((name) => [name, suites[name]]));
const hasPassed = await runSuites(chosen, { signal: interrupt.signal });
process.exitCode = hasPassed ? 0 : 1;

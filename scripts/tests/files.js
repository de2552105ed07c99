import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../setup.js';

// A test file belongs to the first row that its path begins with. The last row takes any other.
const SUITE_BY_PATH = [
  ['Server/test/faults/', 'faults'],
  ['Server/', 'api'],
  ['Mobile/test/', 'screens'],
  ['e2e/acceptance.test.js', 'acceptance'],
  ['e2e/phoneBundles.test.js', 'phones'],
  ['e2e/phoneProjects.test.js', 'phones'],
  ['e2e/', 'browser'],
  ['packaging/install.test.js', 'package'],
  ['', 'rules'],
];

const NOT_SOURCE = /^(\.|node_modules$)/;

function testFilesIn(folder) {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const file = path.posix.join(folder, entry.name);
    if (entry.isDirectory()) return NOT_SOURCE.test(entry.name) ? [] : testFilesIn(file);
    return file.endsWith('.test.js') ? [file] : [];
  });
}

/** Whether a test file imports the package or the file of this name. */
export function imports(file, name) {
  return readFileSync(path.join(ROOT, file), 'utf8').includes(`${name}';`);
}

function suiteOf(file) {
  const [, suite] = SUITE_BY_PATH.find(([start]) => file.startsWith(start));
  // Each start of a real server or command makes a database on disk, which takes seconds.
  return suite === 'api' && imports(file, 'startupProcesses.js') ? 'commands' : suite;
}

/** The paths of these suites' test files, from the project's root. */
export function filesOf(...suites) {
  return testFilesIn('').filter((file) => suites.includes(suiteOf(file)));
}

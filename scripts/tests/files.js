import { readdirSync } from 'node:fs';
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

const suiteOf = (file) => SUITE_BY_PATH.find(([start]) => file.startsWith(start))[1];

/** The paths of a suite's test files, from the project's root. */
export function filesOf(suite) {
  return testFilesIn('').filter((file) => suiteOf(file) === suite);
}

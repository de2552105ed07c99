// Usage: node scripts/installed.js FILE [ARGUMENTS]. Installs what is missing, then runs FILE.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureInstalled, ROOT } from './setup.js';

ensureInstalled();
const [file] = process.argv.splice(2, 1);
await import(pathToFileURL(path.join(ROOT, file)));

import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
export const WEB_ROOT = path.join(PROJECT_ROOT, 'Mobile/dist');

/** Whether this runs as an installed package, not from a checkout. */
export const IS_INSTALLED = path.basename(path.dirname(PROJECT_ROOT)) === 'node_modules';

// npm replaces an installed package's folder at every install.
export const DEFAULT_DATA_DIR = IS_INSTALLED
  ? path.join(os.homedir(), '.clothing-rental')
  : path.join(PROJECT_ROOT, '.data');

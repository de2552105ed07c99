// npm runs this after an install in a checkout, which needs nothing more, and in the temporary
// clone of an install from a git URL, where it is the only chance to build the web app.
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { ensureInstalled, ensureWebBuild, ROOT } from './setup.js';

const { env } = process;

// To prepare the clone, npm runs `npm install` in it and wrongly passes `--global` on. That puts a
// link to the clone where the package belongs, and the package would be deleted with the clone.
function undoGlobalLink() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const folder = path.join(env.npm_config_global_prefix, modules, env.npm_package_name);
  if (!lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
if (isGlobal && env._PACOTE_NO_PREPARE_) undoGlobalLink();

// The local prefix is the project that npm was called for.
const isForAnotherProject = realpathSync(env.npm_config_local_prefix) !== ROOT;
if (isForAnotherProject) {
  ensureInstalled();
  ensureWebBuild();
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/setup.js';

const run = promisify(execFile);
const NPM_TIMEOUT_MS = 20 * 60_000;
const COMMAND_TIMEOUT_MS = 5 * 60_000;

async function npm(args, cwd) {
  const options = { cwd, timeout: NPM_TIMEOUT_MS };
  const { stdout } = await run(process.execPath, [process.env.npm_execpath, ...args], options);
  return stdout;
}

/** What to install: the packed working tree, or with INSTALL_FROM=git, the last commit. */
export async function packageSource(folder) {
  if (process.env.INSTALL_FROM === 'git') return `git+${pathToFileURL(ROOT)}`;
  const fileName = await npm(['pack', '--silent', '--pack-destination', folder], ROOT);
  return path.join(folder, fileName.trim());
}

/** A global install of its own under `home`, which is also where its commands run. */
export function installationIn(home) {
  // Version managers install under a dot folder, and Express hides files in one by default.
  const prefix = path.join(home, '.node');
  const command = path.join(prefix, 'bin/clothing-rental');
  // No setting of the developer's reaches it, so her own data is never touched.
  const env = { PATH: process.env.PATH, HOME: home, PORT: '0' };
  const options = { cwd: home, env, timeout: COMMAND_TIMEOUT_MS };
  const npmGlobal = (...args) => npm([...args, '--global', '--prefix', prefix], home);

  async function start() {
    const child = spawn(command, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
    const ended = once(child, 'exit');
    function stop() {
      child.kill();
      return ended;
    }
    for await (const line of createInterface(child.stdout)) {
      const [, url] = /running at (\S+)/.exec(line) ?? [];
      if (url) return { url, stop };
    }
    throw new Error('The installed server did not start.');
  }

  return {
    folder: path.join(prefix, 'lib/node_modules/clothing-rental'),
    install: (source) => npmGlobal('install', source, '--prefer-offline'),
    uninstall: () => npmGlobal('uninstall', 'clothing-rental'),
    run: (...args) => run(command, args, options),
    start,
  };
}

import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';

export const NO_POSTGRES =
  'PostgreSQL was not found. Install it (Debian: apt-get install postgresql) and put initdb on PATH.';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs. Debian keeps them off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'));
  const searchPath = [process.env.PATH, ...folders].join(path.delimiter);
  const initdb = which.sync('initdb', { nothrow: true, path: searchPath });
  return initdb && path.dirname(realpathSync(initdb));
}

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway cluster on loopback. Tests skip fsync; the benchmark asks for it with `durable`. */
export async function startPostgres({
  durable = false,
  password = randomBytes(12).toString('hex'),
} = {}) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'clothing-rental-pg-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const inFolder = (program, args) =>
    promisify(execFile)(path.join(findPostgres(), program), args, { ...user, cwd: folder });

  await writeFile(path.join(folder, 'password'), password);
  const access = ['-U', 'postgres', '-A', 'password', '--pwfile=password'];
  await inFolder('initdb', ['-D', 'data', '-E', 'UTF8', '--no-locale', '--no-sync', ...access]);
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 ${durable ? '' : '-F'}`;
  let isRunning = false;

  async function start() {
    await inFolder('pg_ctl', ['start', '-w', '-D', 'data', '-l', 'log', '-o', options]);
    isRunning = true;
  }

  /** Stops it and keeps its data. The mode 'immediate' is a crash, and 'fast' a clean stop. */
  async function halt(mode) {
    await inFolder('pg_ctl', ['stop', '-D', 'data', '-m', mode]);
    isRunning = false;
  }

  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async stop() {
      if (isRunning) await halt('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Creates an empty database in the cluster, and returns its URL. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, clusterUrl).href;
}

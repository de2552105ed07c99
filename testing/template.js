import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CACHE, ROOT } from '../scripts/setup.js';
import { createLog } from '../Server/config/log.js';
import { openDatabase } from '../Server/database/index.js';

const MIGRATIONS = path.join(ROOT, 'Server/migrations');

function templateFile() {
  const migrations = readdirSync(MIGRATIONS).map((name) => path.join(MIGRATIONS, name));
  const hash = createHash('sha256');
  for (const file of [path.join(ROOT, 'package-lock.json'), ...migrations.sort()]) {
    hash.update(file).update(readFileSync(file));
  }
  return path.join(CACHE, `database-${hash.digest('hex').slice(0, 16)}.tar`);
}

async function writeTemplate(file) {
  const db = await openDatabase({ dataDir: null }, createLog('warn'));
  const dump = await db.dump();
  await db.close();

  // Test files run side by side, and none may read half of it.
  const partial = `${file}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(partial, dump.stream());
  await rename(partial, file);
}

/** An empty, migrated PGlite database, which loads in a fraction of the time that making one takes. */
export async function migratedTemplate() {
  const file = templateFile();
  if (!existsSync(file)) await writeTemplate(file);
  return new Blob([await readFile(file)]);
}

import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, mock, test } from 'node:test';
import { createLog } from '../config/log.js';
import { openDatabase } from '../database/index.js';
import { scratchFolder } from './catalogImport/fixtures.js';
import { onEmbedded } from './startupProcesses.js';

const folder = scratchFolder();
after(folder.remove);

const open = (dataDir) => openDatabase({ dataDir }, createLog('silent'));

/** Stands in for a disk that keeps only what was synced: by path, bytes or null for a folder. */
function watchSyncs() {
  const pathsByDescriptor = new Map();
  const disk = new Map();
  const { openSync } = fs;
  mock.method(fs, 'openSync', (file, ...rest) => {
    const descriptor = openSync(file, ...rest);
    pathsByDescriptor.set(descriptor, file);
    return descriptor;
  });
  mock.method(fs, 'fsyncSync', (descriptor) => {
    const file = pathsByDescriptor.get(descriptor);
    disk.set(file, fs.statSync(file).isDirectory() ? null : fs.readFileSync(file));
  });
  return disk;
}

/** Writes to `target` what a power cut would leave of `source`. A file needs its folders synced. */
function cutPower(disk, source, target) {
  for (const file of [...disk.keys()].sort()) {
    const copy = file.replace(source, target);
    const bytes = disk.get(file);
    if (bytes) fs.writeFileSync(copy, bytes);
    else fs.mkdirSync(copy, { mode: 0o700 });
  }
}

test('a power cut loses no commit of a new embedded database', onEmbedded, async () => {
  const [source, target] = ['before', 'after'].map((name) => path.join(folder.path, name));
  const disk = watchSyncs();
  const db = await open(path.join(source, 'data'));
  await db.rows(`create table notes as select 'in the data files' as text`);
  await db.rows('checkpoint');
  await db.rows('select pg_switch_wal()');

  // The log's next file is renamed into place, which only a sync of its folder makes last.
  const logFolder = path.join(source, 'data/database/pg_wal');
  disk.delete(logFolder);
  await db.transaction(({ rows }) => rows(`insert into notes values ('only in the log')`));
  assert.ok(disk.has(logFolder));

  mock.reset();
  cutPower(disk, source, target);
  await db.close();
  const recovered = await open(path.join(target, 'data'));
  const notes = await recovered.rows('select text from notes order by text');
  await recovered.close();
  assert.deepEqual(notes, [{ text: 'in the data files' }, { text: 'only in the log' }]);
});

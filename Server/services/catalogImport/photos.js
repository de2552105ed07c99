import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { encodePhoto, PHOTO_BYTES_LIMIT, photoTooLarge } from '../media/encode.js';
import { photoUrl, storeCatalogPhoto } from '../media/photos.js';
import { inBatches } from './batches.js';
import { Problems, quoted } from './problems.js';

// Also the most photos that are in memory at once.
const BATCH_SIZE = 24;

function reportTo(problems, { row, typedPath }) {
  return (error) => {
    const cause = error.code === 'ENOENT' ? `There is no file at ${error.path}.` : error.message;
    problems.add(row, `Photo ${quoted(typedPath)}: ${cause}`);
  };
}

async function checkFile({ file }) {
  const found = await stat(file);
  if (!found.isFile()) throw new Error('That is not a file.');
  if (found.size > PHOTO_BYTES_LIMIT) throw photoTooLarge();
}

/** Each photo that the styles name, once, with the first row that names it. */
export async function findPhotos(styles, folder, problems) {
  const photosByPath = new Map();
  for (const { row, fields } of styles) {
    for (const typedPath of fields.photoPaths ?? []) {
      if (photosByPath.has(typedPath)) continue;
      photosByPath.set(typedPath, { row, typedPath, file: path.resolve(folder, typedPath) });
    }
  }
  const photos = [...photosByPath.values()];
  await inBatches(photos, BATCH_SIZE, (batch) =>
    Promise.all(batch.map((photo) => checkFile(photo).catch(reportTo(problems, photo)))),
  );
  return photos;
}

/** Runs `work` on all the photos at once. Returns those that it succeeded on, with its result. */
async function forEachPhoto(photos, problems, work) {
  const results = await Promise.all(
    photos.map((photo) =>
      work(photo).then((result) => ({ ...photo, ...result }), reportTo(problems, photo)),
    ),
  );
  return results.filter(Boolean);
}

async function readSource({ file }) {
  const bytes = await readFile(file);
  return { bytes, hash: createHash('sha256').update(bytes).digest('hex') };
}

async function encodeSource({ bytes }) {
  return { jpeg: await encodePhoto(bytes) };
}

async function storedUrlsByHash({ db }, sources) {
  const rows = await db.rows('select id, source_hash from media where source_hash = any($1)', [
    sources.map(({ hash }) => hash),
  ]);
  return new Map(rows.map(({ id, sourceHash }) => [sourceHash, photoUrl(id)]));
}

/**
 * Stores the photos whose bytes the database has not seen.
 * @returns `urlsByPath` for all of them, and how many were `added`
 */
export async function storePhotos(context, photos, onDone) {
  const problems = new Problems();
  const urlsByPath = new Map();
  let added = 0;

  async function storeBatch(batch) {
    const sources = await forEachPhoto(batch, problems, readSource);
    const urlsByHash = await storedUrlsByHash(context, sources);
    const unseen = sources.filter(({ hash }) => !urlsByHash.has(hash));
    for (const { hash, jpeg } of await forEachPhoto(unseen, problems, encodeSource)) {
      if (urlsByHash.has(hash)) continue;
      urlsByHash.set(hash, await storeCatalogPhoto(context, jpeg, hash));
      added += 1;
    }
    for (const { typedPath, hash } of sources) urlsByPath.set(typedPath, urlsByHash.get(hash));
  }

  await inBatches(photos, BATCH_SIZE, storeBatch, onDone);
  problems.refuseIfAny();
  return { urlsByPath, added };
}

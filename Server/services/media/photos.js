import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { id } from '@clothing-rental/rules/schemas/fields';
import { queueThumbnail, queueUpload } from '../threadPool.js';
import { encodePhoto, encodeVersion, VERSION_WIDTHS } from './encode.js';
import { encodeInChildProcess } from './encodeInChildProcess.js';

const URL_PREFIX = '/api/media/';
const SMALL_UPLOAD_BYTES = 2 * 1024 * 1024;

export function photoUrl(mediaId) {
  return URL_PREFIX + mediaId;
}

async function insertUpload({ db }, ownerId, jpeg) {
  const media = await db.one(
    `insert into media (purpose, owner_id, jpeg) values ('upload', $1, $2) returning id`,
    [ownerId, jpeg],
  );
  return photoUrl(media.id);
}

export async function storeUpload(context, ownerId, bytes) {
  return insertUpload(context, ownerId, await encodePhoto(bytes));
}

/** Reads the open `file` only in its turn. Small ones, such as the app sends, go first. */
export async function storeUploadInTurn(context, ownerId, { file, checkIsWanted }) {
  const { size } = await file.stat();
  async function encode() {
    checkIsWanted();
    if (size > SMALL_UPLOAD_BYTES) return encodeInChildProcess(file.fd);
    const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
    return encodePhoto(buffer);
  }
  return insertUpload(context, ownerId, await queueUpload(encode, { priority: -size }));
}

/** @param jpeg from `encodePhoto`; `sourceHash` names the file that it was made from */
export async function storeCatalogPhoto({ db }, jpeg, sourceHash = null) {
  const media = await db.one(
    `insert into media (purpose, source_hash, jpeg) values ('catalog', $1, $2)
     on conflict (source_hash) do update set source_hash = excluded.source_hash
     returning id`,
    [sourceHash, jpeg],
  );
  return photoUrl(media.id);
}

async function claim({ db }, urls, sql, values, field = 'photoUrls') {
  const mediaIds = urls
    .filter((url) => url.startsWith(URL_PREFIX))
    .map((url) => id.safeParse(url.slice(URL_PREFIX.length)).data)
    .filter(Boolean);
  const claimed = await db.rows(sql, [mediaIds, ...values]);
  if (claimed.length !== urls.length) {
    throw invalid({ [field]: 'Use only photos that you have just uploaded.' }, 'unknown_photo');
  }
  return mediaIds;
}

export function claimForLook(context, urls, ownerId, lookId) {
  return claim(
    context,
    urls,
    `update media set purpose = 'look', look_id = $3
     where id = any($1) and purpose = 'upload' and owner_id = $2 returning id`,
    [ownerId, lookId],
  );
}

/** Makes these the review's photos, and deletes any others that it had. */
export async function claimForReview(context, urls, ownerId, reviewId) {
  const keptIds = await claim(
    context,
    urls,
    `update media set purpose = 'review', review_id = $3
     where id = any($1) and (review_id = $3 or (purpose = 'upload' and owner_id = $2)) returning id`,
    [ownerId, reviewId],
  );
  await context.db.rows('delete from media where review_id = $1 and id <> all($2)', [
    reviewId,
    keptIds,
  ]);
}

/** Makes this the member's avatar, and deletes the last one. Null leaves her without. */
export async function claimForAvatar(context, url, ownerId) {
  await context.db.rows(`delete from media where owner_id = $1 and purpose = 'avatar'`, [ownerId]);
  await claim(
    context,
    url === null ? [] : [url],
    `update media set purpose = 'avatar'
     where id = any($1) and purpose = 'upload' and owner_id = $2 returning id`,
    [ownerId],
    'avatarUrl',
  );
}

export function claimForCatalog(context, urls, ownerId) {
  return claim(
    context,
    urls,
    `update media set purpose = 'catalog', owner_id = null
     where id = any($1) and (purpose = 'catalog' or (purpose = 'upload' and owner_id = $2))
     returning id`,
    [ownerId],
  );
}

export async function findPhoto({ db }, mediaId) {
  const photo = await db.one('select id, purpose, owner_id, look_id from media where id = $1', [
    mediaId,
  ]);
  if (!photo) throw notFound('photo');
  return photo;
}

async function storedJpeg({ db }, mediaId) {
  const stored = await db.one('select jpeg from media where id = $1', [mediaId]);
  if (!stored) throw notFound('photo');
  return stored.jpeg;
}

/** The smallest version at least `wantedWidth` wide. Each is made on its first request. */
export async function readPhoto(context, mediaId, wantedWidth = Infinity) {
  const width = VERSION_WIDTHS.find((candidate) => candidate >= wantedWidth);
  if (!width) return { type: 'jpeg', bytes: await storedJpeg(context, mediaId) };

  const version = await context.db.one(
    'select webp from media_versions where media_id = $1 and width = $2',
    [mediaId, width],
  );
  if (version) return { type: 'webp', bytes: version.webp };

  const bytes = await queueThumbnail(async () =>
    encodeVersion(await storedJpeg(context, mediaId), width),
  );
  await context.db.rows(
    `insert into media_versions (media_id, width, webp)
     select id, $2, $3 from media where id = $1 for key share on conflict do nothing`,
    [mediaId, width, bytes],
  );
  return { type: 'webp', bytes };
}

import { transaction } from '../../database/transaction.js';
import { photoUrl } from '../media/photos.js';
import { IMPORT_LOCK } from './importCatalog.js';

const UNUSED = `purpose = 'catalog' and not exists (
  select from (select unnest(photo_urls) as url from items) as used where lower(used.url) = $1 || media.id
)`;

/** Deletes the catalog photos that no item shows any more. Returns how many. */
export function removeUnusedCatalogPhotos(context) {
  return transaction(context, async ({ db }) => {
    // A running import may be about to use an old photo again. The next round will do.
    const { isFree } = await db.one(`select pg_try_advisory_xact_lock(${IMPORT_LOCK}) as is_free`);
    if (!isFree) return 0;

    // An edit locks the photos that it takes, so those in an open edit are skipped. One that
    // committed while this statement ran shows only to the next, which therefore checks again.
    const urlPrefix = photoUrl('');
    const locked = await db.rows(`select id from media where ${UNUSED} for update skip locked`, [
      urlPrefix,
    ]);
    if (locked.length === 0) return 0;
    const removed = await db.rows(
      `delete from media where ${UNUSED} and id = any($2) returning id`,
      [urlPrefix, locked.map(({ id }) => id)],
    );
    return removed.length;
  });
}

import { isDeepStrictEqual } from 'node:util';
import { isStatusBackwards } from '@clothing-rental/rules/catalog';

/**
 * What importing one style changes.
 * @param stored the item with its `stockBySize`, if the catalog has it already
 * @returns the item `before` and `after`, the stock `counts` to set, and what was held back
 */
export function planStyle(style, stored, { urlsByPath, setsStock }) {
  const { stockBySize = {}, ...before } = stored ?? { id: style.id, styleCode: style.styleCode };
  const { photoPaths, ...fields } = style.fields;
  const keepsStatus = isStatusBackwards(before.status, fields.status);
  const photoUrls = [...new Set(photoPaths.map((typedPath) => urlsByPath.get(typedPath)))];
  const after = {
    ...before,
    ...fields,
    status: keepsStatus ? before.status : fields.status,
    // An empty cell must not wipe the photos that ops added in the app.
    photoUrls: photoUrls.length > 0 ? photoUrls : (before.photoUrls ?? []),
  };

  const differing = style.sizes.filter(({ size, stock }) => stock !== stockBySize[size]);
  const counts = differing
    .filter(({ size }) => setsStock || !(size in stockBySize))
    .map(({ size, stock }) => ({ itemId: after.id, size, stock }));

  return {
    before,
    after,
    counts,
    isNew: !stored,
    isRewritten: Boolean(stored) && !isDeepStrictEqual(before, after),
    goesLive: after.status === 'live' && before.status !== 'live',
    keepsStatus,
    countsLeftAlone: differing.length - counts.length,
  };
}

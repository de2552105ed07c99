import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { transaction } from '../../database/transaction.js';
import { importCatalog } from '../../services/catalogImport/importCatalog.js';
import { readCatalog } from '../../services/catalogImport/readCatalog.js';
import { removeUnusedCatalogPhotos } from '../../services/catalogImport/unusedPhotos.js';
import { updateItem } from '../../services/inventory/items.js';
import { storeUpload } from '../../services/media/photos.js';
import { csvOf, plainPhoto, scratchFolder } from './fixtures.js';

const folder = scratchFolder();
let world;

before(async () => {
  world = await startWorld();
});

after(async () => {
  await world.stop();
  folder.remove();
});

/** Imports a style with one plain photo of each color. Resolves to its `id` and `photoUrls`. */
async function importStyle(styleCode, colors, context = world.context) {
  for (const color of colors) folder.write(`${color}.png`, await plainPhoto(color));
  const Photos = colors.map((color) => `${color}.png`).join('|');
  const file = folder.write('catalog.csv', csvOf([{ 'Style code': styleCode, Photos }]));
  await importCatalog(context, await readCatalog(file));
  return context.db.one('select id, photo_urls from items where style_code = $1', [styleCode]);
}

const removeUnused = () => removeUnusedCatalogPhotos(world.context);
const statusOf = async (url) => (await fetch(world.url + url)).status;

test('replaced photos go, and those that a style or a member still has stay', async () => {
  const { photoUrls } = await importStyle('ONE', ['red', 'blue']);
  const other = await importStyle('OTHER', ['blue']);
  await world.ops.patch(`/staff/items/${other.id}`, { status: 'retired' });
  await storeUpload(world.context, world.ops.id, await plainPhoto('gray'));
  const replaced = await importStyle('ONE', ['green']);

  assert.equal(await removeUnused(), 1);
  const statuses = await Promise.all([...photoUrls, ...replaced.photoUrls].map(statusOf));
  assert.deepEqual(statuses, [404, 200, 200]);

  await world.ops.patch(`/staff/items/${replaced.id}`, { photoUrls: [] });
  assert.equal(await removeUnused(), 1);
  assert.equal(await statusOf(replaced.photoUrls[0]), 404);
});

test('a removed photo can be imported again', async () => {
  const { photoUrls } = await importStyle('ONE', ['red']);
  assert.equal(await statusOf(photoUrls[0]), 200);
});

test('an old photo that an open import takes back is kept', onPostgres, async () => {
  const { photoUrls } = await importStyle('BACK', ['navy']);
  await importStyle('BACK', ['teal']);
  await transaction(world.context, async (context) => {
    await importStyle('BACK', ['navy', 'teal'], context);
    assert.equal(await removeUnused(), 0);
  });
  assert.equal(await statusOf(photoUrls[0]), 200);
});

test('an old photo that an open edit takes back is kept', onPostgres, async () => {
  const { id, photoUrls } = await importStyle('EDIT', ['plum']);
  await importStyle('EDIT', ['olive']);
  await transaction(world.context, async (context) => {
    await updateItem(context, world.ops.id, id, { photoUrls });
    assert.equal(await removeUnused(), 0);
  });
  assert.equal(await statusOf(photoUrls[0]), 200);
});

test('a photo whose id was given in capitals counts as used', async () => {
  const url = await storeUpload(world.context, world.ops.id, await plainPhoto('pink'));
  await world.item({ photoUrls: [url.replace(/[^/]+$/, (id) => id.toUpperCase())] });
  await removeUnused();
  assert.equal(await statusOf(url), 200);
});

test(
  'an open import holds only the styles that it changes, and not for long',
  onPostgres,
  async () => {
    const { id } = await importStyle('HELD', ['navy']);
    const member = await world.member();
    const review = () =>
      member.post(`/items/${id}/reviews`, { fit: 'true', sizeWorn: 'M', text: 'Snug.' });
    for (const [color, status] of Object.entries({ navy: 409, teal: 503 })) {
      await transaction(world.context, async (context) => {
        await importStyle('HELD', [color], context);
        await assert.rejects(review(), { status });
      });
    }
  },
);

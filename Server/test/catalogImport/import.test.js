import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { importCatalog } from '../../services/catalogImport/importCatalog.js';
import { readCatalog } from '../../services/catalogImport/readCatalog.js';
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

const catalogOf = (rows) => readCatalog(folder.write('catalog.csv', csvOf(rows)));

async function importRows(rows, options) {
  return importCatalog(world.context, await catalogOf(rows), options);
}

/** Imports rows that all have one style code. */
function importStyle(styleCode, rows, options) {
  const coded = rows.map((row) => ({ 'Style code': styleCode, ...row }));
  return importRows(coded, options);
}

async function stored(styleCode) {
  const { items } = await world.ops.get(`/staff/items?q=${styleCode}`);
  assert.equal(items.length, 1);
  return items[0];
}

const stockOf = ({ sizes }) => Object.fromEntries(sizes.map(({ size, stock }) => [size, stock]));

async function ledgerOf(item) {
  const { entries } = await world.ops.get(`/staff/items/${item.id}/ledger`);
  return entries.map(({ reason, size, change }) => `${reason} ${size} ${change}`).sort();
}

test('a new style arrives with its prices, photos, stock and ledger', async () => {
  folder.write('photos/front.png', await plainPhoto('navy'));
  folder.write('photos/back.png', await plainPhoto('ivory'));
  const Photos = 'photos/front.png|photos\\back.png';
  const summary = await importStyle('NEW', [{ Photos }, { Photos, Size: 'L', Stock: '0' }]);
  assert.deepEqual([summary.added, summary.garments, summary.photosAdded], [1, 3, 2]);

  const item = await stored('NEW');
  assert.deepEqual([item.retailPrice, item.purchasePrice], [125000, 19999]);
  assert.deepEqual(stockOf(item), { M: 3, L: 0 });
  assert.deepEqual(await ledgerOf(item), ['import M 3']);
  assert.equal(item.photoUrls.length, 2);
  const photo = await fetch(world.url + item.photoUrls[1]);
  assert.equal(photo.headers.get('content-type'), 'image/jpeg');
});

test('importing again changes nothing, and knows a photo by its bytes', async () => {
  const photo = await plainPhoto('teal');
  folder.write('first.png', photo);
  folder.write('renamed.png', photo);
  await importStyle('TWICE', [{ Photos: 'first.png' }]);
  const original = await stored('TWICE');

  const summary = await importStyle('twice', [{ Photos: 'renamed.png' }]);
  assert.deepEqual([summary.unchanged, summary.photosAdded], [1, 0]);
  assert.deepEqual(await stored('TWICE'), original);
});

test('an update keeps existing stock, sizes and photos, and stocks a new size', async () => {
  folder.write('kept.png', await plainPhoto('plum'));
  const Photos = 'kept.png';
  await importStyle('EDIT', [
    { Photos },
    { Photos, Size: 'S', Stock: '0' },
    { Photos, Size: 'XS' },
  ]);
  const original = await stored('EDIT');

  const rows = ['M', 'S', 'L'].map((Size) => ({ Size, Name: 'Renamed', Stock: '9' }));
  const summary = await importStyle('EDIT', rows);
  assert.deepEqual([summary.updated, summary.sizesLeftAlone], [1, 2]);
  const item = await stored('EDIT');
  assert.deepEqual([item.id, item.name], [original.id, 'Renamed']);
  assert.deepEqual(item.photoUrls, original.photoUrls);
  assert.deepEqual(stockOf(item), { XS: 3, S: 0, M: 3, L: 9 });
});

test('setting stock goes through the ledger, and tells members of a sell-out', async () => {
  await importStyle('COUNT', [{}]);
  const item = await stored('COUNT');
  const her = await world.member();
  await world.fillCloset(her, [item]);

  await importStyle('COUNT', [{ Stock: '0' }], { setsStock: true });
  assert.deepEqual(await ledgerOf(item), ['import M -3', 'import M 3']);
  const { notifications } = await her.get('/notifications');
  assert.equal(notifications[0].kind, 'closet_sold_out');
});

test('a status moves forwards, never backwards', async () => {
  const statuses = [];
  for (const Status of ['incoming', 'live', 'incoming', 'retired', 'live']) {
    const { statusesKept } = await importStyle('STATUS', [{ Status }]);
    statuses.push(`${(await stored('STATUS')).status} ${statusesKept}`);
  }
  assert.deepEqual(statuses, ['incoming 0', 'live 0', 'live 1', 'retired 0', 'retired 1']);
});

test('tied styles that go live together rank by id, which is file order for new ones', async () => {
  const rowsOf = (codes, Status) => codes.map((code) => ({ 'Style code': code, Status }));
  const [waiting, fresh] = [
    ['W1', 'W2', 'W3', 'W4'],
    ['F3', 'F1', 'F4', 'F2'],
  ];
  await importRows(rowsOf(waiting, 'incoming'));
  await importRows(rowsOf([...fresh, ...waiting], 'live'));

  const her = await world.member();
  const { items } = await her.get('/items/for-you?limit=8');
  const ids = items.map((item) => item.id);
  const codes = items.map((item) => item.styleCode);
  assert.deepEqual(ids, ids.toSorted());
  assert.deepEqual(codes.toSorted(), [...fresh, ...waiting].sort());
  assert.deepEqual(
    codes.filter((code) => fresh.includes(code)),
    fresh,
  );
});

const countRows = () =>
  world.context.db.one(
    `select (select count(*) from media) as media, (select count(*) from items) as items,
       (select count(*) from stock_ledger) as ledger`,
  );

test('a file that is not a photo stops the import, and the good photos are not kept', async () => {
  folder.write('good.png', await plainPhoto('olive'));
  folder.write('broken.jpg', 'not a picture');
  const countsBefore = await countRows();
  const rows = [
    { 'Style code': 'GOOD', Photos: 'good.png' },
    { 'Style code': 'BROKEN', Photos: 'broken.jpg' },
  ];
  await assert.rejects(importRows(rows), /Row 3: Photo “broken.jpg”: That file is not a JPEG/);
  assert.deepEqual(await countRows(), countsBefore);
});

test('a failure after styles were written leaves none of them', async () => {
  const countsBefore = await countRows();
  function onProgress(stage) {
    if (stage === 'Styles') throw new Error('interrupted');
  }
  await assert.rejects(importStyle('HALF', [{}], { onProgress }), /interrupted/);
  assert.deepEqual(await countRows(), countsBefore);
});

test('two imports at once add a style once', onPostgres, async () => {
  const catalog = await catalogOf([{ 'Style code': 'RACE' }]);
  const run = () => importCatalog(world.context, catalog);
  const summaries = await Promise.all([run(), run()]);
  assert.deepEqual(summaries.map(({ added }) => added).sort(), [0, 1]);
  assert.deepEqual(await ledgerOf(await stored('RACE')), ['import M 3']);
});

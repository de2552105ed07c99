import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readCatalog } from '../../services/catalogImport/readCatalog.js';
import { csvOf, scratchFolder } from './fixtures.js';

const folder = scratchFolder();
after(folder.remove);

async function styleWith(heading, cell) {
  const row = { 'Member price': '0.50', [heading]: cell };
  const file = folder.write('catalog.csv', csvOf([row], ';'));
  const { styles } = await readCatalog(file);
  return { ...styles[0].fields, ...styles[0].sizes[0] };
}

async function assertRead(heading, field, cases) {
  for (const [expected, ...cells] of cases) {
    for (const cell of cells) assert.equal((await styleWith(heading, cell))[field], expected, cell);
  }
}

async function assertRefused(heading, cells, cause) {
  for (const cell of cells) {
    await assert.rejects(styleWith(heading, cell), ({ message }) => {
      assert.ok(message.includes(`Row 2: ${heading} is “${cell}”. ${cause}`), message);
      return true;
    });
  }
}

test('a price is read to the cent, however it is written', () =>
  assertRead('Retail price', 'retailPrice', [
    [125000, '1250', '$1,250.00', '1,250', '1.250,00', '1 250,00 $', '1’250.00', ' $ 1,250.00 '],
    [125000, '1.25E+03', '1,25E+03', '1.25e3', '1250.0000', '１２５０．００', '＄1250'],
    [23199, '231.99', '231,99', '2.3199E+02', '231.98999999999998', '231.99000000000001'],
    [50, '0.5', '5E-01'],
  ]));

test('a price that is unclear, or finer than a cent, is refused', async () => {
  const cells = ['1.250', '1,2500', '12,34,56', '231.9949', '1.23456E+02', '465²', '€465', '-5'];
  await assertRefused('Retail price', [...cells, 'NaN', 'about 465'], 'Write an amount in US');
  await assertRefused('Retail price', ['1E+09', '1E+20'], 'Retail price must be an amount');
});

test('stock is a whole number', async () => {
  await assertRead('Stock', 'stock', [[12, '12', '12.0', '12,00', '1.2E+01', '１２']]);
  await assertRefused('Stock', ['1.000', '1,000', '2.5', '1.25E+01'], 'Write a whole number');
});

test('a size is read as people write it', () =>
  assertRead('Size', 'size', [
    ['XS', 'X Small'],
    ['XL', 'x-large'],
    ['One size', 'O/S'],
    ['8', '8.0', 'US 8'],
    ['00', '00', '="00"'],
    ['0', '0', '0.0'],
  ]));

test('a size of another system is refused with its cause', async () => {
  await assertRefused('Size', ['40', '28', '38.0'], 'That could be a European size or a waist');
  await assertRefused('Size', ['UK 10', 'M/L', '8.5', '8-Oct'], 'Use a letter size');
});

test('what a spreadsheet has destroyed is refused', async () => {
  await assertRefused('Name', ['#N/A', '#REF!', '#NAME?', '#####'], 'That is a spreadsheet’s');
  await assertRefused('Style code', ['1.23457E+11'], 'A spreadsheet has rounded this code');
});

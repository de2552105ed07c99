import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { readCatalog } from '../../services/catalogImport/readCatalog.js';
import { csvOf, scratchFolder } from './fixtures.js';

const folder = scratchFolder();
after(folder.remove);

const read = (contents) => readCatalog(folder.write('catalog.csv', contents));

async function refusalOf(contents) {
  const outcome = await read(contents).catch((error) => error);
  assert.equal(outcome.code, 'import_refused');
  return outcome.message;
}

describe('the same style, as spreadsheets save it', () => {
  const plain = csvOf([{}]);
  const reverseCells = (line) => line.split(',').reverse().join(',');
  const forms = {
    plain,
    'a byte order mark and CRLF': `\uFEFF${plain.replaceAll('\n', '\r\n')}`,
    tabs: csvOf([{}], '\t'),
    'semicolons and decimal commas': csvOf(
      [{ 'Retail price': '1.250,00', 'Member price': '199,99' }],
      ';',
    ),
    'currency formats': csvOf([{ 'Retail price': '"$1,250.00"', 'Member price': '199.99 USD' }]),
    'a space between thousands': csvOf([{ 'Retail price': '1\u202F250' }]),
    'a title and blank rows': `Spring "drop" 1\n\n${plain},,,,\n\n`,
    'headings in another case': plain.replace('Style code', ' STYLE_CODE '),
    'columns in another order': plain.split('\n').map(reverseCells).join('\n'),
    'headings in other words': plain
      .replace('Colors', 'Colour')
      .replace('Retail price', 'Retail price ($)')
      .replace('Member price', 'Member Price USD'),
    'a line that names the separator': `sep=;\n${csvOf([{}], ';')}`,
    'a code fence': `\`\`\`csv\n${plain}\`\`\`\n`,
    'invisible characters': csvOf([{ 'Style code': 'A-1\u200B', Name: 'Wrap\u00A0Dress\0' }]),
    'text kept by a formula': csvOf([{ 'Style code': '="A-1"', Size: '"=""M"""' }]),
    'a list on several lines': csvOf([{ Colors: '"navy\r\ncream"' }]),
    'plurals and periods': csvOf([{ Category: 'Dresses', Status: 'live.', Occasions: 'Work.' }]),
    'loosely typed cells': csvOf([
      { Category: ' Dress ', Colors: '"Navy, Cream"', Size: 'medium', Stock: '3.0' },
    ]),
  };

  for (const [name, contents] of Object.entries(forms)) {
    test(name, async () => {
      const { styles } = await read(contents);
      assert.deepEqual(
        styles.map(({ styleCode, sizes }) => [styleCode, sizes[0].size, sizes[0].stock]),
        [['A-1', 'M', 3]],
      );
      assert.deepEqual(styles[0].fields, {
        brand: 'Maison Éloise',
        name: 'Wrap Dress',
        category: 'dress',
        colors: ['navy', 'cream'],
        occasions: ['work'],
        styleTags: ['classic', 'minimal'],
        retailPrice: 125000,
        purchasePrice: 19999,
        status: 'live',
        photoPaths: [],
      });
    });
  }
});

test('a style’s rows may stand apart and spell a value differently', async () => {
  const retyped = { 'Style code': 'a-1', 'Retail price': '$1250', Size: 'L' };
  const { styles } = await read(csvOf([{}, { 'Style code': 'B-2' }, retyped]));
  const sizeCounts = styles.map(({ styleCode, sizes }) => `${styleCode} ${sizes.length}`);
  assert.deepEqual(sizeCounts, ['A-1 2', 'B-2 1']);
});

test('columns outside the format are named, not read', async () => {
  const { ignoredColumns } = await read(csvOf([{}]).replace('Photos', 'Photos,Notes,Sizes'));
  assert.deepEqual(ignoredColumns, ['Notes', 'Sizes']);
});

test('a style’s later rows may leave its cells empty', async () => {
  const { styles } = await read(`${csvOf([{}])}A-1,,,,,,,,,,L,2,\n`);
  assert.deepEqual([styles[0].fields.colors, styles[0].sizes.length], [['navy', 'cream'], 2]);
});

test('rows of units, totals or headings are skipped and named', async () => {
  const [header, first, second] = csvOf([{}, { Size: 'L' }]).split('\n');
  const lines = [header, ',,,,,,,$,USD,,,pcs,', first, header, second, 'Total,,,,,,,2500,,,,6,'];
  const { styles, skippedRows } = await read(lines.join('\n'));
  assert.deepEqual([styles.length, styles[0].sizes.length, skippedRows], [1, 2, [2, 4, 6]]);

  const brandedTotal = await read(csvOf([{ 'Style code': 'Total', Brand: 'Total' }]));
  assert.deepEqual([brandedTotal.styles.length, brandedTotal.skippedRows], [1, []]);
  assert.match(await refusalOf(`${header}\n${first}\n,,,,,,,,,,,6,`), /Row 3: Style code is empty/);
});

test('prices in another currency are refused', async () => {
  const [header, row] = csvOf([{}]).split('\n');
  assert.match(await refusalOf(`${header}\n,,,,,,,EUR,EUR,,,,\n${row}`), /Row 2: /);
  const inEuros = header.replace('Retail price', 'Retail price (€)');
  assert.match(await refusalOf(`${inEuros}\n${row}`), /no “Retail price” column/);
});

test('a member price above retail is refused with its row, both prices and the likely cause', async () => {
  const priced = (code, retail, member) => ({
    'Style code': code,
    'Retail price': retail,
    'Member price': member,
  });
  const rows = [
    priced('A', '231.99', '465.00'),
    { ...priced('A', '231.99', '465.00'), Size: 'L' },
    priced('B', '465.00', '23199'),
    priced('C', '0', '50'),
    priced('D', '465', '465'),
    priced('E', '', '50'),
  ];
  assert.deepEqual((await refusalOf(csvOf(rows))).split('\n'), [
    'Nothing was imported. The file has 4 errors:',
    '  Row 2: The member price ($465) can’t be above retail ($231.99). The two columns may be swapped.',
    '  Row 4: The member price ($23,199) can’t be above retail ($465). A decimal point may be missing or misplaced.',
    '  Row 5: The member price ($50) can’t be above retail ($0). The retail price may not have been filled in.',
    '  Row 7: Retail price is empty.',
  ]);
});

test('every error is reported with its spreadsheet row and its cause', async () => {
  const rows = [
    { Name: '"Wrap\nDress"' },
    { Size: 'medium' },
    { Size: 'L', Brand: 'Other House' },
    { 'Style code': 'B', Category: 'hat', Stock: '-1' },
    { 'Style code': 'C', Photos: 'gone.jpg' },
    { 'Style code': 'D', Photos: 'https://example.com/a.jpg', Name: '' },
    { 'Style code': 'E', Name: 'Dress, long', Photos: 'e.jpg' },
    { 'Style code': 'F', Name: '"Unclosed' },
  ];
  const lines = (await refusalOf(`\n${csvOf(rows)}`)).split('\n');
  const expected = [
    /^Nothing was imported. The file has 9 errors/,
    /Row 4: A-1 already has size M in row 3/,
    /Row 5: Brand is “Other House”, but A-1 has “Maison Éloise” in row 3/,
    /Row 6: Category is “hat”.*one of: dress/,
    /Row 6: Stock is “-1”/,
    /Row 7: Photo “gone.jpg”: There is no file/,
    /Row 8: Name is empty/,
    /Row 8: Photos .*not a web address/,
    /Row 9: “e.jpg” is past the last column/,
    /Row 10: A quote .* never closed/,
  ];
  expected.forEach((pattern, index) => assert.match(lines[index], pattern));
});

test('a long list of errors is cut short, with its count', async () => {
  const rows = Array.from({ length: 70 }, (_, index) => ({ 'Style code': index, Size: 'huge' }));
  const message = await refusalOf(csvOf(rows));
  assert.equal(message.match(/Row \d+/g).length, 50);
  assert.match(message, /70 errors.*and 20 more/s);
});

test('a file that is not a catalog is refused with the reason', async () => {
  assert.match(await refusalOf(Buffer.from(csvOf([{}]), 'latin1')), /not UTF-8/);
  assert.match(await refusalOf(''), /no header row/);
  assert.match(await refusalOf(csvOf([])), /no rows/);
  assert.match(
    await refusalOf(csvOf([{}]).replace('Stock', 'Size')),
    /more than one “Size”.*no “Stock” column/s,
  );
  await assert.rejects(readCatalog(`${folder.path}/absent.csv`), /no such file/);
});

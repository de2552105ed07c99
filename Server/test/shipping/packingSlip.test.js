import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { getDocumentProxy } from 'unpdf';
import { ADDRESS } from '../../../testing/world.js';
import { packingSlip } from '../../services/shipping/packingSlip.js';

const RIGHT_MARGIN = 612 - 54;
const ITEM = { name: 'Sample Piece', brand: 'Sample House', colors: ['navy'], styleCode: 'A-1' };

/** The slip's lines, each with its words as they stand on the paper from left to right. */
async function printedLines({ address, item, serviceName = 'Clothing Rental' }) {
  const shipment = {
    seq: 1,
    createdAt: new Date(),
    address: { ...ADDRESS, ...address },
    items: [{ size: 'M', item: { ...ITEM, ...item } }],
  };
  const pdf = await getDocumentProxy(
    new Uint8Array(await buffer(packingSlip(shipment, serviceName))),
  );
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const lines = new Map();
  for (const { str, transform, width } of items) {
    const [x, y] = transform.slice(4);
    assert.ok(x + width <= RIGHT_MARGIN + 1, `“${str}” runs off the page`);
    lines.set(y, (lines.get(y) ?? '') + str);
  }
  return [...lines.values()].map((line) => line.trim().split(/ +/));
}

async function printedName(name) {
  const [, , , words] = await printedLines({ address: { name } });
  return words;
}

const LEFT_TO_RIGHT = {
  markup: '<b>Ann</b> &amp; (x) \\ ) Tj',
  emoji: 'Ann 👗 😀 🇧🇷',
  Greek: 'Ελένη Παπαδοπούλου',
  Vietnamese: 'Nguyễn Thị Hồng',
  Russian: 'Анна Ёлкина',
  'Chinese, Japanese and Korean': '王小明 陳美玲 さくら 김민지',
};

for (const [kind, name] of Object.entries(LEFT_TO_RIGHT)) {
  test(`a name with ${kind} is printed as it was typed`, async () => {
    assert.deepEqual(await printedName(name), name.split(' '));
  });
}

test('Hebrew and Arabic run from the right, with numbers and Latin words unreversed', async () => {
  const cases = [
    ['רחוב הרצל 12', ['12', 'הרצל', 'רחוב']],
    ['بثينة بنت خديجة', ['خديجة', 'بنت', 'بثينة']],
    ['شارع النيل ١٢٣', ['١٢٣', 'النيل', 'شارع']],
    ['😀 שרה Ann Lee כהן', ['כהן', 'Ann', 'Lee', 'שרה', '😀']],
    ['Ann שרה כהן Lee', ['Ann', 'כהן', 'שרה', 'Lee']],
    ['שרה ( כהן ) לוי', ['לוי', '(', 'כהן', ')', 'שרה']],
  ];
  for (const [name, words] of cases) assert.deepEqual(await printedName(name), words, name);
});

test('a right-to-left brand leaves the rest of its row in order', async () => {
  const lines = await printedLines({ item: { brand: 'בית אופנה', styleCode: '12' } });
  const row = lines.find((words) => words.includes('navy'));
  assert.deepEqual(row, ['אופנה', 'בית', '·', 'navy', '·', '12']);
});

test('a long line wraps whole, and a right-to-left one starts at the top right', async () => {
  const name = 'W'.repeat(100);
  const line1 = `ראשון ${'שממממממה '.repeat(12)}אחרון`;
  const lines = await printedLines({ address: { name, line1 } });
  assert.equal(
    lines
      .flat()
      .filter((word) => /^W+$/.test(word))
      .join(''),
    name,
  );
  const [upper, lower] = lines.filter((words) => words.includes('שממממממה'));
  assert.deepEqual([upper.at(-1), lower[0], upper.length + lower.length], ['ראשון', 'אחרון', 14]);
});

test('a letter that no font has is shown as its code, and the slip says so', async () => {
  const warns = (lines) => lines.some((words) => words.includes('[U+…]'));
  assert.deepEqual(await printedName('Ann कि \uE000'), ['Ann', '[U+0915][U+093F]', '[U+E000]']);
  assert.equal(warns(await printedLines({ address: { name: 'कि' } })), true);
  assert.equal(warns(await printedLines({ address: { name: '👩🏽‍💻 ❤️ \u200Fשרה' } })), false);
});

test('the service’s name heads the slip, and a long one wraps', async () => {
  const serviceName = 'Łódź and Москва Neighborhood Wardrobe Lending Cooperative';
  const [first, second] = await printedLines({ serviceName });
  assert.equal([...first, ...second].join(' '), serviceName.toUpperCase());
});

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { drawGarment, drawOutfit } from '../demo/garments/drawGarment.js';
import { sampleStyles } from '../demo/sampleStyles.js';

const drawings = sampleStyles.map((style) => style.drawing);

function countDistinct(values) {
  return new Set(values).size;
}

test('the catalog has 96 styles with their own codes and names', () => {
  assert.equal(sampleStyles.length, 96);
  assert.equal(countDistinct(sampleStyles.map((style) => style.styleCode)), 96);
  assert.equal(countDistinct(sampleStyles.map((style) => style.name)), 96);
});

test('codes, brands and names are as released, since remove-samples knows samples by them', () => {
  const identities = sampleStyles.map(({ styleCode, brand, name }) => [styleCode, brand, name]);
  const digest = createHash('sha256').update(JSON.stringify(identities)).digest('hex');
  assert.equal(digest.slice(0, 16), '763ed703bb5419e6');
});

test('members pay 40 to 60 percent of retail, in whole cents', () => {
  for (const { name, retailPrice, purchasePrice } of sampleStyles) {
    assert.ok(Number.isInteger(retailPrice) && Number.isInteger(purchasePrice), name);
    assert.ok(purchasePrice >= retailPrice * 0.4 && purchasePrice <= retailPrice * 0.6, name);
  }
});

test('ten styles are incoming, and only live styles have stock', () => {
  assert.equal(sampleStyles.filter((style) => style.status === 'incoming').length, 10);
  for (const { name, status, sizes } of sampleStyles) {
    const hasStock = sizes.some(({ stock }) => stock > 0);
    assert.equal(hasStock, status === 'live', name);
  }
});

test('neighbors differ in category and main color', () => {
  sampleStyles.slice(1).forEach((style, index) => {
    assert.notEqual(style.category, sampleStyles[index].category, style.name);
    assert.notEqual(style.colors[0], sampleStyles[index].colors[0], style.name);
  });
});

test('every picture is complete and unlike the others', () => {
  const pictures = drawings.flatMap((drawing) => [
    drawGarment(drawing, 'front'),
    drawGarment(drawing, 'detail'),
  ]);
  assert.equal(countDistinct(pictures), drawings.length * 2);
  assert.ok(pictures.every((svg) => !/NaN|undefined|<text/.test(svg)));
});

test('garments and outfits render at 900 by 1200', async () => {
  const pictures = [
    drawGarment(drawings[0], 'front'),
    drawGarment(drawings[0], 'detail'),
    drawOutfit(drawings.slice(1, 4), 7),
  ];
  for (const svg of pictures) {
    const { info } = await sharp(Buffer.from(svg)).jpeg().toBuffer({ resolveWithObject: true });
    assert.deepEqual([info.width, info.height], [900, 1200]);
  }
});

test('a picture that cannot be drawn is refused with the reason', () => {
  assert.throws(() => drawGarment({ silhouette: 'cape', color: 'red' }), /Unknown silhouette/);
  assert.throws(() => drawGarment(drawings[0], 'back'), /Unknown view/);
  assert.throws(() => drawOutfit([], 0), /one to three/);
});

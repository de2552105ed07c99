import assert from 'node:assert/strict';
import { test } from 'node:test';
import { figuresToCheck, readOrAskUnit, startingUnit, unitDoubt } from '../measurementUnits.js';
import { memberChangesSchema } from '../schemas/account.js';
import { SIZE_CHART } from '../sizes.js';

const girths = (bustCm, waistCm, hipCm) => ({ bustCm, waistCm, hipCm });
const fixesFor = (...given) => figuresToCheck(...given).map(({ field, inches }) => [field, inches]);

test('a new profile starts in the unit of her locale, and a stored one in her own', () => {
  const blank = { units: 'cm', heightCm: null };
  for (const locale of ['en-US', 'es-US', 'en-GB', 'fr-CA', 'zh-Hans-US', 'en-US-u-hc-h23', 'en']) {
    assert.equal(startingUnit(blank, locale), 'in', locale);
  }
  for (const locale of ['de-DE', 'fr', 'en-AU', 'en-DE', 'es-419', 'zh-Hans-CN']) {
    assert.equal(startingUnit(blank, locale), 'cm', locale);
  }
  assert.equal(startingUnit({ units: 'cm', heightCm: 168 }, 'en-US'), 'cm');
  assert.equal(startingUnit({ units: 'in', heightCm: 168 }, 'de-DE'), 'in');
});

test('a number that is far likelier in the other unit is asked about', () => {
  for (const [field, typed] of Object.entries(girths('50', '43', '53'))) {
    assert.deepEqual(unitDoubt(field, typed, 'cm').units, ['in', 'cm']);
    assert.match(readOrAskUnit(field, typed, 'cm').problem, /looks like inches/);
    assert.equal(unitDoubt(field, typed, 'in'), null);
  }
  assert.deepEqual(unitDoubt('waistCm', '70', 'in'), { number: 70, units: ['cm', 'in'] });
});

test('an impossible unit is not offered', () => {
  assert.deepEqual(unitDoubt('bustCm', '48', 'cm').units, ['in']);
  assert.deepEqual(unitDoubt('heightCm', '66', 'cm').units, ['in']);
  assert.deepEqual(unitDoubt('hipCm', '96', 'in').units, ['cm']);
  assert.match(readOrAskUnit('waistCm', '−5', 'in').problem, /must be a positive number/);
});

test('no size on the chart is asked about, in either unit', () => {
  for (const { bust, waist, hip } of SIZE_CHART) {
    for (const [field, cm] of Object.entries(girths(bust, waist, hip))) {
      assert.equal(unitDoubt(field, String(cm), 'cm'), null);
      assert.equal(unitDoubt(field, (cm / 2.54).toFixed(1), 'in'), null);
    }
    assert.deepEqual(figuresToCheck(girths(bust, waist, hip)), []);
  }
});

test('a petite or plus-size member saves her real figures by naming the unit', () => {
  assert.deepEqual(readOrAskUnit('waistCm', '49 cm', 'cm'), { cm: 49 });
  assert.deepEqual(readOrAskUnit('hipCm', '74 in', 'in'), { cm: 188 });
  assert.deepEqual(readOrAskUnit('heightCm', '110', 'cm'), { cm: 110 });
});

test('the API asks nothing', () => {
  assert.deepEqual(memberChangesSchema.parse(girths(50, '43', 53)), girths(50, 43, 53));
});

test('stored inches are found, with what she meant', () => {
  const fixedCm = figuresToCheck(girths(50, 43, 53)).map((figure) => figure.fixedCm);
  assert.deepEqual(fixedCm, [127, 109.2, 134.6]);
  assert.deepEqual(figuresToCheck(girths(...fixedCm)), []);

  // 48, 16.5 and 20.5 inches, of which she typed 48, 42 and 52.
  assert.deepEqual(fixesFor(girths(121.9, 41.9, 52.1)), [
    ['waistCm', 42],
    ['hipCm', 52],
  ]);
});

test('a stored waist that could be either goes with the figures beside it', () => {
  assert.equal(figuresToCheck(girths(60, 55, 64)).length, 3);
  assert.equal(figuresToCheck(girths(64, 62, 66)).length, 3);
  assert.deepEqual(figuresToCheck(girths(76, 55, 82)), []);
  assert.deepEqual(figuresToCheck(girths(66, 56, 80)), []);
  assert.deepEqual(figuresToCheck(girths(76, 51, 80)), []);
  assert.deepEqual(figuresToCheck(girths(null, null, null)), []);
});

test('her word holds for the figure that she confirmed, and no other', () => {
  assert.deepEqual(fixesFor(girths(76, 49, 82), { waistCm: 49 }), []);
  assert.deepEqual(fixesFor(girths(76, 43, 82), { waistCm: 49 }), [['waistCm', 43]]);
});

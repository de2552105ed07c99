import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatAsTyped,
  formatMeasurement,
  MEASUREMENTS,
  readMeasurement,
} from '../measurements.js';

const height = (typed, unit = 'cm') => readMeasurement('heightCm', typed, unit);

test('feet and inches are read however they are typed, on either switch', () => {
  const written = [
    `5'6"`,
    '5 ft 6',
    '5’6”',
    `5' 6''`,
    `5'6`,
    '5FT 6IN',
    `5'-6"`,
    '5 feet, 6 inches',
    '5 6',
    '5-6',
    '5 - 6',
    '5, 6',
    '5ft6',
    `5 6"`,
    `5"6'`,
    '5`6',
  ];
  for (const typed of written) {
    for (const unit of ['cm', 'in']) assert.deepEqual(height(typed, unit), { cm: 167.6 }, typed);
  }
  assert.deepEqual(height(`6'`), { cm: 182.9 });
  assert.deepEqual(height('5 11'), { cm: 180.3 });
});

test('a metric height is read however it is typed, on either switch', () => {
  const written = [
    '1.68',
    '1,68',
    '1m68',
    '1 m 68',
    '1M68',
    '1m 68cm',
    '1 68',
    '1.68 metres',
    '168',
  ];
  for (const typed of written) {
    for (const unit of ['cm', 'in']) assert.deepEqual(height(typed, unit), { cm: 168 }, typed);
  }
  assert.deepEqual(height('1.7'), { cm: 170 });
});

test('fractions of an inch are read', () => {
  for (const typed of ['28 3/4', '28-3/4', '28¾', '28 ¾', '28 3/4"', '28¾ in', '28 3⁄4']) {
    assert.deepEqual(readMeasurement('waistCm', typed, 'in'), { cm: 73 }, typed);
  }
  for (const typed of [`5'6½"`, `5' 6 1/2"`, '5 6 1/2', '5-6½', '5ft6.5', '66 1/2 in']) {
    assert.deepEqual(height(typed), { cm: 168.9 }, typed);
  }
  assert.deepEqual(height(`5'½"`), { cm: 153.7 });
});

test('what has two readings is not guessed', () => {
  for (const typed of ['28-30', '28/30', '283/4', '28 5/4', '5 6', '28 1/0']) {
    assert.match(readMeasurement('waistCm', typed, 'in').problem, /should look like/, typed);
  }
  for (const unit of ['cm', 'in']) {
    for (const typed of ['5.6', '5,6', '5.6 ft', `5.6'`, `5.6"`]) {
      assert.equal(height(typed, unit).problem, `Type feet and inches apart: 5'6" for 5 ft 6 in.`);
    }
    assert.match(height('5.10', unit).problem, /5'10" for 5 ft 10 in/);
    assert.match(height('6', unit).problem, /6'0" for 6 ft 0 in/);
    for (const typed of ['34B', '34 dd', '75C', '36B/C']) {
      assert.match(
        readMeasurement('bustCm', typed, unit).problem,
        /is a bra size\. Measure around/,
      );
    }
  }
});

test('a number that a program sends is in centimeters, whatever it looks like', () => {
  for (const sent of [1.68, 66]) assert.match(height(sent).problem, /between 90 and 250 cm/);
  assert.deepEqual(readMeasurement('waistCm', 43, 'cm'), { cm: 43 });
});

test('a plain number follows the switch, and a written unit wins over it', () => {
  for (const typed of ['168', 168, ' 168 ', '168.', '168,']) {
    assert.deepEqual(height(typed), { cm: 168 });
  }
  assert.deepEqual(height('167,5'), { cm: 167.5 });
  assert.deepEqual(height('66', 'in'), { cm: 167.6 });
  assert.deepEqual(height('168 cm', 'in'), { cm: 168 });
  assert.deepEqual(height('1,68 m', 'in'), { cm: 168 });
  assert.deepEqual(readMeasurement('waistCm', '29 1/2"', 'cm'), { cm: 74.9 });
});

test('zero, negative, absurd and unreadable values each say what is wrong', () => {
  for (const typed of ['0', '-5', '−5', -5]) {
    assert.match(readMeasurement('waistCm', typed, 'cm').problem, /^Waist must be a positive/);
  }
  for (const typed of ['1680', '16']) assert.match(height(typed).problem, /between/);
  for (const typed of ['', 'tall', `5'13"`, '1e2', '16 8', Infinity, NaN]) {
    assert.match(height(typed).problem, /should look like/);
  }
});

test('the limits that an error names are themselves accepted', () => {
  for (const field of Object.keys(MEASUREMENTS)) {
    for (const unit of ['cm', 'in']) {
      const limits = readMeasurement(field, '9999', unit).problem.match(/\d+/g);
      const problems = limits.map((limit) => readMeasurement(field, limit, unit).problem);
      assert.deepEqual(problems, [undefined, undefined]);
    }
  }
});

test('what she typed is shown back as she typed it', () => {
  const cases = [
    ['heightCm', `5'6"`, 'in'],
    ['heightCm', `6'0"`, 'in'],
    ['heightCm', '167.5', 'cm'],
    ['hipCm', '38.5', 'in'],
    ['waistCm', '28.75', 'in'],
    ['heightCm', `5'6.25"`, 'in'],
  ];
  for (const [field, typed, unit] of cases) {
    assert.equal(formatAsTyped(field, readMeasurement(field, typed, unit).cm, unit), typed);
  }
  assert.equal(formatMeasurement('heightCm', 182.8, 'in'), `6'0"`);
});

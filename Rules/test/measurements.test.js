import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMeasurement, MEASUREMENTS, readMeasurement } from '../measurements.js';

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
  ];
  for (const typed of written) {
    for (const unit of ['cm', 'in']) assert.deepEqual(height(typed, unit), { cm: 167.6 }, typed);
  }
  assert.deepEqual(height(`6'`), { cm: 182.9 });
  assert.deepEqual(height(`5'6½"`), { cm: 168.9 });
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
  for (const typed of ['1680', '16', '5,6']) assert.match(height(typed).problem, /between/);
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
  ];
  for (const [field, typed, unit] of cases) {
    assert.equal(formatMeasurement(field, readMeasurement(field, typed, unit).cm, unit), typed);
  }
});

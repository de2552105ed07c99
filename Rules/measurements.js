import { CM_PER_UNIT, decimalFeetOf, parseHeight, parseLength } from './lengths.js';

/** `min` and `max` are in cm. */
export const MEASUREMENTS = {
  heightCm: { label: 'Height', min: 90, max: 250 },
  bustCm: { label: 'Bust', min: 50, max: 200 },
  waistCm: { label: 'Waist', min: 40, max: 200 },
  hipCm: { label: 'Hip', min: 50, max: 220 },
};

const BRA_SIZE = /^\d{2,3} ?[a-k]{1,3}(\/[a-k]{1,3})?$/i;

function roundToTenth(number) {
  return Math.round(number * 10) / 10;
}

/** A length as it is stored: in cm, to a tenth. */
export function toCentimeters(number, unit) {
  return roundToTenth(number * CM_PER_UNIT[unit]);
}

function formatInches(field, inches) {
  if (field !== 'heightCm') return String(inches);
  return `${Math.floor(inches / 12)}'${Number((inches % 12).toFixed(2))}"`;
}

/** A length in `unit`: "168", "66.1" or, for a height, 5'6". */
export function formatMeasurement(field, cm, unit) {
  if (unit === 'cm') return String(roundToTenth(cm));
  return formatInches(field, roundToTenth(cm / CM_PER_UNIT.in));
}

/** The same for a member's own figure, where 28¾ must come back as 28.75 and not as 28.7. */
export function formatAsTyped(field, cm, unit) {
  const quarters = Math.round((cm / CM_PER_UNIT.in) * 4) / 4;
  const isInQuarters = unit === 'in' && toCentimeters(quarters, 'in') === cm;
  return isInQuarters ? formatInches(field, quarters) : formatMeasurement(field, cm, unit);
}

/** @returns `{ number, unit }`, whose unit is null if the text leaves it open; or null */
export function parseMeasurement(field, typed) {
  if (typeof typed === 'string') return (field === 'heightCm' ? parseHeight : parseLength)(typed);
  return Number.isFinite(typed) ? { number: typed, unit: null } : null;
}

/** What to type instead, for the slips that are common in this field. */
function hintFor(field, text) {
  if (field === 'bustCm' && BRA_SIZE.test(text)) {
    return `${text} is a bra size. Measure around the fullest part of your bust, or leave this empty.`;
  }
  const decimal = field === 'heightCm' && decimalFeetOf(text);
  if (!decimal) return null;
  const { feet, rest = '0' } = decimal;
  const inches = Number(rest) < 12 ? Number(rest) : 6;
  return `Type feet and inches apart: ${feet}'${inches}" for ${feet} ft ${inches} in.`;
}

function problemWith(field, length, unit) {
  const { label, min, max } = MEASUREMENTS[field];
  if (!length) {
    const example = field === 'heightCm' ? `168 cm or 5'6"` : '75 cm or 29.5 in';
    return `${label} should look like ${example}.`;
  }
  const cm = toCentimeters(length.number, length.unit ?? unit);
  if (cm <= 0) return `${label} must be a positive number.`;
  if (cm >= min && cm <= max) return null;
  // Rounded inward, so that both of the numbers named are accepted.
  const range = `${Math.ceil(min / CM_PER_UNIT[unit])} and ${Math.floor(max / CM_PER_UNIT[unit])}`;
  return `${label} must be between ${range} ${unit}.`;
}

/**
 * Reads a measurement as typed. A written unit wins over the `unit` switch.
 * @returns {{ cm: number } | { problem: string }}
 */
export function readMeasurement(field, typed, unit) {
  const length = parseMeasurement(field, typed);
  const problem = problemWith(field, length, unit);
  if (problem) return { problem: hintFor(field, String(typed).trim()) ?? problem };
  return { cm: toCentimeters(length.number, length.unit ?? unit) };
}

// Which unit a member means, and when to ask her.
import { MEASUREMENTS, parseMeasurement, readMeasurement, toCentimeters } from './measurements.js';

export const UNIT_NAMES = { cm: 'centimeters', in: 'inches' };

// Where people give their height and girth in inches. Plain "en" stands for the United States.
const INCH_LOCALES = /^en$|^[a-z]{2,3}(-[A-Z][a-z]{3})?-(US|PR|CA|GB|IN)\b/;

// Nearly every adult's number is in these ranges. They only raise a question, and refuse nothing.
const USUAL = {
  heightCm: { cm: [120, 215], in: [47, 85] },
  bustCm: { cm: [68, 200], in: [26, 67] },
  waistCm: { cm: [52, 200], in: [20, 59] },
  hipCm: { cm: [72, 220], in: [28, 71] },
};

const GIRTHS = ['bustCm', 'waistCm', 'hipCm'];

// A girth above this is plainly in centimeters.
const MOST_INCHES = USUAL.hipCm.in[1];

// How many times one girth may be another that is plainly in centimeters.
const MOST_GIRTHS_DIFFER = 1.6;

const otherUnit = (unit) => (unit === 'cm' ? 'in' : 'cm');

function isUsual(field, number, unit) {
  const [least, most] = USUAL[field][unit];
  return number >= least && number <= most;
}

function isLikelierInOtherUnit(field, number, unit) {
  return !isUsual(field, number, unit) && isUsual(field, number, otherUnit(unit));
}

/** A new member's `units` is only the database's default, until she has saved a measurement. */
export function startingUnit(member, locale) {
  const hasFigures = Object.keys(MEASUREMENTS).some((field) => member[field]);
  return !hasFigures && INCH_LOCALES.test(locale) ? 'in' : member.units;
}

/**
 * For a bare number that is far likelier in the other unit: the `number`, and the `units` that it
 * could be in, the likelier first. Otherwise null. Writing the unit after it settles the doubt.
 */
export function unitDoubt(field, typed, unit) {
  const length = parseMeasurement(field, typed);
  if (!length || length.unit || !isLikelierInOtherUnit(field, length.number, unit)) return null;
  const units = [otherUnit(unit), unit].filter((each) => readMeasurement(field, typed, each).cm);
  return { number: length.number, units };
}

/** As `readMeasurement`, with a doubtful unit as one more problem. */
export function readOrAskUnit(field, typed, unit) {
  const doubt = unitDoubt(field, typed, unit);
  if (!doubt) return readMeasurement(field, typed, unit);
  const [likelier, alsoPossible] = doubt.units;
  const problem = alsoPossible
    ? `${doubt.number} looks like ${UNIT_NAMES[likelier]}. Which did you mean?`
    : `${doubt.number} can’t be ${UNIT_NAMES[unit]}. Did you mean ${UNIT_NAMES[likelier]}?`;
  return { problem };
}

/**
 * The stored figures that look like inches saved as centimeters, less those `confirmed` as right.
 * @returns for each, its `field`, the stored `cm`, and the `inches` and `fixedCm` that the member
 * meant
 */
export function figuresToCheck(profile, confirmed = {}) {
  const open = GIRTHS.filter((field) => profile[field] && profile[field] !== confirmed[field]);
  const inCentimeters = GIRTHS.map((field) => profile[field]).filter((cm) => cm > MOST_INCHES);
  // A petite member's bust of 66 can't be inches beside a hip of 80 cm.
  const largestLikely = MOST_GIRTHS_DIFFER * Math.min(...inCentimeters);
  const doubted = open
    .filter((field) => isLikelierInOtherUnit(field, profile[field], 'cm'))
    .filter((field) => toCentimeters(profile[field], 'in') <= largestLikely);
  if (doubted.length === 0) return [];

  // A waist of 55 or 62 could be in cm, but not beside a hip of 66 inches.
  const isInches = (field) =>
    isUsual(field, profile[field], 'in') ||
    doubted.some((other) => profile[other] >= profile[field]);
  return open.filter(isInches).map((field) => {
    // A typed 42 that was shown as 16.5 in and saved so is stored as 41.9.
    const inches = Math.round(profile[field] * 2) / 2;
    return { field, cm: profile[field], inches, fixedCm: toCentimeters(inches, 'in') };
  });
}

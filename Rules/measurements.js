const CM_PER_INCH = 2.54;

export const MEASUREMENTS = {
  heightCm: { label: 'Height', min: 90, max: 250 },
  bustCm: { label: 'Bust', min: 50, max: 200 },
  waistCm: { label: 'Waist', min: 40, max: 200 },
  hipCm: { label: 'Hip', min: 50, max: 220 },
};

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const INCH_MARK = `(?:"|''|in\\.?|inch|inches)`;
const FEET_AND_INCHES = new RegExp(
  `^(\\d) ?(?:'|ft\\.?|foot|feet)[ ,-]*(?:(${NUMBER}) ?${INCH_MARK}?)?$`,
);
const NUMBER_AND_UNIT = new RegExp(`^(-?${NUMBER}) ?(cm|m|${INCH_MARK})?$`);

// Phone keyboards type curly quotes, and many regions write a decimal comma.
function tidy(typed) {
  return String(typed)
    .toLowerCase()
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/(\d)[.,]\s*$/, '$1')
    .replace(/ ?½| 1\/2/, '.5')
    .replace(/\s+/g, ' ')
    .trim();
}

function toCentimeters(typed, unit) {
  const text = tidy(typed);
  const imperial = FEET_AND_INCHES.exec(text);
  if (imperial) {
    const inches = Number(imperial[2] ?? 0);
    return inches < 12 ? (Number(imperial[1]) * 12 + inches) * CM_PER_INCH : null;
  }
  const plain = NUMBER_AND_UNIT.exec(text);
  if (!plain) return null;
  const [, number, writtenUnit = unit] = plain;
  const factor = { cm: 1, m: 100 }[writtenUnit] ?? CM_PER_INCH;
  return Number(number) * factor;
}

function roundToTenth(number) {
  return Math.round(number * 10) / 10;
}

/** A length as she would type it in `unit`: "168", "66.1" or, for a height, 5'6". */
export function formatMeasurement(field, cm, unit) {
  if (unit === 'cm') return String(roundToTenth(cm));
  const inches = roundToTenth(cm / CM_PER_INCH);
  if (field !== 'heightCm') return String(inches);
  return `${Math.floor(inches / 12)}'${roundToTenth(inches % 12)}"`;
}

/**
 * Reads a measurement as typed. A written unit wins over the `unit` switch.
 * @returns {{ cm: number } | { problem: string }}
 */
export function readMeasurement(field, typed, unit) {
  const { label, min, max } = MEASUREMENTS[field];
  const cm = toCentimeters(typed, unit);
  if (cm === null) {
    const example = field === 'heightCm' ? `168 cm or 5'6"` : '75 cm or 29.5 in';
    return { problem: `${label} should look like ${example}.` };
  }
  if (cm <= 0) return { problem: `${label} must be a positive number.` };
  if (cm < min || cm > max) {
    // Rounded inward, so that both of the numbers named are accepted.
    const cmPerUnit = unit === 'cm' ? 1 : CM_PER_INCH;
    const range = `${Math.ceil(min / cmPerUnit)} and ${Math.floor(max / cmPerUnit)}`;
    return { problem: `${label} must be between ${range} ${unit}.` };
  }
  return { cm: roundToTenth(cm) };
}

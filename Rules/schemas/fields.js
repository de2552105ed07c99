import { z } from 'zod';
import { normalizeSize } from '../sizes.js';
import { characterCount, fold } from '../text.js';

const MAX_CENTS = 100_000_00;

// PostgreSQL cannot store a NUL or half of a surrogate pair.
function isStorable(value) {
  return Array.from(value).every((character) => {
    const code = character.codePointAt(0);
    return code !== 0 && (code < 0xd800 || code > 0xdfff);
  });
}

export function text(label, limit) {
  return z
    .string(`${label} is needed.`)
    .trim()
    .normalize()
    .refine(
      (value) => characterCount(value) <= limit,
      `${label} can be at most ${limit} characters.`,
    )
    .refine(isStorable, `${label} has a character that we can’t save.`)
    .meta({ maxLength: limit });
}

export function requiredText(label, limit) {
  return text(label, limit).min(1, `${label} is needed.`);
}

/** A required single line, such as a name. Pasted line breaks become spaces. */
export function singleLine(label, limit) {
  return requiredText(label, limit).overwrite((value) => value.replace(/\s+/g, ' '));
}

/** One of a fixed list of words, whatever its case. */
export function oneOf(label, words) {
  const message = `${label} must be one of: ${words.join(', ')}.`;
  return z.string(message).overwrite(fold).pipe(z.enum(words, message));
}

export function distinctList(label, element, limit) {
  return z
    .array(element, `${label} must be a list.`)
    .max(limit, `${label} can hold at most ${limit}.`)
    .overwrite((values) => [...new Set(values)]);
}

export function wholeNumber(label, min, max) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export function cents(label) {
  const message = `${label} must be an amount from $0 to $100,000, in whole cents.`;
  return z.int(message).min(0, message).max(MAX_CENTS, message);
}

export function flag(label) {
  return z.boolean(`${label} must be true or false.`);
}

export const id = z.guid('That is not a valid id.').toLowerCase();

export const size = z
  .union([z.string().min(1, 'Choose a size.'), z.number()], 'Choose a size.')
  .transform(normalizeSize)
  .pipe(z.string('Use a letter size from XXS to 3X, a US size from 00 to 24, or One size.'));

export const photoUrl = text('A photo’s address', 200).toLowerCase();

export function photoUrls(limit) {
  return distinctList('Photos', photoUrl, limit);
}

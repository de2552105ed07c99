// Undoes what spreadsheets and exports do to a value, where only one reading is possible.
import { fold } from '@clothing-rental/rules/text';
import pluralize from 'pluralize';

const INVISIBLE = /[\0\u200B\uFEFF]/g;
const TEXT_FORMULA = /^="(.*)"$/s;
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;
const EXPONENT_FORM = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
// Three decimals are left out: "1.250" could be a thousand and more.
const LONG_FRACTION = /^\d+\.\d{4,}$/;
const FLOAT_NOISE = 1e-6;

export const SPREADSHEET_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!|NAME\?|#{2,})$/;

/** A cell without invisible characters, or the ="00" that exports use to keep leading zeros. */
export function cleanCell(cell) {
  return cell.replace(INVISIBLE, '').trim().replace(TEXT_FORMULA, '$1').trim();
}

/** "4.65E+02", "465.0000" and "４６５" as "465". Anything finer than a hundredth stays as typed. */
export function plainNumber(cell) {
  const typed = cell.replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
  if (!EXPONENT_FORM.test(typed) && !LONG_FRACTION.test(typed)) return typed;
  const exact = Number(typed.replace(',', '.'));
  const rounded = Number(exact.toFixed(2));
  return Math.abs(exact - rounded) < FLOAT_NOISE ? String(rounded) : typed;
}

/** "3.0" and "3,00" as "3". */
export function plainWholeNumber(cell) {
  return plainNumber(cell).replace(/^(\d+)[.,]00?$/, '$1');
}

/** Returns a reader that finds one of `words` in either number ("Dresses"), or with a period. */
export function keywordAmong(words) {
  const spellings = (word) => [word, pluralize.singular(word), pluralize.plural(word)];
  const wordOf = new Map(words.flatMap((word) => spellings(word).map((typed) => [typed, word])));
  return (cell) => wordOf.get(fold(cell).replace(/\.$/, '')) ?? cell;
}

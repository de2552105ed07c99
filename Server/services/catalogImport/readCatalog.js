import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { priceProblem } from '@clothing-rental/rules/catalog';
import { fold } from '@clothing-rental/rules/text';
import { SPREADSHEET_ERROR } from './cells.js';
import { COLUMNS, STYLE_FIELDS } from './columns.js';
import { findPhotos } from './photos.js';
import { nothingImported, Problems, quoted } from './problems.js';
import { readTable } from './table.js';

/** The cell's value, or undefined once its problem is recorded. */
function readCell({ row, cells }, field, problems) {
  const { heading, schema } = COLUMNS[field];
  const cell = cells[field];
  const { data, error } = schema.safeParse(cell);
  const cause = SPREADSHEET_ERROR.test(cell)
    ? 'That is a spreadsheet’s error, not a value.'
    : error?.issues[0].message;
  if (!cause) return data;
  problems.add(row, cell ? `${heading} is ${quoted(cell)}. ${cause}` : `${heading} is empty.`);
  return undefined;
}

function likelyPriceSlip({ retailPrice, purchasePrice }) {
  if (retailPrice === 0) return 'The retail price may not have been filled in.';
  if (purchasePrice >= retailPrice * 10) return 'A decimal point may be missing or misplaced.';
  return 'The two columns may be swapped.';
}

function checkPrices(row, fields, problems) {
  if (fields.retailPrice === undefined || fields.purchasePrice === undefined) return;
  const problem = priceProblem(fields);
  if (problem) problems.add(row, `${problem} ${likelyPriceSlip(fields)}`);
}

function startStyle(styleCode, entry, problems) {
  const values = STYLE_FIELDS.map((field) => [field, readCell(entry, field, problems)]);
  const fields = Object.fromEntries(values);
  checkPrices(entry.row, fields, problems);
  return { ...entry, styleCode, fields, sizes: [] };
}

/** A later row of a style may leave a cell empty, but may not give it another value. */
function checkAgreement(style, entry, problems) {
  const retyped = STYLE_FIELDS.filter(
    (field) => entry.cells[field] && entry.cells[field] !== style.cells[field],
  );
  for (const field of retyped) {
    const values = [style.fields[field], readCell(entry, field, problems)];
    if (values.includes(undefined) || isDeepStrictEqual(...values)) continue;
    const here = `${COLUMNS[field].heading} is ${quoted(entry.cells[field])}`;
    const there = `${quoted(style.cells[field])} in row ${style.row}`;
    problems.add(entry.row, `${here}, but ${style.styleCode} has ${there}.`);
  }
}

function addSize(style, entry, problems) {
  const size = readCell(entry, 'size', problems);
  const stock = readCell(entry, 'stock', problems);
  const earlier = size && style.sizes.find((other) => other.size === size);
  if (earlier) {
    const hint = size === '0' ? ' A spreadsheet may have turned 00 into 0.' : '';
    const cause = `${style.styleCode} already has size ${size} in row ${earlier.row}.`;
    problems.add(entry.row, cause + hint);
  } else if (size) {
    style.sizes.push({ row: entry.row, size, stock });
  }
}

/**
 * Reads a catalog file without touching the database, or refuses with every error in it.
 * @returns `styles` in file order, the `photos` that they name, `ignoredColumns` and `skippedRows`
 */
export async function readCatalog(file) {
  const problems = new Problems();
  const stylesByCode = new Map();

  const leftOut = await readTable(file, problems, (row, cells) => {
    const entry = { row, cells };
    const styleCode = readCell(entry, 'styleCode', problems);
    if (!styleCode) return;
    const known = stylesByCode.get(fold(styleCode));
    if (known) checkAgreement(known, entry, problems);
    const style = known ?? startStyle(styleCode, entry, problems);
    stylesByCode.set(fold(styleCode), style);
    addSize(style, entry, problems);
  });

  const styles = [...stylesByCode.values()];
  const photos = await findPhotos(styles, path.dirname(file), problems);
  problems.refuseIfAny();
  if (styles.length === 0) throw nothingImported('The file has no rows under its header.');
  return { styles, photos, ...leftOut };
}

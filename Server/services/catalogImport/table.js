import { readFile } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import { cleanCell } from './cells.js';
import { COLUMNS } from './columns.js';
import { checkHeader, fieldsOf } from './header.js';
import { nothingImported, quoted } from './problems.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 20;
const FIELDS = Object.keys(COLUMNS);

const TOTAL_LABEL = /^(grand |sub-?)?totals?:?$/i;
const UNIT = /^[([]?(\$|US ?\$|USD|dollars|pcs|pieces|units|count|-)[)\]]?$/i;
const CODE_FENCE = /^```\w*$/;

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

async function readText(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw nothingImported('The file is not UTF-8 text. Save it as “CSV UTF-8” and try again.');
    }
    const cause = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw nothingImported(`Could not read ${file}: ${cause}.`);
  }
}

/** The opening row that names the most columns. It may follow a title, and shows the delimiter. */
function findHeader(csv) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    return parse(csv, { ...CSV_OPTIONS, ...options }).map((record, index) => {
      const cells = record.map(cleanCell);
      const fields = fieldsOf(cells);
      return { delimiter, row: index + 1, cells, fields, known: fields.filter(Boolean).length };
    });
  });
  const [best] = candidates.toSorted((first, second) => second.known - first.known);
  if (best?.known) return best;
  const headings = FIELDS.map((field) => COLUMNS[field].heading).join(', ');
  throw nothingImported(`The file has no header row with the columns ${headings}.`);
}

/** Whether a filled row is about the table, not a garment: totals, units or the header again. */
function isAboutTable(cells, byField, header, row) {
  if (header.cells.every((heading, place) => heading === (cells[place] ?? ''))) return true;
  const { styleCode, brand, name, category, size } = byField;
  const isLabel = (cell) => TOTAL_LABEL.test(cell) || CODE_FENCE.test(cell);
  const namesGarment = [styleCode, brand, name, category, size].some(
    (cell) => cell && !isLabel(cell),
  );
  if (namesGarment) return false;
  const isUnits = row === header.row + 1 && cells.every((cell) => !cell || UNIT.test(cell));
  return isUnits || cells.some(isLabel);
}

/**
 * Calls `onRow(row, cells)` for each filled row under the header, with its cells by field.
 * Returns the `ignoredColumns`, which are not part of the format, and the `skippedRows`.
 */
export async function readTable(file, problems, onRow) {
  const csv = Buffer.from(await readText(file));
  const header = findHeader(csv);
  checkHeader(header, problems);
  const places = FIELDS.map((field) => [field, header.fields.indexOf(field)]);
  const skippedRows = [];
  let row = 0;

  function takeRecord(record) {
    row += 1;
    const cells = record.map(cleanCell);
    if (row <= header.row || !cells.some(Boolean)) return;
    const overflow = cells.slice(header.cells.length).find(Boolean);
    if (overflow) {
      const fix = `Put quotes around a value that holds a ${JSON.stringify(header.delimiter)}.`;
      problems.add(row, `${quoted(overflow)} is past the last column. ${fix}`);
      return;
    }
    const byField = Object.fromEntries(places.map(([field, place]) => [field, cells[place] ?? '']));
    if (isAboutTable(cells, byField, header, row)) skippedRows.push(row);
    else onRow(row, byField);
  }

  try {
    parse(csv, { ...CSV_OPTIONS, delimiter: header.delimiter, on_record: takeRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    problems.add(row + 1, 'A quote (") opens here and is never closed.');
  }
  const ignoredColumns = header.cells.filter((heading, place) => heading && !header.fields[place]);
  return { ignoredColumns, skippedRows };
}

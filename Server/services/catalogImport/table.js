import { readFile } from 'node:fs/promises';
import { fold } from '@clothing-rental/rules/text';
import { CsvError, parse } from 'csv-parse/sync';
import { COLUMNS } from './columns.js';
import { nothingImported, quoted } from './problems.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 20;
const FIELDS = Object.keys(COLUMNS);

const headingKey = (heading) => fold(heading).replace(/[\s_-]/g, '');
const FIELD_OF_HEADING = new Map(
  FIELDS.map((field) => [headingKey(COLUMNS[field].heading), field]),
);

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
    return parse(csv, { ...CSV_OPTIONS, ...options }).map((cells, index) => {
      const fields = cells.map((cell) => FIELD_OF_HEADING.get(headingKey(cell)));
      return { delimiter, row: index + 1, cells, fields, known: fields.filter(Boolean).length };
    });
  });
  const [best] = candidates.toSorted((first, second) => second.known - first.known);
  if (best?.known) return best;
  const headings = FIELDS.map((field) => COLUMNS[field].heading).join(', ');
  throw nothingImported(`The file has no header row with the columns ${headings}.`);
}

function checkHeader({ row, fields }, problems) {
  for (const [field, { heading }] of Object.entries(COLUMNS)) {
    const count = fields.filter((other) => other === field).length;
    if (count === 0) problems.add(row, `The header has no “${heading}” column.`);
    if (count > 1) problems.add(row, `The header has more than one “${heading}” column.`);
  }
  problems.refuseIfAny();
}

/**
 * Calls `onRow(row, cells)` for each filled row under the header, with its cells by field.
 * Returns the headings that are not part of the format.
 */
export async function readTable(file, problems, onRow) {
  const csv = Buffer.from(await readText(file));
  const header = findHeader(csv);
  checkHeader(header, problems);
  const places = FIELDS.map((field) => [field, header.fields.indexOf(field)]);
  let row = 0;

  function takeRecord(record) {
    row += 1;
    const cells = record.map((cell) => cell.trim());
    if (row <= header.row || !cells.some(Boolean)) return;
    const overflow = cells.slice(header.cells.length).find(Boolean);
    if (overflow) {
      const fix = `Put quotes around a value that holds a ${JSON.stringify(header.delimiter)}.`;
      problems.add(row, `${quoted(overflow)} is past the last column. ${fix}`);
      return;
    }
    onRow(row, Object.fromEntries(places.map(([field, place]) => [field, cells[place] ?? ''])));
  }

  try {
    parse(csv, { ...CSV_OPTIONS, delimiter: header.delimiter, on_record: takeRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    problems.add(row + 1, 'A quote (") opens here and is never closed.');
  }
  return header.cells.filter((heading, place) => heading && !header.fields[place]);
}

import { Refusal } from '@clothing-rental/rules/refusal';
import { counted } from '@clothing-rental/rules/text';

const SHOWN_LIMIT = 50;
const QUOTED_LENGTH = 80;

export function nothingImported(cause) {
  return new Refusal('import_refused', `Nothing was imported. ${cause}`, { status: 422 });
}

/** A cell's text, short and on one line, for a message. */
export function quoted(cell) {
  const text = cell.replace(/[\s\p{Cc}]+/gu, ' ');
  return `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
}

/** Gathers a file's errors, so that one run reports them all. */
export class Problems {
  #found = [];

  /** @param row counted from 1, as a spreadsheet shows it */
  add(row, cause) {
    this.#found.push({ row, cause });
  }

  refuseIfAny() {
    if (this.#found.length === 0) return;
    const lines = this.#found
      .toSorted((first, second) => first.row - second.row)
      .slice(0, SHOWN_LIMIT)
      .map(({ row, cause }) => `  Row ${row}: ${cause}`);
    const notShown = this.#found.length - lines.length;
    if (notShown > 0) lines.push(`  …and ${notShown.toLocaleString('en-US')} more.`);
    const heading = `The file has ${counted(this.#found.length, 'error')}:`;
    throw nothingImported([heading, ...lines].join('\n'));
  }
}

import { REGULAR } from './fonts.js';
import { Paragraph } from './paragraph.js';

const LINE_HEIGHT = 1.28;

/** Prints what people typed. PDFKit alone uses one font at a time, and one direction. */
export class Typesetter {
  #pdf;
  hasMissingLetters = false;

  constructor(pdf) {
    this.#pdf = pdf;
  }

  #widthOf({ text, font }) {
    return this.#pdf.font(font).widthOfString(text);
  }

  #printLine(runs, left, size) {
    const pdf = this.#pdf;
    if (pdf.y + size * LINE_HEIGHT > pdf.page.maxY()) pdf.addPage();
    const top = pdf.y;
    let x = left;
    for (const run of runs) {
      pdf
        .font(run.font)
        .text(run.text, x, top + size, { lineBreak: false, baseline: 'alphabetic' });
      x += this.#widthOf(run);
    }
    pdf.x = left;
    pdf.y = top + size * LINE_HEIGHT;
  }

  /** Prints a paragraph at the current height, wrapping at the right margin. */
  print(text, { font = REGULAR, size = 12, left = this.#pdf.page.margins.left } = {}) {
    const { page } = this.#pdf.fontSize(size);
    const room = page.width - page.margins.right - left;
    const fits = (runs) => runs.reduce((width, run) => width + this.#widthOf(run), 0) <= room;
    const paragraph = new Paragraph(text, font);
    for (const runs of paragraph.lines(fits)) this.#printLine(runs, left, size);
    this.hasMissingLetters ||= paragraph.letters.some((letter) => letter.isMissing);
    this.#pdf.font(font);
  }
}

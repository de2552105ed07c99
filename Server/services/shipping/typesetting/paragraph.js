import bidiFactory from 'bidi-js';
import { fontFor, visiblePart } from './fonts.js';

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

// PDFKit reverses any string in these scripts, and no other. U+0640 stretches an Arabic word.
const REVERSED_BY_PDFKIT = /^[\p{Script=Arabic}\p{Script=Hebrew}\u0640]/u;
const NEUTRAL_CHARACTER = '\uFFFC';

/** bidi-js counts UTF-16 units, so each letter is given to it as one. */
function unitFor(letter) {
  const [first] = letter;
  if (first.length === 1) return first;
  return /\p{Emoji}/u.test(first) ? NEUTRAL_CHARACTER : 'A';
}

function codesOf(letter) {
  const codes = Array.from(visiblePart(letter), (character) => character.codePointAt(0));
  return codes.map((code) => `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`).join('');
}

function describeLetter(letter, level, preferredFont) {
  const isRightToLeft = level % 2 === 1;
  const shown = (isRightToLeft && bidi.getMirroredCharacter(letter)) || letter;
  const font = fontFor(shown, preferredFont);
  const text = font ? shown : codesOf(letter);
  return {
    text: visiblePart(text) && text,
    font: font ?? preferredFont,
    level,
    isRightToLeft,
    isMissing: !font,
    // The rest, such as a bracket between Hebrew words or an Arabic digit, are placed one by one.
    canJoin: REVERSED_BY_PDFKIT.test(text) === isRightToLeft,
  };
}

function belongTogether(one, other) {
  return one.canJoin && other.canJoin && one.font === other.font && one.level === other.level;
}

/** One paragraph in any scripts. A letter that no font has is shown as its code: `[U+0915]`. */
export class Paragraph {
  #units;
  #embedding;

  constructor(text, preferredFont) {
    const segments = segmenter.segment(text.replace(/\s/g, ' '));
    const letters = Array.from(segments, ({ segment }) => segment);
    this.#units = letters.map(unitFor).join('');
    this.#embedding = bidi.getEmbeddingLevels(this.#units);
    this.letters = letters.map((letter, index) =>
      describeLetter(letter, this.#embedding.levels[index], preferredFont),
    );
  }

  /** The letters from `start` up to `end` as `{ text, font }` pieces to print from left to right. */
  runs(start, end) {
    const order = bidi.getReorderedIndices(this.#units, this.#embedding, start, end - 1);
    const runs = [];
    for (const index of order.slice(start, end)) {
      const letter = this.letters[index];
      const run = runs.at(-1);
      if (!run || !belongTogether(run, letter)) runs.push({ ...letter });
      else run.text = run.isRightToLeft ? letter.text + run.text : run.text + letter.text;
    }
    return runs;
  }

  /** Each line's runs. Lines break after a space, or inside a word that is too long for one. */
  *lines(fits) {
    let start = 0;
    while (start < this.letters.length) {
      let end = this.letters.length;
      while (end > start + 1 && !fits(this.runs(start, end))) {
        const space = this.#units.lastIndexOf(' ', end - 1);
        end = space > start ? space : end - 1;
      }
      yield this.runs(start, end);
      start = this.#units[end] === ' ' ? end + 1 : end;
    }
  }
}

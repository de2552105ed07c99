import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

export const REGULAR = resolve('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf');
export const BOLD = resolve('@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf');

const FALLBACKS = [
  resolve('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf'),
  resolve('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
];

// Unifont has nearly every letter but cannot join or reorder them, so Devanagari, for one, would
// come out misspelled. It serves only the scripts that need neither.
const UNIFONT = resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff');
const UNIFONT_SCRIPTS = [
  'Armenian',
  'Bopomofo',
  'Common',
  'Ethiopic',
  'Georgian',
  'Han',
  'Hangul',
  'Hiragana',
  'Katakana',
  'Latin',
];
const SUITS_UNIFONT = new RegExp(
  `^(?!\\p{Control})[${UNIFONT_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('')}]`,
  'u',
);

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const opened = new Map();

function covers(file, characters) {
  if (!opened.has(file)) opened.set(file, openSync(file));
  return characters.every((one) => opened.get(file).hasGlyphForCodePoint(one.codePointAt(0)));
}

/** Joiners and direction marks shape their neighbors, and print nothing of their own. */
export function visiblePart(text) {
  return text.replace(INVISIBLE, '');
}

/** The font file that can print this letter, with its accents, or undefined if none can. */
export function fontFor(letter, preferred) {
  // Lora has the few Greek letters that mathematics uses, which would stand out in a Greek word.
  const files = /\p{Script=Greek}/u.test(letter) ? [...FALLBACKS] : [preferred, ...FALLBACKS];
  if (SUITS_UNIFONT.test(letter)) files.push(UNIFONT);
  return files.find((file) => covers(file, Array.from(visiblePart(letter))));
}

// Unicode gives these letters no separate accent to strip.
const PLAIN_SPELLINGS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const UNDIVIDED_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

/** The form in which words are compared: no case, accents or stray spaces. */
export function fold(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(UNDIVIDED_LETTERS, (letter) => PLAIN_SPELLINGS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

export function characterCount(text) {
  return Array.from(text).length;
}

export function counted(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Shown in the reader's own zone unless one is named. */
export function formatDay(time, timeZone) {
  return new Date(time).toLocaleDateString('en-US', { month: 'long', day: 'numeric', timeZone });
}

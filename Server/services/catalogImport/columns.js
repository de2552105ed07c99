import { CATEGORIES, ITEM_STATUSES, OCCASIONS, STYLE_TAGS } from '@clothing-rental/rules/catalog';
import { parseDollars } from '@clothing-rental/rules/money';
import { ITEM_PHOTO_LIMIT, itemFields, stockCount } from '@clothing-rental/rules/schemas/catalog';
import { distinctList, singleLine, size, text } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { keywordAmong, plainNumber, plainWholeNumber } from './cells.js';

const item = itemFields.shape;

function listOf(schema, { separator = /[|,;\n]/, readEntry = (entry) => entry } = {}) {
  const split = (cell) => cell.split(separator).map((entry) => entry.trim());
  return z.preprocess((cell) => split(cell).filter(Boolean).map(readEntry), schema);
}

const keyword = (schema, words) => z.preprocess(keywordAmong(words), schema);
const keywords = (schema, words) => listOf(schema, { readEntry: keywordAmong(words) });

function dollars(schema) {
  const amount = z.number('Write an amount in US dollars, like 1250.00 or 1250,00.');
  return z.preprocess((cell) => parseDollars(plainNumber(cell)), amount.pipe(schema));
}

// "1,000" and "1.000" could each be one or a thousand, so neither is read.
const count = z
  .string()
  .overwrite(plainWholeNumber)
  .regex(/^\d+$/, 'Write a whole number, 0 or more, without separators.')
  .transform((cell) => Number.parseInt(cell, 10))
  .pipe(stockCount);

const styleCode = singleLine('Style code', 60).refine(
  (code) => !/^\d[.,]\d+E\+\d+$/.test(code),
  'A spreadsheet has rounded this code. Format the column as text, and enter it again.',
);

const usSize = z
  .string()
  .overwrite(plainWholeNumber)
  .refine(
    (typed) => !/^(2[6-9]|[3-6]\d)$/.test(typed),
    'That could be a European size or a waist in inches. Use XXS to 3X, or a US size from 00 to 24.',
  )
  .pipe(size);

const photoPath = text('A photo’s path', 1000)
  .refine((typed) => !/^https?:/i.test(typed), 'Give the path of a file, not a web address.')
  .overwrite((typed) => typed.replaceAll('\\', '/'));

/** The import format: each field's column heading, and the schema that reads its cell. */
export const COLUMNS = {
  styleCode: { heading: 'Style code', schema: styleCode },
  brand: { heading: 'Brand', schema: item.brand },
  name: { heading: 'Name', schema: item.name },
  category: { heading: 'Category', schema: keyword(item.category, CATEGORIES) },
  colors: { heading: 'Colors', schema: listOf(item.colors) },
  occasions: { heading: 'Occasions', schema: keywords(item.occasions, OCCASIONS) },
  styleTags: { heading: 'Style tags', schema: keywords(item.styleTags, STYLE_TAGS) },
  retailPrice: { heading: 'Retail price', schema: dollars(item.retailPrice) },
  purchasePrice: { heading: 'Member price', schema: dollars(item.purchasePrice) },
  status: { heading: 'Status', schema: keyword(item.status, ITEM_STATUSES) },
  size: { heading: 'Size', schema: usSize },
  stock: { heading: 'Stock', schema: count },
  photoPaths: {
    heading: 'Photos',
    schema: listOf(distinctList('Photos', photoPath, ITEM_PHOTO_LIMIT), { separator: /[|\n]/ }),
  },
};

/** What every row of one style must agree on. */
export const STYLE_FIELDS = Object.keys(COLUMNS).filter(
  (field) => !['styleCode', 'size', 'stock'].includes(field),
);

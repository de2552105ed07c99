import { parseDollars } from '@clothing-rental/rules/money';
import { ITEM_PHOTO_LIMIT, itemFields, stockCount } from '@clothing-rental/rules/schemas/catalog';
import { distinctList, line, size, text } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';

const item = itemFields.shape;

function listOf(schema, separator = /[|,;]/) {
  const split = (cell) => cell.split(separator).map((entry) => entry.trim());
  return z.preprocess((cell) => split(cell).filter(Boolean), schema);
}

function dollars(schema) {
  const amount = z.number('Write an amount in US dollars, like 1250.00 or 1250,00.');
  return z.preprocess(parseDollars, amount.pipe(schema));
}

// "1,000" and "1.000" could each be one or a thousand, so neither is read.
const count = z
  .string()
  .regex(/^\d+([.,]00?)?$/, 'Write a whole number, 0 or more, without separators.')
  .transform((cell) => Number.parseInt(cell, 10))
  .pipe(stockCount);

const photoPath = text('A photo’s path', 1000)
  .refine((typed) => !/^https?:/i.test(typed), 'Give the path of a file, not a web address.')
  .overwrite((typed) => typed.replaceAll('\\', '/'));

/** The import format: each field's column heading, and the schema that reads its cell. */
export const COLUMNS = {
  styleCode: { heading: 'Style code', schema: line('Style code', 60) },
  brand: { heading: 'Brand', schema: item.brand },
  name: { heading: 'Name', schema: item.name },
  category: { heading: 'Category', schema: item.category },
  colors: { heading: 'Colors', schema: listOf(item.colors) },
  occasions: { heading: 'Occasions', schema: listOf(item.occasions) },
  styleTags: { heading: 'Style tags', schema: listOf(item.styleTags) },
  retailPrice: { heading: 'Retail price', schema: dollars(item.retailPrice) },
  purchasePrice: { heading: 'Member price', schema: dollars(item.purchasePrice) },
  status: { heading: 'Status', schema: item.status },
  size: { heading: 'Size', schema: size },
  stock: { heading: 'Stock', schema: count },
  photoPaths: {
    heading: 'Photos',
    schema: listOf(distinctList('Photos', photoPath, ITEM_PHOTO_LIMIT), '|'),
  },
};

/** What every row of one style must agree on. */
export const STYLE_FIELDS = Object.keys(COLUMNS).filter(
  (field) => !['styleCode', 'size', 'stock'].includes(field),
);

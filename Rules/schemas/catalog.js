import { z } from 'zod';
import { CATEGORIES, ITEM_STATUSES, OCCASIONS, STYLE_TAGS } from '../catalog.js';
import { SIZES } from '../sizes.js';
import {
  cents,
  distinctList,
  flag,
  oneOf,
  photoUrls,
  singleLine,
  size,
  text,
  wholeNumber,
} from './fields.js';

export const ITEM_PHOTO_LIMIT = 10;

export const stockCount = wholeNumber('Stock', 0, 100_000);

const sizeRows = z
  .array(z.object({ size, stock: stockCount }), 'Sizes must be a list.')
  .max(SIZES.length, 'That is more sizes than there are.')
  .refine(
    (rows) => new Set(rows.map((row) => row.size)).size === rows.length,
    'A size is listed twice.',
  );

export const itemFields = z.object({
  brand: singleLine('Brand', 80),
  name: singleLine('Name', 120),
  category: oneOf('Category', CATEGORIES),
  colors: distinctList('Colors', singleLine('A color', 30).toLowerCase(), 10),
  occasions: distinctList('Occasions', oneOf('An occasion', OCCASIONS), 20),
  styleTags: distinctList('Style tags', oneOf('A style tag', STYLE_TAGS), 20),
  retailPrice: cents('Retail price'),
  purchasePrice: cents('Member price'),
  status: oneOf('Status', ITEM_STATUSES),
  photoUrls: photoUrls(ITEM_PHOTO_LIMIT),
  sizes: sizeRows,
});

export const newItemSchema = itemFields.extend({
  colors: itemFields.shape.colors.default([]),
  occasions: itemFields.shape.occasions.default([]),
  styleTags: itemFields.shape.styleTags.default([]),
  status: itemFields.shape.status.default('incoming'),
  photoUrls: itemFields.shape.photoUrls.default([]),
  sizes: sizeRows.default([]),
});

export const itemChangesSchema = itemFields.partial();

export const stockChangeSchema = z.object({
  size,
  stock: stockCount,
  expectedStock: stockCount.optional(),
});

export const SEARCH_LIMIT = 200;

export const searchFiltersSchema = z
  .object({
    category: itemFields.shape.category,
    size,
    brand: itemFields.shape.brand,
    occasion: oneOf('Occasion', OCCASIONS),
    color: singleLine('Color', 30),
    inMySize: flag('inMySize'),
  })
  .partial();

export const searchSchema = z.object({
  query: text('A search', SEARCH_LIMIT).default(''),
  filters: searchFiltersSchema.default({}),
});

export const previewRatingSchema = z.object({
  stars: wholeNumber('Stars', 1, 5),
  wouldRent: flag('wouldRent').default(false),
});

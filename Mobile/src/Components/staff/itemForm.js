import { priceProblem } from '@clothing-rental/rules/catalog';
import { parseDollars } from '@clothing-rental/rules/money';
import { itemFields } from '@clothing-rental/rules/schemas/catalog';
import { z } from 'zod';
import { photosSchema, savedPhotos } from '../../hooks/forms/usePhotosField';

const { shape } = itemFields;

const typedPrice = (cents) =>
  z
    .string()
    .transform(parseDollars)
    .pipe(z.number('Enter a price in dollars, like 249.99.'))
    .pipe(cents);

const typedList = (list) =>
  z
    .string()
    .transform((typed) => typed.split(/[,|]/).filter((word) => word.trim()))
    .pipe(list);

export const itemFormSchema = itemFields
  .pick({ brand: true, name: true, category: true, occasions: true, styleTags: true })
  .extend({
    colors: typedList(shape.colors),
    retailPrice: typedPrice(shape.retailPrice),
    purchasePrice: typedPrice(shape.purchasePrice),
    photos: photosSchema,
  })
  .superRefine((item, context) => {
    const message = priceProblem(item);
    if (message) context.addIssue({ code: 'custom', path: ['purchasePrice'], message });
  });

export function itemFormValues(item) {
  const dollars = (cents) => (item ? (cents / 100).toFixed(2) : '');
  return {
    brand: item?.brand ?? '',
    name: item?.name ?? '',
    category: item?.category ?? '',
    colors: item?.colors.join(', ') ?? '',
    occasions: item?.occasions ?? [],
    styleTags: item?.styleTags ?? [],
    retailPrice: dollars(item?.retailPrice),
    purchasePrice: dollars(item?.purchasePrice),
    photos: savedPhotos(item?.photoUrls),
  };
}

import { z } from 'zod';
import { FITS, REVIEW_LIMIT, REVIEW_PHOTO_LIMIT } from '../reviews.js';
import { photoUrls, requiredText, size, wholeNumber } from './fields.js';

export const reviewSchema = z.object({
  fit: z.enum(Object.keys(FITS), 'Choose how it fits: small, true or large.'),
  sizeWorn: size,
  text: requiredText('Your review', REVIEW_LIMIT),
  stars: wholeNumber('Stars', 1, 5).nullable().default(null),
  photoUrls: photoUrls(REVIEW_PHOTO_LIMIT).default([]),
});

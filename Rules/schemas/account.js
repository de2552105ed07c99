import { z } from 'zod';
import { NEVER_SEND_LIMIT, STYLE_TAGS } from '../catalog.js';
import { MEASUREMENTS, readMeasurement } from '../measurements.js';
import { readOrAskUnit } from '../measurementUnits.js';
import { DEFAULT_NOTIF_PREFS } from '../notifications.js';
import { ONE_SIZE } from '../sizes.js';
import {
  distinctList,
  flag,
  oneOf,
  photoUrl,
  requiredText,
  singleLine,
  size,
  text,
} from './fields.js';

export const FIT_PREFS = ['fitted', 'relaxed'];

const email = requiredText('Email', 254)
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@example.com.'));

const password = z
  .string('Password is needed.')
  .min(1, 'Password is needed.')
  .max(200, 'Password can be at most 200 characters.');

const newPassword = password.min(8, 'Use at least 8 characters.');

const displayName = singleLine('Name', 60);

export const signInSchema = z.object({ email, password });

export const signUpSchema = z.object({ displayName, email, password: newPassword });

export const passwordChangeSchema = z.object({ currentPassword: password, newPassword });

export const CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;
export const CONFIRM_CODE_HOURS = 24;

const NOT_A_CODE = `Enter the ${CODE_DIGITS}-digit code that we sent you.`;

// A code that was pasted, or typed in groups, has spaces or a dash in it.
const code = z
  .string(NOT_A_CODE)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), NOT_A_CODE);

export const emailSchema = z.object({ email });

export const codeSchema = z.object({ code });

export const passwordResetSchema = z.object({ email, code, password: newPassword });

export const emailChangeSchema = z.object({ email, password });

export const staffChangesSchema = z
  .object({ active: flag('active'), manager: flag('manager') })
  .partial();

export const displayNameSchema = z.object({ displayName });

const UNITED_STATES = /^(u\.?s\.?(a\.?)?|united states( of america)?)$/i;
const ZIP_CODE = /^\d{5}([ -]?\d{4})?$/;

export const addressSchema = z
  .object(
    {
      name: singleLine('Full name', 100),
      line1: singleLine('Street address', 120),
      line2: text('Apartment or suite', 120).nullish(),
      city: singleLine('City', 80),
      region: singleLine('State', 80),
      postalCode: singleLine('ZIP code', 16),
      country: singleLine('Country', 60),
    },
    'An address is needed.',
  )
  .refine(({ country, postalCode }) => !UNITED_STATES.test(country) || ZIP_CODE.test(postalCode), {
    path: ['postalCode'],
    message: 'Enter a 5-digit ZIP code.',
  });

function measurement(field, read) {
  const { label, min, max } = MEASUREMENTS[field];
  return z
    .union([text(label, 30), z.number()], `${label} is needed.`)
    .describe(`From ${min} to ${max} cm. Text can name its unit, as in 5'6" or 36 in.`)
    .transform((typed, context) => {
      const { cm, problem } = read(field, typed);
      if (problem) context.addIssue(problem);
      return cm;
    });
}

const blankAsNull = (schema) =>
  z.preprocess((typed) => (typeof typed === 'string' && !typed.trim() ? null : typed), schema);

const bodySize = size.refine((value) => value !== ONE_SIZE, 'Choose a letter or a number.');
const profileSizes = z.object(
  { top: bodySize, bottom: bodySize, dress: bodySize },
  'Sizes must have top, bottom and dress.',
);

export const neverSendEntry = singleLine('A never-send entry', 100);

function profileFields(read) {
  return z.object({
    heightCm: blankAsNull(measurement('heightCm', read)).optional(),
    sizes: profileSizes,
    bustCm: blankAsNull(measurement('bustCm', read).nullable()).optional(),
    waistCm: blankAsNull(measurement('waistCm', read).nullable()).optional(),
    hipCm: blankAsNull(measurement('hipCm', read).nullable()).optional(),
    fitPref: oneOf('Fit preference', FIT_PREFS),
    styleTags: distinctList('Style tags', oneOf('A style tag', STYLE_TAGS), 20),
    neverSend: distinctList('The never-send list', neverSendEntry, NEVER_SEND_LIMIT),
  });
}

/**
 * The form, which asks about a doubtful unit. A measurement that is left out stays as stored.
 * @param unit what a number typed without a unit means: 'cm' or 'in'
 */
export function fitProfileSchema(unit) {
  return profileFields((field, typed) => readOrAskUnit(field, typed, unit));
}

const toggles = Object.keys(DEFAULT_NOTIF_PREFS).map((name) => [name, flag(name).optional()]);

export const memberChangesSchema = profileFields((field, sent) =>
  readMeasurement(field, sent, 'cm'),
)
  .extend({
    displayName,
    avatarUrl: photoUrl.nullable(),
    sizes: profileSizes.partial(),
    units: oneOf('Units', ['cm', 'in']),
    shippingAddress: addressSchema.nullable(),
    notifPrefs: z.strictObject(Object.fromEntries(toggles), 'That is not a notification toggle.'),
  })
  .partial();

export const pushTokenSchema = z.object({ pushToken: requiredText('Push token', 400).nullable() });

// Field schemas for request input. Each accepts its own output, so the app can validate a form and
// send the result to the server, which validates it again. Messages are FIELD_ERROR_CODES.
import { z } from 'zod';
import {
  LANGUAGES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SEASON,
  MAX_URL_LENGTH,
  MIN_SEASON,
} from '../constants.js';
import { isCountryCode } from '../rules/dates.js';
import { parseHttpsUrl } from '../rules/links.js';

const MAX_EMAIL_LENGTH = 254;

// PostgreSQL rejects NUL and unpaired surrogates; the other control characters corrupt feeds.
const hasValidCharacters = text => !/[\p{Cc}\p{Cs}]/u.test(text.replace(/[\n\t]/g, ''));

const isBlank = value => value === undefined || (typeof value === 'string' && value.trim() === '');

/** Makes `schema` optional: an omitted or blank value becomes null. */
export const allowBlank = schema =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable()).default(null);

/** Returns a zod transform that reports `errorCode` when `parseValue` returns null. */
export const createParserTransform = (parseValue, errorCode) => (value, context) => {
  const parsedValue = parseValue(value);
  if (parsedValue === null) context.addIssue({ code: 'custom', message: errorCode });
  return parsedValue;
};

const createTextField = (maxLength, normalizeWhitespace) =>
  z
    .string()
    .overwrite(normalizeWhitespace)
    .trim()
    .normalize()
    .min(1, 'required')
    .max(maxLength)
    .refine(hasValidCharacters, 'invalidCharacter');

const createLineField = maxLength => createTextField(maxLength, text => text.replace(/\s+/g, ' '));

const createMultilineField = maxLength =>
  createTextField(maxLength, text => text.replace(/\r\n?/g, '\n'));

const omitNullValues = object =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value !== null));

function createLocalizedField(textField, requiredShape) {
  const shape = Object.fromEntries(LANGUAGES.map(language => [language, allowBlank(textField)]));
  return z.strictObject({ ...shape, ...requiredShape }).transform(omitNullValues);
}

export const idField = z.guid().toLowerCase();
export const languageField = z.enum(LANGUAGES);
export const revisionField = z.int32().min(0);
export const seasonField = z.int().min(MIN_SEASON).max(MAX_SEASON);
export const countryField = z.string().trim().toUpperCase().refine(isCountryCode);

export const nameField = createLineField(MAX_NAME_LENGTH);
export const reasonField = createMultilineField(MAX_REASON_LENGTH);
export const localizedTitleField = createLocalizedField(nameField, { en: nameField });
export const localizedDescriptionField = createLocalizedField(
  createMultilineField(MAX_DESCRIPTION_LENGTH),
).default({});

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email('invalidEmail'));

export const httpsUrlField = createLineField(MAX_URL_LENGTH)
  .transform(createParserTransform(parseHttpsUrl, 'httpsRequired'))
  .pipe(z.string().max(MAX_URL_LENGTH));

// ISO 8601 has a year 0000, but PostgreSQL does not.
export const dateField = z.iso.date().refine(date => date >= '0001', 'outOfRange');

export const instantField = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .refine(date => seasonField.safeParse(date.getUTCFullYear()).success, {
    error: 'outOfRange',
    when: ({ issues }) => issues.length === 0,
  })
  .transform(date => date.toISOString());

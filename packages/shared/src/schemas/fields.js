// Field schemas for request input. Each accepts its own output, so the app can validate a form and
// send the result to the server, which validates it again. Messages are FIELD_ERROR_CODES.
import { z } from 'zod';
import {
  LANGUAGES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_REASON_LENGTH,
  MAX_SEASON,
  MAX_URL_LENGTH,
  MIN_SEASON,
} from '../constants.js';
import { isCountryCode } from '../rules/dates.js';
import { parseEmail } from '../rules/email.js';
import { parseHttpsUrl } from '../rules/links.js';
import { cleanText } from '../rules/text.js';

const MAX_EMAIL_LENGTH = 254;

// PostgreSQL rejects NUL and unpaired surrogates; the other control characters corrupt feeds.
const hasValidCharacters = text => !/[\p{Cc}\p{Cs}]/u.test(text.replace(/[\n\t]/g, ''));

const isBlank = value => typeof value === 'string' && cleanText(value) === '';

const mapBlankToNull = schema =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable());

/** Makes `schema` optional: an omitted or blank value becomes null. */
export const allowBlank = schema => mapBlankToNull(schema).default(null);

/** Like allowBlank, but an omitted value stays omitted, so an edit keeps the published one. */
export const allowOmitted = schema => mapBlankToNull(schema).optional();

/**
 * Returns the `when` option that runs a check across fields as soon as `fieldNames` are valid.
 * By default zod skips it until every field is, so a form would show its errors in two rounds.
 */
export const whenValid =
  (...fieldNames) =>
  ({ issues }) =>
    issues.every(({ path }) => path?.length > 0 && !fieldNames.includes(path[0]));

/** Returns a zod transform that reports `errorCode` when `parseValue` returns null. */
export const createParserTransform = (parseValue, errorCode) => (value, context) => {
  const parsedValue = parseValue(value);
  if (parsedValue === null) context.addIssue({ code: 'custom', message: errorCode });
  return parsedValue;
};

/** The base of every field that a person types or pastes. */
export const typedText = z.string().overwrite(cleanText);

/** A field that takes a number, or text that `parseText` converts to one. */
export const createNumberField = (parseText, errorCode) =>
  z
    .union([z.number(), typedText.min(1, 'required')])
    .transform(
      createParserTransform(
        value => (typeof value === 'number' ? value : parseText(value)),
        errorCode,
      ),
    );

const limitText = (schema, maxLength) =>
  schema.min(1, 'required').max(maxLength).refine(hasValidCharacters, 'invalidCharacter');

export const createLineField = maxLength =>
  limitText(
    typedText.overwrite(text => text.replace(/\s+/g, ' ')),
    maxLength,
  );

const createMultilineField = maxLength => limitText(typedText, maxLength);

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
export const countryField = typedText.toUpperCase().refine(isCountryCode);

export const nameField = createLineField(MAX_NAME_LENGTH);
export const reasonField = createMultilineField(MAX_REASON_LENGTH);
export const localizedTitleField = createLocalizedField(nameField, { en: nameField });
export const localizedDescriptionField = createLocalizedField(
  createMultilineField(MAX_DESCRIPTION_LENGTH),
).default({});

export const emailField = createLineField(MAX_EMAIL_LENGTH)
  .transform(createParserTransform(parseEmail, 'invalidEmail'))
  .pipe(z.string().max(MAX_EMAIL_LENGTH));

export const httpsUrlField = createLineField(MAX_URL_LENGTH)
  .transform(createParserTransform(parseHttpsUrl, 'httpsRequired'))
  .pipe(z.string().max(MAX_URL_LENGTH));

// ISO 8601 has a year 0000, but PostgreSQL does not.
export const dateField = z.iso.date().refine(date => date >= '0001', 'outOfRange');

export const seasonDateField = z.iso
  .date()
  .refine(date => seasonField.safeParse(Number(date.slice(0, 4))).success, 'outOfRange');

export const pageQueryShape = {
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  cursor: z.string().optional(),
};

/** `targetId` identifies a new record, and `baseRevision` the revision that an edit started from. */
export const versionShape = {
  targetId: idField.optional(),
  baseRevision: revisionField.optional(),
};

export const instantField = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .refine(date => seasonField.safeParse(date.getUTCFullYear()).success, {
    error: 'outOfRange',
    when: ({ issues }) => issues.length === 0,
  })
  .transform(date => date.toISOString());

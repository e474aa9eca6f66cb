import { z } from 'zod';
import {
  BIKE_CLASSES,
  DEFAULT_CURRENCY,
  EVENT_TYPES,
  MAX_ADDITIONAL_DATE_COUNT,
  MAX_CHAMPIONSHIP_COUNT,
  MAX_LINK_COUNT,
  MAX_NOTE_LENGTH,
} from '../constants.js';
import { mentionsEuro, parsePrice } from '../rules/price.js';
import {
  allowBlank,
  allowOmitted,
  createLineField,
  dateField,
  httpsUrlField,
  idField,
  instantField,
  languageField,
  localizedDescriptionField,
  localizedTitleField,
  reasonField,
  seasonDateField,
  typedText,
  versionShape,
  whenValid,
} from './fields.js';

const removeDuplicates = values => [...new Set(values)];

// The amount stays text until it has been compared with the currency.
const priceField = z
  .union([z.number(), typedText])
  .transform(String)
  .refine(text => parsePrice(text) !== null, 'invalidPrice');

const classListField = z.array(z.enum(BIKE_CLASSES));

const commonInputShape = {
  ...versionShape,
  title: localizedTitleField,
  championshipIds: z
    .array(idField)
    .max(MAX_CHAMPIONSHIP_COUNT)
    .transform(removeDuplicates)
    .default([]),
  priceAmount: allowBlank(priceField),
  priceCurrency: typedText
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'invalidCurrency')
    .default(DEFAULT_CURRENCY),
  isMinimumPrice: z.boolean().optional(),
  info: localizedDescriptionField,
  registrationUrls: z
    .array(httpsUrlField)
    .max(MAX_LINK_COUNT)
    .transform(removeDuplicates)
    .default([]),
  registrationDeadline: allowOmitted(seasonDateField),
  additionalDates: z
    .array(seasonDateField)
    .max(MAX_ADDITIONAL_DATE_COUNT)
    .transform(dates => removeDuplicates(dates).sort())
    .optional(),
  changeNote: allowOmitted(createLineField(MAX_NOTE_LENGTH)),
  shouldApplyToSeries: z.boolean().optional(),
};

const addPriceParsing = schema =>
  schema
    .refine(
      ({ priceAmount, priceCurrency }) =>
        priceAmount === null || priceCurrency === 'EUR' || !mentionsEuro(priceAmount),
      {
        path: ['priceAmount'],
        error: 'currencyMismatch',
        when: whenValid('priceAmount', 'priceCurrency'),
      },
    )
    .transform(event => ({
      ...event,
      priceAmount: event.priceAmount && parsePrice(event.priceAmount),
    }));

/** The rules that depend on the track's time zone are in findScheduleErrors. */
export const eventInputSchema = addPriceParsing(
  z
    .object({
      ...commonInputShape,
      type: z.enum(EVENT_TYPES),
      trackId: idField,
      organizerId: idField,
      classes: classListField.min(1, 'classRequired').transform(removeDuplicates),
      start: instantField,
      end: instantField,
    })
    .refine(event => event.end >= event.start, {
      path: ['end'],
      error: 'endBeforeStart',
      when: whenValid('start', 'end'),
    }),
);

// PostgreSQL cannot store NUL or an unpaired surrogate.
const unvalidatedText = z.string().overwrite(text => text.replace(/[\0\p{Cs}]/gu, ''));
const wallClockField = z.object({
  date: dateField.nullable(),
  time: z.iso.time({ precision: -1 }),
});

/** The Event Editor's values as typed, which need not form a valid event. */
export const eventFormSchema = z.object({
  title: z.record(languageField, unvalidatedText),
  type: z.enum(EVENT_TYPES).nullable(),
  trackId: idField.nullable(),
  organizerId: idField.nullable(),
  start: wallClockField,
  end: wallClockField,
  additionalDates: z.array(dateField),
  classes: classListField,
  championshipIds: z.array(idField),
  priceAmount: unvalidatedText,
  priceCurrency: unvalidatedText,
  isMinimumPrice: z.boolean(),
  registrationDeadline: dateField.nullable(),
  registrationUrls: z.array(unvalidatedText),
  info: z.record(languageField, unvalidatedText),
  changeNote: unvalidatedText,
  shouldApplyToSeries: z.boolean(),
});

/** A draft needs only its English title. */
export const eventDraftInputSchema = addPriceParsing(
  z.object({
    ...commonInputShape,
    type: allowBlank(z.enum(EVENT_TYPES)),
    trackId: allowBlank(idField),
    organizerId: allowBlank(idField),
    classes: classListField.transform(removeDuplicates).default([]),
    start: allowBlank(instantField),
    end: allowBlank(instantField),
    formValues: eventFormSchema.optional(),
  }),
);

export const cancellationInputSchema = z.object({
  reason: reasonField,
  isPostponed: z.boolean().optional(),
});

export const reinstatementInputSchema = z.object({
  start: instantField.optional(),
  end: instantField.optional(),
  trackId: idField.optional(),
  registrationDeadline: allowOmitted(seasonDateField),
});

export const removalInputSchema = z.object({
  reason: reasonField,
  replacementId: allowBlank(idField),
});

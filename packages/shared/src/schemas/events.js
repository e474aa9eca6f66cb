import { z } from 'zod';
import {
  BIKE_CLASSES,
  DEFAULT_CURRENCY,
  EVENT_TYPES,
  MAX_LINK_COUNT,
  MAX_PAGE_SIZE,
} from '../constants.js';
import { parsePrice } from '../rules/price.js';
import { championshipSchema } from './championships.js';
import {
  allowBlank,
  createParserTransform,
  dateField,
  httpsUrlField,
  idField,
  instantField,
  localizedDescriptionField,
  localizedTitleField,
  revisionField,
} from './fields.js';
import { mediaSchema } from './media.js';
import { organizerSummarySchema } from './organizers.js';
import { createListSchema, localizedTextSchema } from './responses.js';
import { trackSummarySchema } from './tracks.js';

const MAX_CHAMPIONSHIP_COUNT = 10;

const removeDuplicates = values => [...new Set(values)];

const priceField = z
  .union([z.number(), z.string()])
  .transform(createParserTransform(value => parsePrice(String(value)), 'invalidPrice'));

const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

const classListField = z.array(z.enum(BIKE_CLASSES));

const commonInputShape = {
  title: localizedTitleField,
  championshipIds: z
    .array(idField)
    .max(MAX_CHAMPIONSHIP_COUNT)
    .transform(removeDuplicates)
    .default([]),
  priceAmount: allowBlank(priceField),
  priceCurrency: currencyField.default(DEFAULT_CURRENCY),
  info: localizedDescriptionField,
  registrationUrls: z
    .array(httpsUrlField)
    .max(MAX_LINK_COUNT)
    .transform(removeDuplicates)
    .default([]),
  baseRevision: revisionField.optional(),
};

/** The duration limit depends on the track's time zone; check it with exceedsMaxDuration. */
export const eventInputSchema = z
  .object({
    ...commonInputShape,
    type: z.enum(EVENT_TYPES),
    trackId: idField,
    organizerId: idField,
    classes: classListField.min(1, 'classRequired').transform(removeDuplicates),
    start: instantField,
    end: instantField,
  })
  .refine(event => event.end >= event.start, { path: ['end'], error: 'endBeforeStart' });

/** A draft needs only its English title. */
export const eventDraftInputSchema = z.object({
  ...commonInputShape,
  type: allowBlank(z.enum(EVENT_TYPES)),
  trackId: allowBlank(idField),
  organizerId: allowBlank(idField),
  classes: classListField.transform(removeDuplicates).default([]),
  start: allowBlank(instantField),
  end: allowBlank(instantField),
});

export const eventQuerySchema = z
  .object({
    from: dateField.optional(),
    to: dateField.optional(),
    organizerId: idField.optional(),
    trackId: idField.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
    cursor: z.string().optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'endBeforeStart' });

export const eventSummarySchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  type: z.enum(EVENT_TYPES),
  status: z.enum(['published', 'cancelled']),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  // The result of getCoveredRange.
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  trackId: z.string(),
  track: trackSummarySchema,
  organizerId: z.string(),
  organizer: organizerSummarySchema,
  classes: classListField,
  priceAmount: z.number().nullable(),
  priceCurrency: z.string(),
  registrationUrls: z.array(z.string()),
  attendeeCount: z.int(),
  photoCount: z.int(),
  resultCount: z.int(),
  revision: z.int(),
});

export const eventPageSchema = createListSchema(eventSummarySchema).extend({
  nextCursor: z.string().nullable(),
});

export const eventDetailSchema = eventSummarySchema.extend({
  info: localizedTextSchema,
  championshipIds: z.array(z.string()),
  championships: z.array(championshipSchema),
  media: z.array(mediaSchema),
  updatedAt: z.iso.datetime(),
  cancellationReason: z.string().nullable(),
  previousStart: z.iso.datetime().nullable(),
  previousTrackId: z.string().nullable(),
  previousTrack: trackSummarySchema.nullable(),
});

export const attendanceResultSchema = z.object({
  isAttending: z.boolean(),
  attendeeCount: z.int(),
});

import { z } from 'zod';
import { BIKE_CLASSES, EVENT_TYPES } from '../constants.js';
import { dateField, idField, pageQueryShape } from './fields.js';
import { mediaSchema } from './media.js';
import { createRecordsSchema, localizedTextSchema } from './responses.js';

export const eventQuerySchema = z
  .object({
    from: dateField.optional(),
    to: dateField.optional(),
    organizerId: idField.optional(),
    trackId: idField.optional(),
    ...pageQueryShape,
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'endBeforeStart' });

/** An event in the catalog. */
export const eventSchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  type: z.enum(EVENT_TYPES).catch('other'),
  // There is no fallback: an event with an unknown status must not be shown as on, or as cancelled.
  status: z.enum(['published', 'cancelled']),
  isPostponed: z.boolean(),
  cancellationReason: z.string().nullable(),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  // The result of getCoveredRange.
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  trackId: z.string(),
  organizerId: z.string(),
  championshipIds: z.array(z.string()),
  seriesId: z.string().nullable(),
  classes: z
    .array(z.string())
    .transform(names => names.filter(name => BIKE_CLASSES.includes(name))),
  priceAmount: z.number().nullable(),
  priceCurrency: z.string(),
  isMinimumPrice: z.boolean(),
  info: localizedTextSchema,
  registrationUrls: z.array(z.string()),
  registrationDeadline: z.iso.date().nullable(),
  changeNote: z.string().nullable(),
  changeNoteAt: z.iso.datetime().nullable(),
  // The schedule before the most important move, and the time zone that it was entered in.
  previousStart: z.iso.datetime().nullable(),
  previousEnd: z.iso.datetime().nullable(),
  previousTimeZone: z.string().nullable(),
  previousTrackId: z.string().nullable(),
  photoCount: z.int(),
  resultCount: z.int(),
  revision: z.int(),
  updatedAt: z.iso.datetime(),
});

/** The part of GET /events/:id that the catalog does not have, and the revision that it is from. */
export const eventExtrasSchema = z.object({
  revision: z.int(),
  attendeeCount: z.int(),
  media: createRecordsSchema(mediaSchema),
});

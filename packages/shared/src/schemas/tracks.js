import { z } from 'zod';
import { isTimeZone } from '../rules/dates.js';
import { parseCoordinate, parseTrackLength } from '../rules/trackMeasures.js';
import {
  allowBlank,
  countryField,
  createNumberField,
  httpsUrlField,
  nameField,
  typedText,
  versionShape,
} from './fields.js';
import { leaderboardEntrySchema } from './lapTimes.js';
import { createRecordsSchema } from './responses.js';

const MIN_TRACK_LENGTH_M = 100;
const MAX_TRACK_LENGTH_M = 100_000;

const createCoordinateField = maxDegrees =>
  createNumberField(parseCoordinate, 'invalidCoordinate').pipe(
    z.number().min(-maxDegrees).max(maxDegrees),
  );

export const trackInputSchema = z.object({
  ...versionShape,
  name: nameField,
  country: countryField,
  town: nameField,
  lat: createCoordinateField(90),
  lng: createCoordinateField(180),
  lengthM: createNumberField(parseTrackLength, 'invalidLength').pipe(
    z.int().min(MIN_TRACK_LENGTH_M).max(MAX_TRACK_LENGTH_M),
  ),
  website: allowBlank(httpsUrlField),
  timeZone: typedText.refine(isTimeZone),
});

/** The track fields that are embedded in other responses. */
export const trackSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  town: z.string(),
  lengthM: z.int(),
  timeZone: z.string(),
});

export const trackSchema = trackSummarySchema.extend({
  lat: z.number(),
  lng: z.number(),
  website: z.string().nullable(),
  revision: z.int(),
});

/** The part of GET /tracks/:id that the catalog does not have. */
export const trackExtrasSchema = z.object({
  leaderboard: createRecordsSchema(leaderboardEntrySchema),
});

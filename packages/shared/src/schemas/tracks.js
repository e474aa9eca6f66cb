import { z } from 'zod';
import { isTimeZone } from '../rules/dates.js';
import { allowBlank, countryField, httpsUrlField, nameField } from './fields.js';
import { leaderboardEntrySchema } from './lapTimes.js';

const MIN_TRACK_LENGTH_M = 100;
const MAX_TRACK_LENGTH_M = 100_000;

const timeZoneField = z.string().trim().refine(isTimeZone);

export const trackInputSchema = z.object({
  name: nameField,
  country: countryField,
  town: nameField,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  lengthM: z.int().min(MIN_TRACK_LENGTH_M).max(MAX_TRACK_LENGTH_M),
  website: allowBlank(httpsUrlField),
  timeZone: timeZoneField,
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
});

export const trackDetailSchema = trackSchema.extend({
  leaderboard: z.array(leaderboardEntrySchema),
});

import { z } from 'zod';
import { BIKE_CLASSES, MAX_LAP_TIME_MS, MIN_LAP_TIME_MS } from '../constants.js';
import { dateField, nameField } from './fields.js';

// An earlier date is a typing error or a picker's default.
const MIN_LAP_DATE = '1980-01-01';

/** `today` is the current date in the track's time zone. */
export const createLapTimeInputSchema = today =>
  z.object({
    timeMs: z.int().min(MIN_LAP_TIME_MS, 'lapTimeRange').max(MAX_LAP_TIME_MS, 'lapTimeRange'),
    bike: nameField,
    class: z.enum(BIKE_CLASSES),
    setOn: dateField
      .refine(date => date <= today, 'futureDate')
      .refine(date => date >= MIN_LAP_DATE, 'earlyDate'),
  });

const lapShape = {
  timeMs: z.int(),
  bike: z.string(),
  class: z.enum(BIKE_CLASSES).catch(null),
  setOn: z.iso.date(),
};

/** `rank` is null while the user is suspended. */
export const lapTimeSchema = z.object({
  trackId: z.string(),
  rank: z.int().nullable(),
  ...lapShape,
});

export const leaderboardEntrySchema = z.object({
  rank: z.int(),
  userId: z.string(),
  displayName: z.string(),
  ...lapShape,
});

import { eventDetailSchema, eventSummarySchema, languageField, userSchema } from '@amberlap/shared';
import { z } from 'zod';
import { selectCalendarEntries } from '../slices/calendarEntries.js';
import { selectLastResponseAt } from '../slices/connection.js';
import { selectLanguage } from '../slices/settings.js';
import { readStoredValue } from './readStoredValue.js';

// Every request of this launch is later than a stored confirmation, whatever the clock says.
const confirmedAtSchema = z.number().transform(() => 0);

const createEventMapSchema = shape => z.record(z.string(), z.object(shape));

/** The state that survives a restart, by storage key. Restoring keeps only the keys of `schema`. */
export const PERSISTED_VALUES = {
  language: { select: selectLanguage, schema: languageField },
  lastResponseAt: { select: selectLastResponseAt, schema: z.number() },
  session: {
    select: state => state.session,
    schema: z.object({
      token: z.string().nullable(),
      user: userSchema.nullable(),
      expiredUserId: z.string().nullable(),
    }),
  },
  attendance: {
    select: state => state.attendance,
    schema: z.object({
      changes: createEventMapSchema({
        event: z.union([eventDetailSchema, eventSummarySchema]),
        isAttending: z.boolean(),
        confirmedAt: confirmedAtSchema,
      }),
      counts: createEventMapSchema({ attendeeCount: z.int(), confirmedAt: confirmedAtSchema }),
    }),
  },
  calendarEntries: {
    select: selectCalendarEntries,
    schema: createEventMapSchema({ entryId: z.string(), revision: z.int() }),
  },
};

export async function readPersistedValues(storage) {
  const entries = Object.entries(PERSISTED_VALUES).map(async ([key, { schema }]) => [
    key,
    await readStoredValue(storage, key, text => schema.parse(JSON.parse(text))),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

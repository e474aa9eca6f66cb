// A form holds `start` and `end` as wall-clock `{ date, time }`, so they are the track's local time
// whichever track is selected. `tracks` maps ids to tracks.
import {
  BALTIC_TIME_ZONE,
  findScheduleErrors,
  getLocalDate,
  getLocalTime,
  toInstant,
  validateInput,
} from '@amberlap/shared';
import { z } from 'zod';

export const getEventTimeZone = ({ trackId }, tracks) =>
  tracks[trackId]?.timeZone ?? BALTIC_TIME_ZONE;

/** `source` is an event, or some of its fields. */
export function toScheduleValues(source, tracks) {
  const timeZone = getEventTimeZone(source, tracks);
  const toWallClock = (instant, defaultTime) =>
    instant
      ? { date: getLocalDate(instant, timeZone), time: getLocalTime(instant, timeZone) }
      : { date: null, time: defaultTime };

  return {
    trackId: source.trackId ?? null,
    start: toWallClock(source.start, '09:00'),
    end: toWallClock(source.end, '18:00'),
    registrationDeadline: source.registrationDeadline ?? null,
  };
}

/** Returns `values` with instants for `start` and `end`. */
export function toScheduleInput(values, tracks) {
  const fromWallClock = ({ date, time }) =>
    date && toInstant(date, time, getEventTimeZone(values, tracks));
  return { ...values, start: fromWallClock(values.start), end: fromWallClock(values.end) };
}

/** Returns the schema that turns form values into the output of `inputSchema`. */
export const createScheduleFormSchema = (inputSchema, tracks) =>
  z.unknown().transform((values, context) => {
    const input = toScheduleInput(values, tracks);
    const { data, fieldErrors } = validateInput(inputSchema, input);
    const scheduleErrors =
      input.start && input.end && findScheduleErrors(input, getEventTimeZone(input, tracks));
    for (const [path, message] of Object.entries({ ...scheduleErrors, ...fieldErrors })) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
    return data;
  });

import { MAX_EVENT_DAYS } from '../constants.js';
import { getLocalDate, getLocalTime } from './dates.js';
import { hasDate } from './eventStates.js';
import { parseInstant } from './moment.js';

/** The parts of a local schedule, in descending order of importance to a rider. */
export const SCHEDULE_PARTS = ['firstDate', 'lastDate', 'startTime', 'endTime'];

/**
 * Returns the first and last date that an event covers in its track's `timeZone`. `end` is
 * exclusive, so an end at 00:00 does not cover that date unless it equals `start`.
 */
export function getCoveredRange({ start, end }, timeZone) {
  const lastInstant = Math.max(new Date(start).getTime(), new Date(end).getTime() - 1);
  return {
    firstDate: getLocalDate(start, timeZone),
    lastDate: getLocalDate(lastInstant, timeZone),
  };
}

/** Returns the SCHEDULE_PARTS of `{ start, end }` in `timeZone`. */
export const getLocalSchedule = (schedule, timeZone) => ({
  ...getCoveredRange(schedule, timeZone),
  startTime: getLocalTime(schedule.start, timeZone),
  endTime: getLocalTime(schedule.end, timeZone),
});

/** Returns the first of SCHEDULE_PARTS in which two local schedules differ, or undefined. */
export const findChangedPart = (localSchedule, otherLocalSchedule) =>
  SCHEDULE_PARTS.find(part => localSchedule[part] !== otherLocalSchedule[part]);

/**
 * Returns 'future', 'live', 'past', or 'undated' for a postponed event. `today` is the current
 * date in the track's time zone.
 */
export function getEventPhase(event, today) {
  if (!hasDate(event)) return 'undated';
  if (today < event.firstDate) return 'future';
  return today > event.lastDate ? 'past' : 'live';
}

/** `today` is the current date in the track's time zone. */
export const isEntryClosed = ({ registrationDeadline }, today) =>
  registrationDeadline !== null && registrationDeadline < today;

/** `event` has its `track`. */
export const isPastEvent = event =>
  getEventPhase(event, getLocalDate(Date.now(), event.track.timeZone)) === 'past';

/** The limit counts calendar days in `timeZone`, so it is 167 or 169 hours across a DST change. */
export function exceedsMaxDuration({ start, end }, timeZone) {
  return parseInstant(start, timeZone).add(MAX_EVENT_DAYS, 'days').isBefore(end);
}

// A start in the hour that DST skips moves forward, possibly beyond the end.
function mapSchedule({ start, end }, mapInstant) {
  const [newStart, newEnd] = [start, end].map(instant => mapInstant(instant).toISOString());
  return { start: newStart, end: newEnd < newStart ? newStart : newEnd };
}

/** Returns `{ start, end }` with the same local times, `dayCount` days later. */
export const shiftSchedule = (schedule, dayCount, timeZone) =>
  mapSchedule(schedule, instant => parseInstant(instant, timeZone).add(dayCount, 'days'));

/** Returns the `{ start, end }` that reads in `toTimeZone` as `schedule` does in `fromTimeZone`. */
export const changeScheduleZone = (schedule, fromTimeZone, toTimeZone) =>
  mapSchedule(schedule, instant => parseInstant(instant, fromTimeZone).tz(toTimeZone, true));

/** Returns `fieldErrors` for the rules that depend on the track's `timeZone`. */
export function findScheduleErrors(event, timeZone) {
  if (event.end < event.start) return { end: 'endBeforeStart' };
  const isDeadlineLate = event.registrationDeadline > getCoveredRange(event, timeZone).lastDate;
  return {
    ...(exceedsMaxDuration(event, timeZone) && { end: 'durationTooLong' }),
    ...(isDeadlineLate && { registrationDeadline: 'deadlineAfterEvent' }),
  };
}

/** Returns `event` with the output of reinstatementInputSchema. Without `end`, it keeps its duration. */
export function applyReinstatement(event, { start = event.start, ...fields }) {
  const end = new Date(Date.parse(start) + Date.parse(event.end) - Date.parse(event.start));
  return { ...event, start, end: end.toISOString(), ...fields };
}

import {
  addDays,
  applyFields,
  changeScheduleZone,
  countDaysBetween,
  getLocalDate,
  listChangedFields,
  RECORD_FIELDS,
  shiftSchedule,
} from '@amberlap/shared';

const CONTENT_FIELDS = RECORD_FIELDS.event.filter(
  field => field !== 'schedule' && field !== 'registrationDeadline',
);

/** Returns `event` on `date`, with the same local times and the same distance to its deadline. */
export function moveEventToDate(event, date, timeZone) {
  const dayCount = countDaysBetween(getLocalDate(event.start, timeZone), date);
  return {
    ...event,
    ...shiftSchedule(event, dayCount, timeZone),
    registrationDeadline:
      event.registrationDeadline && addDays(event.registrationDeadline, dayCount),
  };
}

/** Returns the parts of a schedule that do not depend on its date. */
function getSchedulePattern(event, timeZone) {
  // UTC has no DST, so the duration is the one that clocks at the track show.
  const { start, end } = changeScheduleZone(event, timeZone, 'UTC');
  const [date, startTime] = start.split('T');
  return {
    trackId: event.trackId,
    startTime,
    durationMs: Date.parse(end) - Date.parse(start),
    deadlineDayCount:
      event.registrationDeadline && countDaysBetween(date, event.registrationDeadline),
  };
}

function buildSchedule({ trackId, startTime, durationMs, deadlineDayCount }, date, timeZone) {
  const start = `${date}T${startTime}`;
  return {
    trackId,
    ...changeScheduleZone({ start, end: Date.parse(start) + durationMs }, 'UTC', timeZone),
    registrationDeadline: deadlineDayCount === null ? null : addDays(date, deadlineDayCount),
  };
}

/**
 * Applies the difference between `base` and `edit` to `event`, another date of the series. It keeps
 * its date, and each value in which it differs from `base`. `getTimeZone` takes a track id.
 */
export function applySeriesEdit(event, { base, edit }, getTimeZone) {
  const ownFields = listChangedFields(CONTENT_FIELDS, base, event);
  const fields = listChangedFields(CONTENT_FIELDS, base, edit).filter(
    field => !ownFields.includes(field),
  );

  const [pattern, basePattern, editPattern] = [event, base, edit].map(version =>
    getSchedulePattern(version, getTimeZone(version.trackId)),
  );
  for (const part of Object.keys(pattern)) {
    if (pattern[part] === basePattern[part]) pattern[part] = editPattern[part];
  }
  return {
    ...applyFields(event, edit, fields),
    ...buildSchedule(pattern, event.firstDate, getTimeZone(pattern.trackId)),
  };
}

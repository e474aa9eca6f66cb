import { addDays, isScheduled, toInstant } from '@amberlap/shared';

const DAYS_BEFORE = [7, 1];
const DAYS_BEFORE_DEADLINE = 2;
const REMINDER_TIME = '09:00';
// Android allows 50 pending triggers, so MAX_TRIGGER_COUNT stays below 50.
const MAX_TRIGGER_COUNT = 48;

/**
 * Lists the earliest reminders after `now` as `{ id, event, daysBefore, isDeadline, timestamp }`.
 * `marks` maps an event id to whether the rider has registered.
 */
export function computeReminders(events, { now, timeZone, marks = {} }) {
  function buildReminder(event, daysBefore, isDeadline = false) {
    const date = addDays(isDeadline ? event.registrationDeadline : event.firstDate, -daysBefore);
    const timestamp = Date.parse(toInstant(date, REMINDER_TIME, timeZone));
    return {
      id: `${event.id}:${daysBefore}:${timestamp}`,
      event,
      daysBefore,
      isDeadline,
      timestamp,
    };
  }

  function listReminders(event) {
    const reminders = DAYS_BEFORE.map(daysBefore => buildReminder(event, daysBefore));
    const needsEntry = event.registrationDeadline && !marks[event.id];
    return needsEntry
      ? [...reminders, buildReminder(event, DAYS_BEFORE_DEADLINE, true)]
      : reminders;
  }

  return events
    .filter(event => isScheduled(event) && Date.parse(event.end) > now)
    .flatMap(listReminders)
    .filter(reminder => reminder.timestamp > now)
    .sort((a, b) => a.timestamp - b.timestamp)
    .slice(0, MAX_TRIGGER_COUNT);
}

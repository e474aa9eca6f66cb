import { addDays, isScheduled, toInstant } from '@amberlap/shared';

const DAYS_BEFORE = [7, 1];
const REMINDER_TIME = '09:00';
// Android allows 50 pending triggers, so MAX_TRIGGER_COUNT stays below 50.
const MAX_TRIGGER_COUNT = 48;

/** Lists the earliest reminders after `now` as `{ id, event, daysBefore, timestamp }`. */
export function computeReminders(events, { now, timeZone }) {
  const buildReminder = (event, daysBefore) => {
    const date = addDays(event.firstDate, -daysBefore);
    const timestamp = Date.parse(toInstant(date, REMINDER_TIME, timeZone));
    return { id: `${event.id}:${daysBefore}:${timestamp}`, event, daysBefore, timestamp };
  };

  return events
    .filter(event => isScheduled(event) && Date.parse(event.start) > now)
    .flatMap(event => DAYS_BEFORE.map(daysBefore => buildReminder(event, daysBefore)))
    .filter(reminder => reminder.timestamp > now)
    .sort((a, b) => a.timestamp - b.timestamp)
    .slice(0, MAX_TRIGGER_COUNT);
}

import {
  EVENT_TYPES,
  getMonthRange,
  getWeekdayIndex,
  isScheduled,
  listDates,
} from '@amberlap/shared';

const DAYS_PER_WEEK = 7;

/** Lists the events that cover any date from `from` to `to`. */
export const listEventsInRange = (events, { from, to }) =>
  events.filter(({ firstDate, lastDate }) => firstDate <= to && lastDate >= from);

/** Lists `{ date, events, types }` for each day. `types` leaves out cancelled events. */
export function listCalendarDays(month, events) {
  const range = getMonthRange(month);
  const monthEvents = listEventsInRange(events, range);
  return listDates(range.from, range.to).map(date => {
    const dayEvents = listEventsInRange(monthEvents, { from: date, to: date });
    const hasType = type => dayEvents.some(event => event.type === type && isScheduled(event));
    return { date, events: dayEvents, types: EVENT_TYPES.filter(hasType) };
  });
}

/** Splits a month's days into weeks from Monday to Sunday, padded with undefined. */
export function splitIntoWeeks(days) {
  const offset = getWeekdayIndex(days[0].date);
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => days[weekIndex * DAYS_PER_WEEK + dayIndex - offset],
    ),
  );
}

/** Returns the day of `selectedDate`, else the first day with events, else the first day. */
export const findSelectedDay = (days, selectedDate) =>
  days.find(day => day.date === selectedDate) ?? days.find(day => day.types.length > 0) ?? days[0];

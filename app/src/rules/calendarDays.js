import { getMonth, getMonthRange, getWeekdayIndex, isScheduled, listDates } from '@amberlap/shared';

export const DAYS_PER_WEEK = 7;

/** Lists the events that cover any date from `from` to `to`. */
export const listEventsInRange = (events, { from, to }) =>
  events.filter(({ firstDate, lastDate }) => firstDate <= to && lastDate >= from);

/** `types` leaves out the events that do not take place. */
function buildDay(date, events) {
  const types = new Set(events.filter(isScheduled).map(event => event.type));
  return { date, events, types: [...types].sort() };
}

/** Lists `{ date, events, types }` for each day of `month`. */
export function listCalendarDays(month, events) {
  const range = getMonthRange(month);
  const monthEvents = listEventsInRange(events, range);
  return listDates(range.from, range.to).map(date =>
    buildDay(date, listEventsInRange(monthEvents, { from: date, to: date })),
  );
}

/** Lists `{ id, month, days }`, with only the days on which one of the sorted `events` starts. */
export function listSeasonMonths(events) {
  const eventsByDate = new Map(events.map(event => [event.firstDate, []]));
  for (const event of events) eventsByDate.get(event.firstDate).push(event);

  const days = [...eventsByDate].map(([date, dayEvents]) => buildDay(date, dayEvents));
  const months = new Set(days.map(day => getMonth(day.date)));
  return [...months].map(month => ({
    id: month,
    month,
    days: days.filter(day => getMonth(day.date) === month),
  }));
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
  days.find(day => day.date === selectedDate) ?? days.find(day => day.events.length > 0) ?? days[0];

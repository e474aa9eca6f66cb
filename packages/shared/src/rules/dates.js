// A "date" is a YYYY-MM-DD string, a "month" is a YYYY-MM string and a "time" is an HH:mm string;
// all three sort lexicographically. An "instant" is an ISO string, a Date or epoch milliseconds.
import { moment, parseDate, parseInstant } from './moment.js';

const DATE_FORMAT = 'YYYY-MM-DD';

export const getLocalDate = (instant, timeZone) =>
  parseInstant(instant, timeZone).format(DATE_FORMAT);

export const getLocalTime = (instant, timeZone) => parseInstant(instant, timeZone).format('HH:mm');

/** Returns the ISO instant at which clocks in `timeZone` show `date` and `time`. */
export const toInstant = (date, time, timeZone) =>
  moment.tz(`${date}T${time}`, timeZone).toISOString();

export const getUtcOffset = (instant, timeZone) => parseInstant(instant, timeZone).format('Z');

export const isTimeZone = name => moment.tz.zone(name)?.name === name;

export const isCountryCode = code => moment.tz.zonesForCountry(code) !== null;

export const getYear = dateOrMonth => Number(dateOrMonth.slice(0, 4));

export const getMonth = date => date.slice(0, 7);

export const getDayOfMonth = date => Number(date.slice(8));

/** Returns 0 for Monday through 6 for Sunday. */
export const getWeekdayIndex = date => parseDate(date).isoWeekday() - 1;

export const addDays = (date, dayCount) =>
  parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);

export const addMonths = (month, monthCount) =>
  parseDate(month).add(monthCount, 'months').format('YYYY-MM');

export const countDaysBetween = (fromDate, toDate) =>
  parseDate(toDate).diff(parseDate(fromDate), 'days');

/** Returns the first and last date of `month`. */
export const getMonthRange = month => ({
  from: `${month}-01`,
  to: parseDate(month).endOf('month').format(DATE_FORMAT),
});

/** Lists the dates from `fromDate` to `toDate`, both inclusive. */
export function listDates(fromDate, toDate) {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(fromDate, index));
}

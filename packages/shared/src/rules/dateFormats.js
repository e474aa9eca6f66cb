import { getLocalDate, getLocalTime, getMonth, getYear } from './dates.js';
import { moment, parseDate } from './moment.js';

const COMMON_PATTERNS = { weekday: 'ddd', month: 'MMMM', monthShort: 'MMM' };

// `rangeStart` and `rangeEnd` format the two ends of a range within one month.
const PATTERNS = {
  en: {
    ...COMMON_PATTERNS,
    monthYear: 'MMMM YYYY',
    short: 'D MMM',
    shortYear: 'D MMM YYYY',
    medium: 'ddd D MMM',
    mediumYear: 'ddd D MMM YYYY',
    long: 'dddd, D MMMM',
    rangeStart: 'D',
    rangeEnd: 'D MMM',
  },
  lv: {
    ...COMMON_PATTERNS,
    monthYear: 'YYYY. [gada] MMMM',
    short: 'D. MMM',
    shortYear: 'YYYY. [g.] D. MMM',
    medium: 'ddd, D. MMM',
    mediumYear: 'ddd, YYYY. [g.] D. MMM',
    long: 'dddd, D. MMMM',
    rangeStart: 'D.',
    rangeEnd: 'D. MMM',
  },
  lt: {
    ...COMMON_PATTERNS,
    monthYear: 'YYYY [m.] MMMM',
    short: 'MMM D [d.]',
    shortYear: 'YYYY [m.] MMM D [d.]',
    medium: 'MMM D [d.], ddd',
    mediumYear: 'YYYY [m.] MMM D [d.], ddd',
    long: 'MMMM D [d.], dddd',
    rangeStart: 'MMM D',
    rangeEnd: 'D [d.]',
  },
  et: {
    ...COMMON_PATTERNS,
    monthYear: 'MMMM YYYY',
    short: 'D. MMM',
    shortYear: 'D. MMM YYYY',
    medium: 'ddd, D. MMM',
    mediumYear: 'ddd, D. MMM YYYY',
    long: 'dddd, D. MMMM',
    rangeStart: 'D.',
    rangeEnd: 'D. MMM',
  },
};

/** Formats a date or month. `style` is a key of PATTERNS.en. */
export const formatDate = (date, style, language) =>
  parseDate(date).locale(language).format(PATTERNS[language][style]);

/** Formats `date` in the style 'short' or 'medium', with its year unless it is that of `today`. */
export const formatNearDate = (date, style, { language, today }) =>
  formatDate(date, getYear(date) === getYear(today) ? style : `${style}Year`, language);

/**
 * Returns, in English, "18 Jun", "18–20 Jun" or "30 Oct – 1 Nov". `options` are those of
 * formatNearDate.
 */
export function formatDateRange({ firstDate, lastDate }, options) {
  const { language, today } = options;
  if (firstDate === lastDate) return formatNearDate(firstDate, 'short', options);
  if (getMonth(firstDate) === getMonth(lastDate) && getYear(firstDate) === getYear(today)) {
    return `${formatDate(firstDate, 'rangeStart', language)}–${formatDate(lastDate, 'rangeEnd', language)}`;
  }
  return [firstDate, lastDate].map(date => formatNearDate(date, 'short', options)).join(' – ');
}

/** Returns, in English, "Fri 18 Jun 2027, 09:00". */
export function formatInstant(instant, { timeZone, language, style = 'mediumYear' }) {
  const date = formatDate(getLocalDate(instant, timeZone), style, language);
  return `${date}, ${getLocalTime(instant, timeZone)}`;
}

/** Formats `start` and `end` with the options of formatInstant, without repeating a shared date. */
export function formatInstantRange({ start, end }, options) {
  const { timeZone } = options;
  const startText = formatInstant(start, options);
  const endText = formatInstant(end, options);
  if (startText === endText) return startText;
  if (getLocalDate(start, timeZone) === getLocalDate(end, timeZone)) {
    return `${startText}–${getLocalTime(end, timeZone)}`;
  }
  return `${startText} – ${endText}`;
}

/** Returns, in English, "2 hours ago". */
export const formatElapsedTime = (instant, now, language) =>
  moment(instant).locale(language).from(now);

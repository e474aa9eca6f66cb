import { MAX_EVENT_DAYS } from '../constants.js';
import { getLocalDate } from './dates.js';
import { parseInstant } from './moment.js';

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

/** Returns 'future', 'live' or 'past'. `today` is the current date in the track's time zone. */
export function getEventPhase({ firstDate, lastDate }, today) {
  if (today < firstDate) return 'future';
  return today > lastDate ? 'past' : 'live';
}

/** The limit counts calendar days in `timeZone`, so it is 167 or 169 hours across a DST change. */
export function exceedsMaxDuration({ start, end }, timeZone) {
  return parseInstant(start, timeZone).add(MAX_EVENT_DAYS, 'days').isBefore(end);
}

import { formatDateRange, formatInstantRange, getLocalizedText } from '@amberlap/shared';
import { getTranslator } from './getTranslator.js';

/** Returns the title, after a translated "Cancelled:" for a cancelled event. */
export function formatTitle(event, language) {
  const title = getLocalizedText(event.title, language);
  if (event.status !== 'cancelled') return title;
  return getTranslator(language)('event.cancelledTitle', { title });
}

export const formatSchedule = (event, language) =>
  formatInstantRange(event, { timeZone: event.track.timeZone, language });

export const formatDatesAndTrack = (event, language) =>
  `${formatDateRange(event, language)} · ${event.track.name}`;

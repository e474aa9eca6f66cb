import {
  formatDateRange,
  formatInstantRange,
  getEventState,
  getLocalDate,
  getLocalizedText,
  hasDate,
} from '@amberlap/shared';
import { getTranslator } from './getTranslator.js';

/** Returns the title, after a translated "Cancelled:" or "Postponed:" unless the event is on. */
export function formatTitle(event, language) {
  const title = getLocalizedText(event.title, language);
  const { name, isScheduled } = getEventState(event);
  return isScheduled ? title : getTranslator(language)(`eventTitle.${name}`, { title });
}

export function formatSchedule(event, language) {
  if (!hasDate(event)) return getTranslator(language)('event.noDate');
  return formatInstantRange(event, { timeZone: event.track.timeZone, language });
}

export const formatDates = (event, language) =>
  formatDateRange(event, { language, today: getLocalDate(Date.now(), event.track.timeZone) });

export function formatDatesAndTrack(event, language) {
  const dates = formatDates(event, language);
  const dateText = hasDate(event)
    ? dates
    : getTranslator(language)('event.postponedFrom', { dates });
  return `${dateText} · ${event.track.name}`;
}

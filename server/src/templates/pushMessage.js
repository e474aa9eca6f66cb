import { getLocalizedText, isScheduled } from '@amberlap/shared';
import { formatDates, formatDatesAndTrack, formatTitle } from './eventText.js';
import { getTranslator } from './getTranslator.js';

const TITLE_KEYS = {
  newEvents: 'eventTitle.new',
  changes: 'eventTitle.changed',
  media: 'eventTitle.newMedia',
};

function formatSeriesDates(events, language) {
  const range = { ...events[0], lastDate: events.at(-1).lastDate };
  const values = { dates: formatDates(range, language), count: events.length };
  return getTranslator(language)('event.seriesDates', values);
}

/** `events` is one event, or the dates of a series in order. */
export function renderPushMessage({ id, kind, events, hasNote }, language) {
  const event = events.find(isScheduled) ?? events[0];
  const isSeries = events.length > 1;
  const dateText = isSeries ? formatSeriesDates(events, language) : formatDates(event, language);
  const summary = isSeries
    ? `${dateText} · ${event.track.name}`
    : formatDatesAndTrack(event, language);
  const title =
    isScheduled(event) || kind === 'media'
      ? getTranslator(language)(TITLE_KEYS[kind], {
          title: getLocalizedText(event.title, language),
        })
      : formatTitle(event, language);
  return {
    id,
    kind,
    eventId: event.id,
    title,
    body: (hasNote && event.changeNote) || summary,
    dateText,
  };
}

import { getLocalizedText } from '@amberlap/shared';
import { formatDatesAndTrack } from './eventText.js';
import { getTranslator } from './getTranslator.js';

const TITLE_KEYS = {
  newEvents: 'event.newTitle',
  changes: 'event.changedTitle',
  media: 'event.newMediaTitle',
};

export function renderPushMessage({ id, kind, event }, language) {
  const isCancellation = event.status === 'cancelled' && kind !== 'media';
  const titleKey = isCancellation ? 'event.cancelledTitle' : TITLE_KEYS[kind];
  return {
    id,
    kind,
    eventId: event.id,
    title: getTranslator(language)(titleKey, { title: getLocalizedText(event.title, language) }),
    body: formatDatesAndTrack(event, language),
  };
}

import { isScheduled, listDates } from '@amberlap/shared';
import { countTracks } from '../../components/events/seasons.js';

/** Counts events, distinct days and distinct tracks, without cancelled events. */
export function summarizeSeason(events) {
  const publishedEvents = events.filter(isScheduled);
  const dates = publishedEvents.flatMap(event => listDates(event.firstDate, event.lastDate));
  return {
    eventCount: publishedEvents.length,
    dayCount: new Set(dates).size,
    trackCount: countTracks(publishedEvents),
  };
}

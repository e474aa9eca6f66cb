import { isScheduled } from '@amberlap/shared';
import { countTracks, getSeason, listSeasonEvents } from '../events/seasons.js';

/**
 * Returns the next event and the figures of its season, or of the latest season if no event is
 * upcoming. Returns null without published events. `events` is sorted by start.
 */
export function summarizeOrganizer(events, getPhase) {
  const publishedEvents = events.filter(isScheduled);
  if (publishedEvents.length === 0) return null;

  const nextEvent = publishedEvents.find(event => getPhase(event) !== 'past');
  const season = getSeason(nextEvent ?? publishedEvents.at(-1));
  const seasonEvents = listSeasonEvents(publishedEvents, season);
  const raceCount = seasonEvents.filter(event => event.type === 'race').length;
  return {
    nextEvent,
    season,
    raceCount,
    trainingCount: seasonEvents.length - raceCount,
    trackCount: countTracks(seasonEvents),
  };
}

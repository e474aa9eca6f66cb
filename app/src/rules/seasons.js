import { getYear, isScheduled, listDates } from '@amberlap/shared';

const getSeason = event => getYear(event.firstDate);

/** Lists the seasons that have events, newest first. */
export const listSeasons = events => [...new Set(events.map(getSeason))].sort((a, b) => b - a);

export const listSeasonEvents = (events, season) =>
  events.filter(event => getSeason(event) === season);

/** Counts the events that take place, and their distinct days and tracks. */
export function summarizeSeason(events) {
  const scheduledEvents = events.filter(isScheduled);
  const dates = scheduledEvents.flatMap(event => listDates(event.firstDate, event.lastDate));
  return {
    eventCount: scheduledEvents.length,
    dayCount: new Set(dates).size,
    trackCount: new Set(scheduledEvents.map(event => event.trackId)).size,
  };
}

/**
 * Returns the `season` of the next of the sorted `events`, or else of the last one, and that
 * season's `events`. Both leave out the events that do not take place.
 */
export function findCurrentSeason(events, getPhase) {
  const scheduledEvents = events.filter(isScheduled);
  const event = scheduledEvents.find(item => getPhase(item) !== 'past') ?? scheduledEvents.at(-1);
  const season = event && getSeason(event);
  return { season, events: listSeasonEvents(scheduledEvents, season) };
}

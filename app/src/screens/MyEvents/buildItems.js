import { isScheduled } from '@amberlap/shared';
import { groupEventsByMonth } from '../../components/events/groupEventsByMonth.js';
import { listSeasonEvents, listSeasons } from '../../components/events/seasons.js';
import { findOverlappingIds } from './findOverlappingIds.js';
import { summarizeSeason } from './summarizeSeason.js';

/** Splits events, which are sorted by start. `pastEvents` is newest first. */
export const splitEvents = (events, getPhase) => ({
  upcomingEvents: events.filter(event => getPhase(event) !== 'past'),
  pastEvents: events.filter(event => getPhase(event) === 'past').reverse(),
});

const buildMonthItems = (events, buildEventItem) =>
  groupEventsByMonth(events).map(item =>
    item.month ? { ...item, kind: 'month' } : buildEventItem(item),
  );

/** Lists the next event that will take place, then the others by month. */
export function buildUpcomingItems(events) {
  const overlappingIds = findOverlappingIds(events);
  const buildItem = (event, kind = 'upcoming') => ({
    id: event.id,
    kind,
    event,
    isOverlapping: overlappingIds.has(event.id),
  });

  const nextEvent = events.find(isScheduled);
  const monthItems = buildMonthItems(
    events.filter(event => event !== nextEvent),
    buildItem,
  );
  return nextEvent ? [buildItem(nextEvent, 'next'), ...monthItems] : monthItems;
}

/** Lists each season's figures, followed by its events by month. */
export function buildPastItems(events) {
  return listSeasons(events).flatMap(season => {
    const seasonEvents = listSeasonEvents(events, season);
    return [
      { id: String(season), kind: 'season', season, ...summarizeSeason(seasonEvents) },
      ...buildMonthItems(seasonEvents, event => ({ id: event.id, kind: 'past', event })),
    ];
  });
}

import { isScheduled } from '@amberlap/shared';
import { groupEventsByMonth } from '../../rules/groupEventsByMonth.js';
import { listSeasonEvents, listSeasons, summarizeSeason } from '../../rules/seasons.js';

const isOverlapping = (event, other) =>
  other !== event &&
  [event, other].every(isScheduled) &&
  other.start < event.end &&
  event.start < other.end;

const buildMonthItems = (events, buildEventItem) =>
  groupEventsByMonth(events).map(item =>
    item.month ? { ...item, kind: 'month' } : buildEventItem(item),
  );

/** Lists the next event that will take place, then the others by month. */
export function buildUpcomingItems(events) {
  const buildItem = (event, kind = 'upcoming') => ({
    id: event.id,
    kind,
    event,
    isOverlapping: events.some(other => isOverlapping(event, other)),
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

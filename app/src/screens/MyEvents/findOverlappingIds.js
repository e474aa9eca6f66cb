import { isScheduled } from '@amberlap/shared';

/** Returns the ids of the events whose times overlap another's. Cancelled events overlap nothing. */
export function findOverlappingIds(events) {
  const publishedEvents = events.filter(isScheduled);
  const hasOverlap = event =>
    publishedEvents.some(
      other => other !== event && other.start < event.end && event.start < other.end,
    );
  return new Set(publishedEvents.filter(hasOverlap).map(event => event.id));
}

import { addDays, countDaysBetween, getCoveredRange, isScheduled } from '@amberlap/shared';
import { listEventsInRange } from '../../rules/calendarDays.js';
import { getEventTimeZone } from '../../rules/scheduleValues.js';
import { SUBMISSION_KINDS } from '../../rules/submissionKinds.js';

/** The catalog can lack a newer record, whose name the moderator would then not see. */
export function hasReferencedRecords(item, { events, ...collections }) {
  const { trackId, organizerId, eventId, replacementId, championshipIds = [] } = item.payload;
  return [
    trackId,
    organizerId,
    replacementId,
    eventId,
    item.publishedVersion?.id,
    ...championshipIds,
  ]
    .filter(Boolean)
    .every(id => events.has(id) || Object.values(collections).some(records => id in records));
}

/**
 * Returns the submitted `record`, and the `fields` to show as `{ field, publishedRecord? }`.
 * `publishedRecord` has the value that approval would replace.
 */
export function getReviewContent({ kind, payload, publishedVersion, changedFields }) {
  const { reviewFields, completePayload } = SUBMISSION_KINDS[kind];
  const isCompleted = publishedVersion && completePayload;
  return {
    record: isCompleted ? completePayload(publishedVersion, payload) : payload,
    fields: [
      ...changedFields.map(field => ({ field, publishedRecord: publishedVersion })),
      ...reviewFields.map(field => ({ field, publishedRecord: isCompleted && publishedVersion })),
    ],
  };
}

/** Lists `{ from, to }` for the submitted schedule of `event`, and for each of `seriesDates`. */
export function listDateRanges(event, seriesDates, tracks) {
  const { firstDate, lastDate } = getCoveredRange(event, getEventTimeZone(event, tracks));
  const daySpan = countDaysBetween(firstDate, lastDate);
  return [...new Set([firstDate, ...seriesDates])]
    .sort()
    .map(from => ({ from, to: addDays(from, daySpan) }));
}

/** Lists the scheduled events at `trackId` within `ranges`, except those that `item` changes. */
export function listOverlappingEvents(item, { trackId, ranges, events }) {
  const isChanged = event =>
    event.id === item.targetId ||
    (event.seriesId === item.publishedVersion?.seriesId &&
      item.seriesDates.includes(event.firstDate));
  const trackEvents = [...events.values()].filter(
    event => event.trackId === trackId && isScheduled(event) && !isChanged(event),
  );
  return [...new Set(ranges.flatMap(range => listEventsInRange(trackEvents, range)))];
}

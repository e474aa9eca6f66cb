import { queryRows } from '../database.js';
import {
  CATALOG_COLUMNS,
  DETAIL_COLUMNS,
  EVENT_COLUMNS,
  EVENT_TABLES,
  SUMMARY_COLUMNS,
} from './eventColumns.js';

const FILTER_CONDITIONS = {
  upcomingAt: parameter => `(e.past_at > ${parameter} OR e.is_postponed)`,
  from: parameter => `e.last_date >= ${parameter}`,
  to: parameter => `e.first_date <= ${parameter}`,
  organizerId: parameter => `e.organizer_id = ${parameter}`,
  trackId: parameter => `e.track_id = ${parameter}`,
  seriesId: parameter => `e.series_id = ${parameter}`,
  ids: parameter => `e.id = ANY(${parameter})`,
};

/** `filter` has keys of FILTER_CONDITIONS, `after: { start, id }` for pagination, and `limit`. */
function queryEvents(database, columns, { after, limit = null, ...filter }) {
  const values = [];
  const addParameter = value => `$${values.push(value)}`;
  const conditions = Object.entries(FILTER_CONDITIONS)
    .filter(([name]) => filter[name] !== undefined)
    .map(([name, buildCondition]) => buildCondition(addParameter(filter[name])));
  if (after) {
    conditions.push(
      `(e.start_at, e.id) > (${addParameter(after.start)}, ${addParameter(after.id)})`,
    );
  }
  const text = `
    SELECT ${columns} FROM ${EVENT_TABLES} WHERE ${conditions.join(' AND ') || 'true'}
    ORDER BY e.start_at, e.id LIMIT ${addParameter(limit)}`;
  return queryRows(database, text, values);
}

export const listCatalogEvents = (database, ids) => queryEvents(database, CATALOG_COLUMNS, { ids });

export const listEventSummaries = (database, filter) =>
  queryEvents(database, SUMMARY_COLUMNS, filter);

/** Lists catalog events with their `track`, `organizer` and `attendeeCount`. */
export const listEvents = (database, filter) => queryEvents(database, EVENT_COLUMNS, filter);

/** Like listEvents, with `championships`, `media` and `previousTrack`. */
export const listEventDetails = (database, filter) => queryEvents(database, DETAIL_COLUMNS, filter);

export const findEvent = async (database, eventId) =>
  (await listEventDetails(database, { ids: [eventId] }))[0];

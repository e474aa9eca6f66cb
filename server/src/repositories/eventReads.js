import { MAX_EVENT_DAYS } from '@amberlap/shared';
import { queryRow, queryValue } from '../database.js';
import {
  DETAIL_COLUMNS,
  EVENT_TABLES,
  FEED_COLUMNS,
  LINK_COLUMNS,
  SUMMARY_COLUMNS,
} from './eventColumns.js';
import { buildJsonArray, buildJsonObject } from './sqlFragments.js';

// Covered dates are within this interval of start_at in any time zone. The bounds on start_at
// below are redundant, but they limit the index scan to the relevant events.
const START_MARGIN = `interval '${MAX_EVENT_DAYS + 3} days'`;

const FILTER_CONDITIONS = {
  upcomingAt: value => `e.past_at > ${value} AND e.start_at > ${value} - ${START_MARGIN}`,
  from: value => `e.last_date >= ${value} AND e.start_at > ${value} - ${START_MARGIN}`,
  to: value => `e.first_date <= ${value} AND e.start_at < ${value} + ${START_MARGIN}`,
  organizerId: value => `e.organizer_id = ${value}`,
  trackId: value => `e.track_id = ${value}`,
  ids: value => `e.id = ANY(${value})`,
};

/** `filter` has keys of FILTER_CONDITIONS, and `after: { start, id }` for keyset pagination. */
function buildCondition({ after, ...filter }) {
  const values = [];
  const addParameter = value => `$${values.push(value)}`;
  const conditions = Object.entries(FILTER_CONDITIONS)
    .filter(([name]) => filter[name] !== undefined)
    .map(([name, buildFilterCondition]) => buildFilterCondition(addParameter(filter[name])));
  if (after) {
    conditions.push(
      `(e.start_at, e.id) > (${addParameter(after.start)}, ${addParameter(after.id)})`,
    );
  }
  return { condition: conditions.join(' AND '), values };
}

/** Returns the Buffer `itemsJson`, and `lastKey`, which is `{ start, id }` if more events follow. */
export async function findEventPage(database, filter, limit) {
  const { condition, values } = buildCondition(filter);
  const limitParameter = `$${values.length + 1}::integer`;
  const itemsQuery = `
    SELECT ${SUMMARY_COLUMNS} FROM ${EVENT_TABLES}
    WHERE ${condition} ORDER BY e.start_at, e.id LIMIT ${limitParameter}`;
  const boundaryQuery = `
    SELECT e.start_at AS start, e.id FROM events e
    WHERE ${condition} ORDER BY e.start_at, e.id OFFSET ${limitParameter} - 1 LIMIT 2`;
  // pg decodes every value as UTF-8, and Express encodes it again. For text that is not ASCII, both
  // passes together take six times as long as decoding base64.
  const { encodedItems, boundaryKeys } = await queryRow(
    database,
    `SELECT encode(convert_to(${buildJsonArray(itemsQuery)}::text, 'UTF8'), 'base64') AS "encodedItems",
            ${buildJsonArray(boundaryQuery)} AS "boundaryKeys"`,
    [...values, limit],
  );
  const [lastKey, nextKey] = boundaryKeys;
  return { itemsJson: Buffer.from(encodedItems, 'base64'), lastKey: nextKey && lastKey };
}

function listEvents(database, columns, filter, limit = null) {
  const { condition, values } = buildCondition(filter);
  const query = `
    SELECT ${columns} FROM ${EVENT_TABLES}
    WHERE ${condition} ORDER BY e.start_at, e.id LIMIT $${values.length + 1}`;
  return queryValue(database, `SELECT ${buildJsonArray(query)}`, [...values, limit]);
}

export const listEventDetails = (database, filter) => listEvents(database, DETAIL_COLUMNS, filter);

export const listFeedEvents = (database, organizerId) =>
  listEvents(database, FEED_COLUMNS, { organizerId });

export const listEventLinks = (database, filter, limit) =>
  listEvents(database, LINK_COLUMNS, filter, limit);

const DETAIL_QUERY = `
  SELECT ${buildJsonObject(DETAIL_COLUMNS)}::text FROM ${EVENT_TABLES} WHERE e.id = $1`;

export const findEventJson = (database, eventId) => queryValue(database, DETAIL_QUERY, [eventId]);

export async function findEvent(database, eventId) {
  const eventJson = await findEventJson(database, eventId);
  return eventJson && JSON.parse(eventJson);
}

export const findEventSubmitterId = (database, eventId) =>
  queryValue(database, 'SELECT submitted_by FROM events WHERE id = $1', [eventId]);

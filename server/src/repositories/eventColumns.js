import { ORGANIZER_SUMMARY_COLUMNS } from './organizers.js';
import { buildIsoInstant, buildJsonArray, buildJsonObject } from './sqlFragments.js';
import { TRACK_SUMMARY_COLUMNS } from './tracks.js';

// LIMIT keeps each subquery a separate plan node, so PostgreSQL builds a summary once per query
// instead of once per event.
export const EVENT_TABLES = `
  events e
  CROSS JOIN LATERAL (
    SELECT t.*, ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} AS summary
    FROM tracks t WHERE t.id = e.track_id LIMIT 1) t
  CROSS JOIN LATERAL (
    SELECT ${buildJsonObject(ORGANIZER_SUMMARY_COLUMNS)} AS summary
    FROM organizers org WHERE org.id = e.organizer_id LIMIT 1) org`;

const SCHEDULE_COLUMNS = `
  ${buildIsoInstant('e.start_at')} AS start, ${buildIsoInstant('e.end_at')} AS "end"`;

const CHANGE_COLUMNS = `
  ${buildIsoInstant('e.updated_at')} AS "updatedAt", e.cancellation_reason AS "cancellationReason"`;

/** The fields of eventSummarySchema, selected from EVENT_TABLES. */
export const SUMMARY_COLUMNS = `
  e.id, e.title, e.type, e.status, ${SCHEDULE_COLUMNS},
  e.first_date AS "firstDate", e.last_date AS "lastDate",
  e.track_id AS "trackId", t.summary AS track,
  e.organizer_id AS "organizerId", org.summary AS organizer,
  e.classes, e.price_amount AS "priceAmount", e.price_currency AS "priceCurrency",
  e.registration_urls AS "registrationUrls", e.attendee_count AS "attendeeCount",
  e.photo_count AS "photoCount", e.result_count AS "resultCount", e.revision`;

/** The fields for one line about an event, on a share page or in a push message. */
export const LINK_COLUMNS = `
  e.id, e.title, e.status, e.first_date AS "firstDate", e.last_date AS "lastDate",
  ${buildJsonObject('t.name')} AS track`;

export const FEED_COLUMNS = `
  e.id, e.title, e.status, ${SCHEDULE_COLUMNS}, ${CHANGE_COLUMNS}, e.info, e.revision,
  ${buildJsonObject('t.name, t.town, t.country')} AS track`;

const CHAMPIONSHIPS_QUERY = `
  SELECT id, name, season FROM championships WHERE id = ANY(e.championship_ids) ORDER BY name`;

const MEDIA_QUERY = `
  SELECT id, kind, path, thumbnail_path AS "thumbnailPath", url
  FROM media WHERE event_id = e.id ORDER BY created_at`;

/** The fields of eventDetailSchema, selected from EVENT_TABLES. */
export const DETAIL_COLUMNS = `
  ${SUMMARY_COLUMNS}, e.info, e.championship_ids AS "championshipIds",
  ${buildJsonArray(CHAMPIONSHIPS_QUERY)} AS championships, ${buildJsonArray(MEDIA_QUERY)} AS media,
  ${CHANGE_COLUMNS}, ${buildIsoInstant('e.previous_start_at')} AS "previousStart",
  e.previous_track_id AS "previousTrackId",
  (SELECT ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} FROM tracks t WHERE t.id = e.previous_track_id)
    AS "previousTrack"`;

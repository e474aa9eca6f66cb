import { ORGANIZER_SUMMARY_COLUMNS } from './organizers.js';
import { buildIsoInstant, buildJsonArray, buildJsonObject } from './sqlFragments.js';
import { TRACK_SUMMARY_COLUMNS } from './tracks.js';

export const EVENT_TABLES = `
  events e JOIN tracks t ON t.id = e.track_id JOIN organizers org ON org.id = e.organizer_id`;

/** The fields of eventSummarySchema, selected from EVENT_TABLES. */
export const SUMMARY_COLUMNS = `
  e.id, e.title, e.type, e.status,
  ${buildIsoInstant('e.start_at')} AS start, ${buildIsoInstant('e.end_at')} AS "end",
  e.first_date AS "firstDate", e.last_date AS "lastDate",
  e.track_id AS "trackId", ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} AS track,
  e.organizer_id AS "organizerId", ${buildJsonObject(ORGANIZER_SUMMARY_COLUMNS)} AS organizer,
  e.classes, e.price_amount AS "priceAmount", e.price_currency AS "priceCurrency",
  e.registration_urls AS "registrationUrls", e.attendee_count AS "attendeeCount",
  e.photo_count AS "photoCount", e.result_count AS "resultCount", e.revision`;

const CHAMPIONSHIPS_QUERY = `
  SELECT id, name, season FROM championships WHERE id = ANY(e.championship_ids) ORDER BY name`;

const MEDIA_QUERY = `
  SELECT id, kind, path, thumbnail_path AS "thumbnailPath", url
  FROM media WHERE event_id = e.id ORDER BY created_at`;

/** The fields of eventDetailSchema, selected from EVENT_TABLES. */
export const DETAIL_COLUMNS = `
  ${SUMMARY_COLUMNS}, e.info, e.championship_ids AS "championshipIds",
  ${buildJsonArray(CHAMPIONSHIPS_QUERY)} AS championships, ${buildJsonArray(MEDIA_QUERY)} AS media,
  ${buildIsoInstant('e.updated_at')} AS "updatedAt", e.cancellation_reason AS "cancellationReason",
  ${buildIsoInstant('e.previous_start_at')} AS "previousStart",
  e.previous_track_id AS "previousTrackId",
  (SELECT ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} FROM tracks t WHERE t.id = e.previous_track_id)
    AS "previousTrack"`;

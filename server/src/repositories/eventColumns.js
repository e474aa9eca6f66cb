import { ORGANIZER_SUMMARY_COLUMNS } from './organizers.js';
import { buildJsonArray, buildJsonObject } from './sqlFragments.js';
import { TRACK_SUMMARY_COLUMNS } from './tracks.js';

export const EVENT_TABLES = `
  events e JOIN tracks t ON t.id = e.track_id JOIN organizers org ON org.id = e.organizer_id`;

const COMMON_COLUMNS = `
  e.id, e.title, e.type, e.status, e.is_postponed AS "isPostponed",
  e.start_at AS start, e.end_at AS "end", e.first_date AS "firstDate", e.last_date AS "lastDate",
  e.track_id AS "trackId", e.organizer_id AS "organizerId", e.series_id AS "seriesId", e.classes,
  e.price_amount::float8 AS "priceAmount", e.price_currency AS "priceCurrency",
  e.is_minimum_price AS "isMinimumPrice", e.registration_urls AS "registrationUrls",
  e.registration_deadline AS "registrationDeadline",
  e.photo_count AS "photoCount", e.result_count AS "resultCount", e.revision`;

const EMBEDDED_COLUMNS = `
  e.attendee_count AS "attendeeCount", ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} AS track,
  ${buildJsonObject(ORGANIZER_SUMMARY_COLUMNS)} AS organizer`;

export const SUMMARY_COLUMNS = `${COMMON_COLUMNS}, ${EMBEDDED_COLUMNS}`;

/** The fields of eventSchema. */
export const CATALOG_COLUMNS = `
  ${COMMON_COLUMNS}, e.info, e.championship_ids AS "championshipIds",
  e.cancellation_reason AS "cancellationReason", e.updated_at AS "updatedAt",
  e.change_note AS "changeNote", e.change_note_at AS "changeNoteAt",
  e.previous_start_at AS "previousStart", e.previous_end_at AS "previousEnd",
  e.previous_time_zone AS "previousTimeZone", e.previous_track_id AS "previousTrackId"`;

export const EVENT_COLUMNS = `${CATALOG_COLUMNS}, ${EMBEDDED_COLUMNS}`;

const CHAMPIONSHIPS_QUERY = `
  SELECT id, name, season FROM championships WHERE id = ANY(e.championship_ids) ORDER BY name`;

const MEDIA_QUERY = `
  SELECT id, kind, path, thumbnail_path AS "thumbnailPath", url, caption
  FROM media WHERE event_id = e.id ORDER BY created_at`;

export const DETAIL_COLUMNS = `
  ${EVENT_COLUMNS},
  ${buildJsonArray(CHAMPIONSHIPS_QUERY)} AS championships, ${buildJsonArray(MEDIA_QUERY)} AS media,
  (SELECT ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} FROM tracks t WHERE t.id = e.previous_track_id)
    AS "previousTrack"`;

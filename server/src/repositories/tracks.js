import { queryRow, queryValue } from '../database.js';
import { LEADERBOARD_QUERY } from './lapTimes.js';
import { buildJsonArray, buildJsonObject, buildListQuery } from './sqlFragments.js';

export const TRACK_SUMMARY_COLUMNS = `
  t.id, t.name, t.country, t.town, t.length_m AS "lengthM", t.time_zone AS "timeZone"`;

const TRACK_COLUMNS = `${TRACK_SUMMARY_COLUMNS}, t.lat, t.lng, t.website`;

const LIST_QUERY = buildListQuery(`SELECT ${TRACK_COLUMNS} FROM tracks t ORDER BY t.name`);

const DETAIL_QUERY = `
  SELECT ${buildJsonObject(`${TRACK_COLUMNS}, ${buildJsonArray(LEADERBOARD_QUERY)} AS leaderboard`)}::text
  FROM tracks t WHERE t.id = $1`;

export const listTracksJson = database => queryValue(database, LIST_QUERY);

export const findTrackDetailJson = (database, trackId) =>
  queryValue(database, DETAIL_QUERY, [trackId]);

export const findTrack = (database, trackId) =>
  queryRow(database, `SELECT ${TRACK_COLUMNS} FROM tracks t WHERE t.id = $1`, [trackId]);

export const upsertTrack = (
  database,
  trackId,
  { name, country, town, lat, lng, lengthM, website, timeZone },
) =>
  queryRow(
    database,
    `INSERT INTO tracks AS t (id, name, country, town, lat, lng, length_m, website, time_zone)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET name = $2, country = $3, town = $4, lat = $5, lng = $6, length_m = $7, website = $8,
         time_zone = $9
     RETURNING ${TRACK_COLUMNS}`,
    [trackId, name, country, town, lat, lng, lengthM, website, timeZone],
  );

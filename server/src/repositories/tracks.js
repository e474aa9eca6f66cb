import { MAX_PAGE_SIZE } from '@amberlap/shared';
import { insertRow, queryRow, queryRows, queryValue, updateRow } from '../database.js';
import { LEADERBOARD_QUERY } from './lapTimes.js';
import { buildJsonArray } from './sqlFragments.js';

export const TRACK_SUMMARY_COLUMNS = `
  t.id, t.name, t.country, t.town, t.length_m AS "lengthM", t.time_zone AS "timeZone"`;

const TRACK_COLUMNS = `${TRACK_SUMMARY_COLUMNS}, t.lat, t.lng, t.website, t.revision`;

/** Lists the tracks with `ids`, or all of them. */
export const listTracks = (database, ids) =>
  queryRows(
    database,
    `SELECT ${TRACK_COLUMNS} FROM tracks t WHERE $1::uuid[] IS NULL OR t.id = ANY($1)
     ORDER BY t.name`,
    [ids],
  );

export const findTrack = async (database, id) => (await listTracks(database, [id]))[0];

export const findTrackDetail = (database, id) =>
  queryRow(
    database,
    `SELECT ${TRACK_COLUMNS},
            ${buildJsonArray(`${LEADERBOARD_QUERY} LIMIT ${MAX_PAGE_SIZE}`)} AS leaderboard
     FROM tracks t WHERE t.id = $1`,
    [id],
  );

const buildRow = ({ id, name, country, town, lat, lng, lengthM, website, timeZone }) => ({
  id,
  name,
  country,
  town,
  lat,
  lng,
  length_m: lengthM,
  website,
  time_zone: timeZone,
});

export const insertTrack = (database, track) => insertRow(database, 'tracks', buildRow(track));

/** Writes `track` as the revision after `track.revision`. */
export const updateTrack = (database, track) =>
  updateRow(database, 'tracks', { ...buildRow(track), revision: track.revision + 1 });

/** Locks the track against new lap times. Returns undefined if it does not exist. */
export async function isTrackInUse(database, id) {
  await queryRows(database, 'SELECT FROM tracks WHERE id = $1 FOR UPDATE', [id]);
  return queryValue(
    database,
    `SELECT EXISTS (SELECT FROM events WHERE track_id = $1)
            OR EXISTS (SELECT FROM lap_times WHERE track_id = $1)
     FROM tracks WHERE id = $1`,
    [id],
  );
}

export async function deleteTrack(database, id) {
  await queryRows(database, 'DELETE FROM season_event_counts WHERE track_id = $1', [id]);
  await queryRows(database, 'DELETE FROM tracks WHERE id = $1', [id]);
}

import { queryValue } from '../database.js';
import { LEADERBOARD_QUERY } from './lapTimes.js';
import { buildJsonArray, buildJsonObject } from './sqlFragments.js';
import { TRACK_SUMMARY_COLUMNS } from './tracks.js';

const LEADERBOARD_ENTRY_COUNT = 3;
const TOP_RIDER_COUNT = 10;

const SEASONS_QUERY = `
  SELECT season FROM season_event_counts WHERE event_count > 0
  UNION SELECT $2::integer ORDER BY season DESC`;

const TYPE_COUNTS_QUERY = `
  SELECT json_build_object(
    'race', coalesce(sum(event_count) FILTER (WHERE type = 'race'), 0),
    'training', coalesce(sum(event_count) FILTER (WHERE type = 'training'), 0))
  FROM season_event_counts WHERE season = $1`;

const COUNTRY_COUNTS_QUERY = `
  SELECT t.country, sum(c.event_count) AS "eventCount"
  FROM season_event_counts c JOIN tracks t ON t.id = c.track_id
  WHERE c.season = $1 AND c.event_count > 0
  GROUP BY t.country ORDER BY "eventCount" DESC, t.country`;

// A scalar subquery with LIMIT, unlike EXISTS, cannot be planned as a scan of all lap times.
const LEADERBOARDS_QUERY = `
  SELECT ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} AS track,
         ${buildJsonArray(`${LEADERBOARD_QUERY} LIMIT ${LEADERBOARD_ENTRY_COUNT}`)} AS entries
  FROM tracks t
  WHERE (SELECT true FROM lap_times WHERE track_id = t.id ORDER BY time_ms LIMIT 1)
  ORDER BY t.name`;

const TOP_RIDERS_QUERY = `
  SELECT id AS "userId", display_name AS "displayName", personal_best_count AS "personalBestCount"
  FROM users WHERE personal_best_count > 0
  ORDER BY personal_best_count DESC, created_at LIMIT ${TOP_RIDER_COUNT}`;

const STATISTICS_QUERY = `SELECT ${buildJsonObject(`
  $1::integer AS season,
  ARRAY(${SEASONS_QUERY}) AS seasons,
  (${TYPE_COUNTS_QUERY}) AS "countsByType",
  ${buildJsonArray(COUNTRY_COUNTS_QUERY)} AS "countsByCountry",
  ${buildJsonArray(LEADERBOARDS_QUERY)} AS leaderboards,
  ${buildJsonArray(TOP_RIDERS_QUERY)} AS "topRiders"`)}::text`;

export const getStatisticsJson = (database, { season, currentSeason }) =>
  queryValue(database, STATISTICS_QUERY, [season, currentSeason]);

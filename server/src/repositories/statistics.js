import { queryColumn, queryRow, queryRows } from '../database.js';
import { LEADERBOARD_QUERY } from './lapTimes.js';
import { buildJsonObject } from './sqlFragments.js';
import { TRACK_SUMMARY_COLUMNS } from './tracks.js';

const LEADERBOARD_ENTRY_COUNT = 3;
const TOP_RIDER_COUNT = 10;

const SEASONS_QUERY = `
  SELECT season FROM season_event_counts WHERE event_count > 0
  UNION SELECT $1::integer ORDER BY season DESC`;

const TYPE_COUNTS_QUERY = `
  SELECT coalesce(sum(event_count) FILTER (WHERE type = 'race'), 0)::integer AS race,
         coalesce(sum(event_count) FILTER (WHERE type = 'training'), 0)::integer AS training
  FROM season_event_counts WHERE season = $1`;

const COUNTRY_COUNTS_QUERY = `
  SELECT t.country, sum(c.event_count)::integer AS "eventCount"
  FROM season_event_counts c JOIN tracks t ON t.id = c.track_id
  WHERE c.season = $1 AND c.event_count > 0
  GROUP BY t.country ORDER BY "eventCount" DESC, t.country`;

const LEADERBOARDS_QUERY = `
  SELECT ${buildJsonObject(TRACK_SUMMARY_COLUMNS)} AS track, json_agg(entry ORDER BY rank) AS entries
  FROM tracks t, LATERAL (${LEADERBOARD_QUERY} LIMIT ${LEADERBOARD_ENTRY_COUNT}) entry
  GROUP BY t.id ORDER BY t.name`;

const TOP_RIDERS_QUERY = `
  SELECT id AS "userId", display_name AS "displayName", personal_best_count AS "personalBestCount"
  FROM users WHERE personal_best_count > 0 AND NOT is_suspended
  ORDER BY personal_best_count DESC, created_at LIMIT ${TOP_RIDER_COUNT}`;

export const getStatistics = async (database, { season, currentSeason }) => ({
  season,
  seasons: await queryColumn(database, SEASONS_QUERY, [currentSeason]),
  countsByType: await queryRow(database, TYPE_COUNTS_QUERY, [season]),
  countsByCountry: await queryRows(database, COUNTRY_COUNTS_QUERY, [season]),
  leaderboards: await queryRows(database, LEADERBOARDS_QUERY),
  topRiders: await queryRows(database, TOP_RIDERS_QUERY),
});

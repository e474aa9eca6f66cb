import { queryRow, queryRows } from '../database.js';

const LAP_COLUMNS = 'l.time_ms AS "timeMs", l.bike, l.class, l.set_on AS "setOn"';

/** A subquery for the ranked lap times of the track with the alias `t`. */
export const LEADERBOARD_QUERY = `
  SELECT (row_number() OVER (ORDER BY l.time_ms, l.time_updated_at))::integer AS rank,
         u.id AS "userId", u.display_name AS "displayName", ${LAP_COLUMNS}
  FROM lap_times l JOIN users u ON u.id = l.user_id
  WHERE l.track_id = t.id AND NOT u.is_suspended
  ORDER BY l.time_ms, l.time_updated_at`;

export const listLapTimesOfUser = (database, userId) =>
  queryRows(
    database,
    `SELECT t.id AS "trackId", ${LAP_COLUMNS},
            (SELECT rank FROM (${LEADERBOARD_QUERY}) entry WHERE "userId" = $1) AS rank
     FROM lap_times l JOIN tracks t ON t.id = l.track_id
     WHERE l.user_id = $1 ORDER BY l.set_on DESC`,
    [userId],
  );

/** Returns undefined if the track has been deleted. */
export const upsertLapTime = (database, { userId, trackId }, lapTime) =>
  queryRow(
    database,
    `INSERT INTO lap_times AS l (user_id, track_id, time_ms, bike, class, set_on)
     SELECT $1, id, $3, $4, $5, $6 FROM tracks WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (user_id, track_id) DO UPDATE
     SET time_ms = $3, bike = $4, class = $5, set_on = $6,
         time_updated_at = CASE WHEN l.time_ms = $3 THEN l.time_updated_at ELSE now() END
     RETURNING l.track_id AS "trackId", ${LAP_COLUMNS}`,
    [userId, trackId, lapTime.timeMs, lapTime.bike, lapTime.class, lapTime.setOn],
  );

export const deleteLapTime = (database, { userId, trackId }) =>
  queryRows(database, 'DELETE FROM lap_times WHERE user_id = $1 AND track_id = $2', [
    userId,
    trackId,
  ]);

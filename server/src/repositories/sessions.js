import { queryRow, queryRows } from '../database.js';
import { USER_COLUMNS } from './users.js';

const SESSION_LIFETIME = `interval '1 year'`;

export const insertSession = (database, { userId, tokenHash }) =>
  queryRows(database, 'INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    tokenHash,
  ]);

/** Returns the user's fields with `sessionId`, and `isRenewalDue` at most once an hour. */
export const findSession = (database, tokenHash) =>
  queryRow(
    database,
    `SELECT s.id AS "sessionId", s.last_used_at < now() - interval '1 hour' AS "isRenewalDue",
            ${USER_COLUMNS}
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = $1 AND s.last_used_at > now() - ${SESSION_LIFETIME}`,
    [tokenHash],
  );

export const renewSession = (database, sessionId) =>
  queryRows(database, 'UPDATE sessions SET last_used_at = now() WHERE id = $1', [sessionId]);

export const deleteSession = (database, sessionId) =>
  queryRows(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);

export const deleteExpiredSessions = database =>
  queryRows(database, `DELETE FROM sessions WHERE last_used_at <= now() - ${SESSION_LIFETIME}`);

/** Registering again keeps push_registered_at, and with it the undelivered messages. */
export const setPushToken = (database, sessionId, token) =>
  queryRows(
    database,
    `UPDATE sessions SET push_token = $2, push_registered_at = coalesce(push_registered_at, now())
     WHERE id = $1`,
    [sessionId, token],
  );

export const clearPushToken = (database, sessionId) =>
  queryRows(
    database,
    'UPDATE sessions SET push_token = NULL, push_registered_at = NULL WHERE id = $1',
    [sessionId],
  );

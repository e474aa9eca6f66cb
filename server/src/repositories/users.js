import { queryRow, queryRows, queryValue } from '../database.js';

export const USER_COLUMNS = `
  u.id, u.email, u.display_name AS "displayName", u.language, u.role,
  ARRAY(SELECT organizer_id FROM organizer_members WHERE user_id = u.id) AS "organizerIds",
  u.notify_prefs AS "notifyPrefs", u.created_at AS "createdAt"`;

export const findUser = (database, userId) =>
  queryRow(database, `SELECT ${USER_COLUMNS} FROM users u WHERE u.id = $1`, [userId]);

/** Creates the account if needed. An undefined `language` or `role` keeps the stored value. */
export const upsertUser = (database, { email, language, role }) =>
  queryRow(
    database,
    `INSERT INTO users AS u (email, language, role)
     VALUES ($1, coalesce($2, 'en'), coalesce($3, 'rider'))
     ON CONFLICT (email)
     DO UPDATE SET language = coalesce($2, u.language), role = coalesce($3, u.role)
     RETURNING ${USER_COLUMNS}`,
    [email, language, role],
  );

export const updateUser = (database, userId, { displayName, language, notifyPrefs = {} }) =>
  queryRow(
    database,
    `UPDATE users u
     SET display_name = coalesce($2, display_name), language = coalesce($3, language),
         notify_prefs = notify_prefs || $4
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, displayName, language, notifyPrefs],
  );

export const promoteToContributor = (database, userId) =>
  queryRows(database, `UPDATE users SET role = 'contributor' WHERE id = $1 AND role = 'rider'`, [
    userId,
  ]);

/** Serializes the user's writes, except attendance. Returns undefined for a deleted user. */
export const lockUser = (database, userId) =>
  queryValue(database, 'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);

/** Also blocks attendance writes, which lock the row FOR KEY SHARE. */
export const lockUserForDeletion = (database, userId) =>
  queryRows(database, 'SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);

export const deleteUser = (database, userId) =>
  queryRows(database, 'DELETE FROM users WHERE id = $1', [userId]);

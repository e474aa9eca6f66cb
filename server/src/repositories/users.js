import { queryColumn, queryRow, queryRows, queryValue } from '../database.js';

export const USER_SUMMARY_COLUMNS = 'u.id, u.email, u.display_name AS "displayName"';

export const AUTHOR_COLUMNS = `
  ${USER_SUMMARY_COLUMNS}, u.role, u.is_suspended AS "isSuspended",
  ARRAY(SELECT organizer_id FROM organizer_members WHERE user_id = u.id) AS "organizerIds"`;

export const USER_COLUMNS = `
  ${AUTHOR_COLUMNS}, u.language, u.notify_prefs AS "notifyPrefs",
  u.notification_scope AS "notificationScope", u.created_at AS "createdAt"`;

/** Returns the user with `submittedEventIds`, which canEditEvent needs. */
export const findUser = (database, userId) =>
  queryRow(
    database,
    `SELECT ${USER_COLUMNS},
            ARRAY(SELECT id FROM events WHERE submitted_by = u.id ORDER BY id) AS "submittedEventIds"
     FROM users u WHERE u.id = $1`,
    [userId],
  );

export const findUserIdByEmail = (database, email) =>
  queryValue(database, 'SELECT id FROM users WHERE email = $1', [email]);

export const listModeratorIds = database =>
  queryColumn(database, `SELECT id FROM users WHERE role = 'moderator'`);

export const listSuspendedUsers = database =>
  queryRows(
    database,
    `SELECT ${USER_SUMMARY_COLUMNS} FROM users u WHERE is_suspended ORDER BY email`,
  );

export const updateSuspension = (database, userId, isSuspended) =>
  queryRows(database, 'UPDATE users SET is_suspended = $2 WHERE id = $1', [userId, isSuspended]);

/**
 * Creates the account if needed, and returns its id. An undefined `language` or `role` keeps the
 * stored value.
 */
export const upsertUser = (database, { email, language, role }) =>
  queryValue(
    database,
    `INSERT INTO users AS u (email, language, role)
     VALUES ($1, coalesce($2, 'en'), coalesce($3, 'rider'))
     ON CONFLICT (email)
     DO UPDATE SET language = coalesce($2, u.language), role = coalesce($3, u.role)
     RETURNING id`,
    [email, language, role],
  );

/** `enabledSettings` lists the keys of notify_since that this update turns on. */
export const updateUser = (
  database,
  userId,
  { displayName, language, notifyPrefs = {}, notificationScope, enabledSettings },
) =>
  queryRows(
    database,
    `UPDATE users
     SET display_name = coalesce($2, display_name), language = coalesce($3, language),
         notify_prefs = notify_prefs || $4, notification_scope = coalesce($5, notification_scope),
         notify_since = notify_since ||
           (SELECT coalesce(jsonb_object_agg(name, now()), '{}') FROM unnest($6::text[]) name)
     WHERE id = $1`,
    [userId, displayName, language, notifyPrefs, notificationScope, enabledSettings],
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

import { queryRow, queryRows } from '../database.js';
import { USER_SUMMARY_COLUMNS } from './users.js';

export const listMembers = (database, organizerId) =>
  queryRows(
    database,
    `SELECT ${USER_SUMMARY_COLUMNS} FROM organizer_members m JOIN users u ON u.id = m.user_id
     WHERE m.organizer_id = $1 ORDER BY u.email`,
    [organizerId],
  );

/** Returns undefined if the user was a member already. */
export const insertMembership = (database, { userId, organizerId }) =>
  queryRow(
    database,
    `INSERT INTO organizer_members (user_id, organizer_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING RETURNING user_id`,
    [userId, organizerId],
  );

/** Returns undefined if the user was not a member. */
export const deleteMembership = (database, { userId, organizerId }) =>
  queryRow(
    database,
    'DELETE FROM organizer_members WHERE user_id = $1 AND organizer_id = $2 RETURNING user_id',
    [userId, organizerId],
  );

export const deleteMembershipsOfUser = (database, userId) =>
  queryRows(database, 'DELETE FROM organizer_members WHERE user_id = $1', [userId]);

import { queryRows } from '../database.js';
import { queryAsRider } from './riderRole.js';

// FOR KEY SHARE omits concurrently deleted rows, which would violate the foreign keys.
export const insertFollow = (database, { userId, organizerId }) =>
  queryRows(
    database,
    `INSERT INTO organizer_follows (user_id, organizer_id)
     SELECT u.id, org.id FROM users u, organizers org WHERE u.id = $1 AND org.id = $2 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId, organizerId],
  );

export const deleteFollow = (database, { userId, organizerId }) =>
  queryRows(database, 'DELETE FROM organizer_follows WHERE user_id = $1 AND organizer_id = $2', [
    userId,
    organizerId,
  ]);

export async function listFollowedOrganizerIds(pool, userId) {
  const query = 'SELECT organizer_id AS id FROM organizer_follows ORDER BY created_at';
  return (await queryAsRider(pool, userId, query)).map(row => row.id);
}

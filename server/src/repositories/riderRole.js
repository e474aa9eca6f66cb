import { queryRows, runTransaction } from '../database.js';

/**
 * Runs the query `text` under the restricted role, for which only the attendance and follows of
 * `userId` exist. The query needs no user condition: the row-level security policies supply it.
 */
export const queryAsRider = (pool, userId, text) =>
  runTransaction(pool, async client => {
    await queryRows(
      client,
      `SELECT set_config('role', 'amberlap_rider', true), set_config('amberlap.user_id', $1, true)`,
      [userId],
    );
    return queryRows(client, text);
  });

export const checkRiderRole = pool =>
  queryAsRider(pool, '', 'SELECT FROM attendance, organizer_follows').catch(cause => {
    throw new Error(
      `cannot read as the role amberlap_rider: ${cause.message}. Grant that role to the ` +
        'DATABASE_URL login, and grant it USAGE on the schema.',
      { cause },
    );
  });

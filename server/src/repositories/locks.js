import { queryRows, queryValue } from '../database.js';

/** Takes the lock `name`, across server processes, until the end of the transaction. */
export const acquireLock = (database, name) =>
  queryRows(database, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);

/** Like acquireLock, but returns false instead of waiting. */
export const tryAcquireLock = (database, name) =>
  queryValue(database, 'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0))', [name]);

/** Take this lock before any other. The timeouts release it if its holder's process freezes. */
export async function lockPublication(database) {
  await queryRows(
    database,
    `SELECT set_config('idle_in_transaction_session_timeout', '5s', true),
            set_config('statement_timeout', '25s', true)`,
  );
  await acquireLock(database, 'publication');
}

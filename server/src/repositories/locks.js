import { queryRows } from '../database.js';

/** Takes the lock `name`, across server processes, until the end of the transaction. */
export const acquireLock = (database, name) =>
  queryRows(database, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);

/**
 * Serializes the transactions that change published events, organizers and tracks. They are rare,
 * and each can then read a record and write it without a row lock.
 * Take this lock before any other.
 */
export const lockPublication = database => acquireLock(database, 'publication');

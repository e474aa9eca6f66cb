import { queryRows } from '../database.js';

/**
 * Serializes the transactions that change published events, organizers and tracks, across server
 * processes. They are rare, and each can then read a record and write it without a row lock.
 * Take this lock before any other.
 */
export const lockPublication = database =>
  queryRows(database, `SELECT pg_advisory_xact_lock(hashtextextended('publication', 0))`);

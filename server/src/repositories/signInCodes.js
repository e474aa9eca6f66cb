import { queryRow, queryRows, queryValue } from '../database.js';

const CODE_WINDOW = `interval '1 hour'`;
const FAILURE_WINDOW = `interval '24 hours'`;

/** A query for the rows within `window` as `{ isSameClient, remainingSeconds }`, newest first. */
const buildUsageQuery = (table, keyColumn, window) => `
  SELECT client_hash = $2 AS "isSameClient",
         ceil(extract(epoch FROM created_at + ${window} - now()))::integer AS "remainingSeconds"
  FROM ${table} WHERE ${keyColumn} = $1 AND created_at > now() - ${window}
  ORDER BY created_at DESC`;

export const listRecentCodes = (database, { mailbox, clientHash }) =>
  queryRows(database, buildUsageQuery('sign_in_codes', 'mailbox', CODE_WINDOW), [
    mailbox,
    clientHash,
  ]);

export const listRecentFailures = (database, { email, clientHash }) =>
  queryRows(database, buildUsageQuery('sign_in_failures', 'email', FAILURE_WINDOW), [
    email,
    clientHash,
  ]);

export const insertCode = (database, { email, mailbox, requestId, clientHash, codeHash }) =>
  queryValue(
    database,
    `INSERT INTO sign_in_codes (email, mailbox, request_id, client_hash, code_hash)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [email, mailbox, requestId, clientHash, codeHash],
  );

export const insertFailure = (database, { email, clientHash }) =>
  queryRows(database, 'INSERT INTO sign_in_failures (email, client_hash) VALUES ($1, $2)', [
    email,
    clientHash,
  ]);

/**
 * Counts an attempt against the newest code of `requestId`. Returns `{ isMatch, attemptCount }`, or
 * undefined if that code is used, expired or out of attempts.
 */
export const consumeCode = (
  database,
  { email, requestId, codeHash, maxAttemptCount, lifetimeMinutes },
) =>
  queryRow(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $3)
     WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = $1 AND request_id = $2)
       AND NOT is_used AND attempt_count < $4 AND created_at > now() - make_interval(mins => $5)
     RETURNING is_used AS "isMatch", attempt_count AS "attemptCount"`,
    [email, requestId, codeHash, maxAttemptCount, lifetimeMinutes],
  );

export const deleteCode = (database, codeId) =>
  queryRows(database, 'DELETE FROM sign_in_codes WHERE id = $1', [codeId]);

export async function deleteSignInData(database, email) {
  await queryRows(database, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await queryRows(database, 'DELETE FROM sign_in_failures WHERE email = $1', [email]);
}

export async function deleteExpiredSignInData(database) {
  await queryRows(database, `DELETE FROM sign_in_codes WHERE created_at <= now() - ${CODE_WINDOW}`);
  await queryRows(
    database,
    `DELETE FROM sign_in_failures WHERE created_at <= now() - ${FAILURE_WINDOW}`,
  );
}

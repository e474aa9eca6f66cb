import { queryRows, queryValue } from '../database.js';

export const countCodesInLastHour = (database, email) =>
  queryValue(
    database,
    `SELECT count(*)::integer FROM sign_in_codes
     WHERE email = $1 AND created_at > now() - interval '1 hour'`,
    [email],
  );

export const insertCode = (database, { email, codeHash }) =>
  queryValue(
    database,
    'INSERT INTO sign_in_codes (email, code_hash) VALUES ($1, $2) RETURNING id',
    [email, codeHash],
  );

/**
 * Counts an attempt against the newest code and returns true if `codeHash` matched it. It is one
 * statement, so concurrent attempts can neither exceed `maxAttemptCount` nor reuse the code.
 */
export const consumeCode = (database, { email, codeHash, maxAttemptCount, lifetimeMinutes }) =>
  queryValue(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
     WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = $1)
       AND NOT is_used AND attempt_count < $3 AND created_at > now() - make_interval(mins => $4)
     RETURNING is_used`,
    [email, codeHash, maxAttemptCount, lifetimeMinutes],
  );

export const deleteCode = (database, codeId) =>
  queryRows(database, 'DELETE FROM sign_in_codes WHERE id = $1', [codeId]);

export const deleteCodesOfEmail = (database, email) =>
  queryRows(database, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);

export const deleteExpiredCodes = database =>
  queryRows(database, `DELETE FROM sign_in_codes WHERE created_at <= now() - interval '1 hour'`);

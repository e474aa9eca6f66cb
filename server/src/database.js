import pg from 'pg';
import { ApiError } from './ApiError.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, invalid authorization, unknown database, insufficient
// resources, database not accepting connections, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|28|3D|53|55000|57)/;

const statementNames = new Map();

function throwDatabaseError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code);
  if (isStatementError) throw error;
  throw new ApiError('UNAVAILABLE', 'database is unavailable', { cause: error });
}

export function createPool(databaseUrl, logger) {
  const types = new pg.TypeOverrides();
  // The default parser returns local midnight, which is another date in UTC.
  types.setTypeParser(pg.types.builtins.DATE, date => date);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    types,
  });
  // An 'error' event without a listener ends the process. The pool listens only to idle clients.
  const logConnectionError = error => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Runs `text` on a pool or client as a named statement, which each connection parses once. */
export async function queryRows(database, text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  const name = statementNames.get(text);
  const result = await database.query({ name, text, values }).catch(throwDatabaseError);
  return result.rows;
}

/** Returns the first row, or undefined. */
export const queryRow = async (database, text, values) =>
  (await queryRows(database, text, values))[0];

/** Returns the first column of every row. */
export const queryColumn = async (database, text, values) =>
  (await queryRows(database, text, values)).map(row => Object.values(row)[0]);

/** Returns the first column of the first row, or undefined. */
export const queryValue = async (database, text, values) =>
  (await queryColumn(database, text, values))[0];

/** Calls `runStatements(client)` in a transaction and returns its result. */
export async function runTransaction(pool, runStatements) {
  const client = await pool.connect().catch(throwDatabaseError);
  try {
    await queryRows(client, 'BEGIN');
    const result = await runStatements(client);
    await queryRows(client, 'COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Passing the rollback error to release() destroys the connection.
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}

/** Adapts a pool or client to pg-boss's `db` option. */
export const createJobDatabase = database => ({
  executeSql: (text, values) => database.query(text, values).catch(throwDatabaseError),
});

import pg from 'pg';
import { ApiError } from './ApiError.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, invalid authorization, unknown database, insufficient
// resources, database not accepting connections, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|28|3D|53|55000|57)/;

// The driver's parsers and the locking rules assume these defaults, which a server can change.
const CONNECTION_SETTINGS = `
  SET DateStyle = ISO;
  SET extra_float_digits = 1;
  SET default_transaction_isolation = 'read committed'`;

const statementNames = new Map();

function throwDatabaseError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code);
  if (isStatementError) throw error;
  throw new ApiError('UNAVAILABLE', 'database is unavailable', { cause: error });
}

export function createPool(databaseUrl, logger, maxConnectionCount = 10) {
  const types = new pg.TypeOverrides();
  // The default parser returns local midnight, which is another date in UTC.
  types.setTypeParser(pg.types.builtins.DATE, date => date);
  const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    max: maxConnectionCount,
    onConnect: client => client.query(CONNECTION_SETTINGS),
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

// In these two functions `table` and the keys of `row` are SQL identifiers, never request values.

export function insertRow(database, table, row) {
  const columns = Object.keys(row);
  const parameters = columns.map((column, index) => `$${index + 1}`);
  const text = `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${parameters.join(', ')})`;
  return queryRows(database, text, Object.values(row));
}

export function updateRow(database, table, { id, ...row }) {
  const assignments = Object.keys(row).map((column, index) => `${column} = $${index + 2}`);
  const text = `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1`;
  return queryRows(database, text, [id, ...Object.values(row)]);
}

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

/** Like runTransaction, but every statement reads the same snapshot of the database. */
export const runSnapshotTransaction = (pool, runStatements) =>
  runTransaction(pool, async client => {
    await queryRows(client, 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return runStatements(client);
  });

/** Adapts a pool or client to pg-boss's `db` option. */
export const createJobDatabase = database => ({
  executeSql: (text, values) => database.query(text, values).catch(throwDatabaseError),
});

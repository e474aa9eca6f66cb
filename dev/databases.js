import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const UNKNOWN_DATABASE_STATE = '3D000';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/amberlap_dev`;

/** Returns the URL of the database `databaseName` on the development PostgreSQL server. */
function getDatabaseUrl(databaseName) {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, text) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch(cause => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL (${reason}): start it or set DATABASE_URL.`, {
      cause,
    });
  });
  await client.query(text).finally(() => client.end());
}

export const runAdminStatement = text => runStatement(getDatabaseUrl('postgres'), text);

export async function createDevelopmentDatabase() {
  try {
    await runStatement(DEVELOPMENT_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_STATE) throw error;
    const databaseName = new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1);
    await runAdminStatement(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Creates an empty database and returns `{ name, url, drop() }`. */
export async function createTemporaryDatabase() {
  const name = `amberlap_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Processes that start together wait for each other. */
export async function migrateDatabase(databaseUrl, logger) {
  // A pooled connection has a query timeout, which a migration of a large table can exceed.
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch(error => {
    throw new Error(`cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}

import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Processes that start together wait for each other. */
export async function migrateDatabase(pool, logger) {
  const client = await pool.connect().catch(error => {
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
    client.release();
  }
}

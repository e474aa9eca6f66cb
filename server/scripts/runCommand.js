import { loadDatabaseUrl } from '../src/config.js';
import { createPool } from '../src/database.js';
import { createLogger } from '../src/logger.js';
import { migrateDatabase } from '../src/migrateDatabase.js';

/** Prints the result of `executeCommand(pool, commandArguments)`, or exits with its error. */
export async function runCommand(executeCommand) {
  try {
    const logger = createLogger('warn');
    const databaseUrl = loadDatabaseUrl(process.env);
    await migrateDatabase(databaseUrl, logger);
    const pool = createPool(databaseUrl, logger);
    console.log(await executeCommand(pool, process.argv.slice(2)));
    await pool.end();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

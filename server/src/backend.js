import { createApp } from './app.js';
import { createPool } from './database.js';
import { migrateDatabase } from './migrateDatabase.js';
import { startJobQueue } from './repositories/emailJobs.js';
import { checkRiderRole } from './repositories/riderRole.js';
import { deleteExpiredData } from './services/cleanup.js';
import { startEmailWorkers } from './services/emails/delivery.js';
import { prepareUploadDirectory } from './services/uploadDirectory.js';
import { startWorker } from './worker.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Migrates the database and starts the workers. Returns the Express `app` and `stop()`. */
export async function startBackend({ config, mailer, logger }) {
  await prepareUploadDirectory(config);
  await migrateDatabase(config.databaseUrl, logger);
  const pool = createPool(config.databaseUrl, logger);
  await checkRiderRole(pool);
  const jobQueue = await startJobQueue(pool, logger);

  const dependencies = { config, pool, mailer, jobQueue, logger };
  const workers = [
    startEmailWorkers(dependencies),
    startWorker(() => deleteExpiredData(dependencies), CLEANUP_INTERVAL_MS, logger),
  ];

  async function stop() {
    await Promise.all(workers.map(worker => worker.stop()));
    await jobQueue.stop();
    await pool.end();
  }

  return { app: createApp(dependencies), dependencies, stop };
}

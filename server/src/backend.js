import { mkdir } from 'node:fs/promises';
import { createApp } from './app.js';
import { createPool } from './database.js';
import { migrateDatabase } from './migrateDatabase.js';
import { startJobQueue } from './repositories/emailJobs.js';
import { sendNextAttendeeEmail } from './services/attendeeEmails.js';
import { deleteExpiredData } from './services/cleanup.js';
import { startWorker } from './worker.js';

const EMAIL_POLL_INTERVAL_MS = 1000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Migrates the database and starts the workers. Returns the Express `app` and `stop()`. */
export async function startBackend({ config, mailer, logger }) {
  await mkdir(config.uploadDirectory, { recursive: true }).catch(error => {
    throw new Error(`cannot create UPLOAD_DIRECTORY: ${error.message}`);
  });
  const pool = createPool(config.databaseUrl, logger);
  await migrateDatabase(pool, logger);
  const jobQueue = await startJobQueue(pool, logger);

  const dependencies = { config, pool, mailer, jobQueue, logger };
  const workers = [
    startWorker(() => sendNextAttendeeEmail(dependencies), EMAIL_POLL_INTERVAL_MS, logger),
    startWorker(() => deleteExpiredData(dependencies), CLEANUP_INTERVAL_MS, logger),
  ];

  async function stop() {
    await Promise.all(workers.map(worker => worker.stop()));
    await jobQueue.stop();
    await pool.end();
  }

  return { app: createApp(dependencies), dependencies, stop };
}

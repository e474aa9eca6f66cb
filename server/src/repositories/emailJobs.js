import PgBoss from 'pg-boss';
import { createJobDatabase, runTransaction } from '../database.js';
import { acquireLock } from './locks.js';

const QUEUE_NAME = 'attendee-email';

// The delay doubles from 1 s to at most 18 h, so 30 retries outlast an outage of a week.
const RETRY_OPTIONS = { retryLimit: 30, retryDelay: 1, retryBackoff: true };

export async function startJobQueue(pool, logger) {
  const jobQueue = new PgBoss({ db: createJobDatabase(pool), schedule: false });
  jobQueue.on('error', error => logger.error({ error }, 'job queue maintenance failed'));
  await runTransaction(pool, async client => {
    // pg-boss deadlocks when two processes create its tables at the same time.
    await acquireLock(client, 'job-queue-setup');
    await jobQueue.start();
    await jobQueue.createQueue(QUEUE_NAME, RETRY_OPTIONS);
  });
  return jobQueue;
}

export const insertEmailJobs = (jobQueue, database, jobData) =>
  jobQueue.insert(
    jobData.map(data => ({ name: QUEUE_NAME, data })),
    { db: createJobDatabase(database) },
  );

/** Returns and locks the next due job, or undefined. */
export const lockNextEmailJob = async (jobQueue, database) =>
  (await jobQueue.fetch(QUEUE_NAME, { db: createJobDatabase(database) }))[0];

export const deleteEmailJob = (jobQueue, database, jobId) =>
  jobQueue.deleteJob(QUEUE_NAME, jobId, { db: createJobDatabase(database) });

export const scheduleEmailRetry = (jobQueue, database, jobId) =>
  jobQueue.fail(QUEUE_NAME, jobId, undefined, { db: createJobDatabase(database) });

import PgBoss from 'pg-boss';
import { createJobDatabase, queryRows, runTransaction } from '../database.js';
import { acquireLock } from './locks.js';

// There are two queues, so that a moderator's email does not wait behind a large event's attendees.
export const ATTENDEE_QUEUE = 'attendee-email';
export const CONTRIBUTION_QUEUE = 'contribution-email';

// The delay doubles from 1 s to at most 18 h, so 30 retries outlast an outage of a week.
const RETRY_OPTIONS = { retryLimit: 30, retryDelay: 1, retryBackoff: true };
// A job is a record of who attends an event, so one that expired is not kept in the archive.
const RETENTION_OPTIONS = { archiveFailedAfterSeconds: 60, deleteAfterSeconds: 1 };

export async function startJobQueue(pool, logger) {
  const jobQueue = new PgBoss({
    db: createJobDatabase(pool),
    schedule: false,
    ...RETENTION_OPTIONS,
  });
  jobQueue.on('error', error => logger.error({ error }, 'job queue maintenance failed'));
  await runTransaction(pool, async client => {
    // pg-boss deadlocks when two processes create its tables at the same time.
    await acquireLock(client, 'job-queue-setup');
    await jobQueue.start();
    await jobQueue.createQueue(ATTENDEE_QUEUE, RETRY_OPTIONS);
    await jobQueue.createQueue(CONTRIBUTION_QUEUE, RETRY_OPTIONS);
  });
  return jobQueue;
}

// The first parameter of these functions is the job queue with the client of a transaction.

/** Each of `jobs` is `{ name, data, startAfter? }`. `data.userId` is the recipient. */
export const insertEmailJobs = ({ jobQueue, client }, jobs) =>
  jobQueue.insert(jobs, { db: createJobDatabase(client) });

/** Returns and locks the next due job, or undefined. */
export async function lockNextEmailJob({ jobQueue, client }, queueName) {
  const options = { db: createJobDatabase(client), includeMetadata: true };
  return (await jobQueue.fetch(queueName, options))[0];
}

export const deleteEmailJob = ({ jobQueue, client }, job) =>
  jobQueue.deleteJob(job.name, job.id, { db: createJobDatabase(client) });

export const scheduleEmailRetry = ({ jobQueue, client }, job) =>
  jobQueue.fail(job.name, job.id, undefined, { db: createJobDatabase(client) });

/** Skips a job that is being sent; its worker deletes it. */
export const deleteEmailJobsOfUser = (database, userId) =>
  queryRows(
    database,
    `WITH archived AS (DELETE FROM pgboss.archive WHERE data ->> 'userId' = $1)
     DELETE FROM pgboss.job
     WHERE id IN (SELECT id FROM pgboss.job WHERE data ->> 'userId' = $1 FOR UPDATE SKIP LOCKED)`,
    [userId],
  );

import { createPool, runTransaction } from '../../database.js';
import {
  ATTENDEE_QUEUE,
  CONTRIBUTION_QUEUE,
  deleteEmailJob,
  insertEmailJobs,
  lockNextEmailJob,
  scheduleEmailRetry,
} from '../../repositories/emailJobs.js';
import { tryAcquireLock } from '../../repositories/locks.js';
import { findUser } from '../../repositories/users.js';
import { startWorker } from '../../worker.js';
import { composeAttendeeEmail } from './attendeeEmails.js';
import { composeContributionEmail } from './contributionEmails.js';

const POLL_INTERVAL_MS = 1000;

// One worker per entry. Each holds one database connection and one SMTP connection while it sends.
const WORKER_QUEUES = [...Array(5).fill(ATTENDEE_QUEUE), CONTRIBUTION_QUEUE];

// Each resolves to `{ email, recordDelivery? }`, to `{ deferUntil }`, or to `{}` for an obsolete job.
const COMPOSERS = {
  [ATTENDEE_QUEUE]: composeAttendeeEmail,
  [CONTRIBUTION_QUEUE]: composeContributionEmail,
};

async function composeEmail(context, { name, data }) {
  // One recipient's jobs never run concurrently, so the last email to arrive is the last rendered.
  if (!(await tryAcquireLock(context.client, `email:${data.userId}`))) {
    return { deferUntil: new Date(Date.now() + POLL_INTERVAL_MS) };
  }
  const user = await findUser(context.client, data.userId);
  return user ? { to: user.email, ...(await COMPOSERS[name](context, user, data)) } : {};
}

const canRetry = async (client, job, error) =>
  error.code === 'UNAVAILABLE' &&
  job.retryCount < job.retryLimit &&
  (await findUser(client, job.data.userId)) !== undefined;

/** Runs the next due job, and returns whether the worker should continue at once. */
async function runNextJob(context, queueName) {
  const { client, mailer, logger } = context;
  const job = await lockNextEmailJob(context, queueName);
  if (!job) return false;

  const { to, email, recordDelivery, deferUntil } = await composeEmail(context, job);
  if (deferUntil) {
    await insertEmailJobs(context, [{ name: job.name, data: job.data, startAfter: deferUntil }]);
  }
  try {
    if (email) await mailer.sendQueuedMail({ to, ...email });
    await recordDelivery?.();
  } catch (error) {
    const willRetry = await canRetry(client, job, error);
    logger.warn({ error: error.cause ?? error, willRetry }, 'queued email failed');
    if (willRetry) {
      await scheduleEmailRetry(context, job);
      return false;
    }
  }
  // A completed or failed job would be a record of who attends the event.
  await deleteEmailJob(context, job);
  return true;
}

/**
 * A job stays locked in an open transaction while it is sent, so it is available again as soon as
 * a crashed process disconnects. The workers have their own pool, so slow SMTP blocks no request.
 */
export function startEmailWorkers(dependencies) {
  const { config, logger } = dependencies;
  const pool = createPool(config.databaseUrl, logger, WORKER_QUEUES.length);
  const workers = WORKER_QUEUES.map(queueName =>
    startWorker(
      () => runTransaction(pool, client => runNextJob({ ...dependencies, client }, queueName)),
      POLL_INTERVAL_MS,
      logger,
    ),
  );
  return {
    async stop() {
      await Promise.all(workers.map(worker => worker.stop()));
      await pool.end();
    },
  };
}

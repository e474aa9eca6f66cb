import { runTransaction } from '../database.js';
import { listSubscribedAttendeeIds } from '../repositories/attendance.js';
import {
  deleteEmailJob,
  insertEmailJobs,
  lockNextEmailJob,
  scheduleEmailRetry,
} from '../repositories/emailJobs.js';
import { findUser } from '../repositories/users.js';
import { renderEventChangeEmail } from '../templates/emails.js';

const toSnapshot = ({ id, title, status, start, end, track, cancellationReason }) => ({
  id,
  title,
  status,
  start,
  end,
  track,
  cancellationReason,
});

/** Enqueues, in the transaction of `client`, one email per attendee who asked for changes. */
export async function enqueueAttendeeEmails({ jobQueue, client }, { previousEvent, event }) {
  const userIds = await listSubscribedAttendeeIds(client, event.id);
  const change = { previousEvent: toSnapshot(previousEvent), event: toSnapshot(event) };
  const jobData = userIds.map(userId => ({ userId, change }));
  await insertEmailJobs(jobQueue, client, jobData);
}

/**
 * Sends one queued email, and returns whether a job was completed. The job stays locked in an open
 * transaction while it is sent, so it is available again as soon as a crashed process disconnects.
 */
export const sendNextAttendeeEmail = ({ pool, jobQueue, mailer, config, logger }) =>
  runTransaction(pool, async client => {
    const job = await lockNextEmailJob(jobQueue, client);
    if (!job) return false;

    const user = await findUser(client, job.data.userId);
    try {
      if (user) {
        const email = renderEventChangeEmail(job.data.change, user.language, config.publicUrl);
        await mailer.sendMail({ to: user.email, ...email });
      }
    } catch (error) {
      logger.warn({ error: error.cause ?? error }, 'attendee email failed; retry scheduled');
      await scheduleEmailRetry(jobQueue, client, job.id);
      return false;
    }
    // A completed job would be a record of who attends the event.
    await deleteEmailJob(jobQueue, client, job.id);
    return true;
  });

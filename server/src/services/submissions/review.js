import { runTransaction } from '../../database.js';
import { listEventDetails } from '../../repositories/eventReads.js';
import { listOrganizersByIds } from '../../repositories/organizers.js';
import { lockPublication } from '../../repositories/locks.js';
import { listPendingSubmissions } from '../../repositories/submissions.js';
import { lockUser } from '../../repositories/users.js';
import { deleteUnusedFiles } from '../uploads.js';
import { applyApplication } from './applications.js';
import { applyCancellation } from './cancellations.js';
import { applyEvent } from './events.js';
import { getSubmission, transitionSubmission } from './lifecycle.js';
import { applyMedia } from './media.js';
import { applyOrganizer } from './organizers.js';

// Each function publishes a payload inside the approval's transaction. It may return
// `{ supersededPaths }`, the files to delete after the commit.
const APPLY_FUNCTIONS = {
  application: applyApplication,
  event: applyEvent,
  eventEdit: applyEvent,
  cancellation: applyCancellation,
  organizer: applyOrganizer,
  media: applyMedia,
};

export async function listReviewItems({ pool }) {
  const submissions = await listPendingSubmissions(pool);
  const targetIds = submissions.map(submission => submission.targetId);
  const records = [
    ...(await listEventDetails(pool, { ids: targetIds })),
    ...(await listOrganizersByIds(pool, targetIds)),
  ];
  const recordsById = new Map(records.map(record => [record.id, record]));
  return submissions.map(submission => ({
    ...submission,
    publishedVersion: recordsById.get(submission.targetId) ?? null,
  }));
}

/** Publishes the payload and enqueues its notifications in one transaction. */
export async function approveSubmission(dependencies, submissionId) {
  const { pool, jobQueue } = dependencies;
  const submission = await getSubmission(pool, submissionId);
  const { approvedSubmission, result } = await runTransaction(pool, async client => {
    await lockPublication(client);
    // Account deletion locks the user before the user's submissions and events; so does this.
    await lockUser(client, submission.authorId);
    return {
      approvedSubmission: await transitionSubmission(client, submissionId, {
        fromStatuses: ['pending'],
        status: 'approved',
      }),
      result: await APPLY_FUNCTIONS[submission.kind]({ client, jobQueue }, submission),
    };
  });
  await deleteUnusedFiles(dependencies, result?.supersededPaths ?? []);
  return approvedSubmission;
}

export async function rejectSubmission(dependencies, submissionId, reason) {
  const { uploadPaths } = await getSubmission(dependencies.pool, submissionId);
  const rejectedSubmission = await transitionSubmission(dependencies.pool, submissionId, {
    fromStatuses: ['pending'],
    status: 'rejected',
    reviewNote: reason,
  });
  await deleteUnusedFiles(dependencies, uploadPaths);
  return rejectedSubmission;
}

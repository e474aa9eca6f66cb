import { ApiError, requireRecord } from '../../ApiError.js';
import {
  findSubmission,
  insertSubmission,
  OPEN_STATUSES,
  replaceSubmissions,
  updateSubmissionStatus,
} from '../../repositories/submissions.js';
import { runUserTransaction } from '../runUserTransaction.js';
import { deleteUnusedFiles } from '../uploads.js';

/**
 * Stores a submission under a new id and replaces the author's open ones with the same kind and
 * target, so a moderator can only approve the content that they read. A draft replaces only drafts.
 */
export async function createSubmission(dependencies, { isDraft, uploadPaths = [], ...fields }) {
  const status = isDraft ? 'draft' : 'pending';
  const replacedStatuses = isDraft ? ['draft'] : OPEN_STATUSES;
  const { submission, replacedPaths } = await runUserTransaction(
    dependencies.pool,
    fields.authorId,
    async client => ({
      replacedPaths: await replaceSubmissions(client, fields, replacedStatuses),
      submission: await insertSubmission(client, { ...fields, status, uploadPaths }),
    }),
  );
  await deleteUnusedFiles(dependencies, replacedPaths);
  return submission;
}

export const getSubmission = async (database, submissionId) =>
  requireRecord(await findSubmission(database, submissionId), 'submission');

/** Applies `transition`, or throws SUBMISSION_CLOSED if the status is not in its `fromStatuses`. */
export async function transitionSubmission(database, submissionId, transition) {
  const submission = await updateSubmissionStatus(database, submissionId, transition);
  if (!submission) {
    const message = `submission status must be ${transition.fromStatuses.join(' or ')}`;
    throw new ApiError('SUBMISSION_CLOSED', message);
  }
  return submission;
}

export async function withdrawSubmission(dependencies, { user, submissionId }) {
  const { authorId, uploadPaths } = await getSubmission(dependencies.pool, submissionId);
  if (authorId !== user.id) {
    throw new ApiError('FORBIDDEN', 'only its author may withdraw a submission');
  }
  await transitionSubmission(dependencies.pool, submissionId, {
    fromStatuses: OPEN_STATUSES,
    status: 'withdrawn',
  });
  await deleteUnusedFiles(dependencies, uploadPaths);
}

import { runTransaction } from '../../database.js';
import { findUser, lockUser } from '../../repositories/users.js';
import { enqueueContributionEmails } from '../emails/contributionEmails.js';
import { runPublication } from '../publication.js';
import { deleteUnusedFiles } from '../uploads.js';
import { SUBMISSION_KINDS } from './kinds.js';
import {
  createClosedError,
  getSubmission,
  planSubmission,
  transitionSubmission,
} from './lifecycle.js';

const announceDecision = (transaction, { id, authorId }, moderator) =>
  enqueueContributionEmails(
    transaction,
    { userIds: [authorId], actorId: moderator.id },
    { topic: 'decision', submissionId: id },
  );

/** Checks the submission again, publishes it and enqueues its notifications in one transaction. */
export const approveSubmission = (dependencies, submissionId, moderator) =>
  runPublication(dependencies, async publication => {
    const { client } = publication;
    const submission = await getSubmission(client, submissionId);
    if (submission.status !== 'pending') throw createClosedError();

    // The author's own writes lock the user before their submissions; so does this.
    await lockUser(client, submission.authorId);
    const plan = await planSubmission(
      client,
      await findUser(client, submission.authorId),
      submission,
    );
    const transition = { fromStatuses: ['pending'], status: 'approved' };
    const approvedSubmission = await transitionSubmission(client, submissionId, transition);

    const { publishContent, isApprovalEmailed } = SUBMISSION_KINDS[submission.kind];
    if (!plan.isEmpty) await publishContent(publication, plan.content, moderator);
    if (isApprovalEmailed) await announceDecision(publication, submission, moderator);
    const { isRemoved } = await getSubmission(client, submissionId);
    return { ...approvedSubmission, isRemoved };
  });

export async function rejectSubmission(dependencies, submissionId, { moderator, reason }) {
  const { pool, jobQueue } = dependencies;
  const submission = await getSubmission(pool, submissionId);
  const rejectedSubmission = await runTransaction(pool, async client => {
    await announceDecision({ client, jobQueue }, submission, moderator);
    const transition = { fromStatuses: ['pending'], status: 'rejected', reviewNote: reason };
    return transitionSubmission(client, submissionId, transition);
  });
  await deleteUnusedFiles(dependencies, submission.uploadPaths);
  return rejectedSubmission;
}

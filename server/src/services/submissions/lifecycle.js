import { OPEN_STATUSES } from '@amberlap/shared';
import { ApiError, requireRecord } from '../../ApiError.js';
import {
  findSubmission,
  isTargetIdInUse,
  listOpenSubmissions,
} from '../../repositories/submissionReads.js';
import {
  insertSubmission,
  replaceSubmissions,
  updateSubmissionStatus,
} from '../../repositories/submissionWrites.js';
import { listModeratorIds } from '../../repositories/users.js';
import { enqueueContributionEmails } from '../emails/contributionEmails.js';
import { runUserTransaction } from '../runUserTransaction.js';
import { deleteUnusedFiles } from '../uploads.js';
import { SUBMISSION_KINDS } from './kinds.js';

const MAX_OPEN_SUBMISSION_COUNT = 200;
const MAX_OPEN_APPLICATION_COUNT = 5;
// A decision or a withdrawal frees the quota, not time, so this is only a polling interval.
const QUOTA_RETRY_AFTER_SECONDS = 3600;

/** Checks the author's permission and the rules of the kind, and returns the kind's plan. */
export async function planSubmission(client, author, { kind, targetId, payload, isDraft }) {
  const { assertRole, createsRecord, buildPlan } = SUBMISSION_KINDS[kind];
  assertRole(author);
  const key = { authorId: author.id, kind, targetId };
  if (createsRecord(payload) && (await isTargetIdInUse(client, key))) {
    throw new ApiError('ID_IN_USE', `targetId ${targetId} is already in use`);
  }
  return buildPlan(client, { author, targetId, payload, isDraft });
}

function assertWithinQuota(openSubmissions) {
  const applications = openSubmissions.filter(({ kind }) => kind === 'application');
  if (
    openSubmissions.length > MAX_OPEN_SUBMISSION_COUNT ||
    applications.length > MAX_OPEN_APPLICATION_COUNT
  ) {
    const message = `at most ${MAX_OPEN_SUBMISSION_COUNT} open submissions per author, of which ${MAX_OPEN_APPLICATION_COUNT} applications`;
    throw new ApiError('QUOTA_EXCEEDED', message, { retryAfterSeconds: QUOTA_RETRY_AFTER_SECONDS });
  }
}

/** Closes the open submissions that `request` supersedes, and returns their upload paths. */
async function replaceOpenSubmissions(client, request) {
  const { replaces } = SUBMISSION_KINDS[request.kind];
  const isReplaced = open =>
    replaces(request, open) && (!request.isDraft || open.status === 'draft');
  const openSubmissions = await listOpenSubmissions(client, request.authorId);
  const replacedIds = openSubmissions.filter(isReplaced).map(({ id }) => id);
  if (replacedIds.length === 0) assertWithinQuota([...openSubmissions, request]);
  return replaceSubmissions(client, replacedIds);
}

/**
 * Stores `request`, which is `{ authorId, kind, targetId, payload, isDraft }`, under a new id, so a
 * moderator can only approve the content that they read. A draft replaces only a draft.
 */
export async function createSubmission(dependencies, request) {
  const { pool, jobQueue } = dependencies;
  const { authorId, targetId, isDraft } = request;
  const result = await runUserTransaction(pool, authorId, async (client, author) => {
    const plan = await planSubmission(client, author, request);
    if (plan.isEmpty) {
      throw new ApiError('INVALID_INPUT', 'the edit changes no field', {
        fieldErrors: { body: 'unchanged' },
      });
    }

    const replacedPaths = await replaceOpenSubmissions(client, request);
    const submission = await insertSubmission(client, {
      ...request,
      status: isDraft ? 'draft' : 'pending',
      subject: plan.subject,
      eventDate: plan.eventDate,
      recordId: plan.recordId ?? targetId,
      uploadPaths: plan.uploadPaths ?? [],
    });
    if (!isDraft) {
      await enqueueContributionEmails(
        { client, jobQueue },
        { userIds: await listModeratorIds(client), actorId: authorId },
        { topic: plan.isUrgent ? 'urgentReview' : 'review', submissionId: submission.id },
      );
    }
    return { submission, replacedPaths };
  });
  await deleteUnusedFiles(dependencies, result.replacedPaths);
  return result.submission;
}

export const getSubmission = async (database, submissionId) =>
  requireRecord(await findSubmission(database, submissionId), 'submission');

export const createClosedError = () =>
  new ApiError(
    'SUBMISSION_CLOSED',
    'submission was already decided, replaced or withdrawn, or is a draft',
  );

/** Applies `transition`, or throws SUBMISSION_CLOSED if the status is not in its `fromStatuses`. */
export async function transitionSubmission(database, submissionId, transition) {
  const submission = await updateSubmissionStatus(database, submissionId, transition);
  if (!submission) throw createClosedError();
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

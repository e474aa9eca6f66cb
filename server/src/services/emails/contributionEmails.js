import { isModerator } from '@amberlap/shared';
import { CONTRIBUTION_QUEUE, insertEmailJobs } from '../../repositories/emailJobs.js';
import { findOrganizer } from '../../repositories/organizers.js';
import { findReviewDigest, upsertReviewDigest } from '../../repositories/reviewDigests.js';
import { findSubmission, listPendingIdsOfOthers } from '../../repositories/submissionReads.js';
import { findUser } from '../../repositories/users.js';
import {
  renderDecisionEmail,
  renderMembershipEmail,
  renderReviewEmail,
} from '../../templates/contributionEmails.js';

const DIGEST_INTERVAL_MS = 60 * 60 * 1000;
const MAX_DIGEST_LINE_COUNT = 50;

/** Enqueues `data`, whose `topic` is a key of COMPOSERS, for each of `userIds` except `actorId`. */
export const enqueueContributionEmails = (transaction, { userIds, actorId }, data) =>
  insertEmailJobs(
    transaction,
    userIds
      .filter(userId => userId !== actorId)
      .map(userId => ({ name: CONTRIBUTION_QUEUE, data: { ...data, userId } })),
  );

async function composeUrgentReviewEmail(client, user, { submissionId }) {
  const submission = await findSubmission(client, submissionId);
  if (!isModerator(user) || submission?.status !== 'pending') return {};
  return {
    email: renderReviewEmail([submission], { isUrgent: true, totalCount: 1 }, user.language),
  };
}

/** Reports everything that waits, at most once per DIGEST_INTERVAL_MS. */
async function composeReviewDigest(client, user, { submissionId }) {
  const pendingIds = await listPendingIdsOfOthers(client, user.id);
  const lastDigest = await findReviewDigest(client, user.id);
  const isNew =
    pendingIds.includes(submissionId) && !lastDigest?.submissionIds.includes(submissionId);
  if (!isModerator(user) || !isNew) return {};

  const dueAt = lastDigest && new Date(Date.parse(lastDigest.sentAt) + DIGEST_INTERVAL_MS);
  if (dueAt > Date.now()) return { deferUntil: dueAt };

  const submissions = [];
  for (const id of pendingIds.slice(0, MAX_DIGEST_LINE_COUNT)) {
    submissions.push(await findSubmission(client, id));
  }
  return {
    email: renderReviewEmail(submissions, { totalCount: pendingIds.length }, user.language),
    recordDelivery: () => upsertReviewDigest(client, user.id, pendingIds),
  };
}

async function composeDecisionEmail(client, user, { submissionId }) {
  const submission = await findSubmission(client, submissionId);
  const isDecided = ['approved', 'rejected'].includes(submission?.status);
  return isDecided ? { email: renderDecisionEmail(submission, user.language) } : {};
}

async function composeMembershipEmail(client, user, { organizerId, memberId }) {
  const organizer = await findOrganizer(client, organizerId);
  const member = await findUser(client, memberId);
  if (!organizer || !member) return {};
  return { email: renderMembershipEmail({ organizer, member }, user.language) };
}

const COMPOSERS = {
  urgentReview: composeUrgentReviewEmail,
  review: composeReviewDigest,
  decision: composeDecisionEmail,
  membership: composeMembershipEmail,
};

export const composeContributionEmail = ({ client }, user, data) =>
  COMPOSERS[data.topic](client, user, data);

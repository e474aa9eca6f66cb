// Lists of submissions are sorted newest first.
import { getLocalDate, OPEN_STATUSES } from '@amberlap/shared';
import { getEventTimeZone } from './scheduleValues.js';
import { SUBMISSION_KINDS } from './submissionKinds.js';

export const isOpen = submission => OPEN_STATUSES.includes(submission.status);

export const listOpenApplications = submissions =>
  submissions.filter(submission => submission.kind === 'application' && isOpen(submission));

const getCopyKey = ({ kind, targetId }) => `${SUBMISSION_KINDS[kind].copyName}:${targetId}`;

/** As on the server, a draft replaces only a draft. */
export const isReplacedBy = (submission, newSubmission) =>
  submission.id === newSubmission.id ||
  (getCopyKey(submission) === getCopyKey(newSubmission) &&
    (newSubmission.status === 'draft' ? submission.status === 'draft' : isOpen(submission)));

/**
 * Lists the author's working copies: for each record the newest open submission, with the
 * `reviewNote` of a rejection before it, and all of that record's open `submissions`.
 */
export function listWorkingCopies(allSubmissions) {
  const openSubmissions = allSubmissions.filter(isOpen);
  return [...new Set(openSubmissions.map(getCopyKey))].map(key => {
    const submissions = openSubmissions.filter(submission => getCopyKey(submission) === key);
    const reviewNote = submissions.find(submission => submission.reviewNote)?.reviewNote ?? null;
    return { ...submissions[0], reviewNote, submissions };
  });
}

export const findWorkingCopy = (submissions, kind, targetId) =>
  listWorkingCopies(submissions).find(copy => getCopyKey(copy) === getCopyKey({ kind, targetId }));

/** Returns `{ type, firstDate, track }` of the event that a submission concerns, as far as known. */
export function findSubmissionEvent(submission, references) {
  const { getEventId, hasEventContent } = SUBMISSION_KINDS[submission.kind];
  const publishedEvent = references.events.get(getEventId?.(submission));
  if (publishedEvent || !hasEventContent) return publishedEvent;

  const { payload } = submission;
  const { tracks } = references;
  return {
    type: payload.type,
    track: tracks[payload.trackId],
    firstDate: payload.start && getLocalDate(payload.start, getEventTimeZone(payload, tracks)),
  };
}

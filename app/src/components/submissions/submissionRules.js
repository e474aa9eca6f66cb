import { getLocalizedText } from '@amberlap/shared';

export const STATUS_TONES = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'neutral',
  rejected: 'error',
};

/** Returns the newest submission that matches, unless it was approved. */
function findNewestOpen(submissions, isMatch) {
  const submission = submissions?.find(isMatch);
  return submission?.status === 'approved' ? undefined : submission;
}

export const findOpenSubmission = (submissions, kind, targetId) =>
  findNewestOpen(submissions, item => item.kind === kind && item.targetId === targetId);

export const findOpenApplication = submissions =>
  findNewestOpen(submissions, item => item.kind === 'application');

/** Whether `publishedRecord` changed after `submission` was written. */
export const isOutdated = (submission, publishedRecord) =>
  Boolean(submission && publishedRecord) &&
  (submission.payload.baseRevision ?? 0) !== publishedRecord.revision;

/** Returns what an editor starts from. An outdated submission would undo the newer changes. */
export const getEditorSource = (submission, publishedRecord) =>
  submission && !isOutdated(submission, publishedRecord) ? submission.payload : publishedRecord;

export const getSubmissionTitle = ({ subject, payload }, { t, language }) =>
  subject ? getLocalizedText(subject, language) : t(`applicationKind.${payload.kind}`);

export const getSubmissionKindName = ({ kind, payload }, t) =>
  kind === 'media' ? t(`mediaKind.${payload.kind}`) : t(`submissionKind.${kind}`);

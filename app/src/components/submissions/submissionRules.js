import { getLocalizedText } from '@amberlap/shared';

export const STATUS_TONES = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'neutral',
  rejected: 'error',
};

/** Returns the newest submission of `kind`, for `targetId` if given, unless it was approved. */
export function findOpenSubmission(submissions, kind, targetId) {
  const submission = submissions?.find(
    item => item.kind === kind && (!targetId || item.targetId === targetId),
  );
  return submission?.status === 'approved' ? undefined : submission;
}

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

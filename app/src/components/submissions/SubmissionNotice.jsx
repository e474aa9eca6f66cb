import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice.jsx';
import { STATUS_TONES } from './StatusBadge.jsx';

/** The state of the working copy that an editor continues, if there is one. */
export function SubmissionNotice({ submission, publishedRecord }) {
  const { t } = useTranslation();

  if (!submission) return null;

  const { status, reviewNote, payload } = submission;
  const isOutdated = publishedRecord && (payload.baseRevision ?? 0) !== publishedRecord.revision;
  return (
    <>
      {status !== 'rejected' && (
        <Notice
          tone={STATUS_TONES[status]}
          title={t(`submissionStatus.${status}`)}
          text={status === 'pending' && t('submission.pendingHint')}
        />
      )}
      {reviewNote && (
        <Notice tone="error" title={t('submissionStatus.rejected')} text={reviewNote} />
      )}
      {isOutdated && <Notice tone="warning" text={t('submission.outdatedHint')} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice.jsx';
import { isOutdated, STATUS_TONES } from './submissionRules.js';

/** The state of the open submission that an editor continues, if there is one. */
export function SubmissionNotice({ submission, publishedRecord }) {
  const { t } = useTranslation();

  if (!submission) return null;

  const { status, reviewNote } = submission;
  return (
    <>
      <Notice
        tone={STATUS_TONES[status]}
        title={t(`submissionStatus.${status}`)}
        text={status === 'pending' ? t('submission.pendingHint') : reviewNote}
      />
      {isOutdated(submission, publishedRecord) && (
        <Notice tone="warning" text={t('submission.outdatedHint')} />
      )}
    </>
  );
}

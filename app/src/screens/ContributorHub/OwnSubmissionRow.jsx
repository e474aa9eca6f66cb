import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { StatusBadge } from '../../components/submissions/StatusBadge.jsx';
import { SubmissionRow } from '../../components/submissions/SubmissionRow.jsx';
import { getSubmissionTitle } from '../../components/submissions/submissionRules.js';
import { useConfirmedMutation } from '../../components/useConfirmedMutation.js';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { getSubmissionRoute } from './getSubmissionRoute.js';

export function OwnSubmissionRow({ submission }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const withdrawSubmission = useConfirmedMutation(submissionsApi.withdrawSubmission);

  const { id, status, reviewNote } = submission;
  const route = getSubmissionRoute(submission);
  const title = getSubmissionTitle(submission, i18n);
  const actionLabel = t(status === 'pending' ? 'hub.withdraw' : 'common.delete');

  const handleWithdraw = () =>
    withdrawSubmission(id, {
      title,
      message: t('hub.withdrawMessage'),
      confirmLabel: actionLabel,
      successKey: 'common.removed',
    });

  return (
    <SubmissionRow
      submission={submission}
      onPress={route && (() => navigation.navigate(...route))}
      action={
        status !== 'approved' && (
          <RoundButton icon="close" label={`${actionLabel}: ${title}`} onPress={handleWithdraw} />
        )
      }
    >
      <StatusBadge status={status} />
      {reviewNote && (
        <AppText variant="caption" color="error">
          {reviewNote}
        </AppText>
      )}
    </SubmissionRow>
  );
}

import { useTranslation } from 'react-i18next';
import { formatSubmissionTitle } from '../../i18n/formatters.js';
import { withdrawSubmissions } from '../../services/contributions.js';
import { useConfirmedRequest } from '../useConfirmedRequest.js';

/** Returns a function that gives `{ title, onPress }` of the action that discards `submissions`. */
export function useWithdrawal() {
  const { t, i18n } = useTranslation();
  const runRequest = useConfirmedRequest();

  return function buildWithdrawal(submissions) {
    const title = t(
      submissions.some(({ status }) => status === 'pending') ? 'hub.withdraw' : 'common.delete',
    );
    const prompt = {
      title: formatSubmissionTitle(submissions[0], i18n),
      message: t('hub.withdrawMessage'),
      confirmLabel: title,
    };
    return { title, onPress: () => runRequest(withdrawSubmissions(submissions), prompt) };
  };
}

import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { StatusBadge } from '../../components/submissions/StatusBadge.jsx';
import { useWithdrawal } from '../../components/submissions/useWithdrawal.js';
import { formatSubmissionTitle } from '../../i18n/formatters.js';

/** `isReplaced`: whether submitting the form as it stands would replace `application`. */
export function OpenApplicationRow({ application, isReplaced }) {
  const { t, i18n } = useTranslation();
  const buildWithdrawal = useWithdrawal();

  const name = formatSubmissionTitle(application, i18n);
  const { title, onPress } = buildWithdrawal([application]);
  const lines = [
    application.reviewNote,
    t(isReplaced ? 'application.replaced' : 'application.kept'),
  ];

  return (
    <InfoRow
      leading={false}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      action={<PillButton label={title} aria-label={`${title}: ${name}`} onPress={onPress} />}
    >
      <StatusBadge status={application.status} />
    </InfoRow>
  );
}

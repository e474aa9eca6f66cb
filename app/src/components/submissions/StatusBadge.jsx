import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge.jsx';

export const STATUS_TONES = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'neutral',
  rejected: 'error',
};

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`submissionStatus.${status}`)} />;
}

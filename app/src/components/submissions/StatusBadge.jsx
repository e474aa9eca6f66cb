import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge.jsx';
import { STATUS_TONES } from './submissionRules.js';

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`submissionStatus.${status}`)} />;
}

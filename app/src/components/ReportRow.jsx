import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { reportContent } from '../services/links.js';
import { InfoRow } from './InfoRow.jsx';

/** `lines` identify the content in the prepared email. */
export function ReportRow({ lines }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <InfoRow
      icon="flag-outline"
      color="textSecondary"
      title={t('report.action')}
      subtitle={t('report.hint')}
      trailingIcon="open-in-new"
      onPress={() => dispatch(reportContent(lines))}
    />
  );
}

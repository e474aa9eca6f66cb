import { formatDate, getLocalDate } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDeviceTimeZone } from '../../data/slices/clock.js';
import { joinDetails } from '../../i18n/formatters.js';
import { InfoRow } from '../InfoRow.jsx';
import { getSubmissionKindName, getSubmissionTitle } from './submissionRules.js';

const KIND_ICONS = {
  application: 'account-plus-outline',
  event: 'flag-checkered',
  eventEdit: 'pencil-outline',
  cancellation: 'calendar-remove-outline',
  organizer: 'account-group-outline',
  media: 'image-outline',
};

export function SubmissionRow({ submission, ...rowProps }) {
  const { t, i18n } = useTranslation();
  const timeZone = useSelector(selectDeviceTimeZone);

  const date = formatDate(getLocalDate(submission.createdAt, timeZone), 'short', i18n.language);

  return (
    <InfoRow
      icon={KIND_ICONS[submission.kind]}
      title={getSubmissionTitle(submission, i18n)}
      subtitle={joinDetails([getSubmissionKindName(submission, t), date])}
      {...rowProps}
    />
  );
}

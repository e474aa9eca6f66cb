import { formatInstant, formatNearDate, getYear } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { selectReferences } from '../../data/slices/catalog.js';
import { selectDeviceTimeZone } from '../../data/slices/clock.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatSubmissionKind, formatSubmissionTitle, joinDetails } from '../../i18n/formatters.js';
import { SUBMISSION_KINDS } from '../../rules/submissionKinds.js';
import { findSubmissionEvent } from '../../rules/submissions.js';
import { Badge } from '../Badge.jsx';
import { DateColumn } from '../events/DateColumn.jsx';
import { DatedRow } from '../events/DatedRow.jsx';
import { InfoRow } from '../InfoRow.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';

/** Returns the kind's name, or for an edit the fields that it changes: "Edit: entry price". */
function formatChanges(submission, options) {
  const { t } = options;
  const { payload, changedFields } = submission;
  if (payload.baseRevision === undefined || changedFields.length === 0)
    return formatSubmissionKind(submission, options);

  const names = changedFields.map(field => t(`field.${field.split('.')[0]}`).toLowerCase());
  return t('submission.editedFields', { fields: [...new Set(names)].join(', ') });
}

function formatSeries({ additionalDates = [] }, options) {
  if (additionalDates.length === 0) return null;
  const date = formatNearDate(additionalDates.at(-1), 'short', options);
  return options.t('series.summary', { count: additionalDates.length + 1, date });
}

/** A submission, with the date and track of its event if it has one. `line` and `badge` are extras. */
export function SubmissionRow({ submission, line, badge, action, onPress }) {
  const options = useFormatOptions();
  const references = useSelector(selectReferences);
  const timeZone = useSelector(selectDeviceTimeZone);

  const { t, language, today } = options;
  const { kind, payload, createdAt } = submission;
  const { icon, isUrgent } = SUBMISSION_KINDS[kind];
  const event = findSubmissionEvent(submission, references);
  const title = formatSubmissionTitle(submission, options);
  const dateText = event?.firstDate && formatNearDate(event.firstDate, 'short', options);
  const lines = [
    joinDetails([
      event?.track?.name,
      dateText && getYear(event.firstDate) !== getYear(today) && dateText,
    ]),
    formatSeries(payload, options),
    payload.caption,
    line,
    t('submission.savedAt', {
      time: formatInstant(createdAt, { timeZone, language, style: 'short' }),
    }),
  ].filter(Boolean);
  const badges = [
    { label: formatChanges(submission, options), tone: isUrgent ? 'error' : 'warning' },
    badge,
  ].filter(Boolean);

  if (!event) {
    return (
      <InfoRow
        icon={icon}
        title={title}
        subtitle={lines.join('\n')}
        action={action}
        onPress={onPress}
      >
        <WrapRow>
          {badges.map(badgeProps => (
            <Badge key={badgeProps.label} {...badgeProps} />
          ))}
        </WrapRow>
      </InfoRow>
    );
  }

  return (
    <DatedRow
      dateColumn={<DateColumn date={event.firstDate} captionStyle="monthShort" />}
      type={event.type}
      title={title}
      lines={lines}
      badges={badges}
      accessibilityLabel={[title, dateText, ...badges.map(({ label }) => label), ...lines]
        .filter(Boolean)
        .join(', ')}
      action={action}
      onPress={onPress}
    />
  );
}

import {
  formatDate,
  formatDateRange,
  formatEventPrice,
  getEventState,
  getLocalizedText,
  getYear,
} from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectIsRegistered } from '../../data/slices/attendance.js';
import { selectDeviceTimeZone } from '../../data/slices/clock.js';
import { useAttendeeCountText, useEventPhase, useTrackToday } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatStartTime, joinDetails } from '../../i18n/formatters.js';
import { getRemainingEntryDays } from '../../rules/entries.js';
import { AttendButton } from './AttendButton.jsx';
import { DateColumn } from './DateColumn.jsx';
import { DatedRow } from './DatedRow.jsx';
import { EVENT_STATE_STYLES } from './eventStateStyles.js';

function useOwnBadges(event) {
  const options = useFormatOptions();
  const phase = useEventPhase(event);
  const today = useTrackToday(event);
  const isRegistered = useSelector(state => selectIsRegistered(state, event.id));

  const { t } = options;
  const { name, isScheduled, hasDate } = getEventState(event);
  if (!isScheduled) {
    const label = hasDate
      ? t(`eventState.${name}`)
      : t('event.postponedFrom', { dates: formatDateRange(event, options) });
    return [{ label, tone: EVENT_STATE_STYLES[name].tone }];
  }
  if (phase === 'past') {
    return [
      event.resultCount > 0 && { label: t('mediaSection.result') },
      event.photoCount > 0 && { label: t('event.photoCount', { count: event.photoCount }) },
    ].filter(Boolean);
  }
  const count = getRemainingEntryDays(event, today);
  if (count === null) return [];
  if (isRegistered) return [{ label: t('entry.registeredBadge'), tone: 'inset' }];
  return [{ label: count === 0 ? t('entry.closesToday') : t('entry.closesInDays', { count }) }];
}

/** `detail` replaces the third line, `action` the Attend button; `badgeLabels` adds badges. */
export const EventRow = memo(function EventRow({
  event,
  detail,
  action,
  badgeLabels = [],
  ...rowProps
}) {
  const options = useFormatOptions();
  const navigation = useNavigation();
  const attendeeCountText = useAttendeeCountText(event);
  const ownBadges = useOwnBadges(event);
  const deviceTimeZone = useSelector(selectDeviceTimeZone);

  const { t, language, today } = options;
  const { name, isScheduled, hasDate } = getEventState(event);
  const title = getLocalizedText(event.title, language);
  const location = `${event.track.name}, ${event.track.country}`;
  const facts = [
    event.firstDate === event.lastDate
      ? formatStartTime(event, deviceTimeZone)
      : formatDateRange(event, options),
    formatEventPrice(event, options),
    attendeeCountText,
  ];
  const lines = isScheduled ? [location, detail ?? joinDetails(facts)] : [location];
  const badges = [...ownBadges, ...badgeLabels.map(label => ({ label }))];
  const labelParts = [
    title,
    t(`eventType.${event.type}`),
    hasDate &&
      formatDate(
        event.firstDate,
        getYear(event.firstDate) === getYear(today) ? 'long' : 'mediumYear',
        language,
      ),
    ...lines,
    ...badges.map(badge => badge.label),
  ];

  return (
    <DatedRow
      dateColumn={<DateColumn date={hasDate && event.firstDate} />}
      type={event.type}
      title={title}
      lines={lines}
      badges={badges}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      isStruckThrough={EVENT_STATE_STYLES[name]?.isStruckThrough}
      action={action ?? <AttendButton event={event} />}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      {...rowProps}
    />
  );
});

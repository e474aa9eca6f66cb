import { formatDate, getEventState, isScheduled } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { selectIsAttending } from '../../data/slices/attendance.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';

/** Returns the state of a day of listCalendarDays, and the `label` that a screen reader says. */
export function useDaySummary({ date, events, types }) {
  const { t, language, today } = useFormatOptions();
  const isAttended = useSelector(state =>
    events.some(event => isScheduled(event) && selectIsAttending(state, event.id)),
  );

  const isToday = date === today;
  const labelParts = [
    formatDate(date, 'long', language),
    isToday && t('common.today'),
    ...types.map(type => t(`eventType.${type}`)),
    types.length === 0 && events.length > 0 && t(`eventState.${getEventState(events[0]).name}`),
    isAttended && t('attendance.attending'),
  ];
  return { isToday, isAttended, label: labelParts.filter(Boolean).join(', ') };
}

import { countDaysBetween, formatNearDate, isEntryClosed, isScheduled } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAttendeeCount } from '../data/slices/attendeeCounts.js';
import { selectTrack } from '../data/slices/catalog.js';
import { selectPhaseGetter, selectToday } from '../data/slices/clock.js';
import { formatPreviousSchedule, joinDetails } from '../i18n/formatters.js';
import { useFormatOptions } from './useFormatOptions.js';

export const useEventPhase = event => useSelector(state => selectPhaseGetter(state)(event));

export const useIsAttendable = event => useEventPhase(event) !== 'past' && isScheduled(event);

export const useTrackToday = event =>
  useSelector(state => selectToday(state, event.track.timeZone));

/** Returns "42 riders", or null if nobody attends. */
export function useAttendeeCountText(event) {
  const { t } = useTranslation();
  const count = useSelector(state => selectAttendeeCount(state, event.id));
  return count > 0 ? t('event.riderCount', { count }) : null;
}

/** Returns "In 6 days", "Tomorrow", "Live now · Day 1 of 2" or "Finished" for a scheduled event. */
export function useCountdownText(event) {
  const { t } = useTranslation();
  const phase = useEventPhase(event);
  const today = useTrackToday(event);

  if (!isScheduled(event)) return null;
  if (phase === 'past') return t('countdown.finished');
  const count = countDaysBetween(today, event.firstDate);
  if (phase === 'future')
    return count === 1 ? t('countdown.tomorrow') : t('countdown.inDays', { count });

  const dayCount = countDaysBetween(event.firstDate, event.lastDate) + 1;
  return joinDetails([
    t('countdown.live'),
    dayCount > 1 && t('countdown.day', { day: 1 - count, dayCount }),
  ]);
}

/** Returns "Entries close on Mon 14 Jun", "Entries closed", or null without a deadline. */
export function useDeadlineText(event) {
  const options = useFormatOptions();
  const today = useTrackToday(event);

  if (event.registrationDeadline === null || !isScheduled(event)) return null;
  if (isEntryClosed(event, today)) return options.t('entry.closed');
  return options.t('entry.closesOn', {
    date: formatNearDate(event.registrationDeadline, 'medium', options),
  });
}

/** Lists "Moved from …" for the previous schedule and the previous track of an attendable event. */
export function useMoveTexts(event) {
  const options = useFormatOptions();
  const isAttendable = useIsAttendable(event);
  const previousTrack = useSelector(state => selectTrack(state, event.previousTrackId));

  if (!isAttendable) return [];
  return [
    formatPreviousSchedule(event, options),
    previousTrack && options.t('event.movedFrom', { value: previousTrack.name }),
  ].filter(Boolean);
}

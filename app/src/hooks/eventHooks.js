import { countDaysBetween, isScheduled } from '@amberlap/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { eventsApi } from '../data/api/eventsApi.js';
import { selectAttendeeCount } from '../data/slices/attendance.js';
import { selectPhaseGetter, selectToday } from '../data/slices/clock.js';
import { useCachedQuery } from '../data/useCachedQuery.js';
import { joinDetails } from '../i18n/formatters.js';

export const useEventPhase = event => useSelector(state => selectPhaseGetter(state)(event));

export const useIsAttendable = event => useEventPhase(event) !== 'past' && isScheduled(event);

/** Returns "42 riders", or null if nobody attends. */
export function useAttendeeCountText(event) {
  const { t } = useTranslation();
  const count = useSelector(state => selectAttendeeCount(state, event));
  return count > 0 ? t('event.riderCount', { count }) : null;
}

/** Returns "In 6 days", "Tomorrow", "Live now · Day 1 of 2" or "Finished". */
export function useCountdownText(event) {
  const { t } = useTranslation();
  const phase = useEventPhase(event);
  const today = useSelector(state => selectToday(state, event.track.timeZone));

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

/** Returns the query of the upcoming list, and its `events` that are neither cancelled nor past. */
export function useUpcomingEvents() {
  const query = useCachedQuery(eventsApi.getEvents);
  const getPhase = useSelector(selectPhaseGetter);
  const events = useMemo(
    () => (query.data ?? []).filter(event => isScheduled(event) && getPhase(event) !== 'past'),
    [query.data, getPhase],
  );
  return { query, events };
}

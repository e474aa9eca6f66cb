import { getMonth, getMonthRange } from '@amberlap/shared';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listEventsInRange } from '../../components/events/calendarDays.js';
import { eventsApi } from '../../data/api/eventsApi.js';
import { selectToday } from '../../data/slices/clock.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';

/** Queries a month's events. Until they arrive, the upcoming list stands in for a future month. */
export function useMonthEvents(month) {
  const currentMonth = getMonth(useSelector(selectToday));
  const monthQuery = useCachedQuery(eventsApi.getEvents, getMonthRange(month));
  const { data: upcomingEvents } = useCachedQuery(eventsApi.getEvents);

  const data = useMemo(() => {
    if (monthQuery.data || !upcomingEvents || month < currentMonth) return monthQuery.data;
    return listEventsInRange(upcomingEvents, getMonthRange(month));
  }, [monthQuery.data, upcomingEvents, month, currentMonth]);

  return { ...monthQuery, data };
}

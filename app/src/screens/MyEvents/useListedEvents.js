import { isScheduled } from '@amberlap/shared';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectAttendance } from '../../data/slices/attendance.js';
import { selectEvents } from '../../data/slices/catalog.js';
import { selectPhaseGetter } from '../../data/slices/clock.js';

/**
 * Returns the attended events as `upcomingEvents` and, newest first, `pastEvents`. An un-attended
 * event stays in `upcomingEvents` until the screen loses focus, so no row moves under a finger.
 */
export function useListedEvents() {
  const isFocused = useIsFocused();
  const allEvents = useSelector(selectEvents);
  const attendance = useSelector(selectAttendance);
  const getPhase = useSelector(selectPhaseGetter);
  const [shownAttendance, setShownAttendance] = useState(attendance);

  const nextShownAttendance = isFocused ? { ...shownAttendance, ...attendance } : attendance;
  if (!shallowEqual(nextShownAttendance, shownAttendance)) setShownAttendance(nextShownAttendance);

  return useMemo(() => {
    const isAttended = event => event.id in attendance;
    const events = allEvents.filter(event => event.id in shownAttendance);
    const upcomingEvents = events.filter(
      event => getPhase(event) !== 'past' && (isAttended(event) || isScheduled(event)),
    );
    return {
      upcomingEvents,
      upcomingCount: upcomingEvents.filter(isAttended).length,
      pastEvents: events.filter(event => getPhase(event) === 'past' && isAttended(event)).reverse(),
    };
  }, [allEvents, attendance, shownAttendance, getPhase]);
}

import { isScheduled } from '@amberlap/shared';
import { ApiError, requireRecord } from '../ApiError.js';
import {
  deleteAttendance,
  findAttendanceState,
  insertAttendance,
  updateRegistration,
} from '../repositories/attendance.js';

/**
 * `key` is `{ userId, eventId }`. An undefined `isRegistered` keeps its value. Idempotent; returns
 * `{ isAttending, attendeeCount }`.
 */
export async function attendEvent({ pool }, key, isRegistered) {
  const now = new Date().toISOString();
  const newCount = await insertAttendance(pool, key, { isRegistered, now });
  if (newCount !== undefined) return { isAttending: true, attendeeCount: newCount };

  if (isRegistered !== undefined) await updateRegistration(pool, key, isRegistered);
  const state = requireRecord(await findAttendanceState(pool, key), 'event');
  const { pastAt, isAttending, attendeeCount } = state;
  if (!isAttending && !isScheduled(state)) {
    throw new ApiError('EVENT_CANCELLED', 'a cancelled or postponed event cannot be attended');
  }
  if (!isAttending && pastAt <= now) {
    throw new ApiError('EVENT_PAST', 'a past event cannot be attended');
  }
  return { isAttending, attendeeCount };
}

/** The inverse of attendEvent, permitted for past and cancelled events too. */
export async function unattendEvent({ pool }, key) {
  const newCount = await deleteAttendance(pool, key);
  if (newCount !== undefined) return { isAttending: false, attendeeCount: newCount };

  const state = requireRecord(await findAttendanceState(pool, key), 'event');
  return { isAttending: state.isAttending, attendeeCount: state.attendeeCount };
}

import { ApiError, requireRecord } from '../ApiError.js';
import {
  deleteAttendance,
  findAttendanceState,
  insertAttendance,
} from '../repositories/attendance.js';

/** `key` is `{ userId, eventId }`. Idempotent; returns `{ isAttending, attendeeCount }`. */
export async function attendEvent({ pool }, key) {
  const now = new Date();
  const newCount = await insertAttendance(pool, key, now);
  if (newCount !== undefined) return { isAttending: true, attendeeCount: newCount };

  const state = requireRecord(await findAttendanceState(pool, key), 'event');
  const { status, pastAt, isAttending, attendeeCount } = state;
  if (!isAttending && status === 'cancelled') {
    throw new ApiError('EVENT_CANCELLED', 'a cancelled event cannot be attended');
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

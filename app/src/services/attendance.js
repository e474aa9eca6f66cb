import { attendanceApi } from '../data/api/attendanceApi.js';
import { baseApi } from '../data/api/baseApi.js';
import { getErrorMessageKey } from '../data/errorMessages.js';
import {
  attendanceConfirmed,
  attendanceFailed,
  attendanceRequested,
  selectAttendeeCount,
  selectIntent,
  selectIsAttending,
} from '../data/slices/attendance.js';
import { selectToken, selectUserId } from '../data/slices/session.js';
import { showToast } from '../data/slices/toast.js';
import { callMutation } from './callMutation.js';
import { openLink } from './links.js';

/** Fetches the attendance list, which reminders and calendar entries follow. */
export const refreshAttendance = () => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  // RTK Query would reuse a request in progress, whose response may predate the latest change.
  await dispatch(baseApi.util.getRunningQueryThunk('getAttendedEvents', userId));
  if (!userId || userId !== selectUserId(getState())) return;
  await dispatch(
    attendanceApi.getAttendedEvents.initiate(userId, { forceRefetch: true, subscribe: false }),
  );
};

/** Sends one request at a time until the server has the state of the event's last tap. */
const sendIntents = eventId => async (dispatch, getState) => {
  const token = selectToken(getState());
  while (selectIntent(getState(), eventId)) {
    const intent = selectIntent(getState(), eventId);
    const { data: result, error } = await dispatch(
      callMutation(attendanceApi.setAttendance, intent),
    );
    if (token !== selectToken(getState())) return;

    if (error) {
      dispatch(attendanceFailed(eventId));
      dispatch(showToast(getErrorMessageKey(error)));
      // The event was cancelled or has ended since it was fetched.
      if (error.status === 409) dispatch(baseApi.util.invalidateTags(['Event']));
    } else {
      dispatch(attendanceConfirmed({ intent, result, confirmedAt: Date.now() }));
    }
  }
  await dispatch(refreshAttendance());
};

const setAttendance = (event, isAttending) => (dispatch, getState) => {
  const state = getState();
  if (selectIsAttending(state, event.id) === isAttending) return;

  const attendeeCount = Math.max(0, selectAttendeeCount(state, event) + (isAttending ? 1 : -1));
  dispatch(attendanceRequested({ event, isAttending, attendeeCount }));
  const isSending = selectIntent(state, event.id) !== undefined;
  if (!isSending) dispatch(sendIntents(event.id));
};

export const attendEvent = event => dispatch => {
  const [registrationUrl] = event.registrationUrls;
  const action = registrationUrl && {
    labelKey: 'event.register',
    thunk: openLink(registrationUrl),
  };
  dispatch(setAttendance(event, true));
  dispatch(showToast(action ? 'attendance.addedRegister' : 'attendance.added', { action }));
};

export const unattendEvent =
  (event, { canUndo }) =>
  dispatch => {
    const action = canUndo
      ? { labelKey: 'common.undo', thunk: setAttendance(event, true) }
      : undefined;
    dispatch(setAttendance(event, false));
    dispatch(showToast('attendance.removed', { action }));
  };

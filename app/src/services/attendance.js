import { isEntryClosed } from '@amberlap/shared';
import { markRemoved, selectIsRegistered, selectRemovedMark } from '../data/slices/attendance.js';
import { selectToday } from '../data/slices/clock.js';
import { showToast } from '../data/slices/toast.js';
import { enqueueWrite } from './writeQueue.js';

/** Without a mark to restore it sends none, so that it keeps one that another phone has set. */
export const restoreAttendance = eventId => (dispatch, getState) => {
  const mark = selectRemovedMark(getState(), eventId) && { isRegistered: true };
  dispatch(enqueueWrite('attendance', eventId, { isAttending: true, ...mark }));
};

export const attendEvent = event => (dispatch, getState) => {
  dispatch(restoreAttendance(event.id));

  const [url] = event.registrationUrls;
  const isClosed = isEntryClosed(event, selectToday(getState(), event.track.timeZone));
  const shouldRegister = url && !isClosed && !selectIsRegistered(getState(), event.id);
  dispatch(
    shouldRegister
      ? showToast('attendance.addedRegister', { action: { name: 'register', argument: url } })
      : showToast('attendance.added'),
  );
};

export const unattendEvent =
  (eventId, { canUndo }) =>
  (dispatch, getState) => {
    dispatch(markRemoved({ eventId, isRegistered: selectIsRegistered(getState(), eventId) }));
    dispatch(enqueueWrite('attendance', eventId, { isAttending: false }));
    const action = canUndo ? { name: 'undoRemoval', argument: eventId } : undefined;
    dispatch(showToast('attendance.removed', { action }));
  };

export const toggleRegistration = eventId => (dispatch, getState) => {
  const isRegistered = !selectIsRegistered(getState(), eventId);
  dispatch(enqueueWrite('attendance', eventId, { isAttending: true, isRegistered }));
};

import { sessionEnded } from '../data/actions.js';
import { accountApi } from '../data/api/accountApi.js';
import { baseApi } from '../data/api/baseApi.js';
import { entriesCleared } from '../data/slices/calendarEntries.js';
import { selectExpiredUserId, selectToken, sessionStarted } from '../data/slices/session.js';
import { showToast } from '../data/slices/toast.js';
import { refreshAttendance } from './attendance.js';
import { callMutation } from './callMutation.js';
import { enableNotifications } from './push.js';

/** Removes what an account left on the device outside the store's session data. */
const clearDeviceData =
  () =>
  async (dispatch, getState, { platform: { notifications } }) => {
    dispatch(entriesCleared());
    await notifications.cancelScheduled(await notifications.listScheduledIds());
    await notifications.clearDisplayed();
  };

const endSession =
  options =>
  (dispatch, getState, { pushGateway }) => {
    pushGateway.stopDelivery();
    // RTK Query is reset first, so that its private results are not cached again.
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionEnded(options));
  };

export const startSession = session => async (dispatch, getState) => {
  const expiredUserId = selectExpiredUserId(getState());
  if (expiredUserId && expiredUserId !== session.user.id) await dispatch(clearDeviceData());
  dispatch(sessionStarted(session));
  dispatch(refreshAttendance());
  dispatch(enableNotifications());
};

/** Signs the user out after a 401. Their reminders stay, because they still plan to attend. */
export const expireSession = () => dispatch => {
  dispatch(endSession({ isExpired: true }));
  dispatch(showToast('signIn.expired'));
};

/** Removes the account's data from the device, without a server call. */
export const clearSession = () => dispatch => {
  dispatch(endSession({ isExpired: false }));
  return dispatch(clearDeviceData());
};

export const signOut =
  () =>
  (dispatch, getState, { httpClient }) => {
    // Sign-out must work offline. The token is erased either way, and an unused session expires.
    httpClient.delete('/auth/session').catch(() => {});
    return dispatch(clearSession());
  };

/** Fetches the user, whose role and memberships change when an application is approved. */
export const refreshUser = () => async (dispatch, getState) => {
  if (selectToken(getState())) await dispatch(callMutation(accountApi.fetchUser));
};

import { accountCleared, writeConfirmed } from '../data/actions.js';
import { api, callMutation } from '../data/api/api.js';
import { pushStatusChanged } from '../data/slices/notifications.js';
import { selectConfirmedUser, sessionExpired, sessionStarted } from '../data/slices/session.js';
import { showToast } from '../data/slices/toast.js';
import { listPublicQueryEntries } from '../data/storage/storedQueries.js';
import { refreshAttendance } from './accountReads.js';
import { enableNotifications } from './push.js';
import { sendPendingWrites } from './writeQueue.js';

/** Stops push delivery, aborts the queries in progress and removes the private results. */
const stopSessionRequests =
  () =>
  (dispatch, getState, { pushGateway }) => {
    pushGateway.stopDelivery();
    dispatch(pushStatusChanged('unregistered'));
    const publicEntries = listPublicQueryEntries(getState());
    dispatch(api.util.resetApiState());
    dispatch(api.util.upsertQueryEntries(publicEntries));
  };

/** Removes the account's data and reminders from the device, without a server call. */
export const clearAccount =
  () =>
  async (dispatch, getState, { platform: { notifications } }) => {
    dispatch(accountCleared());
    dispatch(stopSessionRequests());
    await notifications.cancelScheduled(await notifications.listScheduledIds());
    await notifications.clearDisplayed();
  };

export const startSession = session => async (dispatch, getState) => {
  const previousUser = selectConfirmedUser(getState());
  if (previousUser && previousUser.id !== session.user.id) await dispatch(clearAccount());
  dispatch(sessionStarted(session));
  dispatch(sendPendingWrites());
  dispatch(refreshAttendance());
  dispatch(enableNotifications());
};

/** Signs the user out after a 401. Their reminders stay, because they still plan to attend. */
export const expireSession = () => dispatch => {
  dispatch(sessionExpired());
  dispatch(stopSessionRequests());
  dispatch(showToast('signIn.expired'));
};

export const signOut =
  () =>
  (dispatch, getState, { httpClient }) => {
    // Sign-out must work offline. The token is erased either way, and an unused session expires.
    httpClient.delete('/auth/session').catch(() => {});
    return dispatch(clearAccount());
  };

export const saveDisplayName = displayName => async dispatch => {
  const result = await dispatch(callMutation('saveDisplayName', displayName));
  if (!result.error)
    dispatch(writeConfirmed({ kind: 'profile', key: 'displayName', value: displayName }));
  return result;
};

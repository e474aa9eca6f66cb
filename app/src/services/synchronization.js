import { sendRequest } from '../data/httpClient.js';
import { updateClock } from '../data/slices/clock.js';
import { connectionRestored, selectIsOffline } from '../data/slices/connection.js';
import { permissionRead } from '../data/slices/notifications.js';
import { refreshAttendeeCounts, refreshUser } from './accountReads.js';
import { synchronizeEvents } from './catalog.js';
import { applyLanguage } from './language.js';
import { synchronizePush } from './push.js';
import { sendPendingWrites } from './writeQueue.js';

const synchronizeAccount = () => async dispatch => {
  // Messages are rendered with the account's language and preferences, so those are sent first.
  await dispatch(sendPendingWrites());
  await dispatch(refreshUser());
  await dispatch(synchronizePush());
};

/** Ends the offline state if the server is healthy. Resolves to whether it is. */
const restoreConnection =
  () =>
  async (dispatch, getState, { httpClient }) => {
    const { error } = await sendRequest(httpClient, { url: '/health' });
    if (!error) dispatch(connectionRestored());
    return !error;
  };

/** Brings the store up to date with the device and, if it is reachable, the server. */
export const synchronizeState =
  countOptions =>
  async (dispatch, getState, { platform }) => {
    dispatch(updateClock());
    dispatch(permissionRead(await platform.notifications.getPermission()));
    await dispatch(applyLanguage());

    const wasOffline = selectIsOffline(getState());
    if (wasOffline && !(await dispatch(restoreConnection()))) return;
    await Promise.all([
      dispatch(synchronizeAccount()),
      dispatch(synchronizeEvents({ isRetry: wasOffline })),
      dispatch(refreshAttendeeCounts(countOptions)),
    ]);
  };

import { ALL_TAGS, baseApi } from '../data/api/baseApi.js';
import { updateClock } from '../data/slices/clock.js';
import { connectionRestored, selectIsOffline } from '../data/slices/connection.js';
import { permissionRead } from '../data/slices/notifications.js';
import { refreshAttendance } from './attendance.js';
import { sendLanguage } from './language.js';
import { synchronizePush } from './push.js';
import { refreshUser } from './session.js';

const synchronizeAccount = () => async dispatch => {
  await dispatch(refreshUser());
  // Messages are rendered in the account's language, so the language is sent first.
  await dispatch(sendLanguage());
  await dispatch(synchronizePush());
};

/** Refetches the queries of the mounted screens. */
export const refetchQueries = () => baseApi.util.invalidateTags(ALL_TAGS);

/** Ends the offline state if the server is healthy. Resolves to whether it is. */
export const restoreConnection =
  () =>
  async (dispatch, getState, { httpClient }) => {
    const isHealthy = await httpClient.get('/health').then(
      () => true,
      () => false,
    );
    if (isHealthy) {
      dispatch(connectionRestored());
      dispatch(refetchQueries());
    }
    return isHealthy;
  };

/** Brings the store up to date with the device and, if it is reachable, the server. */
export const synchronizeState =
  () =>
  async (dispatch, getState, { platform }) => {
    dispatch(updateClock());
    dispatch(permissionRead(await platform.notifications.getPermission()));

    if (selectIsOffline(getState()) && !(await dispatch(restoreConnection()))) return;
    await Promise.all([dispatch(synchronizeAccount()), dispatch(refreshAttendance())]);
  };

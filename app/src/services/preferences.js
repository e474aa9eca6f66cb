import { accountApi } from '../data/api/accountApi.js';
import {
  preferenceRequested,
  preferenceSettled,
  selectPendingPreference,
} from '../data/slices/session.js';
import { showToast } from '../data/slices/toast.js';
import { callMutation } from './callMutation.js';

/** Sends one request at a time until the server has the preference's last value. */
const sendPreference = name => async (dispatch, getState) => {
  while (selectPendingPreference(getState(), name) !== undefined) {
    const isEnabled = selectPendingPreference(getState(), name);
    const changes = { notifyPrefs: { [name]: isEnabled } };
    const { error } = await dispatch(callMutation(accountApi.updateUser, changes));
    dispatch(preferenceSettled({ name, isEnabled }));
    if (error) dispatch(showToast('error.save'));
  }
};

/** Shows the new value at once, and rolls it back if the request fails. */
export const setPreference = (name, isEnabled) => (dispatch, getState) => {
  const isSending = selectPendingPreference(getState(), name) !== undefined;
  dispatch(preferenceRequested({ name, isEnabled }));
  if (!isSending) dispatch(sendPreference(name));
};

import { useDispatch, useSelector } from 'react-redux';
import { useConfirmation } from './ConfirmProvider.jsx';
import { getErrorMessageKey } from '../data/errorMessages.js';
import { selectIsOffline } from '../data/slices/connection.js';
import { showToast } from '../data/slices/toast.js';
import { callMutation } from '../services/callMutation.js';

/**
 * Returns `runMutation(argument, { title, message, confirmLabel, successKey })`, which asks first,
 * reports the outcome in a toast, and resolves to whether the mutation succeeded.
 */
export function useConfirmedMutation(endpoint) {
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const isOffline = useSelector(selectIsOffline);

  return async function runMutation(argument, { successKey, ...prompt }) {
    if (isOffline) dispatch(showToast('offline.actionDisabled'));
    if (isOffline || !(await confirmAction(prompt))) return false;

    dispatch(showToast('common.working'));
    const { error } = await dispatch(callMutation(endpoint, argument));
    dispatch(showToast(error ? getErrorMessageKey(error) : successKey));
    return !error;
  };
}

import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessageKey, isSessionError } from '../data/errorMessages.js';
import { selectIsOffline } from '../data/slices/connection.js';
import { showToast } from '../data/slices/toast.js';
import { useConfirmation } from './ConfirmProvider.jsx';

/**
 * Returns `runRequest(request, { title, message, confirmLabel, successKey? })`, which asks first,
 * dispatches `request`, reports the outcome in a toast, and resolves to whether it succeeded.
 */
export function useConfirmedRequest() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const isOffline = useSelector(selectIsOffline);

  return async function runRequest(request, { successKey = 'common.removed', ...prompt }) {
    if (isOffline) dispatch(showToast('offline.actionDisabled'));
    if (isOffline || !(await confirmAction(prompt))) return false;

    dispatch(showToast('common.working'));
    const { error } = await dispatch(request);
    if (error && isSessionError(error)) {
      dispatch(showToast('signIn.expired'));
      navigation.navigate('SignIn');
      return false;
    }
    // Another user, or a request whose response was lost, has already removed the record.
    const isDone = !error || error.code === 'NOT_FOUND';
    dispatch(showToast(isDone ? successKey : getErrorMessageKey(error)));
    return isDone;
  };
}

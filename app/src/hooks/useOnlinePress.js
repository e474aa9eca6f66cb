import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '../data/slices/connection.js';
import { showToast } from '../data/slices/toast.js';

const OFFLINE_STYLE = { opacity: 0.4 };

/** Returns the props of a control that writes. Offline it still receives presses, to say why not. */
export function useOnlinePress(onPress) {
  const dispatch = useDispatch();
  if (!useSelector(selectIsOffline)) return { onPress };
  return {
    'aria-disabled': true,
    style: OFFLINE_STYLE,
    onPress: () => dispatch(showToast('offline.actionDisabled')),
  };
}

import { getLocalizedText } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectIsAttending } from '../../data/slices/attendance.js';
import { selectIsOffline } from '../../data/slices/connection.js';
import { selectUserId } from '../../data/slices/session.js';
import { showToast } from '../../data/slices/toast.js';
import { useIsAttendable } from '../../hooks/eventHooks.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { attendEvent, unattendEvent } from '../../services/attendance.js';
import { useConfirmation } from '../ConfirmProvider.jsx';

const OFFLINE_STYLE = { opacity: 0.4 };

/** Returns the props of the RoundButton or PillButton that changes attendance, or null. */
export function useAttendControl(event, inactiveVariant) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const { haptics } = usePlatform();
  const isAttendable = useIsAttendable(event);
  const isOffline = useSelector(selectIsOffline);
  const isAttending = useSelector(state => selectIsAttending(state, event.id));

  const title = getLocalizedText(event.title, i18n.language);

  function toggleAttendance() {
    // The store is read here because a second tap can arrive before the next render.
    const state = store.getState();
    if (!selectUserId(state)) return navigation.navigate('SignIn', { eventToAttend: event });

    haptics.playImpact();
    dispatch(
      selectIsAttending(state, event.id)
        ? unattendEvent(event, { canUndo: true })
        : attendEvent(event),
    );
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('attendance.removeTitle'),
      message: t('attendance.removeMessage', { title }),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) dispatch(unattendEvent(event, { canUndo: false }));
  }

  // Offline, the button still receives presses, so that it can say why it is disabled.
  const offlineProps = isOffline && {
    'aria-disabled': true,
    style: OFFLINE_STYLE,
    onPress: () => dispatch(showToast('offline.actionDisabled')),
  };

  if (isAttendable) {
    return {
      role: 'checkbox',
      'aria-checked': isAttending,
      'aria-label': t('attendance.attendLabel', { title }),
      label: t(isAttending ? 'attendance.attending' : 'attendance.attend'),
      icon: isAttending ? 'check' : 'plus',
      variant: isAttending ? 'accent' : inactiveVariant,
      onPress: toggleAttendance,
      ...offlineProps,
    };
  }
  if (!isAttending) return null;
  return {
    'aria-label': t('attendance.removeLabel', { title }),
    label: t('common.remove'),
    icon: 'close',
    variant: inactiveVariant,
    onPress: confirmRemoval,
    ...offlineProps,
  };
}

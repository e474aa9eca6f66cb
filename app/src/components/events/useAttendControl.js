import { getLocalizedText } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectIsAttending } from '../../data/slices/attendance.js';
import { selectToken } from '../../data/slices/session.js';
import { useIsAttendable } from '../../hooks/eventHooks.js';
import { useOnlinePress } from '../../hooks/useOnlinePress.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { attendEvent, unattendEvent } from '../../services/attendance.js';
import { useConfirmation } from '../ConfirmProvider.jsx';

/** Returns the props of the RoundButton or PillButton that changes attendance, or null. */
export function useAttendControl(event, inactiveVariant) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const { haptics } = usePlatform();
  const isAttendable = useIsAttendable(event);
  const isAttending = useSelector(state => selectIsAttending(state, event.id));

  const title = getLocalizedText(event.title, i18n.language);

  function toggleAttendance() {
    // The store is read here because a second tap can arrive before the next render.
    const state = store.getState();
    if (!selectToken(state)) return navigation.navigate('SignIn', { eventIdToAttend: event.id });

    haptics.playImpact();
    dispatch(
      selectIsAttending(state, event.id)
        ? unattendEvent(event.id, { canUndo: true })
        : attendEvent(event),
    );
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('attendance.removeTitle'),
      message: t('attendance.removeMessage', { title }),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) dispatch(unattendEvent(event.id, { canUndo: false }));
  }

  const pressProps = useOnlinePress(isAttendable ? toggleAttendance : confirmRemoval);

  if (isAttendable) {
    return {
      role: 'checkbox',
      'aria-checked': isAttending,
      'aria-label': t('attendance.attendLabel', { title }),
      label: t(isAttending ? 'attendance.attending' : 'attendance.attend'),
      icon: isAttending ? 'check' : 'plus',
      variant: isAttending ? 'accent' : inactiveVariant,
      ...pressProps,
    };
  }
  if (!isAttending) return null;
  return {
    'aria-label': t('attendance.removeLabel', { title }),
    label: t('common.remove'),
    icon: 'close',
    variant: inactiveVariant,
    ...pressProps,
  };
}

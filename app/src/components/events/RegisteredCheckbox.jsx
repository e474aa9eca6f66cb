import { getLocalizedText } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsAttending, selectIsRegistered } from '../../data/slices/attendance.js';
import { useOnlinePress } from '../../hooks/useOnlinePress.js';
import { toggleRegistration } from '../../services/attendance.js';
import { CheckRow } from '../controls/CheckRow.jsx';

// It stays in the layout after the event is un-attended, so that nothing below it moves.
const UNATTENDED_PROPS = { disabled: true, style: { opacity: 0.4 } };

export function RegisteredCheckbox({ event, color }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isAttending = useSelector(state => selectIsAttending(state, event.id));
  const isRegistered = useSelector(state => selectIsRegistered(state, event.id));
  const pressProps = useOnlinePress(() => dispatch(toggleRegistration(event.id)));

  const label = t('entry.registered');

  return (
    <CheckRow
      label={label}
      aria-label={`${label}: ${getLocalizedText(event.title, i18n.language)}`}
      isChecked={isRegistered}
      color={color}
      {...(isAttending ? pressProps : UNATTENDED_PROPS)}
    />
  );
}

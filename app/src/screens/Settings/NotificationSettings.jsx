import { NOTIFICATION_PREFERENCES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { selectIsOffline } from '../../data/slices/connection.js';
import { selectNotificationPermission, selectPushStatus } from '../../data/slices/notifications.js';
import { selectPreference } from '../../data/slices/session.js';
import { showToast } from '../../data/slices/toast.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { setPreference } from '../../services/preferences.js';
import { enableNotifications } from '../../services/push.js';
import { spacing } from '../../theme/dimensions.js';
import { useColors } from '../../theme/index.js';

const PREFERENCE_ICONS = {
  reminders: 'bell-outline',
  newEvents: 'flag-checkered',
  changes: 'calendar-alert-outline',
  media: 'image-outline',
};

function PreferenceRow({ name }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useColors();
  const isEnabled = useSelector(state => selectPreference(state, name));
  const isOffline = useSelector(selectIsOffline);

  const label = t(`preference.${name}`);

  const handleChange = value =>
    dispatch(isOffline ? showToast('offline.actionDisabled') : setPreference(name, value));

  return (
    <InfoRow
      icon={PREFERENCE_ICONS[name]}
      title={label}
      subtitle={t(`preferenceHint.${name}`)}
      action={
        <Switch
          aria-label={label}
          value={isEnabled}
          onValueChange={handleChange}
          color={colors.accent}
          hitSlop={spacing.md}
        />
      }
    />
  );
}

/** Explains why notifications do not arrive, and offers the remedy. */
function DeliveryProblemRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifications } = usePlatform();
  const permission = useSelector(selectNotificationPermission);
  const pushStatus = useSelector(selectPushStatus);

  const problem = permission === 'granted' ? pushStatus === 'failed' && 'failed' : permission;
  if (!problem) return null;

  return (
    <InfoRow
      icon="bell-off-outline"
      color="warning"
      title={t(`notificationProblem.${problem}`)}
      subtitle={t(`notificationRemedy.${problem}`)}
      onPress={() =>
        problem === 'denied' ? notifications.openSettings() : dispatch(enableNotifications())
      }
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.notifications')}>
      <DeliveryProblemRow />
      {NOTIFICATION_PREFERENCES.map(name => (
        <PreferenceRow key={name} name={name} />
      ))}
    </Section>
  );
}

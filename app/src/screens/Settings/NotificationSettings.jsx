import { NOTIFICATION_PREFERENCES, NOTIFICATION_SCOPES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { Chips } from '../../components/controls/Chips.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { selectNotificationPermission, selectPushStatus } from '../../data/slices/notifications.js';
import { selectPreference, selectUser } from '../../data/slices/session.js';
import { useOnlinePress } from '../../hooks/useOnlinePress.js';
import { listOptions } from '../../i18n/listOptions.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { enableNotifications } from '../../services/push.js';
import { enqueueWrite } from '../../services/writeQueue.js';
import { spacing, useColors } from '../../theme/index.js';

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
  const { onPress: handleChange } = useOnlinePress(value =>
    dispatch(enqueueWrite('preference', name, value)),
  );

  const label = t(`preference.${name}`);

  return (
    <InfoRow
      icon={PREFERENCE_ICONS[name]}
      title={label}
      subtitle={t(`preferenceHint.${name}`)}
      action={
        <Switch
          accessibilityLabel={label}
          value={isEnabled}
          onValueChange={handleChange}
          color={colors.accent}
          hitSlop={spacing.md}
        />
      }
    />
  );
}

function ScopeChips() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scope = useSelector(state => selectUser(state)?.notificationScope);
  const { onPress: handleChange } = useOnlinePress(value =>
    dispatch(enqueueWrite('profile', 'notificationScope', value)),
  );

  return (
    <WrapRow style={styles.scope}>
      <Chips
        options={listOptions(NOTIFICATION_SCOPES, 'notificationScope', t)}
        selection={scope}
        onChange={handleChange}
      />
      <AppText variant="caption" color="textSecondary">
        {t('settings.scopeHint')}
      </AppText>
    </WrapRow>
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
      <ScopeChips />
      {NOTIFICATION_PREFERENCES.map(name => (
        <PreferenceRow key={name} name={name} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ scope: { marginBottom: spacing.md } });

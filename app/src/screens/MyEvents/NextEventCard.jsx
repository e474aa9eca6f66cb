import { formatInstant } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { EventCard } from '../../components/events/EventCard.jsx';
import { Icon } from '../../components/Icon.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { selectDeviceTimeZone, selectNow } from '../../data/slices/clock.js';
import { computeReminders } from '../../services/computeReminders.js';
import { selectAreRemindersEnabled } from '../../services/reminders.js';
import { spacing } from '../../theme/dimensions.js';
import { listWarnings } from './listWarnings.js';

/** Returns when the next reminder fires, that reminders are off, or null if none is left. */
function useReminderText(event) {
  const { t, i18n } = useTranslation();
  const now = useSelector(selectNow);
  const timeZone = useSelector(selectDeviceTimeZone);
  const areRemindersEnabled = useSelector(selectAreRemindersEnabled);

  const [reminder] = computeReminders([event], { now, timeZone });
  if (!reminder) return null;
  if (!areRemindersEnabled) return t('myEvents.remindersOff');
  const time = formatInstant(reminder.timestamp, {
    timeZone,
    language: i18n.language,
    style: 'medium',
  });
  return t('myEvents.nextReminder', { time });
}

export function NextEventCard({ event, isOverlapping }) {
  const { i18n } = useTranslation();
  const reminderText = useReminderText(event);

  const warnings = listWarnings(event, isOverlapping, i18n);

  return (
    <View style={styles.card}>
      <EventCard event={event}>
        {warnings.length > 0 && (
          <WrapRow>
            {warnings.map(label => (
              <Badge key={label} label={label} />
            ))}
          </WrapRow>
        )}
        {reminderText && (
          <View style={styles.reminder}>
            <Icon name="bell-outline" size={16} color="onCardSecondary" />
            <AppText variant="caption" color="onCardSecondary" style={styles.reminderText}>
              {reminderText}
            </AppText>
          </View>
        )}
      </EventCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs },
  reminder: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reminderText: { flex: 1 },
});

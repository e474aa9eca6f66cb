import { formatInstant, isScheduled } from '@amberlap/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { EventCard } from '../../components/events/EventCard.jsx';
import { EventRow } from '../../components/events/EventRow.jsx';
import { RegisteredCheckbox } from '../../components/events/RegisteredCheckbox.jsx';
import { Icon } from '../../components/Icon.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { selectIsAttending, selectIsRegistered } from '../../data/slices/attendance.js';
import { selectDeviceTimeZone, selectNow } from '../../data/slices/clock.js';
import { useDeadlineText, useMoveTexts } from '../../hooks/eventHooks.js';
import { requiresEntry } from '../../rules/entries.js';
import { computeReminders } from '../../services/computeReminders.js';
import { selectAreRemindersEnabled } from '../../services/reminders.js';
import { spacing } from '../../theme/index.js';

/** Returns the entry deadline until the rider has registered, else the next reminder, else null. */
function useNextStepText(event) {
  const { t, i18n } = useTranslation();
  const now = useSelector(selectNow);
  const timeZone = useSelector(selectDeviceTimeZone);
  const areRemindersEnabled = useSelector(selectAreRemindersEnabled);
  const isRegistered = useSelector(state => selectIsRegistered(state, event.id));
  const deadlineText = useDeadlineText(event);

  if (deadlineText && !isRegistered) return deadlineText;
  const [reminder] = computeReminders([event], { now, timeZone, marks: { [event.id]: true } });
  if (!reminder) return null;
  if (!areRemindersEnabled) return t('myEvents.remindersOff');
  const time = formatInstant(reminder.timestamp, {
    timeZone,
    language: i18n.language,
    style: 'medium',
  });
  return t('myEvents.nextReminder', { time });
}

function NextEventCard({ event, warnings, isAttending }) {
  const { t } = useTranslation();
  const nextStepText = useNextStepText(event);

  const statusText = isAttending ? nextStepText : t('myEvents.notAttending');

  return (
    <View style={styles.card}>
      <EventCard event={event} isDimmed={!isAttending}>
        {warnings.length > 0 && (
          <WrapRow>
            {warnings.map(label => (
              <Badge key={label} label={label} />
            ))}
          </WrapRow>
        )}
        <View style={styles.status}>
          <Icon
            name={isAttending ? 'bell-outline' : 'bell-off-outline'}
            size={16}
            color="onCardSecondary"
          />
          <AppText variant="caption" color="onCardSecondary" style={styles.statusText}>
            {statusText ?? t('myEvents.noReminders')}
          </AppText>
        </View>
        {requiresEntry(event) && (
          <View style={styles.mark}>
            <RegisteredCheckbox event={event} color="onCard" />
          </View>
        )}
      </EventCard>
    </View>
  );
}

/** The Next card, or a row. While un-attended it has exactly the height that it had before. */
export const UpcomingItem = memo(function UpcomingItem({ kind, event, isOverlapping }) {
  const { t } = useTranslation();
  const moveTexts = useMoveTexts(event);
  const isAttending = useSelector(state => selectIsAttending(state, event.id));
  const [height, setHeight] = useState(undefined);

  const warnings = isOverlapping ? [...moveTexts, t('myEvents.overlap')] : moveTexts;

  const handleLayout = ({ nativeEvent }) => isAttending && setHeight(nativeEvent.layout.height);

  return (
    <View onLayout={handleLayout} style={!isAttending && [styles.retained, { height }]}>
      {kind === 'next' ? (
        <NextEventCard event={event} warnings={warnings} isAttending={isAttending} />
      ) : (
        <EventRow
          event={event}
          detail={isAttending ? undefined : t('myEvents.notAttending')}
          badgeLabels={warnings}
          isDimmed={!isAttending}
          footer={
            isScheduled(event) && requiresEntry(event) && <RegisteredCheckbox event={event} />
          }
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  retained: { overflow: 'hidden' },
  card: { marginVertical: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
  mark: { marginVertical: -spacing.sm },
});

import { formatDateRange, getLocalizedText } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttendeeCountText, useCountdownText, useEventPhase } from '../../hooks/eventHooks.js';
import { joinDetails } from '../../i18n/formatters.js';
import { sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { SummaryCard } from '../SummaryCard.jsx';
import { AttendButton } from './AttendButton.jsx';

/** The summary card of a live event, or of the next one. */
export const EventCard = memo(function EventCard({ event, children }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isLive = useEventPhase(event) === 'live';
  const countdownText = useCountdownText(event);
  const attendeeCountText = useAttendeeCountText(event);

  const title = getLocalizedText(event.title, i18n.language);
  const detail = joinDetails([
    formatDateRange(event, { language: i18n.language, today: event.firstDate }),
    event.track.name,
    attendeeCountText,
  ]);

  return (
    <SummaryCard
      label={isLive ? `● ${countdownText}` : joinDetails([t('countdown.next'), countdownText])}
    >
      <View style={styles.row}>
        <Touchable
          aria-label={[title, t(`eventType.${event.type}`), detail].join(', ')}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
          style={styles.link}
        >
          <AppText variant="heading" color="onCard">
            {title}
          </AppText>
          <AppText variant="caption" color="onCardSecondary">
            {detail}
          </AppText>
        </Touchable>
        <AttendButton event={event} variant="card" />
      </View>
      {children}
    </SummaryCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs },
  link: { flex: 1, minHeight: sizes.touchTarget },
});

import { formatDateRange, getLocalizedText } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDeviceTimeZone } from '../../data/slices/clock.js';
import { useAttendeeCountText, useCountdownText, useEventPhase } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatStartTime, joinDetails } from '../../i18n/formatters.js';
import { sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { SummaryCard } from '../SummaryCard.jsx';
import { AttendButton } from './AttendButton.jsx';

/** The summary card of a live event, or of the next one. */
export const EventCard = memo(function EventCard({ event, isDimmed, children }) {
  const options = useFormatOptions();
  const navigation = useNavigation();
  const isLive = useEventPhase(event) === 'live';
  const countdownText = useCountdownText(event);
  const attendeeCountText = useAttendeeCountText(event);
  const deviceTimeZone = useSelector(selectDeviceTimeZone);

  const { t, language } = options;
  const title = getLocalizedText(event.title, language);
  const detail = joinDetails([
    formatDateRange(event, options),
    formatStartTime(event, deviceTimeZone),
    event.track.name,
    isLive && attendeeCountText,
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
          <AppText variant="heading" color={isDimmed ? 'onCardSecondary' : 'onCard'}>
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

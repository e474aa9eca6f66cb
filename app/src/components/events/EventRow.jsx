import { formatDate, formatDateRange, getLocalizedText, getLocalTime } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDeviceTimeZone } from '../../data/slices/clock.js';
import { useAttendeeCountText, useEventPhase } from '../../hooks/eventHooks.js';
import { formatEventPrice, formatForeignOffset, joinDetails } from '../../i18n/formatters.js';
import { createStyleHook, radii, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Badge } from '../Badge.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { AttendButton } from './AttendButton.jsx';
import { DateColumn } from './DateColumn.jsx';

function formatTimeOrDates(event, deviceTimeZone, language) {
  if (event.firstDate !== event.lastDate)
    return formatDateRange(event, { language: language, today: event.firstDate });
  const time = getLocalTime(event.start, event.track.timeZone);
  const offset = formatForeignOffset(event, deviceTimeZone);
  return offset ? `${time} ${offset}` : time;
}

function listOwnBadges({ status, resultCount, photoCount }, phase, t) {
  if (status === 'cancelled') return [{ label: t('event.cancelled'), tone: 'error' }];
  if (phase !== 'past') return [];
  return [
    resultCount > 0 && { label: t('mediaSection.result') },
    photoCount > 0 && { label: t('event.photoCount', { count: photoCount }) },
  ].filter(Boolean);
}

/** `detail` replaces the third line, `action` the Attend button; `badgeLabels` adds badges. */
export const EventRow = memo(function EventRow({ event, detail, action, badgeLabels = [] }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const phase = useEventPhase(event);
  const attendeeCountText = useAttendeeCountText(event);
  const deviceTimeZone = useSelector(selectDeviceTimeZone);

  const isCancelled = event.status === 'cancelled';
  const title = getLocalizedText(event.title, i18n.language);
  const location = `${event.track.name}, ${event.track.country}`;
  const facts = [
    formatTimeOrDates(event, deviceTimeZone, i18n.language),
    formatEventPrice(event, i18n),
    attendeeCountText,
  ];
  const lines = isCancelled ? [location] : [location, detail ?? joinDetails(facts)];
  const badges = [...listOwnBadges(event, phase, t), ...badgeLabels.map(label => ({ label }))];
  const accessibilityLabel = [
    title,
    t(`eventType.${event.type}`),
    formatDate(event.firstDate, 'long', i18n.language),
    ...lines,
    ...badges.map(badge => badge.label),
  ].join(', ');

  return (
    <View style={styles.row}>
      <DateColumn date={event.firstDate} />
      <View style={styles.card}>
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
          style={styles.link}
        >
          <View style={[styles.typeBar, styles[event.type]]} />
          <View style={styles.text}>
            <AppText variant="title" style={isCancelled && styles.cancelledTitle}>
              {title}
            </AppText>
            {lines.map(line => (
              <AppText key={line} variant="caption" color="textSecondary">
                {line}
              </AppText>
            ))}
            {badges.length > 0 && (
              <WrapRow style={styles.badges}>
                {badges.map(badge => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </WrapRow>
            )}
          </View>
        </Touchable>
        {action ?? <AttendButton event={event} />}
      </View>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  typeBar: { width: spacing.xs, borderRadius: radii.pill },
  race: { backgroundColor: colors.race },
  training: { backgroundColor: colors.training },
  text: { flex: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  badges: { gap: spacing.xs, marginTop: spacing.xs },
}));

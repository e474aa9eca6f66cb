import { getLocalizedText } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { describeMove } from '../../components/events/describeMove.js';
import { TypeDot } from '../../components/events/TypeDot.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { useEventPhase } from '../../hooks/eventHooks.js';
import { formatChampionship, joinDetails } from '../../i18n/formatters.js';
import { spacing } from '../../theme/dimensions.js';

export function EventHeading({ event }) {
  const { t, i18n } = useTranslation();
  const phase = useEventPhase(event);

  const { type, championships = [] } = event;
  const moveTexts = phase === 'past' ? [] : describeMove(event, i18n);

  return (
    <View style={styles.heading}>
      {event.status === 'cancelled' && (
        <Notice
          tone="error"
          icon="calendar-remove-outline"
          title={t('event.cancelledBanner')}
          text={event.cancellationReason}
        />
      )}
      <View style={styles.typeRow}>
        <TypeDot type={type} />
        <AppText variant="label" color="textSecondary" style={styles.typeText}>
          {joinDetails([t(`eventType.${type}`), ...championships.map(formatChampionship)])}
        </AppText>
      </View>
      <AppText variant="display" role="heading">
        {getLocalizedText(event.title, i18n.language)}
      </AppText>
      <WrapRow>
        {event.classes.map(bikeClass => (
          <Badge key={bikeClass} tone="neutral" label={t(`bikeClass.${bikeClass}`)} />
        ))}
        {moveTexts.map(text => (
          <Badge key={text} label={text} />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  typeText: { flex: 1 },
});

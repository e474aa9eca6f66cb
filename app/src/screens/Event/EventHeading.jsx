import { formatNearDate, getEventState, getLocalDate, getLocalizedText } from '@amberlap/shared';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { EVENT_STATE_STYLES } from '../../components/events/eventStateStyles.js';
import { TypeDot } from '../../components/events/TypeDot.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { PendingChangesNotice } from '../../components/submissions/PendingChangesNotice.jsx';
import { selectChampionshipsById } from '../../data/slices/catalog.js';
import { useEventPhase, useMoveTexts } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatChampionship, joinDetails } from '../../i18n/formatters.js';
import { spacing } from '../../theme/index.js';

export function EventHeading({ event }) {
  const options = useFormatOptions();
  const phase = useEventPhase(event);
  const moveTexts = useMoveTexts(event);
  const championshipsById = useSelector(selectChampionshipsById);

  const { t, language } = options;
  const { type, changeNote, changeNoteAt, track } = event;
  const { name: stateName, isScheduled } = getEventState(event);
  const championships = event.championshipIds.flatMap(id => championshipsById[id] ?? []);

  return (
    <View style={styles.heading}>
      {!isScheduled && (
        <Notice
          {...EVENT_STATE_STYLES[stateName]}
          title={t(`stateNotice.${stateName}`)}
          text={event.cancellationReason}
        />
      )}
      {changeNote && phase !== 'past' && (
        <Notice
          tone="warning"
          icon="bullhorn-outline"
          title={joinDetails([
            t('event.note'),
            formatNearDate(getLocalDate(changeNoteAt, track.timeZone), 'short', options),
          ])}
          text={changeNote}
        />
      )}
      <PendingChangesNotice organizerId={event.organizerId} targetId={event.id} />
      <View style={styles.typeRow}>
        <TypeDot type={type} />
        <AppText variant="label" color="textSecondary" style={styles.typeText}>
          {joinDetails([t(`eventType.${type}`), ...championships.map(formatChampionship)])}
        </AppText>
      </View>
      <AppText variant="display" role="heading">
        {getLocalizedText(event.title, language)}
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
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  typeText: { flex: 1 },
});

import { formatDateRange, listContacts } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { getCountryName } from '../../i18n/countries.js';
import { joinDetails } from '../../i18n/formatters.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { SummaryCard, SummaryFigures } from '../SummaryCard.jsx';
import { ContactButtons } from './ContactButtons.jsx';
import { OrganizerLogo } from './OrganizerLogo.jsx';
import { summarizeOrganizer } from './summarizeOrganizer.js';

/** `events` is undefined while they load. */
export function OrganizerCard({ organizer, events, isUnpublished }) {
  const { t, i18n } = useTranslation();
  const getPhase = useSelector(selectPhaseGetter);

  const contacts = listContacts(organizer);
  const summary = events && summarizeOrganizer(events, getPhase);
  const nextEvent = summary?.nextEvent;
  const nextEventText = nextEvent
    ? t('organizer.next', {
        event: `${formatDateRange(nextEvent, { language: i18n.language, today: nextEvent.firstDate })}, ${nextEvent.track.name}`,
      })
    : t('organizer.noUpcoming');
  const label = joinDetails([
    organizer.country && getCountryName(organizer.country, t),
    summary && t('common.season', { season: summary.season }),
  ]);

  return (
    <SummaryCard label={label}>
      <View style={styles.identity}>
        <OrganizerLogo organizer={organizer} isUnpublished={isUnpublished} />
        <View style={styles.name}>
          <AppText variant="heading" color="onCard" role="heading">
            {organizer.name}
          </AppText>
          {events && (
            <AppText variant="caption" color="onCardSecondary">
              {nextEventText}
            </AppText>
          )}
        </View>
      </View>
      {summary && (
        <SummaryFigures
          figures={[
            { label: t('figure.race'), value: summary.raceCount },
            { label: t('figure.training'), value: summary.trainingCount },
            { label: t('figure.tracks'), value: summary.trackCount },
          ]}
        />
      )}
      {contacts.length > 0 && <ContactButtons contacts={contacts} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});

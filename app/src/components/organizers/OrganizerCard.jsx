import { EVENT_TYPES, getYear, listContacts } from '@amberlap/shared';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { getCountryName } from '../../i18n/countries.js';
import { joinDetails } from '../../i18n/formatters.js';
import { findCurrentSeason } from '../../rules/seasons.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { SummaryCard } from '../SummaryCard.jsx';
import { ContactButtons } from './ContactButtons.jsx';
import { OrganizerLogo } from './OrganizerLogo.jsx';

export function OrganizerCard({ organizer, events, isUnpublished }) {
  const { t, today } = useFormatOptions();
  const getPhase = useSelector(selectPhaseGetter);

  const contacts = listContacts(organizer);
  const { season, events: seasonEvents } = findCurrentSeason(events, getPhase);
  const typeCounts = EVENT_TYPES.map(type => {
    const count = seasonEvents.filter(event => event.type === type).length;
    return count > 0 && t(`eventCount.${type}`, { count });
  });
  const summary = joinDetails([
    organizer.country && getCountryName(organizer.country, t),
    season && season !== getYear(today) && t('common.season', { season }),
    ...typeCounts,
  ]);

  return (
    <SummaryCard>
      <View style={styles.identity}>
        <OrganizerLogo organizer={organizer} isUnpublished={isUnpublished} />
        <View style={styles.name}>
          <AppText variant="heading" color="onCard" role="heading">
            {organizer.name}
          </AppText>
          <AppText variant="caption" color="onCardSecondary">
            {summary || t('organizer.noUpcoming')}
          </AppText>
        </View>
      </View>
      {contacts.length > 0 && <ContactButtons contacts={contacts} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});

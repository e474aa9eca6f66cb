import { formatDate } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Searchbar } from 'react-native-paper';
import { Icon } from '../../components/Icon.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { organizersApi } from '../../data/api/organizersApi.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';
import { useUpcomingEvents } from '../../hooks/eventHooks.js';
import { joinDetails } from '../../i18n/formatters.js';
import { sizes } from '../../theme/dimensions.js';
import { createStyleHook } from '../../theme/index.js';
import { searchOrganizers } from './searchOrganizers.js';

const renderSearchIcon = () => <Icon name="magnify" color="textSecondary" />;
const renderClearIcon = () => <Icon name="close" color="textSecondary" />;

function describeUpcomingEvents(events, { t, language }) {
  if (events.length === 0) return t('organizer.noUpcoming');
  return joinDetails([
    t('organizer.next', { event: formatDate(events[0].firstDate, 'short', language) }),
    t('organizers.upcomingCount', { count: events.length }),
  ]);
}

export function OrganizersScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const query = useCachedQuery(organizersApi.getOrganizers);
  const upcoming = useUpcomingEvents();
  const [searchText, setSearchText] = useState('');

  function renderOrganizer(organizer) {
    const events = upcoming.events.filter(event => event.organizerId === organizer.id);
    return (
      <InfoRow
        leading={<OrganizerLogo organizer={organizer} />}
        title={organizer.name}
        subtitle={upcoming.query.data && describeUpcomingEvents(events, i18n)}
        onPress={() => navigation.navigate('Organizer', { organizerId: organizer.id })}
      />
    );
  }

  const searchBar = (
    <Searchbar
      value={searchText}
      onChangeText={setSearchText}
      placeholder={t('organizers.search')}
      aria-label={t('organizers.search')}
      searchAccessibilityLabel={t('organizers.searchIcon')}
      clearAccessibilityLabel={t('organizers.clearSearch')}
      icon={renderSearchIcon}
      clearIcon={searchText ? renderClearIcon : () => null}
      autoCorrect={false}
      style={styles.searchBar}
      inputStyle={styles.searchInput}
    />
  );
  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      title={t('organizers.noMatches')}
      message={t('organizers.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('organizers.empty')}
      message={t('organizers.emptyHint')}
    />
  );

  return (
    <Screen title={t('organizers.title')}>
      <ScreenList
        query={query}
        items={searchOrganizers(query.data ?? [], searchText, i18n.language)}
        renderItem={renderOrganizer}
        header={searchBar}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  searchBar: { backgroundColor: colors.surface },
  searchInput: { minHeight: sizes.control },
}));

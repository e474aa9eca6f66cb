import { hasDate, isScheduled } from '@amberlap/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { SearchField } from '../../components/controls/SearchField.jsx';
import { EventCard } from '../../components/events/EventCard.jsx';
import { EventFilters } from '../../components/events/EventFilters.jsx';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { selectChampionshipsById, selectUpcomingEvents } from '../../data/slices/catalog.js';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { filtersCleared, selectFilters } from '../../data/slices/settings.js';
import { useCatalogQuery } from '../../hooks/queryHooks.js';
import { filterEvents, hasFilters } from '../../rules/filterEvents.js';
import { groupEventsByMonth } from '../../rules/groupEventsByMonth.js';
import { searchEvents } from '../../rules/search.js';
import { spacing } from '../../theme/index.js';

// A cancelled event is listed only for a rider who searches for it.
const isListedWithoutSearch = event => isScheduled(event) || !hasDate(event);

function buildItems(events, getPhase) {
  const isLive = event => isScheduled(event) && getPhase(event) === 'live';
  return [
    ...events.filter(isLive).map(event => ({ id: event.id, liveEvent: event })),
    ...groupEventsByMonth(events.filter(event => !isLive(event))),
  ];
}

function renderItem(item) {
  if (!item.liveEvent) return renderEventItem(item);
  return (
    <View style={styles.liveCard}>
      <EventCard event={item.liveEvent} />
    </View>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const getPhase = useSelector(selectPhaseGetter);
  const upcomingEvents = useSelector(selectUpcomingEvents);
  const championshipsById = useSelector(selectChampionshipsById);
  const query = useCatalogQuery();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);

  const items = useMemo(() => {
    const events = searchText
      ? searchEvents(upcomingEvents, searchText, championshipsById)
      : upcomingEvents.filter(isListedWithoutSearch);
    return buildItems(filterEvents(events, filters), getPhase);
  }, [upcomingEvents, searchText, championshipsById, filters, getPhase]);
  const isSearching = searchText !== null;

  function clearFilters() {
    dispatch(filtersCleared());
    setSearchText(null);
  }

  const header = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('search.events')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <EventFilters />
    </>
  );
  const actions = (
    <>
      <RoundButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'search.close' : 'search.action')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      <RoundButton
        icon="account-group-outline"
        label={t('organizers.title')}
        onPress={() => navigation.navigate('Organizers')}
      />
      <RoundButton
        icon="map-marker-outline"
        label={t('figure.tracks')}
        onPress={() => navigation.navigate('Tracks')}
      />
    </>
  );
  const emptyState =
    hasFilters(filters) || searchText ? (
      <EmptyState
        icon="filter-off-outline"
        title={t('home.noMatches')}
        action={{ label: t('home.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="flag-checkered"
        title={t('organizer.noUpcoming')}
        message={t('home.emptyHint')}
      />
    );

  return (
    <Screen isTab title={t('common.appName')} actions={actions}>
      <ScreenList
        query={query}
        items={items}
        renderItem={renderItem}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ liveCard: { marginVertical: spacing.xs } });

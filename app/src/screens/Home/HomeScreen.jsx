import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { EventCard } from '../../components/events/EventCard.jsx';
import { EventFilters } from '../../components/events/EventFilters.jsx';
import { filterEvents } from '../../components/events/filterEvents.js';
import { groupEventsByMonth } from '../../components/events/groupEventsByMonth.js';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { filtersChanged, selectFilters } from '../../data/slices/settings.js';
import { useUpcomingEvents } from '../../hooks/eventHooks.js';
import { spacing } from '../../theme/dimensions.js';

function buildItems(events, getPhase) {
  const liveEvents = events.filter(event => getPhase(event) === 'live');
  const futureEvents = events.filter(event => getPhase(event) === 'future');
  return [
    ...liveEvents.map(event => ({ id: event.id, liveEvent: event })),
    ...groupEventsByMonth(futureEvents),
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
  const { query, events } = useUpcomingEvents();

  const items = useMemo(
    () => buildItems(filterEvents(events, filters), getPhase),
    [events, filters, getPhase],
  );
  const hasFilters = filters.types.length + filters.countries.length > 0;

  const clearFilters = () => dispatch(filtersChanged({ types: [], countries: [] }));

  const actions = (
    <>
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
  const emptyState = hasFilters ? (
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
        header={<EventFilters />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ liveCard: { marginVertical: spacing.xs } });

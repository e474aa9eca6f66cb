import { formatNearDate, isScheduled } from '@amberlap/shared';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { SearchField } from '../../components/controls/SearchField.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { useFollowControl } from '../../components/organizers/useFollowControl.js';
import { selectOrganizers, selectUpcomingEvents } from '../../data/slices/catalog.js';
import { selectFollowedIds } from '../../data/slices/session.js';
import { useCatalogQuery } from '../../hooks/queryHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { joinDetails } from '../../i18n/formatters.js';
import { searchByName, sortByName } from '../../rules/search.js';

function describeUpcomingEvents(events, options) {
  const { t } = options;
  if (events.length === 0) return t('organizer.noUpcoming');
  return joinDetails([
    t('organizer.next', { event: formatNearDate(events[0].firstDate, 'short', options) }),
    t('organizers.upcomingCount', { count: events.length }),
  ]);
}

function OrganizerRow({ organizer }) {
  const options = useFormatOptions();
  const navigation = useNavigation();
  const upcomingEvents = useSelector(selectUpcomingEvents);
  const followProps = useFollowControl(organizer);

  const events = upcomingEvents.filter(
    event => event.organizerId === organizer.id && isScheduled(event),
  );

  return (
    <InfoRow
      leading={<OrganizerLogo organizer={organizer} />}
      title={organizer.name}
      subtitle={describeUpcomingEvents(events, options)}
      action={<RoundButton {...followProps} />}
      onPress={() => navigation.navigate('Organizer', { organizerId: organizer.id })}
    />
  );
}

export function OrganizersScreen() {
  const { t, i18n } = useTranslation();
  const query = useCatalogQuery();
  const isFocused = useIsFocused();
  const allOrganizers = useSelector(selectOrganizers);
  const followedIds = useSelector(selectFollowedIds);
  const [firstIds, setFirstIds] = useState(followedIds);
  const [searchText, setSearchText] = useState('');

  // The order changes only out of view, so a row does not move under the finger that follows it.
  if (!isFocused && firstIds !== followedIds) setFirstIds(followedIds);

  const organizers = useMemo(() => {
    const isFirst = ({ id }) => Boolean(firstIds?.includes(id));
    return sortByName(allOrganizers, i18n.language).sort((a, b) => isFirst(b) - isFirst(a));
  }, [allOrganizers, firstIds, i18n.language]);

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
        items={searchByName(organizers, searchText)}
        renderItem={organizer => <OrganizerRow organizer={organizer} />}
        header={
          <SearchField
            label={t('organizers.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { MonthSection } from '../../components/events/MonthSection.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { selectIsAttendanceKnown } from '../../data/slices/attendance.js';
import { selectIsCalendarAutomatic } from '../../data/slices/calendarLinks.js';
import { useCatalogQuery, useScreenQuery } from '../../hooks/queryHooks.js';
import { joinDetails } from '../../i18n/formatters.js';
import { toggleAutomaticEntries } from '../../services/calendarEntries.js';
import { buildPastItems, buildUpcomingItems } from './buildItems.js';
import { PastRow } from './PastRow.jsx';
import { SeasonCard } from './SeasonCard.jsx';
import { UpcomingItem } from './UpcomingItem.jsx';
import { useListedEvents } from './useListedEvents.js';

const ITEM_COMPONENTS = {
  month: MonthSection,
  next: UpcomingItem,
  upcoming: UpcomingItem,
  season: SeasonCard,
  past: PastRow,
};

export function RiderEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const query = useCatalogQuery(useSelector(selectIsAttendanceKnown));
  const { upcomingEvents, upcomingCount, pastEvents } = useListedEvents();
  const { data: lapTimes } = useScreenQuery('getOwnLapTimes', undefined, {
    isEnabled: pastEvents.length > 0,
  });
  const isCalendarAutomatic = useSelector(selectIsCalendarAutomatic);
  const [segment, setSegment] = useState('upcoming');

  const isUpcoming = segment === 'upcoming';
  const items = useMemo(
    () => (isUpcoming ? buildUpcomingItems(upcomingEvents) : buildPastItems(pastEvents)),
    [isUpcoming, upcomingEvents, pastEvents],
  );
  const segments = [
    { value: 'upcoming', label: joinDetails([t('common.upcoming'), upcomingCount]) },
    { value: 'past', label: joinDetails([t('myEvents.past'), pastEvents.length]) },
  ];

  function renderItem(item) {
    const ItemComponent = ITEM_COMPONENTS[item.kind];
    return <ItemComponent {...item} lapTimes={lapTimes} />;
  }

  const calendarSwitch = (
    <RoundButton
      role="switch"
      aria-checked={isCalendarAutomatic}
      icon="calendar-sync-outline"
      variant={isCalendarAutomatic ? 'accent' : 'surface'}
      label={t('deviceCalendar.automatic')}
      onPress={() => dispatch(toggleAutomaticEntries())}
    />
  );
  const emptyState = isUpcoming ? (
    <EmptyState
      icon="racing-helmet"
      title={t('myEvents.empty')}
      message={t('myEvents.emptyHint')}
      action={{ label: t('myEvents.browse'), onPress: () => navigation.navigate('Home') }}
    />
  ) : (
    <EmptyState icon="history" title={t('myEvents.noPast')} message={t('myEvents.noPastHint')} />
  );

  return (
    <Screen isTab title={t('myEvents.title')} actions={calendarSwitch}>
      <ScreenList
        query={query}
        items={items}
        renderItem={renderItem}
        header={<SegmentedControl options={segments} selection={segment} onChange={setSegment} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

import { isScheduled } from '@amberlap/shared';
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
import { attendanceApi } from '../../data/api/attendanceApi.js';
import { selectAttendedEvents } from '../../data/slices/attendance.js';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { useOwnQuery } from '../../data/useCachedQuery.js';
import { joinDetails } from '../../i18n/formatters.js';
import { addToCalendar } from '../../services/calendarEntries.js';
import { buildPastItems, buildUpcomingItems, splitEvents } from './buildItems.js';
import { NextEventCard } from './NextEventCard.jsx';
import { PastRow } from './PastRow.jsx';
import { SeasonCard } from './SeasonCard.jsx';
import { UpcomingRow } from './UpcomingRow.jsx';

const ITEM_COMPONENTS = {
  month: MonthSection,
  next: NextEventCard,
  upcoming: UpcomingRow,
  season: SeasonCard,
  past: PastRow,
};

function renderItem(item) {
  const ItemComponent = ITEM_COMPONENTS[item.kind];
  return <ItemComponent {...item} />;
}

export function RiderEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const attendanceQuery = useOwnQuery(attendanceApi.getAttendedEvents);
  const events = useSelector(selectAttendedEvents);
  const getPhase = useSelector(selectPhaseGetter);
  const [segment, setSegment] = useState('upcoming');

  const { upcomingEvents, pastEvents } = useMemo(
    () => splitEvents(events ?? [], getPhase),
    [events, getPhase],
  );
  const isUpcoming = segment === 'upcoming';
  const items = useMemo(
    () => (isUpcoming ? buildUpcomingItems(upcomingEvents) : buildPastItems(pastEvents)),
    [isUpcoming, upcomingEvents, pastEvents],
  );
  const calendarEvents = upcomingEvents.filter(isScheduled);
  const segments = [
    { value: 'upcoming', label: joinDetails([t('common.upcoming'), upcomingEvents.length]) },
    { value: 'past', label: joinDetails([t('myEvents.past'), pastEvents.length]) },
  ];

  const addAllButton = isUpcoming && calendarEvents.length > 0 && (
    <RoundButton
      icon="calendar-plus"
      label={t('deviceCalendar.addAll')}
      onPress={() => dispatch(addToCalendar(calendarEvents))}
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
    <Screen isTab title={t('myEvents.title')} actions={addAllButton}>
      <ScreenList
        query={{ ...attendanceQuery, data: events }}
        items={items}
        renderItem={renderItem}
        header={<SegmentedControl options={segments} selection={segment} onChange={setSegment} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

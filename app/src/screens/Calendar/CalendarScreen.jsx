import { formatDate, getMonth } from '@amberlap/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { findSelectedDay, listCalendarDays } from '../../components/events/calendarDays.js';
import { EventFilters } from '../../components/events/EventFilters.jsx';
import { filterEvents } from '../../components/events/filterEvents.js';
import { MonthGrid } from '../../components/events/MonthGrid.jsx';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { selectToday } from '../../data/slices/clock.js';
import { selectFilters } from '../../data/slices/settings.js';
import { useMonthEvents } from './useMonthEvents.js';

export function CalendarScreen() {
  const { t, i18n } = useTranslation();
  const today = useSelector(selectToday);
  const filters = useSelector(selectFilters);
  // A date, a month, or null to follow today.
  const [selection, setSelection] = useState(null);
  const month = getMonth(selection ?? today);
  const query = useMonthEvents(month);

  const days = useMemo(
    () => listCalendarDays(month, filterEvents(query.data ?? [], filters)),
    [month, query.data, filters],
  );
  const selectedDay = findSelectedDay(days, selection ?? today);

  const header = (
    <>
      <EventFilters />
      <MonthGrid days={days} selectedDate={selectedDay.date} onSelect={setSelection} />
      <AppText variant="label" color="textSecondary" role="heading">
        {formatDate(selectedDay.date, 'long', i18n.language)}
      </AppText>
    </>
  );

  return (
    <Screen
      isTab
      title={t('tab.Calendar')}
      actions={<PillButton label={t('common.today')} onPress={() => setSelection(null)} />}
    >
      <ScreenList
        query={query}
        items={selectedDay.events}
        renderItem={renderEventItem}
        header={header}
        emptyState={
          <EmptyState title={t('calendar.emptyDay')} message={t('calendar.emptyDayHint')} />
        }
      />
    </Screen>
  );
}

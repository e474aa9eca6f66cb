import { formatDate, getMonth, isScheduled } from '@amberlap/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { findSelectedDay, listCalendarDays } from '../../components/events/calendarDays.js';
import { filterEvents } from '../../components/events/filterEvents.js';
import { MonthGrid } from '../../components/events/MonthGrid.jsx';
import { TypeChips } from '../../components/events/TypeChips.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { summarizeOrganizer } from '../../components/organizers/summarizeOrganizer.js';
import { selectPhaseGetter, selectToday } from '../../data/slices/clock.js';

function EmptyMonth({ month, events, onSelect }) {
  const { t, i18n } = useTranslation();

  const laterEvent = events.find(event => isScheduled(event) && getMonth(event.firstDate) > month);
  const action = laterEvent && {
    label: t('organizer.nextMonthWithEvents', {
      month: formatDate(laterEvent.firstDate, 'monthYear', i18n.language),
    }),
    onPress: () => onSelect(laterEvent.firstDate),
  };
  return <EmptyState title={t('organizer.emptyMonth')} action={action} />;
}

export function useCalendarTab(events) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const getPhase = useSelector(selectPhaseGetter);
  const [types, setTypes] = useState([]);
  // A date, a month, or null for the date of the next event.
  const [selection, setSelection] = useState(null);

  const nextEvent = summarizeOrganizer(events, getPhase)?.nextEvent;
  const initialDate = nextEvent && nextEvent.firstDate > today ? nextEvent.firstDate : today;
  const month = getMonth(selection ?? initialDate);
  const filteredEvents = useMemo(() => filterEvents(events, { types }), [events, types]);
  const days = useMemo(() => listCalendarDays(month, filteredEvents), [month, filteredEvents]);
  const selectedDay = findSelectedDay(days, selection ?? initialDate);
  const hasMonthEvents = days.some(day => day.types.length > 0);

  return {
    items: selectedDay.events,
    emptyState: hasMonthEvents ? (
      <EmptyState title={t('calendar.emptyDay')} message={t('calendar.emptyDayHint')} />
    ) : (
      <EmptyMonth month={month} events={filteredEvents} onSelect={setSelection} />
    ),
    controls: (
      <>
        <WrapRow>
          <TypeChips selection={types} onChange={setTypes} />
        </WrapRow>
        <MonthGrid days={days} selectedDate={selectedDay.date} onSelect={setSelection} />
      </>
    ),
  };
}

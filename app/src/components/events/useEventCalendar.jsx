import { addMonths, formatDate, getMonth, getYear, hasDate } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listOptions } from '../../i18n/listOptions.js';
import { findSelectedDay, listCalendarDays, listSeasonMonths } from '../../rules/calendarDays.js';
import { listSeasonEvents } from '../../rules/seasons.js';
import { AppText } from '../AppText.jsx';
import { Chips } from '../controls/Chips.jsx';
import { EmptyState } from '../layout/EmptyState.jsx';
import { DayCell } from './DayCell.jsx';
import { MonthGrid } from './MonthGrid.jsx';
import { PeriodHeader } from './PeriodHeader.jsx';
import { renderEventItem } from './renderEventItem.jsx';
import { SeasonMonthRow } from './SeasonMonthRow.jsx';

const VIEWS = ['month', 'season'];

/** `period` is 'day', 'month' or 'season'. It offers the month of `laterEvent`, if there is one. */
function EmptyPeriod({ period, isFiltered, laterEvent, onSelect }) {
  const { t, i18n } = useTranslation();

  const action = laterEvent && {
    label: t('calendar.nextMonthWithEvents', {
      month: formatDate(laterEvent.firstDate, 'monthYear', i18n.language),
    }),
    onPress: () => onSelect(laterEvent.firstDate),
  };
  return (
    <EmptyState
      title={isFiltered ? t(`noMatches.${period}`) : t(`noEvents.${period}`)}
      message={period === 'day' && t('calendar.emptyDayHint')}
      action={action}
    />
  );
}

/**
 * The month and season views of the sorted `events`. Returns `viewChips`, `controls`, and the
 * `items`, `renderItem` and `emptyState` of the ScreenList below them. A selection is a date or a month.
 */
export function useEventCalendar(events, { initialSelection, isFiltered }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState('month');
  const [ownSelection, setSelection] = useState(null);

  const selection = ownSelection ?? initialSelection;
  const month = getMonth(selection);
  const season = getYear(selection);
  const days = useMemo(() => listCalendarDays(month, events), [month, events]);

  const buildEmptyState = (period, isLater) => (
    <EmptyPeriod
      period={period}
      isFiltered={isFiltered}
      laterEvent={isLater && events.find(event => isLater(event.firstDate) && hasDate(event))}
      onSelect={setSelection}
    />
  );

  function showDate(date) {
    setSelection(date);
    setView('month');
  }

  function openDay(day) {
    if (day.events.length === 1) navigation.navigate('Event', { eventId: day.events[0].id });
    else showDate(day.date);
  }

  function buildMonthView() {
    const selectedDay = findSelectedDay(days, selection);
    const renderDay = day => (
      <DayCell day={day} isSelected={day === selectedDay} onSelect={setSelection} />
    );
    return {
      items: selectedDay.events,
      renderItem: renderEventItem,
      emptyState: days.some(day => day.events.length > 0)
        ? buildEmptyState('day')
        : buildEmptyState('month', date => getMonth(date) > month),
      controls: (
        <>
          <MonthGrid days={days} renderDay={renderDay} onMonthChange={setSelection} />
          <AppText variant="label" color="textSecondary" role="heading">
            {formatDate(selectedDay.date, 'long', i18n.language)}
          </AppText>
        </>
      ),
    };
  }

  const buildSeasonView = () => ({
    items: listSeasonMonths(listSeasonEvents(events, season).filter(hasDate)),
    renderItem: item => <SeasonMonthRow month={item.month} days={item.days} onDayPress={openDay} />,
    emptyState: buildEmptyState('season', date => getYear(date) > season),
    controls: (
      <PeriodHeader
        title={t('common.season', { season })}
        previousLabel={t('calendar.previousSeason')}
        nextLabel={t('calendar.nextSeason')}
        onShift={seasonCount => setSelection(addMonths(month, 12 * seasonCount))}
      />
    ),
  });

  return {
    ...(view === 'month' ? buildMonthView() : buildSeasonView()),
    viewChips: (
      <Chips options={listOptions(VIEWS, 'calendarView', t)} selection={view} onChange={setView} />
    ),
    showInitialDate: () => showDate(null),
  };
}

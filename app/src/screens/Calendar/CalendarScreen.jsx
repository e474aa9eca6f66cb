import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { EventFilters } from '../../components/events/EventFilters.jsx';
import { useEventCalendar } from '../../components/events/useEventCalendar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { selectEvents } from '../../data/slices/catalog.js';
import { selectToday } from '../../data/slices/clock.js';
import { selectFilters } from '../../data/slices/settings.js';
import { useCatalogQuery } from '../../hooks/queryHooks.js';
import { filterEvents, hasFilters } from '../../rules/filterEvents.js';

export function CalendarScreen() {
  const { t } = useTranslation();
  const query = useCatalogQuery();
  const today = useSelector(selectToday);
  const filters = useSelector(selectFilters);
  const allEvents = useSelector(selectEvents);
  const events = useMemo(() => filterEvents(allEvents, filters), [allEvents, filters]);
  const { viewChips, controls, showInitialDate, ...listProps } = useEventCalendar(events, {
    initialSelection: today,
    isFiltered: hasFilters(filters),
  });

  const header = (
    <>
      <EventFilters>{viewChips}</EventFilters>
      {controls}
    </>
  );

  return (
    <Screen
      isTab
      title={t('tab.Calendar')}
      actions={<PillButton label={t('common.today')} onPress={showInitialDate} />}
    >
      <ScreenList query={query} header={header} {...listProps} />
    </Screen>
  );
}

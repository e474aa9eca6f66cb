import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { ContactList } from '../../components/organizers/ContactList.jsx';
import { OrganizerCard } from '../../components/organizers/OrganizerCard.jsx';
import { useOrganizerEventsQuery, useOrganizerQuery } from '../../data/recordQueries.js';
import { combineQueries } from '../../data/useCachedQuery.js';
import { listOptions } from '../../i18n/listOptions.js';
import { OrganizerActions } from './OrganizerActions.jsx';
import { useCalendarTab } from './useCalendarTab.jsx';
import { useEventsTab } from './useEventsTab.jsx';

const TABS = ['events', 'calendar', 'contacts'];
const NO_EVENTS = [];

export function OrganizerScreen({ route }) {
  const { organizerId } = route.params;
  const { t } = useTranslation();
  const organizerQuery = useOrganizerQuery(organizerId);
  const eventsQuery = useOrganizerEventsQuery(organizerId);
  const [tabName, setTabName] = useState('events');
  // The tabs share one list with the card, so each supplies its `controls`, `items` and `emptyState`.
  const eventsTab = useEventsTab(eventsQuery.data ?? NO_EVENTS, organizerId);
  const calendarTab = useCalendarTab(eventsQuery.data ?? NO_EVENTS);

  const organizer = organizerQuery.data;
  if (!organizer) return <QueryScreen query={organizerQuery} />;

  const contactsTab = { controls: <ContactList organizer={organizer} /> };
  const { controls, items, emptyState } = {
    events: eventsTab,
    calendar: calendarTab,
    contacts: contactsTab,
  }[tabName];
  const query = combineQueries({
    organizerQuery,
    eventsQuery: tabName !== 'contacts' && eventsQuery,
  });

  const header = (
    <>
      <OrganizerCard organizer={organizer} events={eventsQuery.data} />
      <SegmentedControl
        options={listOptions(TABS, 'organizerTab', t)}
        selection={tabName}
        onChange={setTabName}
      />
      {controls}
    </>
  );

  return (
    <Screen actions={<OrganizerActions organizer={organizer} />}>
      <ScreenList
        query={query}
        items={items}
        renderItem={renderEventItem}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

import {
  canManageOrganizer,
  getMonth,
  getOrganizerShareUrl,
  hasDate,
  isScheduled,
} from '@amberlap/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { ChipScroller } from '../../components/controls/ChipScroller.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { TypeChips } from '../../components/events/TypeChips.jsx';
import { useEventCalendar } from '../../components/events/useEventCalendar.jsx';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { OrganizerCard } from '../../components/organizers/OrganizerCard.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { useFollowControl } from '../../components/organizers/useFollowControl.js';
import { selectOrganizer, selectOrganizerEvents } from '../../data/slices/catalog.js';
import { selectToday } from '../../data/slices/clock.js';
import { selectUser } from '../../data/slices/session.js';
import { useCatalogQuery, useRecordQuery } from '../../hooks/queryHooks.js';
import { listOptions } from '../../i18n/listOptions.js';
import { filterEvents } from '../../rules/filterEvents.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { shareLines } from '../../services/links.js';
import { spacing } from '../../theme/index.js';
import { ContactsTab } from './ContactsTab.jsx';
import { ManagerActions } from './ManagerActions.jsx';
import { SubscribeButton } from './SubscribeButton.jsx';
import { useEventsTab } from './useEventsTab.jsx';

const TABS = ['events', 'calendar', 'contacts'];

/** Returns the date of the next event, preferably one that takes place, or else the current month. */
function getInitialSelection(events, today) {
  const laterEvents = events.filter(event => hasDate(event) && event.lastDate >= today);
  const nextEvent = laterEvents.find(isScheduled) ?? laterEvents[0];
  if (!nextEvent) return getMonth(today);
  return nextEvent.firstDate > today ? nextEvent.firstDate : today;
}

function OrganizerPage({ organizer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const query = useCatalogQuery();
  const today = useSelector(selectToday);
  const user = useSelector(selectUser);
  const allEvents = useSelector(state => selectOrganizerEvents(state, organizer.id));
  const followProps = useFollowControl(organizer);
  const [tabName, setTabName] = useState('events');
  const [types, setTypes] = useState([]);
  const events = useMemo(() => filterEvents(allEvents, { types }), [allEvents, types]);
  const isFiltered = types.length > 0;
  // The tabs share one list with the card, so each supplies its chips, controls and list props.
  const eventsTab = useEventsTab(events, { allEvents, isFiltered });
  const calendarTab = useEventCalendar(events, {
    initialSelection: getInitialSelection(allEvents, today),
    isFiltered,
  });

  const lines = [organizer.name, getOrganizerShareUrl(apiUrl, organizer.id)];
  const contactsTab = {
    controls: (
      <ContactsTab organizer={organizer} hasEvents={allEvents.length > 0} reportLines={lines} />
    ),
  };
  const tabs = { events: eventsTab, calendar: calendarTab, contacts: contactsTab };
  const { viewChips, controls, items, renderItem, emptyState } = tabs[tabName];
  // The other tabs need the card's space, so they have the name in the screen's header instead.
  const hasCard = tabName === 'events';

  const titleElement = !hasCard && (
    <View style={styles.title}>
      <OrganizerLogo organizer={organizer} />
      <AppText variant="title" role="heading" numberOfLines={2} style={styles.name}>
        {organizer.name}
      </AppText>
    </View>
  );
  const actions = (
    <>
      {hasCard && <PillButton {...followProps} style={[styles.followButton, followProps.style]} />}
      {hasCard && <SubscribeButton organizerId={organizer.id} />}
      <RoundButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => dispatch(shareLines(lines))}
      />
    </>
  );
  const header = (
    <>
      {hasCard && <OrganizerCard organizer={organizer} events={allEvents} />}
      {hasCard && canManageOrganizer(user, organizer.id) && (
        <ManagerActions organizerId={organizer.id} />
      )}
      <SegmentedControl
        options={listOptions(TABS, 'organizerTab', t)}
        selection={tabName}
        onChange={setTabName}
      />
      {viewChips && (
        <ChipScroller>
          {viewChips}
          <TypeChips selection={types} onChange={setTypes} />
        </ChipScroller>
      )}
      {controls}
    </>
  );

  return (
    <Screen titleElement={titleElement} actions={actions}>
      <ScreenList
        key={tabName}
        query={query}
        items={items}
        renderItem={renderItem}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

export function OrganizerScreen({ route }) {
  const query = useRecordQuery(
    useSelector(state => selectOrganizer(state, route.params.organizerId)),
  );
  return query.data ? <OrganizerPage organizer={query.data} /> : <QueryScreen query={query} />;
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  followButton: { paddingHorizontal: spacing.md },
});

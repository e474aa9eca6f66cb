import { isModerator, trackSchema, trackSummarySchema } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { groupEventsByMonth } from '../../components/events/groupEventsByMonth.js';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { tracksApi } from '../../data/api/tracksApi.js';
import { selectUser } from '../../data/slices/session.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';
import { useUpcomingEvents } from '../../hooks/eventHooks.js';
import { listOptions } from '../../i18n/listOptions.js';
import { LapTimeRow } from './LapTimeRow.jsx';
import { TrackCard } from './TrackCard.jsx';
import { TrackMap } from './TrackMap.jsx';

const TABS = ['leaderboard', 'events'];

export function TrackScreen({ route, navigation }) {
  const { trackId } = route.params;
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const trackQuery = useCachedQuery(tracksApi.getTrack, trackId);
  const { data: tracks } = useCachedQuery(tracksApi.getTracks);
  const upcoming = useUpcomingEvents();
  const [tabName, setTabName] = useState('leaderboard');

  const track = trackQuery.data ?? tracks?.find(({ id }) => id === trackId);
  const leaderboard = track?.leaderboard ?? [];
  const hasOwnEntry = leaderboard.some(entry => entry.userId === user?.id);

  function openLapTimeEditor() {
    const params = { track: trackSummarySchema.parse(track) };
    if (user) navigation.navigate('LapTimeEditor', params);
    else navigation.navigate('SignIn', { nextRoute: { name: 'LapTimeEditor', params } });
  }

  if (!track) return <QueryScreen query={trackQuery} />;

  const listPropsByTab = {
    leaderboard: {
      query: trackQuery,
      items: leaderboard.map(entry => ({ id: entry.userId, entry })),
      renderItem: ({ entry }) => <LapTimeRow entry={entry} trackId={trackId} />,
      emptyState: <EmptyState title={t('lapTime.empty')} message={t('lapTime.emptyHint')} />,
    },
    events: {
      query: upcoming.query,
      items: groupEventsByMonth(upcoming.events.filter(event => event.trackId === trackId)),
      renderItem: renderEventItem,
      emptyState: <EmptyState title={t('organizer.noUpcoming')} message={t('home.emptyHint')} />,
    },
  };
  const header = (
    <>
      <TrackMap track={track} />
      <TrackCard track={track} />
      <SegmentedControl
        options={listOptions(TABS, 'trackTab', t)}
        selection={tabName}
        onChange={setTabName}
      />
    </>
  );
  const editButton = isModerator(user) && (
    <RoundButton
      icon="pencil-outline"
      label={t('track.edit')}
      onPress={() => navigation.navigate('TrackEditor', { track: trackSchema.parse(track) })}
    />
  );
  const recordButton = (
    <PillButton
      variant="accent"
      icon="timer-outline"
      label={t(hasOwnEntry ? 'lapTime.edit' : 'lapTime.record')}
      onPress={openLapTimeEditor}
    />
  );

  return (
    <Screen actions={editButton} footer={recordButton}>
      <ScreenList header={header} {...listPropsByTab[tabName]} />
    </Screen>
  );
}

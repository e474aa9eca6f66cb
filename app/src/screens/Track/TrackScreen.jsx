import { formatLapTime, isModerator } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { LeaderboardRow } from '../../components/LeaderboardRow.jsx';
import { selectTrack, selectUpcomingEvents } from '../../data/slices/catalog.js';
import { selectUser } from '../../data/slices/session.js';
import { useRecordQuery, useScreenQuery } from '../../hooks/queryHooks.js';
import { listOptions } from '../../i18n/listOptions.js';
import { groupEventsByMonth } from '../../rules/groupEventsByMonth.js';
import { LapTimeRow } from './LapTimeRow.jsx';
import { TrackCard } from './TrackCard.jsx';
import { TrackMap } from './TrackMap.jsx';

const TABS = ['leaderboard', 'events'];

export function TrackScreen({ route, navigation }) {
  const { trackId } = route.params;
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const track = useSelector(state => selectTrack(state, trackId));
  const upcomingEvents = useSelector(selectUpcomingEvents);
  const trackQuery = useRecordQuery(track);
  const leaderboardQuery = useScreenQuery('getTrackExtras', trackId);
  const { data: ownLapTimes } = useScreenQuery('getOwnLapTimes');
  const [tabName, setTabName] = useState('leaderboard');

  const leaderboard = leaderboardQuery.data?.leaderboard ?? [];
  // The leaderboard has only its first page of entries.
  const ownEntry =
    leaderboard.find(entry => entry.userId === user?.id) ??
    ownLapTimes?.find(lapTime => lapTime.trackId === trackId);

  function openLapTimeEditor() {
    const nextRoute = ['LapTimeEditor', { trackId }];
    if (user) navigation.navigate(...nextRoute);
    else navigation.navigate('SignIn', { nextRoute });
  }

  if (!track) return <QueryScreen query={trackQuery} />;

  const listPropsByTab = {
    leaderboard: {
      query: leaderboardQuery,
      items: leaderboard.map(entry => ({ id: entry.userId, entry })),
      renderItem: ({ entry }) => <LapTimeRow entry={entry} track={track} />,
      emptyState: <EmptyState title={t('lapTime.empty')} message={t('lapTime.emptyHint')} />,
    },
    events: {
      query: trackQuery,
      items: groupEventsByMonth(upcomingEvents.filter(event => event.trackId === trackId)),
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
      onPress={() => navigation.navigate('TrackEditor', { trackId })}
    />
  );
  const footer = (
    <View>
      {ownEntry && (
        <LeaderboardRow
          rank={ownEntry.rank}
          rider={{ userId: user.id, displayName: user.displayName }}
          value={formatLapTime(ownEntry.timeMs)}
        />
      )}
      <PillButton
        variant="accent"
        icon="timer-outline"
        label={t(ownEntry ? 'lapTime.edit' : 'lapTime.record')}
        onPress={openLapTimeEditor}
      />
    </View>
  );

  return (
    <Screen query={leaderboardQuery} actions={editButton} footer={footer}>
      <ScreenList header={header} {...listPropsByTab[tabName]} />
    </Screen>
  );
}

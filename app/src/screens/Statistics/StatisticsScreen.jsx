import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Chips } from '../../components/controls/Chips.jsx';
import { ChipScroller } from '../../components/controls/ChipScroller.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { QueryState } from '../../components/layout/QueryState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { SeasonCounts } from './SeasonCounts.jsx';
import { TopRiders } from './TopRiders.jsx';
import { TrackLeaderboard } from './TrackLeaderboard.jsx';

export function StatisticsScreen() {
  const { t } = useTranslation();
  // Undefined selects the server's current season.
  const [selectedSeason, setSelectedSeason] = useState(undefined);
  const currentQuery = useScreenQuery('getStatistics');
  const seasonQuery = useScreenQuery('getStatistics', selectedSeason);

  // The season list and the all-time tables are the same in every season's response.
  const statistics = seasonQuery.data ?? currentQuery.data;

  const header = statistics && (
    <>
      <ChipScroller>
        <Chips
          options={statistics.seasons.map(season => ({ value: season, label: String(season) }))}
          selection={selectedSeason ?? statistics.season}
          onChange={season =>
            setSelectedSeason(season === currentQuery.data.season ? undefined : season)
          }
        />
      </ChipScroller>
      {seasonQuery.data ? (
        <SeasonCounts statistics={seasonQuery.data} />
      ) : (
        <QueryState query={seasonQuery} />
      )}
      {statistics.topRiders.length > 0 && (
        <>
          <TopRiders riders={statistics.topRiders} />
          <AppText variant="label" color="textSecondary" role="heading">
            {t('statistics.leaderboards')}
          </AppText>
        </>
      )}
    </>
  );

  return (
    <Screen isTab title={t('tab.Statistics')} query={seasonQuery}>
      <ScreenList
        query={{ ...seasonQuery, data: statistics }}
        items={statistics?.leaderboards.map(leaderboard => ({
          id: leaderboard.track.id,
          ...leaderboard,
        }))}
        renderItem={({ track, entries }) => <TrackLeaderboard track={track} entries={entries} />}
        header={header}
        emptyState={
          <EmptyState title={t('lapTime.empty')} message={t('statistics.noLapTimesHint')} />
        }
      />
    </Screen>
  );
}

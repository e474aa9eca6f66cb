import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Chips } from '../../components/controls/Chips.jsx';
import { renderEventItem } from '../../components/events/renderEventItem.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { groupEventsByMonth } from '../../rules/groupEventsByMonth.js';
import { listSeasonEvents, listSeasons } from '../../rules/seasons.js';

const UPCOMING = 'upcoming';

/** `events` are those of `allEvents` that match the type filter. */
export function useEventsTab(events, { allEvents, isFiltered }) {
  const { t } = useTranslation();
  const getPhase = useSelector(selectPhaseGetter);
  // UPCOMING or a season.
  const [period, setPeriod] = useState(UPCOMING);

  const seasons = listSeasons(allEvents);
  const periodEvents =
    period === UPCOMING
      ? events.filter(event => getPhase(event) !== 'past')
      : listSeasonEvents(events, period);
  const periodOptions = [
    { value: UPCOMING, label: t('common.upcoming') },
    ...seasons.map(season => ({ value: season, label: String(season) })),
  ];
  const [latestSeason] = seasons;
  const showSeasonAction = latestSeason && {
    label: t('organizer.showSeason', { season: latestSeason }),
    onPress: () => setPeriod(latestSeason),
  };

  return {
    viewChips: seasons.length > 0 && (
      <Chips options={periodOptions} selection={period} onChange={setPeriod} />
    ),
    items: groupEventsByMonth(periodEvents, { isUndatedFirst: true }),
    renderItem: renderEventItem,
    emptyState: isFiltered ? (
      <EmptyState
        icon="filter-off-outline"
        title={t(period === UPCOMING ? 'home.noMatches' : 'noMatches.season')}
      />
    ) : (
      <EmptyState
        icon="calendar-sync-outline"
        title={t('organizer.nothingPlanned')}
        message={t('organizer.nothingPlannedHint')}
        action={showSeasonAction}
      />
    ),
  };
}

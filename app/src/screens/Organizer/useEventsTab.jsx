import { canManageOrganizer } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Chips } from '../../components/controls/Chips.jsx';
import { ChipScroller } from '../../components/controls/ChipScroller.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { groupEventsByMonth } from '../../components/events/groupEventsByMonth.js';
import { listSeasonEvents, listSeasons } from '../../components/events/seasons.js';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { selectUser } from '../../data/slices/session.js';

const UPCOMING = 'upcoming';

export function useEventsTab(events, organizerId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const getPhase = useSelector(selectPhaseGetter);
  // UPCOMING or a season.
  const [period, setPeriod] = useState(UPCOMING);

  const seasons = listSeasons(events);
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
    items: groupEventsByMonth(periodEvents),
    emptyState: (
      <EmptyState
        icon="calendar-sync-outline"
        title={t('organizer.nothingPlanned')}
        message={t('organizer.nothingPlannedHint')}
        action={showSeasonAction}
      />
    ),
    controls: (
      <>
        {seasons.length > 0 && (
          <ChipScroller>
            <Chips options={periodOptions} selection={period} onChange={setPeriod} />
          </ChipScroller>
        )}
        {canManageOrganizer(user, organizerId) && (
          <PillButton
            icon="plus"
            label={t('organizer.addEvent')}
            onPress={() => navigation.navigate('EventEditor', { organizerId })}
          />
        )}
      </>
    ),
  };
}

import { formatDate, formatLapTime } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { LeaderboardRow } from '../../components/LeaderboardRow.jsx';
import { joinDetails } from '../../i18n/formatters.js';

export function LapTimeRow({ entry, track }) {
  const { t, i18n } = useTranslation();

  const lapDetails = joinDetails([
    entry.class && t(`bikeClass.${entry.class}`),
    formatDate(entry.setOn, 'shortYear', i18n.language),
  ]);

  return (
    <LeaderboardRow
      rank={entry.rank}
      rider={entry}
      track={track}
      detail={`${entry.bike}\n${lapDetails}`}
      value={formatLapTime(entry.timeMs)}
    />
  );
}

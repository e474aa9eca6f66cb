import { formatDate, formatLapTime, isModerator } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { LeaderboardRow } from '../../components/LeaderboardRow.jsx';
import { useConfirmedMutation } from '../../components/useConfirmedMutation.js';
import { tracksApi } from '../../data/api/tracksApi.js';
import { selectUser } from '../../data/slices/session.js';
import { joinDetails } from '../../i18n/formatters.js';

export function LapTimeRow({ entry, trackId }) {
  const { t, i18n } = useTranslation();
  const user = useSelector(selectUser);
  const deleteLapTime = useConfirmedMutation(tracksApi.deleteLapTime);

  const { rank, userId, displayName, bike, timeMs, setOn } = entry;
  const time = formatLapTime(timeMs);

  const removeEntry = () =>
    deleteLapTime(
      { trackId, userId },
      {
        title: t('lapTime.removeTitle'),
        message: joinDetails([displayName, time]),
        confirmLabel: t('common.remove'),
        successKey: 'common.removed',
      },
    );

  return (
    <LeaderboardRow
      rank={rank}
      rider={entry}
      detail={`${bike}\n${joinDetails([t(`bikeClass.${entry.class}`), formatDate(setOn, 'shortYear', i18n.language)])}`}
      value={time}
      action={
        isModerator(user) && (
          <RoundButton
            variant="plain"
            icon="trash-can-outline"
            label={t('lapTime.removeLabel', { name: displayName })}
            onPress={removeEntry}
          />
        )
      }
    />
  );
}

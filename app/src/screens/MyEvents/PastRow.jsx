import { formatLapTime, isScheduled } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { EventRow } from '../../components/events/EventRow.jsx';
import { tracksApi } from '../../data/api/tracksApi.js';
import { useOwnQuery } from '../../data/useCachedQuery.js';

export function PastRow({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: lapTimes } = useOwnQuery(tracksApi.getOwnLapTimes);

  const { track } = event;
  const lapTime = lapTimes?.find(({ trackId }) => trackId === track.id);
  const detail = lapTime
    ? t('lapTime.bestHere', { time: formatLapTime(lapTime.timeMs) })
    : t('lapTime.record');

  if (!isScheduled(event)) return <EventRow event={event} />;

  const lapTimeButton = (
    <RoundButton
      variant="background"
      icon={lapTime ? 'timer-outline' : 'timer-plus-outline'}
      label={`${t(lapTime ? 'lapTime.edit' : 'lapTime.record')}: ${track.name}`}
      onPress={() => navigation.navigate('LapTimeEditor', { track })}
    />
  );
  return <EventRow event={event} detail={lapTimes && detail} action={lapTimeButton} />;
}

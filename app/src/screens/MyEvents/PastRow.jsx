import { formatLapTime, isScheduled } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { EventRow } from '../../components/events/EventRow.jsx';

export function PastRow({ event, lapTimes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
      onPress={() =>
        navigation.navigate('LapTimeEditor', { trackId: track.id, lapDate: event.lastDate })
      }
    />
  );
  return <EventRow event={event} detail={lapTimes && detail} action={lapTimeButton} />;
}

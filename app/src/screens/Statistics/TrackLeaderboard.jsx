import { formatLapTime } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoRow } from '../../components/InfoRow.jsx';
import { LeaderboardRow } from '../../components/LeaderboardRow.jsx';
import { formatTrackDetails } from '../../i18n/formatters.js';

export function TrackLeaderboard({ track, entries }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <InfoRow
        icon="go-kart-track"
        title={track.name}
        subtitle={formatTrackDetails(track, i18n)}
        onPress={() => navigation.navigate('Track', { trackId: track.id })}
      />
      {entries.map(entry => (
        <LeaderboardRow
          key={entry.userId}
          rank={entry.rank}
          rider={entry}
          track={track}
          detail={entry.bike}
          value={formatLapTime(entry.timeMs)}
        />
      ))}
    </View>
  );
}

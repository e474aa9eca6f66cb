import { isModerator } from '@amberlap/shared';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { RemoveMediaButton } from '../../components/events/RemoveMediaButton.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { selectUser } from '../../data/slices/session.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { createStyleHook, radii } from '../../theme/index.js';

const LINK_ICONS = {
  result: 'format-list-numbered',
  video: 'play-circle-outline',
  livestream: 'access-point',
};

// The player handles media files, not pages such as YouTube's.
const VIDEO_FILE_PATTERN = /\.(mp4|m4v|mov|m3u8)$/i;

export function MediaLink({ media: { id, kind, url, caption }, allUrls, eventId }) {
  const { t } = useTranslation();
  const { Video } = usePlatform();
  const styles = useStyles();
  const user = useSelector(selectUser);
  const isFocused = useIsFocused();
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  const isPlayable = kind === 'video' && VIDEO_FILE_PATTERN.test(new URL(url).pathname);

  return (
    <View>
      {isPlayable && !hasPlaybackFailed && (
        <View style={styles.frame}>
          {isFocused && (
            <Video
              uri={url}
              accessibilityLabel={t('mediaKind.video')}
              onError={() => setHasPlaybackFailed(true)}
              style={styles.video}
            />
          )}
        </View>
      )}
      <LinkRow
        icon={LINK_ICONS[kind]}
        title={caption ?? t(`mediaLink.${kind}`)}
        allUrls={allUrls}
        url={url}
        action={isModerator(user) && <RemoveMediaButton eventId={eventId} mediaId={id} />}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  video: { flex: 1 },
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
}));

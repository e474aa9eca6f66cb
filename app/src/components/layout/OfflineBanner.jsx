import { formatElapsedTime } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectNow } from '../../data/slices/clock.js';
import { selectIsOffline, selectLastResponseAt } from '../../data/slices/connection.js';
import { createStyleHook, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

function OfflineMessage() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const now = useSelector(selectNow);
  const lastResponseAt = useSelector(selectLastResponseAt);

  // `now` is rounded down, so a recent response is later than it and needs no age.
  const hasAge = lastResponseAt !== null && lastResponseAt < now;

  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <AppText variant="control" color="warning" style={styles.text}>
        {hasAge
          ? t('offline.bannerWithAge', {
              age: formatElapsedTime(lastResponseAt, now, i18n.language),
            })
          : t('offline.banner')}
      </AppText>
    </View>
  );
}

export function OfflineBanner() {
  return useSelector(selectIsOffline) ? <OfflineMessage /> : null;
}

const useStyles = createStyleHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
}));

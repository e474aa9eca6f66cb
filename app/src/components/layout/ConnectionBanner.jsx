import { formatElapsedTime } from '@amberlap/shared';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasCatalog, selectSynchronizedAt } from '../../data/slices/catalog.js';
import { selectExactTime } from '../../data/slices/clock.js';
import { selectFailedReads, selectIsOffline } from '../../data/slices/connection.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { joinDetails } from '../../i18n/formatters.js';
import { createStyleHook, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

const MIN_STATED_AGE_MS = 60_000;

function BannerMessage({ icon, status }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const now = useSelector(selectExactTime);
  const synchronizedAt = useSelector(selectSynchronizedAt);
  useAnnouncement(useIsFocused() && status);

  const hasAge = synchronizedAt !== null && now - synchronizedAt >= MIN_STATED_AGE_MS;
  const ageText =
    hasAge && t('offline.age', { age: formatElapsedTime(synchronizedAt, now, i18n.language) });

  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name={icon} size={16} color="warning" />
      <AppText variant="control" color="warning" style={styles.text}>
        {joinDetails([status, ageText])}
      </AppText>
    </View>
  );
}

/** Says that the screen may be outdated. `hasQueryFailed` concerns the screen's own query. */
export function ConnectionBanner({ hasQueryFailed }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const hasReadFailed = useSelector(
    state => selectHasCatalog(state) && Object.values(selectFailedReads(state)).includes(true),
  );

  if (isOffline) return <BannerMessage icon="cloud-off-outline" status={t('offline.banner')} />;
  if (!hasReadFailed && !hasQueryFailed) return null;
  return <BannerMessage icon="sync-alert" status={t('offline.updateFailed')} />;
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

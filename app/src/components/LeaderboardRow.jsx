import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUserId } from '../data/slices/session.js';
import { selectHiddenRiderIds } from '../data/slices/settings.js';
import { createStyleHook, radii, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { RiderMenu } from './RiderMenu.jsx';

/** A ranked rider. The row of the signed-in user is marked. `track` is set for a lap time. */
export function LeaderboardRow({ rank, rider, track, detail, value }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwnRow = useSelector(selectUserId) === rider.userId;
  const isHidden = useSelector(selectHiddenRiderIds).includes(rider.userId);

  if (isHidden && !isOwnRow) return null;

  return (
    <View style={[styles.row, isOwnRow && styles.ownRow]}>
      <View accessible role="listitem" style={styles.content}>
        <AppText variant="heading" style={styles.rank}>
          {rank}
        </AppText>
        <View style={styles.rider}>
          <AppText variant="title">
            {isOwnRow ? t('lapTime.ownName', { name: rider.displayName }) : rider.displayName}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        <AppText variant="time" maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      </View>
      {!isOwnRow && <RiderMenu rider={rider} track={track} value={value} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  ownRow: { paddingRight: sizes.control, backgroundColor: colors.warningContainer },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  rank: { minWidth: 28, textAlign: 'center' },
  rider: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { ServerImage } from '../../components/ServerImage.jsx';
import { radii, spacing } from '../../theme/dimensions.js';
import { createStyleHook } from '../../theme/index.js';

function LabelledImage({ label, path }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {path ? (
        <ServerImage
          path={path}
          isUnpublished
          contentFit="contain"
          label={label}
          style={styles.frame}
        />
      ) : (
        <View style={[styles.frame, styles.emptyFrame]}>
          <AppText color="textSecondary">{t('review.emptyValue')}</AppText>
        </View>
      )}
    </View>
  );
}

/** The uploaded image of a media submission, or both logos if an organizer's logo changes. */
export function ReviewImages({ item: { kind, payload, publishedVersion } }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (kind === 'media' && payload.path) {
    return (
      <View style={styles.row}>
        <LabelledImage label={t('field.image')} path={payload.path} />
      </View>
    );
  }
  if (kind !== 'organizer' || payload.logoPath === (publishedVersion?.logoPath ?? null))
    return null;

  return (
    <View style={styles.row}>
      <LabelledImage label={t('review.publishedLogo')} path={publishedVersion?.logoPath} />
      <LabelledImage label={t('review.newLogo')} path={payload.logoPath} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
  frame: { aspectRatio: 1, borderRadius: radii.row, backgroundColor: colors.surface },
  emptyFrame: { alignItems: 'center', justifyContent: 'center' },
}));

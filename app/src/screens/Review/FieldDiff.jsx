import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { radii, spacing } from '../../theme/dimensions.js';
import { createStyleHook } from '../../theme/index.js';

/** A field of listReviewFields. A changed one is highlighted and shows both values. */
export function FieldDiff({ label, text, publishedText }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (publishedText === undefined) {
    return (
      <View accessible style={styles.field}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
    );
  }

  return (
    <View accessible style={[styles.field, styles.changedField]}>
      <AppText variant="label" color="warning">
        {label}
      </AppText>
      <AppText color="textSecondary">
        {t('review.was', { value: publishedText || t('review.emptyValue') })}
      </AppText>
      <AppText selectable variant="title">
        {t('review.now', { value: text || t('review.emptyValue') })}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: spacing.xs },
  changedField: {
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.warningContainer,
  },
}));

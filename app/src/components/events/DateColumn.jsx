import { formatDate, getDayOfMonth } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';

const NO_DATE = '–';

/** Hidden from screen readers: the label of the row beside it has the date. */
export function DateColumn({ date, captionStyle = 'weekday' }) {
  const { i18n } = useTranslation();
  return (
    <View aria-hidden style={styles.column}>
      <AppText variant="heading">{date ? getDayOfMonth(date) : NO_DATE}</AppText>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {date && formatDate(date, captionStyle, i18n.language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: sizes.touchTarget, alignItems: 'center', paddingTop: spacing.sm },
});

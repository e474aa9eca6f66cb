import { diffWordsWithSpace } from 'diff';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { createStyleHook, radii, spacing } from '../../theme/index.js';

// In a shorter value the difference is visible without marks.
const MIN_MARKED_LENGTH = 60;

function listParts(publishedText, text) {
  if (Math.min(publishedText.length, text.length) >= MIN_MARKED_LENGTH) {
    const parts = diffWordsWithSpace(publishedText, text);
    return [parts.filter(part => !part.added), parts.filter(part => !part.removed)];
  }
  return [[{ value: publishedText }], [{ value: text }]];
}

function MarkedWords({ parts }) {
  const styles = useStyles();

  return parts.map(({ value, added, removed }, index) =>
    added || removed ? (
      <Text key={index} style={added ? styles.added : styles.removed}>
        {value}
      </Text>
    ) : (
      value
    ),
  );
}

function ChangedField({ label, text, publishedText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [publishedParts, parts] = useMemo(
    () => listParts(publishedText, text),
    [publishedText, text],
  );

  return (
    <View accessible style={[styles.field, styles.changedField]}>
      <AppText variant="label" color="warning">
        {label}
      </AppText>
      <AppText color="textSecondary">
        {t('review.was')} <MarkedWords parts={publishedParts} />
      </AppText>
      <AppText selectable>
        {t('review.now')} <MarkedWords parts={parts} />
      </AppText>
    </View>
  );
}

/** Shows `text`, and also `publishedText` if it differs. */
export function FieldDiff({ label, text, publishedText }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (text !== publishedText) {
    const emptyText = t('review.emptyValue');
    return (
      <ChangedField
        label={label}
        text={text || emptyText}
        publishedText={publishedText || emptyText}
      />
    );
  }
  return (
    <View accessible style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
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
  removed: { color: colors.error, textDecorationLine: 'line-through' },
  added: { color: colors.onAccent, backgroundColor: colors.accent },
}));

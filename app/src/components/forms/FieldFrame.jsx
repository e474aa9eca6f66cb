import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';

/** The label above a field, and its error or hint below. */
export function FieldFrame({ label, hint, errorCode, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.frame}>
      {label ? <AppText variant="control">{label}</AppText> : null}
      {children}
      {errorCode && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {t(`fieldError.${errorCode}`)}
        </AppText>
      )}
      {hint && !errorCode ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.sm } });

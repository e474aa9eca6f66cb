import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { joinDetails } from '../../i18n/formatters.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Notice } from '../Notice.jsx';
import { FormFeedbackContext } from './FormFeedbackContext.js';

/** The label above the field `name`, and its conflicts and its error or hint below. */
export function FieldFrame({ name, label, hint, errorCode, maxLength, children }) {
  const { t } = useTranslation();
  const { conflicts, attemptCount, revealField } = useContext(FormFeedbackContext);
  const viewRef = useRef(null);

  const ownConflicts = conflicts.filter(conflict => conflict.name === name);
  const errorText =
    errorCode && t(`fieldError.${errorCode}`, { maxLength, defaultValue: t('fieldError.invalid') });

  useAnnouncement(errorText && joinDetails([label, errorText]));
  const revealProblem = useEffectEvent(() => {
    if (errorCode || ownConflicts.length > 0) revealField(viewRef.current);
  });
  useEffect(() => revealProblem(), [attemptCount]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      {label ? <AppText variant="control">{label}</AppText> : null}
      {children}
      {ownConflicts.map(({ title, text }) => (
        <Notice key={title} tone="warning" icon="source-merge" title={title} text={text} />
      ))}
      {errorText && (
        <AppText role="alert" variant="caption" color="error">
          {errorText}
        </AppText>
      )}
      {hint && !errorText ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.sm } });

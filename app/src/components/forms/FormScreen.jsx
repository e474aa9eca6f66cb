import { useLayoutEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../data/slices/connection.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { PillButton } from '../controls/PillButton.jsx';
import { Screen } from '../layout/Screen.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { FormFeedbackContext } from './FormFeedbackContext.js';

function getFooterMessage(form, isOffline, t) {
  if (form.message) return form.message;
  if (isOffline) return t('offline.actionDisabled');
  return Object.keys(form.methods.formState.errors).length > 0 ? t('form.checkFields') : null;
}

/**
 * `form` is from useEditorForm. `secondaryAction` has the props of a second PillButton. A new `step`
 * scrolls the content to its start.
 */
export function FormScreen({
  form,
  title,
  step,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  secondaryAction,
  children,
}) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const revealedAttemptRef = useRef(0);
  useAnnouncement(form.message);
  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [step]);

  const { conflicts, attemptCount } = form;
  const message = getFooterMessage(form, isOffline, t);

  // Fields call this in screen order, so only the first call after an attempt scrolls.
  function revealField(view) {
    if (revealedAttemptRef.current === attemptCount) return;
    revealedAttemptRef.current = attemptCount;
    view.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current.scrollTo({ y: y - spacing.sm }),
    );
  }

  const footer = (
    <>
      {message && (
        <AppText role="alert" variant="control" color="error">
          {message}
        </AppText>
      )}
      <WrapRow>
        {secondaryAction && (
          <PillButton
            isDisabled={isOffline || form.isSending}
            style={styles.button}
            {...secondaryAction}
          />
        )}
        <PillButton
          variant="accent"
          label={submitLabel}
          isBusy={form.isSending}
          isDisabled={isOffline || isSubmitDisabled}
          onPress={onSubmit}
          style={styles.button}
        />
      </WrapRow>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FormFeedbackContext value={{ conflicts, attemptCount, revealField }}>
            <FormProvider key={step} {...form.methods}>
              {children}
            </FormProvider>
          </FormFeedbackContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  button: { flexGrow: 1 },
});

import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../data/slices/connection.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { PillButton } from '../controls/PillButton.jsx';
import { Screen } from '../layout/Screen.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';

function getMessageKey(form, isOffline) {
  if (form.errorKey) return form.errorKey;
  if (isOffline) return 'offline.actionDisabled';
  return Object.keys(form.methods.formState.errors).length > 0 ? 'form.checkFields' : null;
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

  const messageKey = getMessageKey(form, isOffline);
  const footer = (
    <>
      {messageKey && (
        <AppText role="alert" aria-live="polite" variant="control" color="error">
          {t(messageKey)}
        </AppText>
      )}
      <WrapRow>
        {secondaryAction && (
          <PillButton
            isDisabled={isOffline || form.isSubmitting}
            style={styles.button}
            {...secondaryAction}
          />
        )}
        <PillButton
          variant="accent"
          label={submitLabel}
          isBusy={form.isSubmitting}
          isDisabled={isOffline || isSubmitDisabled}
          onPress={onSubmit}
          style={styles.button}
        />
      </WrapRow>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollView
        key={step}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FormProvider {...form.methods}>{children}</FormProvider>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  button: { flexGrow: 1 },
});

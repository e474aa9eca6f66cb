import { validateInput } from '@amberlap/shared';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessageKey, isSessionError } from '../../data/errorMessages.js';
import { selectIsOffline } from '../../data/slices/connection.js';
import { showToast } from '../../data/slices/toast.js';
import { useConfirmation } from '../ConfirmProvider.jsx';

/**
 * Form state for a FormScreen: validation, one submit at a time, and a prompt before discarding.
 * Each field follows `sourceValues` until the user changes it.
 */
export function useEditorForm(
  sourceValues,
  { shouldConfirmDiscard = true, failureKey, toFieldName = fieldPath => fieldPath } = {},
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const isOffline = useSelector(selectIsOffline);
  const methods = useForm({
    values: sourceValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorKey, setErrorKey] = useState(null);
  // A ref, because a second tap or the navigation after a save can precede the next render.
  const phaseRef = useRef('editing');

  // keepDirtyValues requires a subscription to dirtyFields, which this read creates.
  const hasChanges = Object.keys(methods.formState.dirtyFields).length > 0;

  usePreventRemove(shouldConfirmDiscard && hasChanges, async ({ data }) => {
    const prompt = {
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
    };
    if (phaseRef.current === 'closing' || (await confirmAction(prompt)))
      navigation.dispatch(data.action);
  });

  function showFieldErrors(fieldErrors = {}) {
    Object.entries(fieldErrors).forEach(([fieldPath, message], index) =>
      methods.setError(toFieldName(fieldPath), { message }, { shouldFocus: index === 0 }),
    );
  }

  /** Returns the output of `schema` for the form's values, or shows their errors. */
  function validateValues(schema) {
    const { data, fieldErrors } = validateInput(schema, methods.getValues());
    methods.clearErrors();
    showFieldErrors(fieldErrors);
    setErrorKey(null);
    return data;
  }

  /**
   * Validates with `schema` and calls `sendInput(input)`, an RTK Query mutation. Resolves to its
   * result on success, else to undefined.
   */
  async function submitValues(schema, sendInput) {
    if (isOffline || phaseRef.current !== 'editing') return undefined;
    const input = validateValues(schema);
    if (!input) return undefined;

    phaseRef.current = 'submitting';
    setIsSubmitting(true);
    const result = await sendInput(input);
    phaseRef.current = 'editing';
    setIsSubmitting(false);
    if (!result.error) return result;

    showFieldErrors(result.error.fieldErrors);
    setErrorKey(getErrorMessageKey(result.error, failureKey));
    // Sign In opens above the form, which keeps its input.
    if (isSessionError(result.error)) navigation.navigate('SignIn');
    return undefined;
  }

  /** Leaves the screen without the discard prompt. */
  function closeForm(toastKey) {
    phaseRef.current = 'closing';
    dispatch(showToast(toastKey));
    // The user may have left during the request.
    if (navigation.isFocused()) navigation.goBack();
  }

  return { methods, isSubmitting, errorKey, validateValues, submitValues, closeForm };
}

import { formatElapsedTime, getFieldErrorCode } from '@amberlap/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessageKey, isSessionError } from '../../data/errorMessages.js';
import { selectIsOffline } from '../../data/slices/connection.js';
import { lockFooter } from '../../data/slices/footerLock.js';
import { showToast } from '../../data/slices/toast.js';
import { useConfirmation } from '../ConfirmProvider.jsx';

/**
 * Form state for a FormScreen. The form follows `sourceValues` until the user changes a field.
 * `errorKeys` is the second argument of getErrorMessageKey.
 */
export function useEditorForm(
  sourceValues,
  { schema, errorKeys, shouldConfirmDiscard = true, canLeaveWhileSending = false },
) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const isOffline = useSelector(selectIsOffline);
  const methods = useForm({
    defaultValues: sourceValues,
    resolver: zodResolver(schema, { error: getFieldErrorCode }),
    shouldFocusError: false,
  });
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState({ count: 0, message: null, conflicts: [] });
  // A ref, because a second tap or the navigation after a save can precede the next render.
  const phaseRef = useRef('editing');

  const { isDirty, submitCount } = methods.formState;

  const followSource = useEffectEvent(
    () => !isDirty && methods.reset(sourceValues, { keepSubmitCount: true }),
  );
  const sourceText = JSON.stringify(sourceValues);
  useEffect(() => {
    followSource();
  }, [sourceText]);

  function confirmLeaving() {
    if (phaseRef.current === 'editing') {
      return confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
      });
    }
    // The form closes itself if the request succeeds, and must keep its input if it fails.
    const mustStay = phaseRef.current === 'sending' && !canLeaveWhileSending;
    if (mustStay) dispatch(showToast('form.stillSaving'));
    return !mustStay;
  }

  usePreventRemove(shouldConfirmDiscard && isDirty, async ({ data }) => {
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });

  function describeError(error, hiddenErrorCode) {
    // Without a message, the footer refers to the marked fields until they are corrected.
    if (error.code === 'INVALID_INPUT')
      return hiddenErrorCode && t(`fieldError.${hiddenErrorCode}`);
    if (error.code !== 'RATE_LIMITED' || !error.retryAfterSeconds)
      return t(getErrorMessageKey(error, errorKeys));
    return t('error.retryLater', {
      time: formatElapsedTime(error.retryAfterSeconds * 1000, 0, i18n.language),
    });
  }

  function showError({ fieldErrors = {}, conflicts = [], ...error }) {
    const paths = conflicts.length > 0 ? [] : Object.keys(fieldErrors);
    const isFormField = path => path.split('.')[0] in methods.getValues();
    for (const path of paths.filter(isFormField))
      methods.setError(path, { message: fieldErrors[path] });

    const message = describeError(error, fieldErrors[paths.find(path => !isFormField(path))]);
    setFailure(({ count }) => ({ count: count + 1, message, conflicts }));
    if (!navigation.isFocused()) dispatch(showToast(getErrorMessageKey(error, errorKeys)));
    // Sign In opens above the form, which keeps its input.
    else if (isSessionError(error)) navigation.navigate('SignIn');
  }

  /**
   * Dispatches `request`, one at a time, and shows its error. `request` resolves to `{ data }`, to
   * `{ error }`, or to undefined if the user cancelled it. Resolves to the result only on success.
   */
  async function sendRequest(request) {
    if (isOffline || phaseRef.current !== 'editing') return undefined;

    phaseRef.current = 'sending';
    setIsSending(true);
    setFailure(previous => ({ ...previous, message: null }));
    const result = await dispatch(request);
    phaseRef.current = 'editing';
    setIsSending(false);
    if (result?.error) showError(result.error);
    return result?.error ? undefined : result;
  }

  /** Leaves the screen without the discard prompt, for `nextRoute` if it is given. */
  function closeForm(toastKey, nextRoute) {
    phaseRef.current = 'closing';
    if (toastKey) dispatch(showToast(toastKey));
    // The user may have left during the request.
    if (!navigation.isFocused()) return;
    dispatch(lockFooter());
    if (nextRoute) navigation.replace(...nextRoute);
    else navigation.goBack();
  }

  /** Returns a handler that validates the form and passes the schema's output to `onValid`. */
  const handleSubmit = onValid => () => {
    setFailure(previous => ({ ...previous, message: null }));
    return methods.handleSubmit(onValid)();
  };

  /** Returns a handler that validates, sends `createRequest(input)` and closes the form. */
  const handleSave = (createRequest, toastKey) =>
    handleSubmit(async input => (await sendRequest(createRequest(input))) && closeForm(toastKey));

  return {
    methods,
    isSending,
    message: failure.message,
    conflicts: failure.conflicts,
    attemptCount: submitCount + failure.count,
    handleSubmit,
    handleSave,
    sendRequest,
    closeForm,
  };
}

import {
  codeRequestInputSchema,
  codeVerificationInputSchema,
  emailField,
  getLocalizedText,
} from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { accountApi } from '../../data/api/accountApi.js';
import { showToast } from '../../data/slices/toast.js';
import { attendEvent } from '../../services/attendance.js';
import { startSession } from '../../services/session.js';

/** After sign-in it completes the params `eventToAttend` or `nextRoute`; leaving discards them. */
export function SignInScreen({ route, navigation }) {
  const { eventToAttend, nextRoute } = route.params ?? {};
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const form = useEditorForm(
    { email: '', code: '' },
    { shouldConfirmDiscard: false, failureKey: 'signIn.failed' },
  );
  const [requestCode] = accountApi.requestCode.useMutation();
  const [verifyCode] = accountApi.verifyCode.useMutation();
  const [recipient, setRecipient] = useState(null);

  const { language } = i18n;

  async function sendCode() {
    const result = await form.submitValues(codeRequestInputSchema, ({ email }) =>
      requestCode({ email, language }),
    );
    if (!result) return;
    if (recipient) dispatch(showToast('signIn.codeResent'));
    form.methods.setValue('code', '');
    setRecipient(emailField.parse(form.methods.getValues('email')));
  }

  async function sendVerification(input) {
    const result = await verifyCode({ ...input, language });
    const isWrongCode = result.error?.code === 'INVALID_CODE';
    return isWrongCode ? { error: { fieldErrors: { code: 'wrongCode' } } } : result;
  }

  async function signIn() {
    const result = await form.submitValues(codeVerificationInputSchema, sendVerification);
    if (!result) return;
    await dispatch(startSession(result.data));
    if (!navigation.isFocused()) return;

    if (eventToAttend) dispatch(attendEvent(eventToAttend));
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }

  // A complete code, typed, pasted or autofilled, is submitted without another tap.
  function handleCodeChange(code) {
    if (codeVerificationInputSchema.shape.code.safeParse(code).success) signIn();
  }

  if (!recipient) {
    const introduction = eventToAttend
      ? t('signIn.attendIntro', { title: getLocalizedText(eventToAttend.title, language) })
      : t('signIn.benefits');
    return (
      <FormScreen
        form={form}
        title={t('signIn.title')}
        step="email"
        submitLabel={t('signIn.sendCode')}
        onSubmit={sendCode}
      >
        <AppText>{introduction}</AppText>
        <TextField
          name="email"
          label={t('contact.email')}
          hint={t('signIn.emailHint')}
          keyboard="email"
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('signIn.title')}
      step="code"
      submitLabel={t('signIn.action')}
      onSubmit={signIn}
    >
      <AppText>{t('signIn.codeSent', { email: recipient })}</AppText>
      <TextField
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        keyboard="code"
        autoFocus
        onValueChange={handleCodeChange}
        onSubmitEditing={signIn}
      />
      <WrapRow>
        <PillButton label={t('signIn.resend')} onPress={sendCode} />
        <PillButton label={t('signIn.changeEmail')} onPress={() => setRecipient(null)} />
      </WrapRow>
    </FormScreen>
  );
}

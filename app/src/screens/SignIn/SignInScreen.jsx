import {
  codeRequestInputSchema,
  codeVerificationInputSchema,
  formatEmail,
  getLocalizedText,
  SIGN_IN_CODE_MINUTES,
} from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { SitePageLinks } from '../../components/SitePageLinks.jsx';
import { selectEvent, selectOrganizer } from '../../data/slices/catalog.js';
import { selectExactTime } from '../../data/slices/clock.js';
import { selectCodeRequest } from '../../data/slices/session.js';
import { showToast } from '../../data/slices/toast.js';
import { attendEvent } from '../../services/attendance.js';
import { setFollowing } from '../../services/following.js';
import { requestCode, verifyCode } from '../../services/signIn.js';

function selectValidCodeRequest(state) {
  const codeRequest = selectCodeRequest(state);
  const ageMs = selectExactTime(state) - codeRequest?.requestedAt;
  return ageMs < SIGN_IN_CODE_MINUTES * 60_000 ? codeRequest : null;
}

/** After sign-in it completes the params `eventIdToAttend`, `organizerIdToFollow` or `nextRoute`. */
export function SignInScreen({ route, navigation }) {
  const { eventIdToAttend, organizerIdToFollow, nextRoute } = route.params ?? {};
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const event = useSelector(state => selectEvent(state, eventIdToAttend));
  const organizer = useSelector(state => selectOrganizer(state, organizerIdToFollow));
  const codeRequest = useSelector(selectValidCodeRequest);
  const [step, setStep] = useState(codeRequest?.isConfirmed ? 'code' : 'email');
  const [initialValues] = useState({
    email: codeRequest ? formatEmail(codeRequest.email) : '',
    code: '',
  });
  const form = useEditorForm(initialValues, {
    schema: step === 'code' ? codeVerificationInputSchema : codeRequestInputSchema,
    errorKeys: {
      default: 'signIn.failed',
      INVALID_CODE: 'form.checkFields',
    },
    shouldConfirmDiscard: false,
  });

  function showCodeStep(email) {
    form.methods.reset({ email: formatEmail(email), code: '' }, { keepSubmitCount: true });
    setStep('code');
  }

  async function sendCode({ email }) {
    if (!(await form.sendRequest(requestCode(email)))) return;
    if (step === 'code') dispatch(showToast('signIn.codeResent'));
    showCodeStep(email);
  }

  const submitEmail = form.handleSubmit(sendCode);

  const submitCode = form.handleSubmit(async input => {
    if (!(await form.sendRequest(verifyCode(input))) || !navigation.isFocused()) return;
    if (event) dispatch(attendEvent(event));
    if (organizer) dispatch(setFollowing(organizer.id, true));
    form.closeForm(undefined, nextRoute);
  });

  // A complete code, typed, pasted or autofilled, is submitted without another tap.
  function handleCodeChange(code) {
    if (codeVerificationInputSchema.shape.code.safeParse(code).success) submitCode();
  }

  function getIntroduction() {
    if (event)
      return t('signIn.attendIntro', { title: getLocalizedText(event.title, i18n.language) });
    return organizer ? t('signIn.followIntro', { name: organizer.name }) : t('signIn.benefits');
  }

  if (step === 'email') {
    return (
      <FormScreen
        form={form}
        title={t('signIn.title')}
        step={step}
        submitLabel={t('signIn.sendCode')}
        onSubmit={submitEmail}
      >
        <AppText>{getIntroduction()}</AppText>
        <TextField
          name="email"
          label={t('field.email')}
          hint={t('signIn.emailHint')}
          keyboard="email"
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        {codeRequest && (
          <PillButton
            label={t('signIn.enterCode')}
            onPress={() => showCodeStep(codeRequest.email)}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          {t('signIn.agreement')}
        </AppText>
        <SitePageLinks />
      </FormScreen>
    );
  }

  const { email } = form.methods.getValues();
  return (
    <FormScreen
      form={form}
      title={t('signIn.title')}
      step={step}
      submitLabel={t('signIn.action')}
      onSubmit={submitCode}
    >
      <AppText>
        {t(codeRequest?.isConfirmed === false ? 'signIn.codeUnconfirmed' : 'signIn.codeSent', {
          email,
        })}
      </AppText>
      <TextField
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        keyboard="code"
        autoFocus
        onValueChange={handleCodeChange}
        onSubmitEditing={submitCode}
      />
      <WrapRow>
        <PillButton
          label={t('signIn.resend')}
          onPress={() => sendCode(codeRequestInputSchema.parse({ email }))}
        />
        <PillButton label={t('signIn.changeEmail')} onPress={() => setStep('email')} />
      </WrapRow>
    </FormScreen>
  );
}

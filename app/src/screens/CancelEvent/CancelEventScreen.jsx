import { getLocalizedText, rejectionInputSchema } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { Notice } from '../../components/Notice.jsx';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { submissionsApi } from '../../data/api/submissionsApi.js';

export function CancelEventScreen({ route }) {
  const { eventId, title, submission } = route.params;
  const { t, i18n } = useTranslation();
  const form = useEditorForm({ reason: submission?.payload.reason ?? '' });
  const [submitCancellation] = submissionsApi.submitCancellation.useMutation();

  async function handleSubmit() {
    const isSent = await form.submitValues(rejectionInputSchema, data =>
      submitCancellation({ eventId, data }),
    );
    if (isSent) form.closeForm('submission.sent');
  }

  return (
    <FormScreen
      form={form}
      title={t('cancellation.title')}
      submitLabel={t('submission.submit')}
      onSubmit={handleSubmit}
    >
      <SubmissionNotice submission={submission} />
      <Notice
        icon="calendar-remove-outline"
        title={getLocalizedText(title, i18n.language)}
        text={t('cancellation.hint')}
      />
      <TextField
        name="reason"
        label={t('field.reason')}
        hint={t('cancellation.reasonHint')}
        isMultiline
      />
    </FormScreen>
  );
}

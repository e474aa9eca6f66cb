import { APPLICATION_KINDS, applicationInputSchema } from '@amberlap/shared';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { organizersApi } from '../../data/api/organizersApi.js';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';
import { listNameOptions, listOptions } from '../../i18n/listOptions.js';

const NEW_ORGANIZER = '';

function ApplicationForm({ organizers, submission }) {
  const { t } = useTranslation();
  const { kind = 'rider', reason = '', organizerId, organizerName } = submission?.payload ?? {};
  const form = useEditorForm({
    kind,
    reason,
    organizerId: organizerId ?? NEW_ORGANIZER,
    organizerName: organizerName ?? '',
  });
  const values = useWatch({ control: form.methods.control });
  const [submitApplication] = submissionsApi.submitApplication.useMutation();

  const isOrganizer = values.kind === 'organizer';
  const pageOptions = [
    { value: NEW_ORGANIZER, label: t('application.newPage') },
    ...listNameOptions(organizers),
  ];

  async function handleSubmit() {
    if (await form.submitValues(applicationInputSchema, submitApplication))
      form.closeForm('submission.sent');
  }

  return (
    <FormScreen
      form={form}
      title={t('application.title')}
      submitLabel={t('submission.submit')}
      onSubmit={handleSubmit}
    >
      <SubmissionNotice submission={submission} />
      <AppText>{t('application.intro')}</AppText>
      <ChoiceField
        name="kind"
        label={t('field.role')}
        options={listOptions(APPLICATION_KINDS, 'applicationKind', t)}
      />
      {isOrganizer && (
        <SelectField
          name="organizerId"
          label={t('submissionKind.organizer')}
          hint={t('application.pageHint')}
          options={pageOptions}
        />
      )}
      {isOrganizer && values.organizerId === NEW_ORGANIZER && (
        <TextField
          name="organizerName"
          label={t('field.name')}
          keyboard="name"
          autoComplete="organization"
        />
      )}
      <TextField
        name="reason"
        label={t('field.reason')}
        hint={t('application.reasonHint')}
        isMultiline
      />
    </FormScreen>
  );
}

/** The param `submission` is the open application to correct, if there is one. */
export function ApplicationScreen({ route }) {
  const query = useCachedQuery(organizersApi.getOrganizers);

  if (!query.data) return <QueryScreen query={query} />;
  return <ApplicationForm organizers={query.data} submission={route.params.submission} />;
}

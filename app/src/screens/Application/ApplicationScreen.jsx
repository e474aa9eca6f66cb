import { APPLICATION_KINDS, applicationInputSchema, replacesApplication } from '@amberlap/shared';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { ReasonField } from '../../components/forms/ReasonField.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { DuplicatePageRow } from '../../components/organizers/DuplicatePageRow.jsx';
import { selectOrganizers } from '../../data/slices/catalog.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { listNameOptions, listOptions } from '../../i18n/listOptions.js';
import { listOpenApplications } from '../../rules/submissions.js';
import { sendSubmission } from '../../services/contributions.js';
import { OpenApplicationRow } from './OpenApplicationRow.jsx';

const NEW_ORGANIZER = '';

/** Params: `submissionId` is the open application to correct; `organizerId` preselects a page. */
export function ApplicationScreen({ route }) {
  const { submissionId, organizerId } = route.params;
  const { t, i18n } = useTranslation();
  const organizers = useSelector(selectOrganizers);
  const applications = listOpenApplications(useScreenQuery('getOwnSubmissions').data ?? []);
  const source = applications.find(({ id }) => id === submissionId)?.payload ?? { organizerId };
  const form = useEditorForm(
    {
      kind: source.kind ?? (organizerId ? 'organizer' : 'rider'),
      organizerId: source.organizerId ?? NEW_ORGANIZER,
      organizerName: source.organizerName ?? '',
      reason: source.reason ?? '',
    },
    { schema: applicationInputSchema },
  );
  const values = useWatch({ control: form.methods.control });

  const isOrganizer = values.kind === 'organizer';
  const pageOptions = [
    { value: NEW_ORGANIZER, label: t('application.newPage') },
    ...listNameOptions(organizers, i18n.language),
  ];

  function selectPage(id) {
    form.methods.clearErrors('organizerName');
    form.methods.setValue('organizerId', id, { shouldDirty: true });
  }

  return (
    <FormScreen
      form={form}
      title={t('application.title')}
      submitLabel={t('submission.submit')}
      onSubmit={form.handleSave(
        data => sendSubmission({ url: '/applications', data }),
        'submission.sent',
      )}
    >
      {applications.map(application => (
        <OpenApplicationRow
          key={application.id}
          application={application}
          isReplaced={replacesApplication(isOrganizer ? values : {}, application.payload)}
        />
      ))}
      <AppText>{t('application.intro')}</AppText>
      <ChoiceField
        name="kind"
        label={t('field.kind')}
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
        <>
          <TextField
            name="organizerName"
            label={t('field.name')}
            keyboard="name"
            autoComplete="organization"
          />
          <DuplicatePageRow
            name={values.organizerName}
            subtitle={t('application.existingPage')}
            onPress={selectPage}
          />
        </>
      )}
      <ReasonField hint={t('application.reasonHint')} />
    </FormScreen>
  );
}

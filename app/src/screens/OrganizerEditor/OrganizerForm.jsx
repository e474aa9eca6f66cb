import { formatPhone, organizerInputSchema } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import {
  LocalizedTextField,
  toLocalizedValues,
} from '../../components/forms/LocalizedTextField.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { removeBlankUrls, UrlListField } from '../../components/forms/UrlListField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { Notice } from '../../components/Notice.jsx';
import { ContactList } from '../../components/organizers/ContactList.jsx';
import { OrganizerCard } from '../../components/organizers/OrganizerCard.jsx';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { getEditorSource } from '../../components/submissions/submissionRules.js';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { useOrganizerEventsQuery } from '../../data/recordQueries.js';
import { listCountryOptions } from '../../i18n/countries.js';
import { LogoField } from './LogoField.jsx';

const toFormValues = (source = {}) => ({
  name: source.name ?? '',
  country: source.country ?? null,
  description: toLocalizedValues(source.description),
  phone: source.phone ? formatPhone(source.phone) : '',
  email: source.email ?? '',
  website: source.website ?? '',
  socials: (source.socials ?? []).map(({ url }) => ({ url })),
  logoPath: source.logoPath ?? null,
});

/** `organizer` is the published version, if there is one. */
export function OrganizerForm({ organizerId, organizer, submission }) {
  const { t } = useTranslation();
  const form = useEditorForm(toFormValues(getEditorSource(submission, organizer)));
  const { data: events = [] } = useOrganizerEventsQuery(organizer?.id);
  const [submitOrganizer] = submissionsApi.submitOrganizer.useMutation();
  const [preview, setPreview] = useState(undefined);
  const [isUploading, setIsUploading] = useState(false);

  function showPreview() {
    removeBlankUrls(form, 'socials');
    setPreview(form.validateValues(organizerInputSchema));
  }

  async function submitPage() {
    const sendInput = input =>
      submitOrganizer({ organizerId, data: { ...input, baseRevision: organizer?.revision } });
    if (await form.submitValues(organizerInputSchema, sendInput)) form.closeForm('submission.sent');
    else setPreview(undefined);
  }

  if (preview) {
    return (
      <FormScreen
        form={form}
        title={t('organizerEditor.preview')}
        step="preview"
        submitLabel={t('submission.submit')}
        onSubmit={submitPage}
        secondaryAction={{
          label: t('common.edit'),
          isDisabled: form.isSubmitting,
          onPress: () => setPreview(undefined),
        }}
      >
        <Notice text={t('organizerEditor.previewHint')} />
        <OrganizerCard organizer={preview} events={events} isUnpublished />
        <ContactList organizer={preview} />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(organizer ? 'organizerEditor.title' : 'review.addOrganizer')}
      submitLabel={t('organizerEditor.preview')}
      isSubmitDisabled={isUploading}
      onSubmit={showPreview}
    >
      <SubmissionNotice submission={submission} publishedRecord={organizer} />
      {organizer && <LogoField organizerId={organizerId} onUploadingChange={setIsUploading} />}
      <TextField name="name" label={t('field.name')} keyboard="name" autoComplete="organization" />
      <SelectField name="country" label={t('field.country')} options={listCountryOptions(t)} />
      <LocalizedTextField
        name="description"
        label={t('field.description')}
        hint={t('form.fallbackHint')}
        isMultiline
      />
      <TextField name="phone" label={t('contact.phone')} keyboard="phone" />
      <TextField name="email" label={t('contact.email')} keyboard="email" />
      <TextField name="website" label={t('contact.website')} keyboard="url" />
      <UrlListField
        name="socials"
        label={t('field.socials')}
        hint={t('organizerEditor.socialsHint')}
      />
    </FormScreen>
  );
}

import { MAX_DESCRIPTION_LENGTH, MAX_URL_LENGTH, organizerInputSchema } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { removeBlankRows } from '../../components/forms/ListField.jsx';
import { LocalizedTextField } from '../../components/forms/LocalizedTextField.jsx';
import { mergeOnConflict } from '../../components/forms/mergeOnConflict.js';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { Notice } from '../../components/Notice.jsx';
import { ContactList } from '../../components/organizers/ContactList.jsx';
import { DuplicatePageRow } from '../../components/organizers/DuplicatePageRow.jsx';
import { OrganizerCard } from '../../components/organizers/OrganizerCard.jsx';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { useTargetId } from '../../components/submissions/useTargetId.js';
import { selectOrganizer, selectOrganizerEvents } from '../../data/slices/catalog.js';
import { listCountryOptions } from '../../i18n/countries.js';
import { submitRecord } from '../../services/contributions.js';
import { ContactsField } from './ContactsField.jsx';
import { LogoField } from './LogoField.jsx';
import { getSource, isBlankContact, isBlankSocial, toFormValues } from './organizerFormValues.js';
import { SocialsField } from './SocialsField.jsx';

/** `record` and `submission` are from useWorkingCopy. */
export function OrganizerForm({ organizerId, record, submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targetId = useTargetId(organizerId);
  const selectRecord = state => selectOrganizer(state, targetId);
  const publishedOrganizer = useSelector(selectRecord);
  const events = useSelector(state => selectOrganizerEvents(state, targetId));
  const form = useEditorForm(toFormValues(getSource({ record, submission })), {
    schema: organizerInputSchema,
  });
  const name = useWatch({ control: form.methods.control, name: 'name' });
  const [preview, setPreview] = useState(null);
  const [isUploading, setIsUploading] = useState(false);

  function showPreview() {
    removeBlankRows(form, 'contacts', isBlankContact);
    removeBlankRows(form, 'socials', isBlankSocial);
    form.handleSubmit(input => setPreview(input))();
  }

  async function submitPage() {
    const request = submitRecord('organizers', { ...preview, targetId }, publishedOrganizer);
    const isSent = await form.sendRequest(
      mergeOnConflict(request, { form, selectRecord, toFormValues }),
    );
    if (isSent) form.closeForm('submission.sent');
    else setPreview(null);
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
          isDisabled: form.isSending,
          onPress: () => setPreview(null),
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
      title={t(publishedOrganizer ? 'organizerEditor.title' : 'review.addOrganizer')}
      submitLabel={t('organizerEditor.preview')}
      isSubmitDisabled={isUploading}
      onSubmit={showPreview}
    >
      <SubmissionNotice submission={submission} publishedRecord={publishedOrganizer} />
      {publishedOrganizer && (
        <LogoField organizerId={targetId} onUploadingChange={setIsUploading} />
      )}
      <TextField name="name" label={t('field.name')} keyboard="name" autoComplete="organization" />
      <DuplicatePageRow
        name={name}
        ownId={targetId}
        subtitle={t('organizerEditor.existingPage')}
        onPress={id => navigation.push('Organizer', { organizerId: id })}
      />
      <SelectField name="country" label={t('field.country')} options={listCountryOptions(t)} />
      <LocalizedTextField
        name="description"
        label={t('field.description')}
        hint={t('form.fallbackHint')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        isMultiline
      />
      <TextField name="phone" label={t('field.phone')} keyboard="phone" />
      <TextField name="email" label={t('field.email')} keyboard="email" />
      <TextField
        name="website"
        label={t('field.website')}
        maxLength={MAX_URL_LENGTH}
        keyboard="url"
      />
      <ContactsField />
      <SocialsField />
    </FormScreen>
  );
}

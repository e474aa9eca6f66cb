import { FILE_MEDIA_KINDS, MEDIA_KINDS, mediaInputSchema, URL_MEDIA_KINDS } from '@amberlap/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { UploadProgress } from '../../components/forms/UploadProgress.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { listOptions } from '../../i18n/listOptions.js';
import { EventSelectField, FixedEvent } from './EventFields.jsx';
import { ImageField } from './ImageField.jsx';

// Keeps only the source that the selected kind uses; for results, an image replaces the link.
function selectSource({ file, url, ...values }) {
  const usedFile = FILE_MEDIA_KINDS.includes(values.kind) ? file : null;
  const isUrlUsed = URL_MEDIA_KINDS.includes(values.kind) && !usedFile;
  return { ...values, file: usedFile?.formPart ?? null, url: isUrlUsed ? url : null };
}

const formSchema = z.preprocess(selectSource, mediaInputSchema);

/** Params: `eventId` fixes the event; `submission` is a rejected one to correct. */
export function MediaUploadScreen({ route }) {
  const { eventId = null, submission } = route.params ?? {};
  const { t } = useTranslation();
  const form = useEditorForm({
    eventId,
    kind: submission?.payload.kind ?? 'photo',
    url: submission?.payload.url ?? '',
    file: null,
  });
  const values = useWatch({ control: form.methods.control });
  const [submitMedia] = submissionsApi.submitMedia.useMutation();
  const [withdrawSubmission] = submissionsApi.withdrawSubmission.useMutation();
  const [progress, setProgress] = useState(0);

  const source = selectSource(values);

  async function handleSubmit() {
    setProgress(0);
    if (
      !(await form.submitValues(formSchema, parts =>
        submitMedia({ parts, onProgress: setProgress }),
      ))
    )
      return;
    if (submission) withdrawSubmission(submission.id);
    form.closeForm('submission.sent');
  }

  return (
    <FormScreen
      form={form}
      title={t('hub.addMedia')}
      submitLabel={t('submission.submit')}
      onSubmit={handleSubmit}
    >
      <SubmissionNotice submission={submission} />
      {eventId ? <FixedEvent eventId={eventId} /> : <EventSelectField />}
      <ChoiceField
        name="kind"
        label={t('field.type')}
        hint={t(`mediaHint.${values.kind}`)}
        options={listOptions(MEDIA_KINDS, 'mediaKind', t)}
      />
      {form.isSubmitting && source.file && <UploadProgress progress={progress} />}
      {FILE_MEDIA_KINDS.includes(values.kind) && <ImageField />}
      {source.url !== null && <TextField name="url" label={t('contact.other')} keyboard="url" />}
    </FormScreen>
  );
}

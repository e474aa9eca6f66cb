import {
  FILE_MEDIA_KINDS,
  MAX_URL_LENGTH,
  MEDIA_KINDS,
  mediaInputSchema,
  URL_MEDIA_KINDS,
} from '@amberlap/shared';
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
import { useTargetId } from '../../components/submissions/useTargetId.js';
import { callMutation } from '../../data/api/api.js';
import { listOptions } from '../../i18n/listOptions.js';
import { EventField } from './EventField.jsx';
import { ImageField } from './ImageField.jsx';

// Keeps only the source that the selected kind uses; for results, an image replaces the link.
function selectSource({ file, url, ...values }) {
  const usedFile = FILE_MEDIA_KINDS.includes(values.kind) ? file : null;
  const isUrlUsed = URL_MEDIA_KINDS.includes(values.kind) && !usedFile;
  return { ...values, file: usedFile?.formPart ?? null, url: isUrlUsed ? url : null };
}

const formSchema = z.preprocess(selectSource, mediaInputSchema);

/** Params: `eventId` fixes the event; `submission` is an open one to replace. */
export function MediaUploadScreen({ route }) {
  const { eventId = null, submission } = route.params ?? {};
  const { t } = useTranslation();
  const targetId = useTargetId(submission?.targetId);
  const { kind = 'photo', url, caption } = submission?.payload ?? {};
  // An upload can take minutes, and continues after the screen closes.
  const form = useEditorForm(
    { eventId, kind, url: url ?? '', caption: caption ?? '', file: null },
    { schema: formSchema, canLeaveWhileSending: true },
  );
  const values = useWatch({ control: form.methods.control });
  const [progress, setProgress] = useState(0);

  const source = selectSource(values);

  function submitMedia(input) {
    setProgress(0);
    return callMutation('submitMedia', { parts: { ...input, targetId }, onProgress: setProgress });
  }

  return (
    <FormScreen
      form={form}
      title={t('hub.addMedia')}
      submitLabel={t('submission.submit')}
      onSubmit={form.handleSave(submitMedia, 'submission.sent')}
    >
      <SubmissionNotice submission={submission} />
      <EventField fixedEventId={eventId} />
      <ChoiceField
        name="kind"
        label={t('field.type')}
        hint={t(`mediaHint.${values.kind}`)}
        options={listOptions(MEDIA_KINDS, 'mediaKind', t)}
      />
      {form.isSending && source.file && <UploadProgress progress={progress} />}
      {FILE_MEDIA_KINDS.includes(values.kind) && <ImageField />}
      {source.url !== null && (
        <TextField name="url" label={t('field.url')} maxLength={MAX_URL_LENGTH} keyboard="url" />
      )}
      <TextField name="caption" label={t('field.caption')} hint={t('media.captionHint')} />
    </FormScreen>
  );
}

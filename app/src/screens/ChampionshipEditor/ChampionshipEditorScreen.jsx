import { championshipInputSchema, getYear } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { useRecordSaving } from '../../components/submissions/useRecordSaving.js';
import { selectChampionshipsById } from '../../data/slices/catalog.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';

/** Params: `championshipId` is the record to edit; `submission` is a proposal to correct. */
export function ChampionshipEditorScreen({ route }) {
  const { championshipId, submission } = route.params ?? {};
  const { t, today } = useFormatOptions();
  const record = useEditorData(useSelector(selectChampionshipsById)[championshipId]);
  const { name = '', season = getYear(today) } = record ?? submission?.payload ?? {};
  const form = useEditorForm({ name, season: String(season) }, { schema: championshipInputSchema });
  const { createRequest, toastKey, ...buttonProps } = useRecordSaving('championships', {
    form,
    record,
    submission,
  });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'championship.edit' : 'review.addChampionship')}
      onSubmit={form.handleSave(createRequest, toastKey)}
      {...buttonProps}
    >
      <SubmissionNotice submission={submission} />
      <TextField name="name" label={t('field.name')} keyboard="name" />
      <TextField name="season" label={t('field.season')} keyboard="integer" />
    </FormScreen>
  );
}

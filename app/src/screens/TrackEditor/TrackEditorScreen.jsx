import { MAX_URL_LENGTH, trackInputSchema } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { mergeOnConflict } from '../../components/forms/mergeOnConflict.js';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { useRecordSaving } from '../../components/submissions/useRecordSaving.js';
import { selectTrack } from '../../data/slices/catalog.js';
import { COUNTRY_TIME_ZONES, listCountryOptions } from '../../i18n/countries.js';
import { CoordinateFields } from './CoordinateFields.jsx';

const TEXT_FIELD_NAMES = ['name', 'country', 'town', 'lat', 'lng', 'lengthM', 'website'];

const formSchema = trackInputSchema.omit({ timeZone: true });

const toFormValues = (track = {}) => ({
  ...Object.fromEntries(TEXT_FIELD_NAMES.map(name => [name, String(track[name] ?? '')])),
  baseRevision: track.revision,
});

/** Params: `trackId` is the record to edit; `submission` is a proposal to correct. */
export function TrackEditorScreen({ route }) {
  const { trackId, submission } = route.params ?? {};
  const { t } = useTranslation();
  const selectRecord = state => selectTrack(state, trackId);
  const record = useEditorData(useSelector(selectRecord));
  const source = record ?? submission?.payload;
  const form = useEditorForm(toFormValues(source), { schema: formSchema });
  const { createRequest, toastKey, ...buttonProps } = useRecordSaving('tracks', {
    form,
    record,
    submission,
  });

  function saveTrack(input) {
    const timeZone =
      input.country === source?.country ? source.timeZone : COUNTRY_TIME_ZONES[input.country];
    return mergeOnConflict(createRequest({ ...input, timeZone }), {
      form,
      selectRecord,
      toFormValues,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(record ? 'track.edit' : 'review.addTrack')}
      onSubmit={form.handleSave(saveTrack, toastKey)}
      {...buttonProps}
    >
      <SubmissionNotice submission={submission} />
      <TextField name="name" label={t('field.name')} keyboard="name" />
      <SelectField
        name="country"
        label={t('field.country')}
        hint={t('track.countryHint')}
        options={listCountryOptions(t)}
      />
      <TextField name="town" label={t('field.town')} keyboard="name" />
      <CoordinateFields />
      <TextField name="lengthM" label={t('field.lengthM')} keyboard="integer" />
      <TextField
        name="website"
        label={t('field.website')}
        maxLength={MAX_URL_LENGTH}
        keyboard="url"
      />
    </FormScreen>
  );
}

import { trackInputSchema } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { acceptNumberText } from '../../components/forms/acceptNumberText.js';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { tracksApi } from '../../data/api/tracksApi.js';
import { COUNTRY_TIME_ZONES, listCountryOptions } from '../../i18n/countries.js';

const { shape } = trackInputSchema;
const formSchema = trackInputSchema.omit({ timeZone: true }).extend({
  lat: acceptNumberText(shape.lat),
  lng: acceptNumberText(shape.lng),
  lengthM: acceptNumberText(shape.lengthM),
});

const toFormValues = (track = {}) =>
  Object.fromEntries(Object.keys(formSchema.shape).map(name => [name, String(track[name] ?? '')]));

/** Edits the param `track`, or adds a track. */
export function TrackEditorScreen({ route }) {
  const track = route.params?.track;
  const { t } = useTranslation();
  const form = useEditorForm(toFormValues(track));
  const [saveTrack] = tracksApi.saveTrack.useMutation();

  function sendInput(input) {
    const timeZone =
      input.country === track?.country ? track.timeZone : COUNTRY_TIME_ZONES[input.country];
    return saveTrack({ trackId: track?.id, data: { ...input, timeZone } });
  }

  async function handleSubmit() {
    if (await form.submitValues(formSchema, sendInput)) form.closeForm('common.saved');
  }

  return (
    <FormScreen
      form={form}
      title={t(track ? 'track.edit' : 'review.addTrack')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
    >
      <TextField name="name" label={t('field.name')} keyboard="name" />
      <SelectField
        name="country"
        label={t('field.country')}
        hint={t('track.countryHint')}
        options={listCountryOptions(t)}
      />
      <TextField name="town" label={t('field.town')} keyboard="name" />
      <TextField
        name="lat"
        label={t('field.latitude')}
        hint={t('track.coordinateHint')}
        keyboard="signedDecimal"
      />
      <TextField name="lng" label={t('field.longitude')} keyboard="signedDecimal" />
      <TextField name="lengthM" label={t('field.lengthM')} keyboard="integer" />
      <TextField name="website" label={t('contact.website')} keyboard="url" />
    </FormScreen>
  );
}

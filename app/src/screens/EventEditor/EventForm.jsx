import { BIKE_CLASSES, DEFAULT_CURRENCY, EVENT_TYPES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { LocalizedTextField } from '../../components/forms/LocalizedTextField.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { removeBlankUrls, UrlListField } from '../../components/forms/UrlListField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { formatChampionship } from '../../i18n/formatters.js';
import { listNameOptions, listOptions } from '../../i18n/listOptions.js';
import {
  clearDates,
  createEventFormSchema,
  getDaySpan,
  toEventFieldName,
  toEventFormValues,
} from './eventFormValues.js';
import { ScheduleFields } from './ScheduleFields.jsx';

const CURRENCIES = [DEFAULT_CURRENCY, 'PLN', 'SEK', 'CZK'];

export function EventForm({ source, publishedEvent, isDuplicate, submission, references }) {
  const { tracks, organizers, championships } = references;
  const { t } = useTranslation();
  const sourceValues = toEventFormValues(source, tracks);
  const form = useEditorForm(isDuplicate ? clearDates(sourceValues) : sourceValues, {
    toFieldName: toEventFieldName,
  });
  const [submitEvent] = submissionsApi.submitEvent.useMutation();

  const eventId = publishedEvent?.id ?? submission?.targetId;
  // A draft from before its event was published is based on the first revision.
  const baseRevision = publishedEvent?.revision ?? 0;
  const currencies = [...new Set([...CURRENCIES, sourceValues.priceCurrency])];

  async function saveEvent(isDraft) {
    removeBlankUrls(form, 'registrationUrls');
    const isSaved = await form.submitValues(createEventFormSchema(tracks, isDraft), input =>
      submitEvent({ eventId, data: { ...input, isDraft, baseRevision } }),
    );
    if (isSaved) form.closeForm(isDraft ? 'eventEditor.draftSaved' : 'submission.sent');
  }

  return (
    <FormScreen
      form={form}
      title={t(publishedEvent ? 'eventEditor.editTitle' : 'eventEditor.newTitle')}
      submitLabel={t('submission.submit')}
      onSubmit={() => saveEvent(false)}
      secondaryAction={{ label: t('eventEditor.saveDraft'), onPress: () => saveEvent(true) }}
    >
      <SubmissionNotice submission={submission} publishedRecord={publishedEvent} />
      <LocalizedTextField name="title" label={t('field.title')} hint={t('eventEditor.titleHint')} />
      <ChoiceField
        name="type"
        label={t('field.type')}
        options={listOptions(EVENT_TYPES, 'eventType', t)}
      />
      <SelectField name="trackId" label={t('field.track')} options={listNameOptions(tracks)} />
      <ScheduleFields defaultDaySpan={getDaySpan(sourceValues) ?? 0} />
      <SelectField
        name="organizerId"
        label={t('field.organizer')}
        options={listNameOptions(organizers)}
      />
      <ChoiceField
        name="classes"
        label={t('field.classes')}
        options={listOptions(BIKE_CLASSES, 'bikeClass', t)}
      />
      <SelectField
        name="championshipIds"
        label={t('field.championships')}
        options={championships.map(championship => ({
          value: championship.id,
          label: formatChampionship(championship),
        }))}
      />
      <TextField
        name="priceAmount"
        label={t('field.price')}
        hint={t('eventEditor.priceHint')}
        keyboard="decimal"
      />
      <ChoiceField
        name="priceCurrency"
        label={t('field.currency')}
        options={currencies.map(code => ({ value: code, label: code }))}
      />
      <LocalizedTextField
        name="info"
        label={t('field.info')}
        hint={t('form.fallbackHint')}
        isMultiline
      />
      <UrlListField name="registrationUrls" label={t('field.registrationUrls')} />
    </FormScreen>
  );
}

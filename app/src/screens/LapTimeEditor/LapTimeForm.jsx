import {
  BIKE_CLASSES,
  createLapTimeInputSchema,
  formatLapTime,
  nameField,
  parseLapTime,
} from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { DatePickerButton } from '../../components/forms/DatePickerButton.jsx';
import { DisplayNameField } from '../../components/forms/DisplayNameField.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { useField } from '../../components/forms/useField.js';
import { Notice } from '../../components/Notice.jsx';
import { useConfirmedMutation } from '../../components/useConfirmedMutation.js';
import { accountApi } from '../../data/api/accountApi.js';
import { tracksApi } from '../../data/api/tracksApi.js';
import { selectToday } from '../../data/slices/clock.js';
import { selectUser } from '../../data/slices/session.js';
import { listOptions } from '../../i18n/listOptions.js';

const lapTimeTextField = z.string().transform((text, context) => {
  const { timeMs, errorCode } = parseLapTime(text);
  if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
  return timeMs;
});

function DateField({ today }) {
  const { t } = useTranslation();
  const { value, setValue, errorCode } = useField('setOn');

  return (
    <FieldFrame label={t('field.date')} errorCode={errorCode}>
      <DatePickerButton
        mode="date"
        label={t('field.date')}
        value={value}
        maximumDate={today}
        onChange={setValue}
      />
    </FieldFrame>
  );
}

/** `lapTimes` are the user's own, newest first. */
export function LapTimeForm({ track, lapTimes }) {
  const { t } = useTranslation();
  const today = useSelector(state => selectToday(state, track.timeZone));
  const savedName = useSelector(selectUser)?.displayName;
  const lapTime = lapTimes.find(({ trackId }) => trackId === track.id);
  // Riders mostly have one bike, so a new entry starts with that of their newest one.
  const bikeSource = lapTime ?? lapTimes[0];
  const form = useEditorForm({
    displayName: savedName ?? '',
    timeMs: lapTime ? formatLapTime(lapTime.timeMs) : '',
    bike: bikeSource?.bike ?? '',
    class: bikeSource?.class ?? null,
    setOn: lapTime?.setOn ?? today,
  });
  const [updateUser] = accountApi.updateUser.useMutation();
  const [saveLapTime] = tracksApi.saveLapTime.useMutation();
  const deleteLapTime = useConfirmedMutation(tracksApi.deleteOwnLapTime);

  async function sendInput({ displayName, ...data }) {
    const nameResult = savedName ? {} : await updateUser({ displayName });
    return nameResult.error ? nameResult : saveLapTime({ trackId: track.id, data });
  }

  async function handleSave() {
    const schema = createLapTimeInputSchema(today).extend({
      timeMs: lapTimeTextField,
      displayName: nameField,
    });
    if (await form.submitValues(schema, sendInput)) form.closeForm('common.saved');
  }

  async function handleDelete() {
    const successKey = 'common.removed';
    const prompt = {
      title: t('lapTime.removeTitle'),
      message: t('lapTime.deleteMessage'),
      confirmLabel: t('common.remove'),
    };
    if (await deleteLapTime(track.id, { ...prompt, successKey })) form.closeForm(successKey);
  }

  return (
    <FormScreen
      form={form}
      title={t('lapTime.title')}
      submitLabel={t('common.save')}
      onSubmit={handleSave}
      secondaryAction={
        lapTime && { label: t('common.delete'), variant: 'danger', onPress: handleDelete }
      }
    >
      <Notice icon="earth" title={track.name} text={t('lapTime.publicHint')} />
      {!savedName && <DisplayNameField />}
      <TextField
        name="timeMs"
        label={t('field.lapTime')}
        hint={t('lapTime.formatHint')}
        keyboard="decimal"
      />
      <TextField name="bike" label={t('field.bike')} keyboard="name" />
      <ChoiceField
        name="class"
        label={t('field.class')}
        options={listOptions(BIKE_CLASSES, 'bikeClass', t)}
      />
      <DateField today={today} />
    </FormScreen>
  );
}

import {
  BIKE_CLASSES,
  createLapTimeInputSchema,
  formatLapTime,
  nameField,
  parseLapTime,
} from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { useConfirmation } from '../../components/ConfirmProvider.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { DateField } from '../../components/forms/DateField.jsx';
import { DisplayNameField } from '../../components/forms/DisplayNameField.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { Notice } from '../../components/Notice.jsx';
import { useConfirmedRequest } from '../../components/useConfirmedRequest.js';
import { callMutation } from '../../data/api/api.js';
import { selectToday } from '../../data/slices/clock.js';
import { selectUser } from '../../data/slices/session.js';
import { listOptions } from '../../i18n/listOptions.js';
import { saveDisplayName } from '../../services/session.js';

const lapTimeTextField = z.string().transform((text, context) => {
  const { timeMs, errorCode } = parseLapTime(text);
  if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
  return timeMs;
});

/** `lapTimes` are the user's own, newest first. */
export function LapTimeForm({ track, lapTimes, lapDate }) {
  const { t } = useTranslation();
  const today = useSelector(state => selectToday(state, track.timeZone));
  const savedName = useSelector(selectUser)?.displayName;
  const lapTime = lapTimes.find(({ trackId }) => trackId === track.id);
  // Riders mostly have one bike, so a new entry starts with that of their newest one.
  const bikeSource = lapTime ?? lapTimes[0];
  const newLapDate = lapDate ?? today;
  const form = useEditorForm(
    {
      displayName: savedName ?? '',
      timeMs: lapTime ? formatLapTime(lapTime.timeMs) : '',
      bike: bikeSource?.bike ?? '',
      class: bikeSource?.class ?? null,
      setOn: lapTime?.setOn ?? newLapDate,
    },
    {
      schema: createLapTimeInputSchema(today).extend({
        timeMs: lapTimeTextField,
        displayName: nameField,
      }),
    },
  );
  const confirmAction = useConfirmation();
  const runRequest = useConfirmedRequest();
  const [isDatePicked, setIsDatePicked] = useState(false);

  const trackId = track.id;

  // Another time is another lap, so it does not keep the old lap's date.
  function handleTimeChange(text) {
    if (!lapTime || isDatePicked) return;
    form.methods.setValue(
      'setOn',
      parseLapTime(text).timeMs === lapTime.timeMs ? lapTime.setOn : newLapDate,
    );
  }

  const confirmSlowerTime = () =>
    confirmAction({
      title: t('lapTime.slowerTitle'),
      message: t('lapTime.slowerMessage', { time: formatLapTime(lapTime.timeMs) }),
      confirmLabel: t('lapTime.replace'),
    });

  const saveLapTime =
    ({ displayName, ...data }) =>
    async dispatch => {
      if (data.timeMs > lapTime?.timeMs && !(await confirmSlowerTime())) return undefined;
      const nameResult = savedName ? {} : await dispatch(saveDisplayName(displayName));
      return nameResult.error
        ? nameResult
        : dispatch(callMutation('saveLapTime', { trackId, data }));
    };

  async function handleDelete() {
    const prompt = {
      title: t('lapTime.removeTitle'),
      message: t('lapTime.deleteMessage'),
      confirmLabel: t('common.remove'),
    };
    if (await runRequest(callMutation('deleteOwnLapTime', { trackId }), prompt)) form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title={t('lapTime.title')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSave(saveLapTime, 'common.saved')}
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
        onValueChange={handleTimeChange}
      />
      <TextField name="bike" label={t('field.bike')} keyboard="name" />
      <ChoiceField
        name="class"
        label={t('field.class')}
        options={listOptions(BIKE_CLASSES, 'bikeClass', t)}
      />
      <DateField
        name="setOn"
        label={t('field.date')}
        maximumDate={today}
        onValueChange={() => setIsDatePicked(true)}
      />
    </FormScreen>
  );
}

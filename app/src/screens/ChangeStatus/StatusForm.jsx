import {
  cancellationInputSchema,
  getEventState,
  reinstatementInputSchema,
  removalInputSchema,
} from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { getCheckIcon } from '../../components/controls/CheckRow.jsx';
import { DeadlineField } from '../../components/events/DeadlineField.jsx';
import { ManagedEventRow } from '../../components/events/ManagedEventRow.jsx';
import { ScheduleFields } from '../../components/events/ScheduleFields.jsx';
import { usePastDateConfirmation } from '../../components/events/usePastDateConfirmation.js';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { ReasonField } from '../../components/forms/ReasonField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { InfoRow } from '../../components/InfoRow.jsx';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { selectAttendeeCount } from '../../data/slices/attendeeCounts.js';
import { selectTracksById } from '../../data/slices/catalog.js';
import { createScheduleFormSchema, toScheduleValues } from '../../rules/scheduleValues.js';
import { sendSubmission } from '../../services/contributions.js';
import { ReplacementField } from './ReplacementField.jsx';

const STATUS_CHANGES = {
  postpone: {
    icon: 'calendar-clock',
    kind: 'cancellation',
    schema: cancellationInputSchema,
    isPostponed: true,
  },
  cancel: {
    icon: 'calendar-remove-outline',
    kind: 'cancellation',
    schema: cancellationInputSchema,
  },
  reinstate: {
    icon: 'calendar-check-outline',
    kind: 'reinstatement',
    schema: reinstatementInputSchema,
    hasSchedule: true,
  },
  remove: {
    icon: 'trash-can-outline',
    kind: 'removal',
    schema: removalInputSchema,
    hasReplacement: true,
  },
};

const isSubmissionOf = (name, { kind, payload }) =>
  STATUS_CHANGES[name].kind === kind && (name === 'postpone') === Boolean(payload.isPostponed);

/** `submission` is the user's open status change of `event`, if there is one. */
export function StatusForm({ event, submission }) {
  const { t } = useTranslation();
  const confirmDate = usePastDateConfirmation();
  const tracks = useSelector(selectTracksById);
  const attendeeCount = useSelector(state => selectAttendeeCount(state, event.id));
  const { statusChanges } = getEventState(event);
  const [defaultName] = useState(statusChanges[0]);
  const [selectedName, setSelectedName] = useState(null);
  const submittedName = submission && statusChanges.find(name => isSubmissionOf(name, submission));
  const changeName = selectedName ?? submittedName ?? defaultName;
  const { kind, schema, isPostponed, hasSchedule, hasReplacement } = STATUS_CHANGES[changeName];
  const payload = submission?.payload ?? {};
  const form = useEditorForm(
    {
      reason: payload.reason ?? '',
      replacementId: payload.replacementId ?? '',
      ...toScheduleValues({ ...event, ...payload }, tracks),
    },
    { schema: hasSchedule ? createScheduleFormSchema(schema, tracks) : schema },
  );

  function selectChange(name) {
    form.methods.clearErrors();
    setSelectedName(name);
  }

  const sendChange = input => async dispatch => {
    if (hasSchedule && !(await confirmDate(form.methods.getValues().end.date))) return undefined;
    return dispatch(
      sendSubmission({ url: `/events/${event.id}/${kind}`, data: { ...input, isPostponed } }),
    );
  };

  return (
    <FormScreen
      form={form}
      title={t('changeStatus.title')}
      submitLabel={t('submission.submit')}
      isSubmitDisabled={!statusChanges.includes(changeName)}
      onSubmit={form.handleSave(sendChange, 'submission.sent')}
    >
      <View>
        <ManagedEventRow event={event} action={false} onPress={null} />
        {statusChanges.map(name => (
          <InfoRow
            key={name}
            role="radio"
            aria-checked={name === changeName}
            icon={STATUS_CHANGES[name].icon}
            title={t(`statusChange.${name}`)}
            subtitle={t(`statusChangeHint.${name}`)}
            trailingIcon={getCheckIcon('radio', name === changeName)}
            onPress={() => selectChange(name)}
          />
        ))}
      </View>
      <SubmissionNotice submission={submission} />
      {hasSchedule ? (
        <>
          <ScheduleFields />
          <DeadlineField />
        </>
      ) : (
        <ReasonField
          hint={t(hasReplacement ? 'changeStatus.removalReasonHint' : 'changeStatus.reasonHint')}
        />
      )}
      {hasReplacement && <ReplacementField event={event} />}
      {!hasReplacement && attendeeCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('changeStatus.attendeeHint', { count: attendeeCount })}
        </AppText>
      )}
    </FormScreen>
  );
}

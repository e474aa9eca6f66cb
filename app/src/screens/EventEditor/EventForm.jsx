import { eventInputSchema } from '@amberlap/shared';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ScheduleFields } from '../../components/events/ScheduleFields.jsx';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { Notice } from '../../components/Notice.jsx';
import { SubmissionNotice } from '../../components/submissions/SubmissionNotice.jsx';
import { useTargetId } from '../../components/submissions/useTargetId.js';
import { selectEvent, selectTracksById } from '../../data/slices/catalog.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatEventName } from '../../i18n/formatters.js';
import { createScheduleFormSchema } from '../../rules/scheduleValues.js';
import { ChangeFields, DetailFields, TitleFields } from './EventFields.jsx';
import {
  fromPayload,
  fromPublishedEvent,
  getDaySpan,
  listFirstDates,
  toDuplicateValues,
} from './eventFormValues.js';
import { MoreDatesField } from './MoreDatesField.jsx';
import { useEventSubmission } from './useEventSubmission.js';

/** `record` and `submission` are from useWorkingCopy. The other props are the route's params. */
export function EventForm({ eventId, isDuplicate, organizerId, record, submission }) {
  const options = useFormatOptions();
  const tracks = useSelector(selectTracksById);
  const targetId = useTargetId(isDuplicate ? undefined : eventId);
  const publishedEvent = useSelector(state => selectEvent(state, targetId));
  const sourceValues =
    record && !submission
      ? fromPublishedEvent(record, tracks)
      : fromPayload(submission?.payload ?? { organizerId }, tracks);
  const form = useEditorForm(isDuplicate ? toDuplicateValues(sourceValues) : sourceValues, {
    schema: createScheduleFormSchema(eventInputSchema, tracks),
  });
  const { saveDraft, submitEvent } = useEventSubmission(form, { targetId, publishedEvent });
  const [start, additionalDates, baseRevision] = useWatch({
    control: form.methods.control,
    name: ['start', 'additionalDates', 'baseRevision'],
  });

  const { t } = options;
  const isEdit = publishedEvent !== undefined || baseRevision !== undefined;
  const count = isEdit ? 1 : listFirstDates(start.date, additionalDates).length;

  return (
    <FormScreen
      form={form}
      title={t(isEdit ? 'eventEditor.editTitle' : 'eventEditor.newTitle')}
      submitLabel={count > 1 ? t('series.submit', { count }) : t('submission.submit')}
      onSubmit={submitEvent}
      secondaryAction={{ label: t('eventEditor.saveDraft'), onPress: saveDraft }}
    >
      {publishedEvent && baseRevision === undefined && (
        <Notice
          tone="warning"
          title={formatEventName(publishedEvent, options)}
          text={t('eventEditor.publishedSince')}
        />
      )}
      {!isDuplicate && (
        <SubmissionNotice submission={submission} publishedRecord={publishedEvent} />
      )}
      <TitleFields />
      <ScheduleFields
        defaultDaySpan={getDaySpan(sourceValues)}
        initialDate={sourceValues.start.date}
      />
      {!isEdit && <MoreDatesField startDate={start.date} />}
      <DetailFields />
      {publishedEvent && <ChangeFields event={publishedEvent} />}
    </FormScreen>
  );
}

import { canManageOrganizer, cleanText } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useConfirmation } from '../../components/ConfirmProvider.jsx';
import { usePastDateConfirmation } from '../../components/events/usePastDateConfirmation.js';
import { removeBlankRows } from '../../components/forms/ListField.jsx';
import { mergeOnConflict } from '../../components/forms/mergeOnConflict.js';
import { selectEvent, selectTracksById } from '../../data/slices/catalog.js';
import { selectUser } from '../../data/slices/session.js';
import { reinstateWithEdit, submitRecord } from '../../services/contributions.js';
import { fromPublishedEvent, listFirstDates, toDraftInput } from './eventFormValues.js';

/** Returns the handlers of Save draft and Submit. `publishedEvent` is undefined for a new event. */
export function useEventSubmission(form, { targetId, publishedEvent }) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const confirmDate = usePastDateConfirmation();
  const tracks = useSelector(selectTracksById);
  const user = useSelector(selectUser);

  function completeInput(input) {
    const startDate = form.methods.getValues().start.date;
    const additionalDates = publishedEvent
      ? []
      : input.additionalDates?.filter(date => date !== startDate);
    return { ...input, targetId, additionalDates };
  }

  const confirmReinstatement = () =>
    confirmAction({
      title: t('eventEditor.reinstateTitle'),
      message: t('eventEditor.reinstateMessage'),
      confirmLabel: t('statusChange.reinstate'),
      variant: 'accent',
    });

  const sendEvent = input => async dispatch => {
    const [firstDate] = listFirstDates(form.methods.getValues().start.date, input.additionalDates);
    if (firstDate !== publishedEvent?.firstDate && !(await confirmDate(firstDate)))
      return undefined;

    const result = await dispatch(submitRecord('events', input, publishedEvent));
    const canReinstate =
      result.error?.code === 'EVENT_CANCELLED' &&
      canManageOrganizer(user, publishedEvent.organizerId);
    if (!canReinstate) return result;
    return (await confirmReinstatement())
      ? dispatch(reinstateWithEdit(publishedEvent, input))
      : undefined;
  };

  const createRequest = input =>
    mergeOnConflict(sendEvent(completeInput(input)), {
      form,
      selectRecord: state => selectEvent(state, targetId),
      toFormValues: event => fromPublishedEvent(event, { [event.trackId]: event.track }),
      ownNames: ['changeNote', 'shouldApplyToSeries'],
    });

  async function saveDraft() {
    const input = completeInput(toDraftInput(form.methods.getValues(), tracks));
    const isSaved = await form.sendRequest(submitRecord('events', input, publishedEvent));
    if (isSaved) form.closeForm('eventEditor.draftSaved');
  }

  function submitEvent() {
    removeBlankRows(form, 'registrationUrls', url => cleanText(url) === '');
    form.handleSave(createRequest, 'submission.sent')();
  }

  return { saveDraft, submitEvent };
}

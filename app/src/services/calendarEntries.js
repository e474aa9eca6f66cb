import { formatTrackLocation, getEventShareUrl, getLocalizedText } from '@amberlap/shared';
import { entryDeleted, entrySaved, selectCalendarEntries } from '../data/slices/calendarEntries.js';
import { showToast } from '../data/slices/toast.js';

function buildEntry(event, { platform, i18n: { t, language } }) {
  const title = getLocalizedText(event.title, language);
  const notes = [
    event.cancellationReason,
    event.organizer.name,
    getEventShareUrl(platform.apiUrl, event.id),
  ];
  return {
    title: event.status === 'cancelled' ? t('deviceCalendar.cancelledTitle', { title }) : title,
    start: event.start,
    end: event.end,
    timeZone: event.track.timeZone,
    location: formatTrackLocation(event.track),
    notes: notes.filter(Boolean).join('\n'),
  };
}

/** Resolves to false if the event has no entry, or the user deleted it. */
const updateEntry = event => async (dispatch, getState, dependencies) => {
  const { calendar } = dependencies.platform;
  const entry = buildEntry(event, dependencies);
  // Sign-out and reinstalling erase the stored ids, but not the entries.
  const entryId =
    selectCalendarEntries(getState())[event.id]?.entryId ?? (await calendar.findEntryId(entry));
  if (!entryId) return false;

  const isUpdated = await calendar.updateEntry(entryId, entry);
  dispatch(isUpdated ? entrySaved({ event, entryId }) : entryDeleted(event.id));
  return isUpdated;
};

/** Resolves to the translation key of the outcome. */
const saveEntries = events => async (dispatch, getState, dependencies) => {
  const { calendar } = dependencies.platform;
  if ((await calendar.requestPermission()) !== 'granted') return 'deviceCalendar.denied';

  for (const event of events) {
    if (await dispatch(updateEntry(event))) continue;
    const entryId = await calendar.createEntry(buildEntry(event, dependencies));
    if (entryId === null) return 'deviceCalendar.missing';
    dispatch(entrySaved({ event, entryId }));
  }
  return events.length === 1 ? 'deviceCalendar.saved' : 'deviceCalendar.savedAll';
};

/** Creates or updates an entry for each event. The queue stops a double tap from creating two. */
export const addToCalendar =
  events =>
  async (dispatch, getState, { calendarQueue }) => {
    const messageKey = await calendarQueue
      .run(() => dispatch(saveEntries(events)))
      .catch(() => 'deviceCalendar.failed');
    dispatch(showToast(messageKey, { values: { count: events.length } }));
  };

/** Updates the existing entries of those `events` that changed. It never prompts or creates. */
export const updateChangedEntries =
  events =>
  (dispatch, getState, { platform, calendarQueue }) =>
    calendarQueue.run(async () => {
      const entries = selectCalendarEntries(getState());
      const changedEvents = events.filter(event => entries[event.id]?.revision < event.revision);
      if (changedEvents.length === 0 || (await platform.calendar.getPermission()) !== 'granted')
        return;
      for (const event of changedEvents) await dispatch(updateEntry(event));
    });

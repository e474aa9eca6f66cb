import { formatTrackLocation, getEventShareUrl, isScheduled } from '@amberlap/shared';
import { createStructuredSelector } from 'reselect';
import {
  selectAttendance,
  selectAttendedEvents,
  selectIsAttendanceKnown,
} from '../data/slices/attendance.js';
import {
  automaticEntriesToggled,
  linkRemoved,
  linkSaved,
  selectCalendarLinks,
  selectIsCalendarAutomatic,
} from '../data/slices/calendarLinks.js';
import { selectEvent, selectEvents, selectIsCatalogComplete } from '../data/slices/catalog.js';
import { selectPhaseGetter } from '../data/slices/clock.js';
import { selectLanguage } from '../data/slices/settings.js';
import { showToast } from '../data/slices/toast.js';
import { formatTitleWithState } from '../i18n/formatters.js';

function buildEntry(event, { platform, i18n }) {
  const notes = [
    event.cancellationReason,
    event.organizer.name,
    getEventShareUrl(platform.apiUrl, event.id),
  ];
  return {
    title: formatTitleWithState(event, i18n),
    start: event.start,
    end: event.end,
    timeZone: event.track.timeZone,
    location: formatTrackLocation(event.track),
    notes: notes.filter(Boolean).join('\n'),
  };
}

/** Resolves to false if the user has deleted the entry. */
const updateEntry = (event, entryId) => async (dispatch, getState, dependencies) => {
  const entry = buildEntry(event, dependencies);
  const isUpdated = await dependencies.platform.calendar.updateEntry(entryId, entry);
  dispatch(
    linkSaved({
      eventId: event.id,
      entryId: isUpdated ? entryId : null,
      content: JSON.stringify(entry),
    }),
  );
  return isUpdated;
};

/** Resolves to false if the device has no writable calendar. */
const addEntry =
  (event, { isAutomatic }) =>
  async (dispatch, getState, dependencies) => {
    const { calendar } = dependencies.platform;
    const entry = buildEntry(event, dependencies);
    // Reinstalling the app erases the links, but not the entries.
    const existingId = await calendar.findEntryId(entry);
    const entryId = existingId ?? (await calendar.createEntry(entry));
    if (entryId === null) return false;

    const link = existingId
      ? { isAutomatic: false, content: null }
      : { isAutomatic, content: JSON.stringify(entry) };
    dispatch(linkSaved({ ...link, eventId: event.id, entryId }));
    return true;
  };

const removeEntry =
  (eventId, entryId) =>
  async (dispatch, getState, { platform }) => {
    if (entryId) await platform.calendar.deleteEntry(entryId);
    dispatch(linkRemoved(eventId));
  };

/** Lists the thunks that update or remove the entries that the app made. */
function listCorrections(state, dependencies) {
  // In an incomplete catalog, a missing event may still exist.
  if (!selectIsCatalogComplete(state)) return [];

  const followsAttendance = selectIsCalendarAutomatic(state) && selectIsAttendanceKnown(state);
  return Object.entries(selectCalendarLinks(state)).flatMap(([eventId, link]) => {
    const event = selectEvent(state, eventId);
    const isUnattended =
      followsAttendance && link.isAutomatic && !(eventId in selectAttendance(state));
    if (!event || isUnattended) return [removeEntry(eventId, link.entryId)];

    const isOutdated =
      link.entryId && link.content !== JSON.stringify(buildEntry(event, dependencies));
    return isOutdated ? [updateEntry(event, link.entryId)] : [];
  });
}

function listEventsWithoutEntry(state) {
  if (!selectIsCalendarAutomatic(state)) return [];
  const getPhase = selectPhaseGetter(state);
  return selectAttendedEvents(state).filter(
    event =>
      isScheduled(event) && getPhase(event) !== 'past' && !(event.id in selectCalendarLinks(state)),
  );
}

/** Everything that calendar entries depend on. A new value requires a reconciliation. */
export const selectCalendarInputs = createStructuredSelector({
  events: selectEvents,
  attendance: selectAttendance,
  language: selectLanguage,
});

/** Makes the entries match the store, without a prompt. Resolves to false if one cannot be added. */
export const reconcileCalendar = () => (dispatch, getState, dependencies) =>
  dependencies.calendarQueue.run(async () => {
    const corrections = listCorrections(getState(), dependencies);
    const newEvents = listEventsWithoutEntry(getState());
    if (corrections.length + newEvents.length === 0) return true;
    if ((await dependencies.platform.calendar.getPermission()) !== 'granted') return false;

    // One entry in a calendar that has become read-only must not keep the others outdated.
    for (const correction of corrections) await dispatch(correction).catch(console.warn);
    for (const event of newEvents) {
      if (!(await dispatch(addEntry(event, { isAutomatic: true })))) return false;
    }
    return true;
  });

/** Asks for the permission, calls `writeEntries`, and reports the outcome in a toast. */
const runWithPermission =
  (writeEntries, successKey) =>
  async (dispatch, getState, { platform }) => {
    async function getOutcomeKey() {
      if ((await platform.calendar.requestPermission()) !== 'granted')
        return 'deviceCalendar.denied';
      return (await writeEntries()) ? successKey : 'deviceCalendar.missing';
    }
    dispatch(showToast(await getOutcomeKey().catch(() => 'deviceCalendar.failed')));
  };

/** Creates or updates the event's entry. The queue stops a double tap from creating two. */
export const addToCalendar =
  event =>
  (dispatch, getState, { calendarQueue }) => {
    async function saveEntry() {
      const entryId = selectCalendarLinks(getState())[event.id]?.entryId;
      const isUpdated = entryId && (await dispatch(updateEntry(event, entryId)));
      return isUpdated || dispatch(addEntry(event, { isAutomatic: false }));
    }
    return dispatch(runWithPermission(() => calendarQueue.run(saveEntry), 'deviceCalendar.saved'));
  };

export const toggleAutomaticEntries = () => async (dispatch, getState) => {
  async function enableEntries() {
    dispatch(automaticEntriesToggled(true));
    const isWritable = await dispatch(reconcileCalendar());
    if (!isWritable) dispatch(automaticEntriesToggled(false));
    return isWritable;
  }

  if (selectIsCalendarAutomatic(getState())) {
    dispatch(automaticEntriesToggled(false));
    dispatch(showToast('deviceCalendar.automaticOff'));
  } else {
    await dispatch(runWithPermission(enableEntries, 'deviceCalendar.automaticOn'));
  }
};

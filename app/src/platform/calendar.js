// The object API is unsuitable on iOS: it returns an entry's calendarItemIdentifier as its id but
// finds entries by eventIdentifier. The legacy API uses calendarItemIdentifier for both.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const NOT_FOUND_ERROR_CODES = { ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' };

async function findWritableCalendar() {
  // Without an entity type, iOS also requires the Reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  if (writableCalendars.length === 0) {
    return null;
  }
  if (Platform.OS === 'ios') {
    return Calendar.getDefaultCalendarAsync();
  }
  return (
    writableCalendars.find(({ isPrimary }) => isPrimary) ??
    writableCalendars.find(({ isVisible }) => isVisible) ??
    writableCalendars[0]
  );
}

function buildEventDetails({ title, start, end, timeZone, location, notes }) {
  return {
    title,
    // The native parsers require milliseconds, which the library adds when it serializes a Date.
    startDate: new Date(start),
    endDate: new Date(end),
    timeZone,
    endTimeZone: timeZone,
    location,
    notes,
  };
}

/** Resolves to false if `changeEntry` fails because the user has deleted the entry. */
async function changeExistingEntry(changeEntry) {
  try {
    await changeEntry();
    return true;
  } catch (error) {
    if (error.code === NOT_FOUND_ERROR_CODES[Platform.OS]) {
      return false;
    }
    throw error;
  }
}

export const calendar = {
  async getPermission() {
    const { status } = await Calendar.getCalendarPermissionsAsync();
    return status;
  },

  async requestPermission() {
    const { status } = await Calendar.requestCalendarPermissionsAsync();
    return status;
  },

  async findEntryId(entry) {
    const writableCalendar = await findWritableCalendar();
    if (!writableCalendar) {
      return undefined;
    }
    const { startDate, endDate } = buildEventDetails(entry);
    const events = await Calendar.getEventsAsync([writableCalendar.id], startDate, endDate);
    return events.find(({ notes }) => notes === entry.notes)?.id;
  },

  async createEntry(entry) {
    const writableCalendar = await findWritableCalendar();
    if (!writableCalendar) {
      return null;
    }
    return Calendar.createEventAsync(writableCalendar.id, buildEventDetails(entry));
  },

  updateEntry: (id, entry) =>
    changeExistingEntry(async () => {
      // Android reports a deleted entry only on a read. An update that omits `alarms` deletes them
      // on both platforms, and iOS also resets `availability`.
      const { alarms, availability } = await Calendar.getEventAsync(id);
      const userFields = { alarms: alarms ?? [], ...(Platform.OS === 'ios' && { availability }) };
      await Calendar.updateEventAsync(id, { ...buildEventDetails(entry), ...userFields });
    }),

  deleteEntry: id =>
    changeExistingEntry(async () => {
      await Calendar.getEventAsync(id);
      await Calendar.deleteEventAsync(id);
    }),
};

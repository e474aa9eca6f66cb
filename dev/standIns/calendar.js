import { isTimeZone } from '@amberlap/shared';
import { createFakePermission } from './permission.js';

export function createFakeCalendar(logCall) {
  const permission = createFakePermission();
  const entries = new Map();
  let createdCount = 0;

  function writeEntry(entryId, entry) {
    if (permission.status !== 'granted') throw new Error('calendar permission is not granted');
    if (!isTimeZone(entry.timeZone)) throw new Error(`unknown timeZone ${entry.timeZone}`);
    entries.set(entryId, entry);
    logCall('calendar', `${entryId}: "${entry.title}", ${entry.start}, ${entry.location}`);
  }

  const calendar = {
    permission,
    entries,
    isWritable: true,

    getPermission: permission.get,
    requestPermission: permission.request,

    findEntryId: async ({ start, end, notes }) =>
      [...entries.keys()].find(entryId => {
        const entry = entries.get(entryId);
        return entry.start >= start && entry.end <= end && entry.notes === notes;
      }),

    async createEntry(entry) {
      if (!calendar.isWritable) return null;
      createdCount += 1;
      const entryId = `entry-${createdCount}`;
      writeEntry(entryId, entry);
      return entryId;
    },

    async updateEntry(entryId, entry) {
      if (!entries.has(entryId)) return false;
      writeEntry(entryId, entry);
      return true;
    },
    async deleteEntry(entryId) {
      logCall('calendar', `delete ${entryId}`);
      return entries.delete(entryId);
    },
  };
  return calendar;
}

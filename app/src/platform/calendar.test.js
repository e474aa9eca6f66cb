import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar.js';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissionsAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  createEventAsync: jest.fn(),
  getEventAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  updateEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
}));

const TEXT_FIELDS = { title: 'Round 1', location: 'Tor Poznań', notes: 'https://amberlap.example' };
const ENTRY = {
  ...TEXT_FIELDS,
  start: '2027-06-12T08:00:00Z',
  end: '2027-06-12T23:30:00+02:00',
  timeZone: 'Europe/Warsaw',
};
const EXPECTED_DETAILS = {
  ...TEXT_FIELDS,
  startDate: new Date('2027-06-12T08:00:00Z'),
  endDate: new Date('2027-06-12T21:30:00Z'),
  timeZone: 'Europe/Warsaw',
  endTimeZone: 'Europe/Warsaw',
};

const READ_ONLY_CALENDAR = { id: 'readOnly', allowsModifications: false, isPrimary: true };
const HIDDEN_CALENDAR = { id: 'hidden', allowsModifications: true, isVisible: false };
const VISIBLE_CALENDAR = { id: 'visible', allowsModifications: true, isVisible: true };
const PRIMARY_CALENDAR = { id: 'primary', allowsModifications: true, isPrimary: true };

function buildNativeError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  Calendar.getCalendarsAsync.mockResolvedValue([VISIBLE_CALENDAR]);
  Calendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  Calendar.createEventAsync.mockResolvedValue('17');
  Calendar.getEventAsync.mockResolvedValue({ id: '17', availability: 'busy' });
});

describe.each([
  ['ios', 'ERR_EVENT_NOT_FOUND', 'ERR_MISSION_PERMISSIONS'],
  ['android', 'E_EVENT_NOT_FOUND', 'E_MISSING_PERMISSIONS'],
])('calendar on %s', (platform, notFoundCode, missingPermissionCode) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('reads the permission without prompting', async () => {
    Calendar.getCalendarPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await calendar.getPermission()).toBe('undetermined');
    expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the result of the permission prompt', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await calendar.requestPermission()).toBe('denied');
  });

  it('returns the id of a created entry', async () => {
    expect(await calendar.createEntry(ENTRY)).toBe('17');
  });

  it('creates an entry that starts and ends in the given time zone', async () => {
    await calendar.createEntry(ENTRY);

    expect(Calendar.createEventAsync).toHaveBeenCalledWith(expect.any(String), EXPECTED_DETAILS);
  });

  it('lists only event calendars', async () => {
    await calendar.createEntry(ENTRY);

    expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('returns null without a writable calendar', async () => {
    Calendar.getCalendarsAsync.mockResolvedValue([READ_ONLY_CALENDAR]);

    expect(await calendar.createEntry(ENTRY)).toBeNull();
  });

  it('finds the entry with the same notes between its start and end', async () => {
    Calendar.getEventsAsync.mockResolvedValue([{ id: '16' }, { id: '17', notes: ENTRY.notes }]);

    expect(await calendar.findEntryId(ENTRY)).toBe('17');
    expect(Calendar.getEventsAsync).toHaveBeenCalledWith(
      [expect.any(String)],
      EXPECTED_DETAILS.startDate,
      EXPECTED_DETAILS.endDate,
    );
  });

  it("does not match the user's own entry that quotes the link", async () => {
    Calendar.getEventsAsync.mockResolvedValue([{ id: '16', notes: `Hotel for ${ENTRY.notes}` }]);

    expect(await calendar.findEntryId(ENTRY)).toBeUndefined();
  });

  it('sends every field in an update', async () => {
    expect(await calendar.updateEntry('17', ENTRY)).toBe(true);
    expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
      '17',
      expect.objectContaining(EXPECTED_DETAILS),
    );
  });

  it('returns false when the user deleted the entry', async () => {
    Calendar.getEventAsync.mockRejectedValue(buildNativeError(notFoundCode));

    expect(await calendar.updateEntry('17', ENTRY)).toBe(false);
  });

  it('deletes an entry', async () => {
    await calendar.deleteEntry('17');
    expect(Calendar.deleteEventAsync).toHaveBeenCalledWith('17');
  });

  it('does not fail to delete an entry that the user deleted', async () => {
    Calendar.getEventAsync.mockRejectedValue(buildNativeError(notFoundCode));
    expect(await calendar.deleteEntry('17')).toBe(false);
  });

  it('rejects an update after the permission was revoked', async () => {
    Calendar.getEventAsync.mockRejectedValue(buildNativeError(missingPermissionCode));

    await expect(calendar.updateEntry('17', ENTRY)).rejects.toThrow(missingPermissionCode);
  });
});

describe('calendar, iOS only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('creates an entry in the default calendar', async () => {
    await calendar.createEntry(ENTRY);

    expect(Calendar.createEventAsync).toHaveBeenCalledWith('default', expect.anything());
  });

  it("preserves the user's alarms and availability in an update", async () => {
    const userFields = { alarms: [{ relativeOffset: -60 }], availability: 'free' };
    Calendar.getEventAsync.mockResolvedValue({ id: '17', ...userFields });

    await calendar.updateEntry('17', ENTRY);

    expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
      '17',
      expect.objectContaining(userFields),
    );
  });
});

describe('calendar, Android only', () => {
  it.each([
    ['primary', [READ_ONLY_CALENDAR, HIDDEN_CALENDAR, VISIBLE_CALENDAR, PRIMARY_CALENDAR]],
    ['visible', [READ_ONLY_CALENDAR, HIDDEN_CALENDAR, VISIBLE_CALENDAR]],
    ['hidden', [READ_ONLY_CALENDAR, HIDDEN_CALENDAR]],
  ])('selects the %s calendar when no writable one ranks higher', async (expectedId, calendars) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Calendar.getCalendarsAsync.mockResolvedValue(calendars);

    await calendar.createEntry(ENTRY);

    expect(Calendar.createEventAsync).toHaveBeenCalledWith(expectedId, expect.anything());
  });
});

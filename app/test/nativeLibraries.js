import { createFakeStorage } from '../../dev/standIns/storage.js';

const GRANTED = { status: 'granted', authorizationStatus: 1 };

// The app calls these for their side effects, or only on screens that the tests do not open.
const PASSIVE_LIBRARIES = {
  '@react-native-community/datetimepicker': {},
  'expo-clipboard': {},
  'expo-image': {},
  'expo-splash-screen': { hideAsync() {}, preventAutoHideAsync() {} },
  'react-native-haptic-feedback': { trigger() {} },
  'react-native-image-crop-picker': {},
  'react-native-image-picker': {},
  'react-native-localize': {
    getLocales: () => [{ languageCode: 'en' }],
    getTimeZone: () => 'Europe/Riga',
  },
  'react-native-video': {},
  'react-native-webview': {},
};

const createNotifee = ({ triggers }) => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  TriggerType: { TIMESTAMP: 0 },
  createChannels() {},
  displayNotification() {},
  onBackgroundEvent() {},
  onForegroundEvent() {},
  getInitialNotification: async () => null,
  getNotificationSettings: async () => GRANTED,
  getTriggerNotificationIds: async () => [...triggers.keys()],
  cancelTriggerNotifications: async ids => ids.forEach(id => triggers.delete(id)),
  createTriggerNotification: async ({ id, title }, { timestamp }) =>
    triggers.set(id, { title, timestamp }),
});

const createExpoCalendar = ({ calendarEvents }) => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissionsAsync: async () => GRANTED,
  requestCalendarPermissionsAsync: async () => GRANTED,
  getCalendarsAsync: async () => [{ id: 'personal', allowsModifications: true }],
  getDefaultCalendarAsync: async () => ({ id: 'personal' }),
  getEventsAsync: async () => [],
  getEventAsync: async id => calendarEvents[id],
  createEventAsync: async (calendarId, details) => String(calendarEvents.push(details) - 1),
  // As in both native implementations, an update without `alarms` removes the existing ones.
  updateEventAsync: async (id, details) =>
    Object.assign(calendarEvents[id], { alarms: [] }, details),
});

/** Returns what the system keeps for the app between launches. */
export const createNativeState = () => ({
  storageValues: {},
  triggers: new Map(),
  calendarEvents: [],
});

/** Mocks each native library over `state`, which also receives `RootComponent` and `runTask`. */
export function mockNativeLibraries(state) {
  const libraries = {
    ...PASSIVE_LIBRARIES,
    '@notifee/react-native': createNotifee(state),
    '@react-native-async-storage/async-storage': createFakeStorage(state.storageValues),
    expo: { registerRootComponent: RootComponent => Object.assign(state, { RootComponent }) },
    'expo-background-task': {
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      registerTaskAsync() {},
    },
    'expo-calendar/legacy': createExpoCalendar(state),
    'expo-task-manager': { defineTask: (name, runTask) => Object.assign(state, { runTask }) },
  };
  for (const [name, library] of Object.entries(libraries)) jest.doMock(name, () => library);
}

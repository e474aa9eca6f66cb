import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi.js';
import { attendanceSlice } from './slices/attendance.js';
import { calendarEntriesSlice } from './slices/calendarEntries.js';
import { clockSlice } from './slices/clock.js';
import { connectionSlice } from './slices/connection.js';
import { notificationsSlice } from './slices/notifications.js';
import { queryCacheSlice } from './slices/queryCache.js';
import { sessionSlice } from './slices/session.js';
import { settingsSlice } from './slices/settings.js';
import { toastSlice } from './slices/toast.js';

const reducer = combineSlices(
  baseApi,
  attendanceSlice,
  calendarEntriesSlice,
  clockSlice,
  connectionSlice,
  notificationsSlice,
  queryCacheSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
);

/** `dependencies` is the third argument of every thunk. */
export const createStore = dependencies =>
  configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached list on each action. Uploads and toast actions also
        // carry values that are not serializable.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // The default waits for an animation frame, which the background task does not get.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api/api.js';
import { attendanceSlice } from './slices/attendance.js';
import { attendeeCountsSlice } from './slices/attendeeCounts.js';
import { calendarLinksSlice } from './slices/calendarLinks.js';
import { catalogSlice } from './slices/catalog.js';
import { clockSlice } from './slices/clock.js';
import { connectionSlice } from './slices/connection.js';
import { footerLockSlice } from './slices/footerLock.js';
import { notificationsSlice } from './slices/notifications.js';
import { pendingWritesSlice } from './slices/pendingWrites.js';
import { sessionSlice } from './slices/session.js';
import { settingsSlice } from './slices/settings.js';
import { toastSlice } from './slices/toast.js';

const reducer = combineSlices(
  api,
  attendanceSlice,
  attendeeCountsSlice,
  calendarLinksSlice,
  catalogSlice,
  clockSlice,
  connectionSlice,
  footerLockSlice,
  notificationsSlice,
  pendingWritesSlice,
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
        // Both checks would traverse the whole catalog on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, which the background task does not get.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

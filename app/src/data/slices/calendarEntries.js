import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../actions.js';

/** Maps an event id to `{ entryId, revision }` of its entry in the device calendar. */
export const calendarEntriesSlice = createSlice({
  name: 'calendarEntries',
  initialState: {},
  reducers: {
    entrySaved(state, { payload: { event, entryId } }) {
      state[event.id] = { entryId, revision: event.revision };
    },
    entryDeleted(state, { payload: eventId }) {
      delete state[eventId];
    },
    entriesCleared: () => ({}),
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.calendarEntries ?? state),
});

export const { entrySaved, entryDeleted, entriesCleared } = calendarEntriesSlice.actions;
export const selectCalendarEntries = state => state.calendarEntries;

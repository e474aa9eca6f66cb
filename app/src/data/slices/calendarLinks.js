import { createSlice } from '@reduxjs/toolkit';
import { accountCleared, stateRestored } from '../actions.js';

/**
 * `links` maps an event id to `{ entryId, content, isAutomatic }`: its entry in the device calendar,
 * what the app last wrote to it, and whether attendance created it. `entryId` is null after the user
 * deleted the entry.
 */
export const calendarLinksSlice = createSlice({
  name: 'calendarLinks',
  initialState: { isAutomatic: false, links: {} },
  reducers: {
    automaticEntriesToggled(state, { payload: isAutomatic }) {
      state.isAutomatic = isAutomatic;
    },
    linkSaved(state, { payload: { eventId, ...link } }) {
      state.links[eventId] = { ...state.links[eventId], ...link };
    },
    linkRemoved(state, { payload: eventId }) {
      delete state.links[eventId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => ({ ...state, ...payload.calendarLinks }))
      .addCase(accountCleared, state => {
        state.isAutomatic = false;
        for (const link of Object.values(state.links)) link.isAutomatic = false;
      }),
  selectors: {
    selectIsCalendarAutomatic: state => state.isAutomatic,
    selectCalendarLinks: state => state.links,
  },
});

export const { automaticEntriesToggled, linkSaved, linkRemoved } = calendarLinksSlice.actions;
export const { selectIsCalendarAutomatic, selectCalendarLinks } = calendarLinksSlice.selectors;

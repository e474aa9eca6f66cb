import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { stateRestored, writeConfirmed } from '../actions.js';
import { selectAttendance, selectConfirmedAttendance } from './attendance.js';

/** Maps event ids to counts. An event without attendees may be missing. */
export const attendeeCountsSlice = createSlice({
  name: 'attendeeCounts',
  initialState: {},
  reducers: {
    countsReceived: (state, { payload: counts }) => (shallowEqual(state, counts) ? state : counts),
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => payload.attendeeCounts ?? state)
      .addCase(writeConfirmed, (state, { payload: { kind, key, result } }) => {
        if (kind === 'attendance') state[key] = result.attendeeCount;
      }),
});

export const { countsReceived } = attendeeCountsSlice.actions;
export const selectAttendeeCounts = attendeeCountsSlice.selectSlice;

/** Selects the count including the user's own pending write. */
export function selectAttendeeCount(state, eventId) {
  const isAttending = eventId in selectAttendance(state);
  const isCounted = eventId in (selectConfirmedAttendance(state) ?? {});
  const otherRiderCount = (selectAttendeeCounts(state)[eventId] ?? 0) - Number(isCounted);
  return Math.max(0, otherRiderCount) + Number(isAttending);
}

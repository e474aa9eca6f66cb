import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { accountCleared, stateRestored, writeConfirmed } from '../actions.js';
import { selectEvents } from './catalog.js';
import { selectPendingWrites } from './pendingWrites.js';
import { selectToken } from './session.js';

const initialState = {
  // Maps the id of each attended event to its registered mark. It is null until it is known.
  confirmed: null,
  // The marks of the events that were un-attended since launch. Attending again restores them.
  removedMarks: {},
};

/** Applies the write `{ isAttending, isRegistered? }` to `marks`, as the server does. */
function applyWrite(marks, eventId, { isAttending, isRegistered }) {
  if (isAttending) marks[eventId] = isRegistered ?? marks[eventId] ?? false;
  else delete marks[eventId];
}

export const attendanceSlice = createSlice({
  name: 'attendance',
  initialState,
  reducers: {
    attendanceReceived(state, { payload: { items } }) {
      const confirmed = Object.fromEntries(items.map(item => [item.eventId, item.isRegistered]));
      if (!shallowEqual(state.confirmed, confirmed)) state.confirmed = confirmed;
    },
    markRemoved(state, { payload: { eventId, isRegistered } }) {
      state.removedMarks[eventId] = isRegistered;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.confirmed = payload.account?.attendance ?? null;
      })
      .addCase(accountCleared, () => initialState)
      .addCase(writeConfirmed, (state, { payload: { kind, key, value } }) => {
        if (kind === 'attendance' && state.confirmed) applyWrite(state.confirmed, key, value);
      }),
  selectors: {
    selectConfirmedAttendance: state => state.confirmed,
    selectIsAttendanceKnown: state => state.confirmed !== null,
    selectRemovedMark: (state, eventId) => state.removedMarks[eventId],
  },
});

export const { attendanceReceived, markRemoved } = attendanceSlice.actions;
export const { selectConfirmedAttendance, selectIsAttendanceKnown, selectRemovedMark } =
  attendanceSlice.selectors;

/** Like selectConfirmedAttendance, with the pending writes applied. It outlives an expired session. */
export const selectAttendance = createSelector(
  [selectConfirmedAttendance, state => selectPendingWrites(state).attendance],
  (confirmed, pending) => {
    const marks = { ...confirmed };
    Object.entries(pending).forEach(([eventId, write]) => applyWrite(marks, eventId, write));
    return marks;
  },
);

export const selectAttendedEvents = createSelector(
  [selectEvents, selectAttendance],
  (events, marks) => events.filter(event => event.id in marks),
);

export const selectIsAttending = (state, eventId) =>
  selectToken(state) !== null && eventId in selectAttendance(state);

export const selectIsRegistered = (state, eventId) =>
  selectIsAttending(state, eventId) && selectAttendance(state)[eventId];

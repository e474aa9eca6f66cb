// Overlays the user's own changes on cached responses, so that one tap updates every screen
// without rewriting any cached list.
import { createSelector, createSlice, isFulfilled } from '@reduxjs/toolkit';
import { sessionEnded, stateRestored } from '../actions.js';
import { EVENT_ENDPOINTS, resultCached, selectCachedData } from './queryCache.js';
import { selectUserId } from './session.js';

// Each map is keyed by event id.
const initialState = {
  // The last tap, until the server confirms it: { event, isAttending, attendeeCount }.
  intents: {},
  // A confirmed write, until the attendance list includes it: { event, isAttending, confirmedAt }.
  changes: {},
  // The newest known count of an event that the user changed: { attendeeCount, confirmedAt }.
  counts: {},
};

export const attendanceSlice = createSlice({
  name: 'attendance',
  initialState,
  reducers: {
    attendanceRequested(state, { payload: intent }) {
      state.intents[intent.event.id] = intent;
    },
    attendanceConfirmed(state, { payload: { intent, result, confirmedAt } }) {
      const { event } = intent;
      state.changes[event.id] = { event, isAttending: result.isAttending, confirmedAt };
      state.counts[event.id] = { attendeeCount: result.attendeeCount, confirmedAt };
      const isLastIntent = state.intents[event.id].isAttending === intent.isAttending;
      if (isLastIntent) delete state.intents[event.id];
    },
    attendanceFailed(state, { payload: eventId }) {
      delete state.intents[eventId];
    },
  },
  // A response supersedes a write only if it was requested after that write was confirmed.
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => ({ ...state, ...payload.attendance }))
      .addCase(sessionEnded, () => initialState)
      .addCase(resultCached, (state, { payload: { entry, requestedAt } }) => {
        if (entry.endpointName !== 'getAttendedEvents') return;
        for (const [eventId, { confirmedAt }] of Object.entries(state.changes)) {
          if (confirmedAt <= requestedAt) delete state.changes[eventId];
        }
      })
      .addMatcher(isFulfilled, (state, { payload, meta }) => {
        if (!EVENT_ENDPOINTS.includes(meta.arg.endpointName)) return;
        for (const { id, attendeeCount } of [payload].flat()) {
          const count = state.counts[id];
          if (count?.confirmedAt <= meta.baseQueryMeta.requestedAt)
            count.attendeeCount = attendeeCount;
        }
      }),
});

export const { attendanceRequested, attendanceConfirmed, attendanceFailed } =
  attendanceSlice.actions;

function applyChanges(events, changes) {
  if (!events || Object.keys(changes).length === 0) return events;

  const eventsById = new Map(events.map(event => [event.id, event]));
  for (const { event, isAttending } of Object.values(changes)) {
    if (!isAttending) eventsById.delete(event.id);
    else if (!eventsById.has(event.id)) eventsById.set(event.id, event);
  }
  return [...eventsById.values()].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

// applyChanges returns its input when nothing changed, which reselect would report as a mistake.
const SELECTOR_OPTIONS = { devModeChecks: { identityFunctionCheck: 'never' } };

/** Selects the attended events that the server has confirmed, or undefined if they are unknown. */
export const selectConfirmedEvents = createSelector(
  [
    state => selectCachedData(state, 'getAttendedEvents', selectUserId(state)),
    state => state.attendance.changes,
  ],
  applyChanges,
  SELECTOR_OPTIONS,
);

/** Like selectConfirmedEvents, but including unconfirmed taps. */
export const selectAttendedEvents = createSelector(
  [selectConfirmedEvents, state => state.attendance.intents],
  applyChanges,
  SELECTOR_OPTIONS,
);

const selectConfirmedIds = createSelector(
  [selectConfirmedEvents],
  events => new Set(events?.map(event => event.id)),
);

export const selectIntent = (state, eventId) => state.attendance.intents[eventId];

export function selectIsAttending(state, eventId) {
  const change = selectIntent(state, eventId) ?? state.attendance.changes[eventId];
  return change?.isAttending ?? selectConfirmedIds(state).has(eventId);
}

export const selectAttendeeCount = (state, event) =>
  (selectIntent(state, event.id) ?? state.attendance.counts[event.id] ?? event).attendeeCount;

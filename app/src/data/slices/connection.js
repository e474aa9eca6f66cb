import { createSlice } from '@reduxjs/toolkit';
import { stateRestored, writeConfirmed } from '../actions.js';

export const connectionSlice = createSlice({
  name: 'connection',
  // `failedReads` maps the name of a synchronized read to whether its last attempt failed.
  initialState: { isOffline: false, failedReads: {}, confirmedWriteCount: 0, restoredAt: 0 },
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
      state.failedReads = {};
    },
    readFinished(state, { payload: { name, hasFailed } }) {
      state.failedReads[name] = hasFailed;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.restoredAt = payload.restoredAt;
      })
      .addCase(writeConfirmed, state => {
        state.confirmedWriteCount += 1;
      }),
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectFailedReads: state => state.failedReads,
    selectConfirmedWriteCount: state => state.confirmedWriteCount,
    selectRestoredAt: state => state.restoredAt,
  },
});

export const { connectionLost, connectionRestored, readFinished } = connectionSlice.actions;
export const { selectIsOffline, selectFailedReads, selectConfirmedWriteCount, selectRestoredAt } =
  connectionSlice.selectors;

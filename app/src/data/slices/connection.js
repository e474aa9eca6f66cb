import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import { stateRestored } from '../actions.js';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, lastResponseAt: null },
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.lastResponseAt = payload.lastResponseAt ?? null;
      })
      .addMatcher(isFulfilled, (state, { meta }) => {
        state.lastResponseAt = meta.fulfilledTimeStamp;
      }),
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectLastResponseAt: state => state.lastResponseAt,
  },
});

export const { connectionLost, connectionRestored } = connectionSlice.actions;
export const { selectIsOffline, selectLastResponseAt } = connectionSlice.selectors;

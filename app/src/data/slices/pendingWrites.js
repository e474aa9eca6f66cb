import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { accountCleared, stateRestored, writeConfirmed } from '../actions.js';

// By kind of write, maps each key to the last value that the server has not answered yet.
const initialState = { attendance: {}, follow: {}, preference: {}, profile: {} };

function removeAnsweredWrite(state, { payload: { kind, key, value } }) {
  const isLastValue = shallowEqual(state[kind][key], value);
  if (isLastValue) delete state[kind][key];
}

export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState,
  reducers: {
    writeRequested(state, { payload: { kind, key, value } }) {
      state[kind][key] = value;
    },
    writeRefused: removeAnsweredWrite,
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => ({
        ...state,
        ...payload.account?.pendingWrites,
      }))
      .addCase(accountCleared, () => initialState)
      .addCase(writeConfirmed, removeAnsweredWrite),
});

export const { writeRequested, writeRefused } = pendingWritesSlice.actions;
export const selectPendingWrites = pendingWritesSlice.selectSlice;

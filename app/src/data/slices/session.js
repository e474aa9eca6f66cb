import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionEnded, stateRestored } from '../actions.js';
import { accountApi } from '../api/accountApi.js';

const isUserResponse = isAnyOf(
  accountApi.fetchUser.matchFulfilled,
  accountApi.updateUser.matchFulfilled,
);

const initialState = {
  token: null,
  user: null,
  // Set after a 401, until the next sign-in. This user's reminders stay scheduled.
  expiredUserId: null,
  // Preference changes that the server has not confirmed yet.
  pendingPreferences: {},
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: { token, user } }) => ({ ...initialState, token, user }),
    preferenceRequested(state, { payload: { name, isEnabled } }) {
      state.pendingPreferences[name] = isEnabled;
    },
    preferenceSettled(state, { payload: { name, isEnabled } }) {
      if (state.pendingPreferences[name] === isEnabled) delete state.pendingPreferences[name];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => ({ ...state, ...payload.session }))
      .addCase(sessionEnded, (state, { payload }) => ({
        ...initialState,
        expiredUserId: payload.isExpired ? state.user.id : null,
      }))
      .addMatcher(isUserResponse, (state, { payload: user }) => {
        // A response can arrive after its user has signed out.
        if (user.id === state.user?.id) state.user = user;
      }),
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectExpiredUserId: state => state.expiredUserId,
    selectPendingPreference: (state, name) => state.pendingPreferences[name],
    selectPreference: (state, name) =>
      state.pendingPreferences[name] ?? state.user?.notifyPrefs[name] ?? false,
  },
});

export const { sessionStarted, preferenceRequested, preferenceSettled } = sessionSlice.actions;

export const {
  selectToken,
  selectUser,
  selectUserId,
  selectExpiredUserId,
  selectPendingPreference,
  selectPreference,
} = sessionSlice.selectors;

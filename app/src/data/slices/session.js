import { createSelector, createSlice } from '@reduxjs/toolkit';
import { accountCleared, stateRestored, writeConfirmed } from '../actions.js';
import { selectPendingWrites } from './pendingWrites.js';

const initialState = {
  token: null,
  // After a 401 the user stays without a token, and so do their attendance and reminders.
  user: null,
  // `{ email, requestId, requestedAt }` of the last requested sign-in code.
  codeRequest: null,
};

/** By kind of write, returns the user with that write applied. */
const USER_WRITES = {
  profile: (user, name, value) => ({ ...user, [name]: value }),
  preference: (user, name, value) => ({
    ...user,
    notifyPrefs: { ...user.notifyPrefs, [name]: value },
  }),
  follow(user, organizerId, isFollowing) {
    const otherIds = user.followedOrganizerIds.filter(id => id !== organizerId);
    return { ...user, followedOrganizerIds: isFollowing ? [...otherIds, organizerId] : otherIds };
  },
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: { token, user } }) => ({ ...initialState, token, user }),
    sessionExpired(state) {
      state.token = null;
    },
    userReceived(state, { payload: user }) {
      state.user = user;
    },
    codeRequested(state, { payload: codeRequest }) {
      state.codeRequest = codeRequest;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload: { token, user, codeRequest } }) => ({
        token,
        user,
        codeRequest,
      }))
      .addCase(accountCleared, () => initialState)
      .addCase(writeConfirmed, (state, { payload: { kind, key, value } }) => {
        if (kind in USER_WRITES) state.user = USER_WRITES[kind](state.user, key, value);
      }),
  selectors: {
    selectToken: state => state.token,
    selectConfirmedUser: state => state.user,
    selectIsSessionExpired: state => state.token === null && state.user !== null,
    selectCodeRequest: state => state.codeRequest,
  },
});

export const { sessionStarted, sessionExpired, userReceived, codeRequested } = sessionSlice.actions;
export const { selectToken, selectConfirmedUser, selectIsSessionExpired, selectCodeRequest } =
  sessionSlice.selectors;

function applyPendingWrites(confirmedUser, profile, preference, follow) {
  let user = confirmedUser && { ...confirmedUser };
  for (const [kind, values] of Object.entries({ profile, preference, follow })) {
    for (const [key, value] of Object.entries(values)) user = USER_WRITES[kind](user, key, value);
  }
  return user;
}

const selectAccountOwner = createSelector(
  [
    selectConfirmedUser,
    state => selectPendingWrites(state).profile,
    state => selectPendingWrites(state).preference,
    state => selectPendingWrites(state).follow,
  ],
  applyPendingWrites,
);

/** Selects the signed-in user with their pending writes applied, or null. */
export const selectUser = state => (selectToken(state) ? selectAccountOwner(state) : null);

export const selectUserId = state => selectUser(state)?.id;

export const selectPreference = (state, name) =>
  selectAccountOwner(state)?.notifyPrefs[name] ?? false;

export const selectFollowedIds = state => selectUser(state)?.followedOrganizerIds;

export const selectIsFollowing = (state, organizerId) =>
  selectFollowedIds(state)?.includes(organizerId) ?? false;

import { createSelector, createSlice } from '@reduxjs/toolkit';
import { accountCleared, stateRestored } from '../actions.js';
import { selectFollowedIds } from './session.js';

const NO_FILTERS = { types: [], countries: [], classes: [], isFollowing: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    // `language` follows the device while `chosenLanguage` is null.
    language: null,
    chosenLanguage: null,
    filters: NO_FILTERS,
    hiddenRiderIds: [],
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => Object.assign(state, changes),
    filtersChanged(state, { payload: changes }) {
      Object.assign(state.filters, changes);
    },
    filtersCleared(state) {
      state.filters = NO_FILTERS;
    },
    riderHidden(state, { payload: userId }) {
      state.hiddenRiderIds.push(userId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => ({ ...state, ...payload.settings }))
      .addCase(accountCleared, state => {
        state.filters.isFollowing = false;
      }),
  selectors: {
    selectLanguage: state => state.language,
    selectChosenLanguage: state => state.chosenLanguage,
    selectHiddenRiderIds: state => state.hiddenRiderIds,
  },
});

export const { settingsChanged, filtersChanged, filtersCleared, riderHidden } =
  settingsSlice.actions;
export const { selectLanguage, selectChosenLanguage, selectHiddenRiderIds } =
  settingsSlice.selectors;

/** Selects the argument of filterEvents. `organizerIds` is undefined unless Following is on. */
export const selectFilters = createSelector(
  [
    state => state.settings.filters,
    state => (state.settings.filters.isFollowing ? selectFollowedIds(state) : undefined),
  ],
  ({ types, countries, classes }, organizerIds) => ({ types, countries, classes, organizerIds }),
);

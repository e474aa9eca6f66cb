import { DEFAULT_LANGUAGE } from '@amberlap/shared';
import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: DEFAULT_LANGUAGE, filters: { types: [], countries: [] } },
  reducers: {
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
    filtersChanged(state, { payload: changes }) {
      Object.assign(state.filters, changes);
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectFilters: state => state.filters,
  },
});

export const { languageChanged, filtersChanged } = settingsSlice.actions;
export const { selectLanguage, selectFilters } = settingsSlice.selectors;

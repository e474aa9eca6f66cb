// The last result of each cached query. RTK Query discards a result when no screen uses it; this
// slice keeps it, is saved to the device, and is what a screen shows until a response arrives.
import { createSlice } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { sessionEnded, stateRestored } from '../actions.js';

const PRIVATE_ENDPOINTS = ['getAttendedEvents', 'getOwnLapTimes', 'getOwnSubmissions'];

/** The endpoints that return events. Those with full details precede the one with summaries. */
export const EVENT_ENDPOINTS = ['getEvent', 'getAttendedEvents', 'getEvents'];

/** Maps RTK Query's cache key to `{ endpointName, data, receivedAt }`. */
export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState: {},
  reducers: {
    resultCached(state, { payload: { cacheKey, entry } }) {
      state[cacheKey] = entry;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => payload.queryCache)
      .addCase(sessionEnded, state => {
        for (const [cacheKey, { endpointName }] of Object.entries(state)) {
          if (PRIVATE_ENDPOINTS.includes(endpointName)) delete state[cacheKey];
        }
      }),
});

export const { resultCached } = queryCacheSlice.actions;

export const selectQueryCache = state => state.queryCache;

export const selectCachedData = (state, endpointName, queryArgs) =>
  state.queryCache[defaultSerializeQueryArgs({ endpointName, queryArgs })]?.data;

/**
 * Returns the version of a record with the highest revision in the results of `endpointNames`,
 * which are records or lists of records. An earlier endpoint wins a tie.
 */
export function findNewestRecord(queryCache, endpointNames, recordId) {
  const entries = Object.values(queryCache);
  const versions = endpointNames
    .flatMap(name => entries.filter(entry => entry.endpointName === name))
    .map(({ data }) => (Array.isArray(data) ? data : [data]).find(({ id }) => id === recordId))
    .filter(Boolean);
  const revision = Math.max(...versions.map(version => version.revision));
  return versions.find(version => version.revision === revision);
}

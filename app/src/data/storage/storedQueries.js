import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { api } from '../api/api.js';
import { QUERIES } from '../api/queries.js';
import { readValues } from './jsonStorage.js';

const MAX_RESULTS_PER_QUERY = 20;
const STORED_NAMES = Object.keys(QUERIES).filter(name => QUERIES[name].isStored);

const getStorageKey = endpointName => `results:${endpointName}`;

// Memoized, so an unchanged result is not written again.
const buildEntry = weakMapMemoize((value, endpointName, arg) => ({ endpointName, arg, value }));

/** Lists the newest results of a query, as arguments of upsertQueryEntries. */
const listEntries = (state, name) =>
  api.util
    .selectCachedArgsForQuery(state, name)
    .map(argument => api.endpoints[name].select(argument)(state))
    .filter(result => result.data !== undefined)
    .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .slice(0, MAX_RESULTS_PER_QUERY)
    .map(result => buildEntry(result.data, name, result.originalArgs));

export const selectQueryValues = createSelector([state => state.api], apiState =>
  Object.fromEntries(
    STORED_NAMES.map(name => [getStorageKey(name), listEntries({ api: apiState }, name)]),
  ),
);

export const listPublicQueryEntries = state =>
  STORED_NAMES.filter(name => !QUERIES[name].isPrivate).flatMap(name => listEntries(state, name));

export async function readQueryEntries(storage) {
  const values = await readValues(storage, STORED_NAMES.map(getStorageKey));
  return Object.values(values).filter(Array.isArray).flat();
}

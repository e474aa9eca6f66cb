import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findNewestRecord, selectCachedData, selectQueryCache } from './slices/queryCache.js';
import { selectUserId } from './slices/session.js';

// RTK Query throws when a skipped query is refetched.
const skipRefetch = async () => {};

/**
 * Runs a query. Returns `{ data, error, isFetching, refetch }`, where `data` is the stored result
 * until a response arrives.
 */
export function useCachedQuery(endpoint, queryArgs, options) {
  const { currentData, error, isFetching, refetch } = endpoint.useQuery(queryArgs, options);
  const isSkipped = queryArgs === skipToken;
  const cachedData = useSelector(state =>
    isSkipped ? undefined : selectCachedData(state, endpoint.name, queryArgs),
  );
  return {
    data: currentData ?? cachedData,
    error,
    isFetching,
    refetch: isSkipped ? skipRefetch : refetch,
  };
}

/** Runs a private query, keyed by the user's id. It does nothing for a guest. */
export function useOwnQuery(endpoint, options) {
  const userId = useSelector(selectUserId);
  return { ...useCachedQuery(endpoint, userId ?? skipToken, options), needsSignIn: !userId };
}

/**
 * Runs the query for one record. `data` is the newest version in the cached results of
 * `endpointNames`, so a record that was only seen in a list opens at once.
 */
export function useRecordQuery(endpoint, recordId, endpointNames) {
  const query = useCachedQuery(endpoint, recordId, { refetchOnMountOrArgChange: true });
  const queryCache = useSelector(selectQueryCache);
  const data = useMemo(
    () => findNewestRecord(queryCache, endpointNames, recordId),
    [queryCache, endpointNames, recordId],
  );
  return { ...query, data: data ?? query.data };
}

/** Combines named queries into one whose `data` has all their results, or is undefined. */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName).filter(([, query]) => query);
  const queries = entries.map(([, query]) => query);
  const hasAllData = queries.every(query => query.data !== undefined);
  return {
    data: hasAllData
      ? Object.fromEntries(entries.map(([name, query]) => [name, query.data]))
      : undefined,
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

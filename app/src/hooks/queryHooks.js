// Each hook returns a query, `{ data, error, refetch? }`, whose state QueryState can show.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { api } from '../data/api/api.js';
import { QUERIES } from '../data/api/queries.js';
import { selectHasCatalog, selectSynchronizedAt } from '../data/slices/catalog.js';
import { selectFailedReads, selectRestoredAt } from '../data/slices/connection.js';
import { selectToken } from '../data/slices/session.js';
import { synchronizeCatalog } from '../services/catalog.js';

const MAX_AGE_MS = 30_000;

function isResultStale(state, name, argument) {
  const { isError, fulfilledTimeStamp } = api.endpoints[name].select(argument)(state);
  const oldestTime = Math.max(Date.now() - MAX_AGE_MS, selectRestoredAt(state));
  return QUERIES[name].isVolatile || isError || fulfilledTimeStamp <= oldestTime;
}

/** Runs a member of QUERIES. A stale result is refetched on focus and after a synchronization. */
export function useScreenQuery(name, argument, { isEnabled = true } = {}) {
  const store = useStore();
  const needsSignIn = useSelector(state => Boolean(QUERIES[name].isPrivate) && !selectToken(state));
  const skip = needsSignIn || !isEnabled;
  const { currentData, error, isFetching, refetch } = api.endpoints[name].useQuery(argument, {
    skip,
  });

  useFocusEffect(
    useCallback(() => {
      if (skip) return undefined;

      let checkedTime;
      function refetchIfStale() {
        const state = store.getState();
        if (checkedTime === selectSynchronizedAt(state)) return;
        checkedTime = selectSynchronizedAt(state);
        if (isResultStale(state, name, argument)) refetch();
      }

      refetchIfStale();
      return store.subscribe(refetchIfStale);
    }, [store, name, argument, skip, refetch]),
  );

  return skip ? { needsSignIn } : { data: currentData, error, isFetching, refetch };
}

/** The query of a screen that lists catalog records. `isReady` can require more, such as attendance. */
export function useCatalogQuery(isReady = true) {
  const hasCatalog = useSelector(selectHasCatalog);
  const hasFailed = Object.values(useSelector(selectFailedReads)).includes(true);
  return hasCatalog && isReady ? { data: true } : { error: hasFailed ? {} : undefined };
}

/** The query of a screen about `record`. A missing one may be new, so it synchronizes before a 404. */
export function useRecordQuery(record) {
  const dispatch = useDispatch();
  const hasFailed = useSelector(selectFailedReads).catalog;
  const [hasSynchronized, setHasSynchronized] = useState(false);

  const isMissing = !record;
  useEffect(() => {
    if (isMissing) dispatch(synchronizeCatalog()).then(() => setHasSynchronized(true));
  }, [dispatch, isMissing]);

  if (record) return { data: record };
  if (!hasSynchronized || hasFailed === undefined) return {};
  return { error: hasFailed ? {} : { code: 'NOT_FOUND' } };
}

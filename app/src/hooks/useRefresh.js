import { useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext.js';

/** A refresh that the user asks for: it refetches `query` and synchronizes. */
export function useRefresh(query) {
  const { synchronizeDevice } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen() {
    setIsRefreshing(true);
    await Promise.all([query.refetch?.(), synchronizeDevice({ includesPastCounts: true })]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshScreen };
}

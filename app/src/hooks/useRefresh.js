import { useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext.js';

/** A refresh that the user asks for: it refetches `query` and also retries the connection. */
export function useRefresh(query) {
  const { synchronize } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), synchronize()]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}

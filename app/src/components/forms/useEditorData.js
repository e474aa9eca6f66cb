import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * Returns the latest data of `query`, or undefined while nothing is cached. It refetches on mount,
 * because an edit of an outdated revision cannot be approved. The data outlives an expired session,
 * so that the form keeps its input.
 */
export function useEditorData(query) {
  const [data, setData] = useState(query.data);

  const refetch = useEffectEvent(() => query.refetch());
  useEffect(() => {
    refetch();
  }, []);

  if (query.data && !shallowEqual(query.data, data)) setData(query.data);
  return data;
}

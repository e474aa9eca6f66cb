import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns the data that an editor starts from, or undefined while it loads. It is refetched first,
 * because an edit of an outdated revision cannot be approved, and then kept, so that neither a later
 * response nor an expired session discards the user's input.
 */
export function useEditorData(query) {
  const [isRefetched, setIsRefetched] = useState(false);
  const [data, setData] = useState(undefined);

  const refetch = useEffectEvent(() => query.refetch());
  useEffect(() => {
    refetch().then(() => setIsRefetched(true));
  }, []);

  if (!data && isRefetched && !query.isFetching && query.data) setData(query.data);
  return data;
}

import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * Returns the last defined `data`. A form that depends on it stays mounted, and keeps its input,
 * when the session expires or its record is removed.
 */
export function useEditorData(data) {
  const [lastData, setLastData] = useState(data);
  if (data && !shallowEqual(data, lastData)) setLastData(data);
  return lastData;
}

import { useEditorData } from '../../components/forms/useEditorData.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { tracksApi } from '../../data/api/tracksApi.js';
import { useOwnQuery } from '../../data/useCachedQuery.js';
import { LapTimeForm } from './LapTimeForm.jsx';

export function LapTimeEditorScreen({ route }) {
  const query = useOwnQuery(tracksApi.getOwnLapTimes);
  const lapTimes = useEditorData(query);

  if (!lapTimes) return <QueryScreen query={query} />;
  return <LapTimeForm track={route.params.track} lapTimes={lapTimes} />;
}

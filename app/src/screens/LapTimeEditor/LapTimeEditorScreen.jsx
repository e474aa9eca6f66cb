import { useSelector } from 'react-redux';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { selectTrack } from '../../data/slices/catalog.js';
import { useRecordQuery, useScreenQuery } from '../../hooks/queryHooks.js';
import { LapTimeForm } from './LapTimeForm.jsx';

/** The optional param `lapDate` is the date of the event at which a new time was set. */
export function LapTimeEditorScreen({ route }) {
  const { trackId, lapDate } = route.params;
  const trackQuery = useRecordQuery(useSelector(state => selectTrack(state, trackId)));
  const lapTimesQuery = useScreenQuery('getOwnLapTimes');
  const track = useEditorData(trackQuery.data);
  const lapTimes = useEditorData(lapTimesQuery.data);

  if (!track) return <QueryScreen query={trackQuery} />;
  if (!lapTimes) return <QueryScreen query={lapTimesQuery} />;
  return <LapTimeForm track={track} lapTimes={lapTimes} lapDate={lapDate} />;
}

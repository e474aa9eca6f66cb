import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { useWorkingCopy } from '../../components/submissions/useWorkingCopy.js';
import { selectEvent } from '../../data/slices/catalog.js';
import { StatusForm } from './StatusForm.jsx';

export function ChangeStatusScreen({ route }) {
  const query = useWorkingCopy('cancellation', route.params.eventId, selectEvent);

  if (!query.data) return <QueryScreen query={query} />;
  if (!query.data.record) return <QueryScreen query={{ error: { code: 'NOT_FOUND' } }} />;
  return <StatusForm event={query.data.record} submission={query.data.submission} />;
}

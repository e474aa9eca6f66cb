import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { useWorkingCopy } from '../../components/submissions/useWorkingCopy.js';
import { selectEvent } from '../../data/slices/catalog.js';
import { EventForm } from './EventForm.jsx';

/**
 * Params: `eventId` is the published or submitted event to edit, or to copy with `isDuplicate`;
 * `organizerId` preselects the organizer of a new event.
 */
export function EventEditorScreen({ route }) {
  const query = useWorkingCopy('event', route.params.eventId, selectEvent);

  if (!query.data) return <QueryScreen query={query} />;
  return <EventForm {...route.params} {...query.data} />;
}

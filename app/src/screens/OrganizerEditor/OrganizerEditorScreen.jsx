import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { useWorkingCopy } from '../../components/submissions/useWorkingCopy.js';
import { selectOrganizer } from '../../data/slices/catalog.js';
import { OrganizerForm } from './OrganizerForm.jsx';

/** Edits the page of the param `organizerId`, published or not. Without it, adds an organizer. */
export function OrganizerEditorScreen({ route }) {
  const { organizerId } = route.params ?? {};
  const query = useWorkingCopy('organizer', organizerId, selectOrganizer);

  if (!query.data) return <QueryScreen query={query} />;
  return <OrganizerForm organizerId={organizerId} {...query.data} />;
}

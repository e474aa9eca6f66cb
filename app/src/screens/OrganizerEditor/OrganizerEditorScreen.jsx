import { useEditorData } from '../../components/forms/useEditorData.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { findOpenSubmission } from '../../components/submissions/submissionRules.js';
import { organizersApi } from '../../data/api/organizersApi.js';
import { useOwnSubmissionsQuery } from '../../data/recordQueries.js';
import { combineQueries, useCachedQuery } from '../../data/useCachedQuery.js';
import { OrganizerForm } from './OrganizerForm.jsx';

/** Edits the page of the param `organizerId`, published or not. Without it, adds an organizer. */
export function OrganizerEditorScreen({ route }) {
  const { organizerId } = route.params ?? {};
  const query = combineQueries({
    organizers: useCachedQuery(organizersApi.getOrganizers),
    submissions: useOwnSubmissionsQuery(),
  });
  const data = useEditorData(query);

  if (!data) return <QueryScreen query={query} />;

  return (
    <OrganizerForm
      organizerId={organizerId}
      organizer={data.organizers.find(({ id }) => id === organizerId)}
      submission={findOpenSubmission(data.submissions, 'organizer', organizerId)}
    />
  );
}

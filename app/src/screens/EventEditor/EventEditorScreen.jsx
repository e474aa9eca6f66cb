import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import { getEditorSource } from '../../components/submissions/submissionRules.js';
import { eventsApi } from '../../data/api/eventsApi.js';
import { useEventReferenceQueries } from '../../data/recordQueries.js';
import { combineQueries, useCachedQuery } from '../../data/useCachedQuery.js';
import { EventForm } from './EventForm.jsx';

/**
 * Params: `eventId` edits a published event, or copies it with `isDuplicate`; `submission`
 * continues an open submission; `organizerId` preselects the organizer of a new event.
 */
export function EventEditorScreen({ route }) {
  const { eventId, isDuplicate, submission, organizerId } = route.params;
  const eventQuery = useCachedQuery(eventsApi.getEvent, eventId ?? skipToken);
  const query = combineQueries({ ...useEventReferenceQueries(), event: eventId && eventQuery });
  const data = useEditorData(query);

  if (!data) return <QueryScreen query={query} />;

  const { event, ...references } = data;
  return (
    <EventForm
      source={getEditorSource(submission, event) ?? { organizerId }}
      publishedEvent={isDuplicate ? undefined : event}
      isDuplicate={isDuplicate}
      submission={submission}
      references={references}
    />
  );
}

import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEditorData } from '../../components/forms/useEditorData.js';
import { QueryScreen } from '../../components/layout/QueryScreen.jsx';
import {
  findOpenSubmission,
  getEditorSource,
} from '../../components/submissions/submissionRules.js';
import { eventsApi } from '../../data/api/eventsApi.js';
import { useEventReferenceQueries, useOwnSubmissionsQuery } from '../../data/recordQueries.js';
import { combineQueries, useCachedQuery } from '../../data/useCachedQuery.js';
import { EventForm } from './EventForm.jsx';

/**
 * Params: `eventId` edits a published event, or copies it with `isDuplicate`; `submission`
 * continues an open submission; `organizerId` preselects the organizer of a new event.
 */
export function EventEditorScreen({ route }) {
  const { eventId, isDuplicate, organizerId } = route.params;
  const eventQuery = useCachedQuery(eventsApi.getEvent, eventId ?? skipToken);
  const query = combineQueries({
    ...useEventReferenceQueries(),
    submissions: useOwnSubmissionsQuery(),
    event: eventId && eventQuery,
  });
  const data = useEditorData(query);

  if (!data) return <QueryScreen query={query} />;

  const { event, submissions, ...references } = data;
  const publishedEvent = isDuplicate ? undefined : event;
  // Submitting replaces the user's open edit, so the editor continues it.
  const submission =
    route.params.submission ??
    (publishedEvent && findOpenSubmission(submissions, 'eventEdit', eventId));
  return (
    <EventForm
      source={getEditorSource(submission, event) ?? { organizerId }}
      publishedEvent={publishedEvent}
      isDuplicate={isDuplicate}
      submission={submission}
      references={references}
    />
  );
}

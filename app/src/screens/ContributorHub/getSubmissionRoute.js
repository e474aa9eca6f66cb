function getEditorRoute(submission) {
  const { kind, targetId, subject, payload } = submission;
  return {
    application: ['Application', { submission }],
    event: ['EventEditor', { submission }],
    eventEdit: ['EventEditor', { submission, eventId: targetId }],
    cancellation: ['CancelEvent', { submission, eventId: targetId, title: subject }],
    organizer: ['OrganizerEditor', { organizerId: targetId }],
    media: ['MediaUpload', { submission, eventId: payload.eventId }],
  }[kind];
}

function getPublishedRoute({ kind, targetId, payload }) {
  if (kind === 'organizer' || payload.kind === 'organizer')
    return ['Organizer', { organizerId: targetId }];
  return kind === 'application' ? null : ['Event', { eventId: payload.eventId ?? targetId }];
}

/** Returns the `[name, params]` of the screen that continues or shows a submission, or null. */
export function getSubmissionRoute(submission) {
  // Each upload is a new record, so submitting pending media again would not replace it.
  const isPendingMedia = submission.kind === 'media' && submission.status === 'pending';
  return submission.status === 'approved' || isPendingMedia
    ? getPublishedRoute(submission)
    : getEditorRoute(submission);
}

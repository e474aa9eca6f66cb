import { applyReinstatement } from '@amberlap/shared';

const buildEventRoute = eventId => ['Event', { eventId }];
const buildOrganizerRoute = ({ targetId }) => ['Organizer', { organizerId: targetId }];

const EVENT_SUBMISSION = {
  getEventId: submission => submission.targetId,
  getPublishedRoute: ({ targetId }) => buildEventRoute(targetId),
};

const EVENT_CONTENT = {
  ...EVENT_SUBMISSION,
  copyName: 'event',
  hasEventContent: true,
  getEditorRoute: ({ targetId }) => ['EventEditor', { eventId: targetId }],
};

const STATUS_CHANGE = {
  ...EVENT_SUBMISSION,
  copyName: 'status',
  isUrgent: true,
  getEditorRoute: ({ targetId }) => ['ChangeStatus', { eventId: targetId }],
};

/**
 * What the app needs to know of each kind of submission.
 * - `copyName`: an author's submissions with this name and one target are one working copy.
 * - `reviewFields`: the payload fields that Review shows besides the server's `changedFields`.
 * - `completePayload(record, payload)`: adds the published values of the fields that it may omit.
 * - `hasEventContent`: the payload has the fields of an event.
 * - `getNameKey`: its name's translation key, if it is not `submissionKind.<kind>`.
 * - `getEditorRoute`, `getPublishedRoute`: `[name, params]` of the screen that continues or shows it.
 */
export const SUBMISSION_KINDS = {
  application: {
    icon: 'account-plus-outline',
    copyName: 'application',
    reviewFields: ['kind', 'organizerId', 'organizerName', 'reason'],
    getEditorRoute: ({ id }) => ['Application', { submissionId: id }],
    getPublishedRoute: submission => submission.subject && buildOrganizerRoute(submission),
  },
  event: { ...EVENT_CONTENT, icon: 'flag-checkered', reviewFields: [] },
  eventEdit: { ...EVENT_CONTENT, icon: 'pencil-outline', reviewFields: ['changeNote'] },
  cancellation: {
    ...STATUS_CHANGE,
    icon: 'calendar-remove-outline',
    reviewFields: ['reason'],
    getNameKey: ({ isPostponed }) => (isPostponed ? 'submissionKind.postponement' : undefined),
  },
  reinstatement: {
    ...STATUS_CHANGE,
    icon: 'calendar-check-outline',
    reviewFields: ['schedule', 'registrationDeadline'],
    completePayload: applyReinstatement,
  },
  removal: {
    ...STATUS_CHANGE,
    icon: 'trash-can-outline',
    reviewFields: ['reason', 'replacementId'],
  },
  organizer: {
    icon: 'account-group-outline',
    copyName: 'organizer',
    reviewFields: [],
    getEditorRoute: ({ targetId }) => ['OrganizerEditor', { organizerId: targetId }],
    getPublishedRoute: buildOrganizerRoute,
  },
  media: {
    icon: 'image-outline',
    copyName: 'media',
    reviewFields: ['path', 'url', 'caption'],
    getNameKey: ({ kind }) => `mediaKind.${kind}`,
    getEventId: ({ payload }) => payload.eventId,
    getEditorRoute: submission => [
      'MediaUpload',
      { eventId: submission.payload.eventId, submission },
    ],
    getPublishedRoute: ({ payload }) => buildEventRoute(payload.eventId),
  },
  track: {
    icon: 'go-kart-track',
    copyName: 'track',
    reviewFields: [],
    getEditorRoute: submission => ['TrackEditor', { submission }],
    getPublishedRoute: ({ targetId }) => ['Track', { trackId: targetId }],
  },
  championship: {
    icon: 'trophy-outline',
    copyName: 'championship',
    reviewFields: [],
    getEditorRoute: submission => ['ChampionshipEditor', { submission }],
  },
};

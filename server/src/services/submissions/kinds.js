import { RECORD_FIELDS, replacesApplication } from '@amberlap/shared';
import { publishNewChampionship } from '../championships.js';
import { assertCanContribute, assertNotSuspended } from '../permissions.js';
import { publishNewTrack } from '../tracks.js';
import { planApplication, publishApplication } from './applications.js';
import { planEventEdit, publishEventEdit, reviewEventEdit } from './eventEdits.js';
import { planMedia, publishMedia } from './media.js';
import { planNewEvent, publishNewEvents, reviewNewEvent } from './newEvents.js';
import { planOrganizer, publishOrganizer, reviewOrganizer } from './organizers.js';
import { planChampionship, planTrack } from './proposals.js';
import { planRemoval, publishEventRemoval } from './removals.js';
import { planCancellation, planReinstatement, publishStatusChange } from './statusChanges.js';

export const STATUS_CHANGE_KINDS = ['cancellation', 'reinstatement', 'removal'];

const matchTarget =
  (...kinds) =>
  (submission, openSubmission) =>
    kinds.includes(openSubmission.kind) && openSubmission.targetId === submission.targetId;

const CONTRIBUTION = { assertRole: assertCanContribute, createsRecord: () => false };
const NEW_RECORD = { ...CONTRIBUTION, createsRecord: () => true };
const STATUS_CHANGE = { ...CONTRIBUTION, replaces: matchTarget(...STATUS_CHANGE_KINDS) };

/**
 * The rules of each kind of submission.
 * - `assertRole(author)` and `buildPlan(client, { author, targetId, payload, isDraft })` run at
 *   submission and again at approval. A plan has the submission's `subject`, may have `eventDate`,
 *   `recordId`, `uploadPaths`, `isUrgent` and `isEmpty`, and has the `content` to publish.
 * - `publishContent(publication, content, moderator)` runs at approval.
 * - `createsRecord(payload)`: whether `targetId` must be unused.
 * - `replaces(submission, openSubmission)`: whether it supersedes that submission of its author.
 * - `describeChanges(database, reviewItem)`: the optional fields of a review item.
 * - `isApprovalEmailed`: whether the author gets an email after approval too.
 */
export const SUBMISSION_KINDS = {
  application: {
    ...CONTRIBUTION,
    assertRole: assertNotSuspended,
    replaces: ({ payload }, open) =>
      open.kind === 'application' && replacesApplication(payload, open),
    buildPlan: planApplication,
    publishContent: publishApplication,
    isApprovalEmailed: true,
  },
  event: {
    ...NEW_RECORD,
    replaces: matchTarget('event'),
    buildPlan: planNewEvent,
    publishContent: publishNewEvents,
    describeChanges: reviewNewEvent,
  },
  eventEdit: {
    ...CONTRIBUTION,
    // A draft that was saved before its event was published has the kind 'event'.
    replaces: matchTarget('event', 'eventEdit'),
    buildPlan: planEventEdit,
    publishContent: publishEventEdit,
    describeChanges: reviewEventEdit,
  },
  cancellation: {
    ...STATUS_CHANGE,
    buildPlan: planCancellation,
    publishContent: publishStatusChange,
  },
  reinstatement: {
    ...STATUS_CHANGE,
    buildPlan: planReinstatement,
    publishContent: publishStatusChange,
  },
  removal: { ...STATUS_CHANGE, buildPlan: planRemoval, publishContent: publishEventRemoval },
  organizer: {
    ...CONTRIBUTION,
    createsRecord: payload => payload.baseRevision === undefined,
    replaces: matchTarget('organizer'),
    buildPlan: planOrganizer,
    publishContent: publishOrganizer,
    describeChanges: reviewOrganizer,
  },
  media: {
    ...NEW_RECORD,
    replaces: matchTarget('media'),
    buildPlan: planMedia,
    publishContent: publishMedia,
  },
  track: {
    ...NEW_RECORD,
    replaces: matchTarget('track'),
    buildPlan: planTrack,
    publishContent: publishNewTrack,
    describeChanges: () => ({ changedFields: RECORD_FIELDS.track }),
    isApprovalEmailed: true,
  },
  championship: {
    ...NEW_RECORD,
    replaces: matchTarget('championship'),
    buildPlan: planChampionship,
    publishContent: publishNewChampionship,
    describeChanges: () => ({ changedFields: RECORD_FIELDS.championship }),
    isApprovalEmailed: true,
  },
};

import { SUBMISSION_KINDS } from '../../rules/submissionKinds.js';
import { listWorkingCopies } from '../../rules/submissions.js';

function getGroupName({ status, reviewNote, conflictingFields }) {
  if (reviewNote || conflictingFields.length > 0) return 'attention';
  return status === 'draft' ? 'drafts' : 'waiting';
}

const buildSubmissionItem = submission => ({ id: submission.id, submission });
const buildEventItem = event => ({ id: event.id, event });

/** Lists one item for each of the user's published records that has no working copy. */
function listPublishedItems({ submissions, events, user, getPhase }, workingCopies) {
  const approvedSubmissions = submissions.filter(({ status }) => status === 'approved');
  const ownIds = new Set([
    ...user.submittedEventIds,
    ...approvedSubmissions.map(({ targetId }) => targetId),
  ]);
  const listedIds = new Set(workingCopies.map(({ targetId }) => targetId));
  const ownEvents = events.filter(
    event =>
      !listedIds.has(event.id) &&
      (ownIds.has(event.id) || user.organizerIds.includes(event.organizerId)),
  );

  const otherSubmissions = [];
  for (const submission of approvedSubmissions) {
    const { kind, targetId, isRemoved } = submission;
    const isPublishedEvent =
      SUBMISSION_KINDS[kind].getEventId?.(submission) === targetId && !isRemoved;
    if (!isPublishedEvent && !listedIds.has(targetId)) otherSubmissions.push(submission);
    listedIds.add(targetId);
  }

  return [
    ...ownEvents.filter(event => getPhase(event) !== 'past').map(buildEventItem),
    ...otherSubmissions.map(buildSubmissionItem),
    ...ownEvents
      .filter(event => getPhase(event) === 'past')
      .reverse()
      .map(buildEventItem),
  ];
}

/** Lists `{ id, groupName }` before each group of `{ id, submission }` and `{ id, event }` items. */
export function buildHubItems(data) {
  const workingCopies = listWorkingCopies(data.submissions);
  const groups = {
    attention: [],
    drafts: [],
    waiting: [],
    published: listPublishedItems(data, workingCopies),
  };
  for (const copy of workingCopies) groups[getGroupName(copy)].push(buildSubmissionItem(copy));

  return Object.entries(groups).flatMap(([groupName, items]) =>
    items.length > 0 ? [{ id: groupName, groupName }, ...items] : [],
  );
}

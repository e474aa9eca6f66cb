import { applyReinstatement, getEventState } from '@amberlap/shared';
import { ApiError, requireRecord } from '../../ApiError.js';
import { findEvent } from '../../repositories/eventReads.js';
import { announceEventChanges } from '../announcements.js';
import { publishEventChange, validateEvent } from '../eventChanges.js';
import { assertCanManageOrganizer } from '../permissions.js';

/** Returns the event if its state allows `statusChange`, and the author may request it. */
export async function getChangeableEvent(client, { author, targetId }, statusChange) {
  const event = requireRecord(await findEvent(client, targetId), 'event');
  assertCanManageOrganizer(author, event.organizerId);
  const { name, isScheduled, statusChanges } = getEventState(event);
  if (!statusChanges.includes(statusChange)) {
    const code = isScheduled ? 'EVENT_NOT_CANCELLED' : 'EVENT_CANCELLED';
    throw new ApiError(code, `cannot ${statusChange} event ${event.id}, which is ${name}`);
  }
  return event;
}

export const buildStatusPlan = (event, content) => ({
  subject: event.title,
  eventDate: event.firstDate,
  isUrgent: true,
  content,
});

export async function planCancellation(client, submission) {
  const { reason, isPostponed = false } = submission.payload;
  const previousEvent = await getChangeableEvent(
    client,
    submission,
    isPostponed ? 'postpone' : 'cancel',
  );
  const event = {
    ...previousEvent,
    status: 'cancelled',
    isPostponed,
    cancellationReason: reason,
    // A note such as "The gate opens at 07:00" would contradict the reason.
    changeNote: null,
    changeNoteAt: null,
  };
  return buildStatusPlan(previousEvent, { previousEvent, event });
}

export async function planReinstatement(client, submission) {
  const previousEvent = await getChangeableEvent(client, submission, 'reinstate');
  const event = {
    ...applyReinstatement(previousEvent, submission.payload),
    status: 'published',
    isPostponed: false,
    cancellationReason: null,
  };
  await validateEvent(client, event);
  return buildStatusPlan(previousEvent, { previousEvent, event });
}

export async function publishStatusChange(publication, change) {
  await announceEventChanges(publication, [await publishEventChange(publication, change)]);
}

import { isPastEvent, isScheduled } from '@amberlap/shared';
import { ApiError, createFieldError } from '../../ApiError.js';
import { moveAttendance } from '../../repositories/attendance.js';
import { findEvent } from '../../repositories/eventReads.js';
import { deleteEvent, lockEvents } from '../../repositories/eventWrites.js';
import { deleteMediaOfEvent } from '../../repositories/media.js';
import { announceReplacement } from '../announcements.js';
import { publishRemoval } from '../records.js';
import { buildStatusPlan, getChangeableEvent } from './statusChanges.js';

const isAttendable = event => isScheduled(event) && !isPastEvent(event);

/** A removal sends no message, so riders who plan to attend must keep an event. */
function assertNoAttendeeDropped(event, replacement) {
  if (isAttendable(event) && event.attendeeCount > 0 && !replacement) {
    const message = `event ${event.id} has attendees: give replacementId, or cancel it first`;
    throw new ApiError('EVENT_HAS_ATTENDEES', message);
  }
}

async function getReplacement(client, event, replacementId) {
  const replacement = replacementId !== event.id && (await findEvent(client, replacementId));
  if (!replacement) {
    throw createFieldError(
      'replacementId',
      'notFound',
      'replacementId must be another public event',
    );
  }
  if (isAttendable(event) && !isAttendable(replacement)) {
    const message = 'replacementId must be an event that is neither past nor cancelled';
    throw createFieldError('replacementId', 'unattendableReplacement', message);
  }
  return replacement;
}

export async function planRemoval(client, submission) {
  const event = await getChangeableEvent(client, submission, 'remove');
  const { replacementId } = submission.payload;
  const replacement = replacementId && (await getReplacement(client, event, replacementId));
  assertNoAttendeeDropped(event, replacement);
  return buildStatusPlan(event, { event, replacement });
}

export async function publishEventRemoval(publication, { event, replacement }) {
  const { client, discardedPaths } = publication;
  await lockEvents(client, [event.id, replacement?.id]);
  // Attendance does not take the publication lock, so the count may have changed since the plan.
  assertNoAttendeeDropped(await findEvent(client, event.id), replacement);

  if (replacement) {
    const userIds = await moveAttendance(client, event.id, replacement.id);
    await announceReplacement(publication, userIds, { previousEvent: event, event: replacement });
  }
  const media = await deleteMediaOfEvent(client, event.id);
  discardedPaths.push(...media.flatMap(({ paths }) => paths));
  await deleteEvent(client, event.id);
  await publishRemoval(publication, event.id);
}

import { ApiError, requireRecord } from '../../ApiError.js';
import { findEvent } from '../../repositories/eventReads.js';
import { cancelEvent } from '../../repositories/eventWrites.js';
import { announceEventChange } from '../announcements.js';
import { createSubmission } from './lifecycle.js';
import { assertMember } from './organizers.js';

function assertNotCancelled(event) {
  if (event.status === 'cancelled') {
    throw new ApiError('EVENT_CANCELLED', `event ${event.id} is already cancelled`);
  }
}

export async function submitCancellation(dependencies, { user, eventId, input }) {
  const event = requireRecord(await findEvent(dependencies.pool, eventId), 'event');
  assertMember(user, event.organizerId);
  assertNotCancelled(event);
  return createSubmission(dependencies, {
    authorId: user.id,
    kind: 'cancellation',
    targetId: eventId,
    payload: input,
  });
}

export async function applyCancellation(transaction, { targetId: eventId, payload }) {
  const previousEvent = await findEvent(transaction.client, eventId);
  assertNotCancelled(previousEvent);
  await cancelEvent(transaction.client, eventId, payload.reason);
  await announceEventChange(transaction, previousEvent);
}

// Decides who hears about an approved event. Corrections to past events notify nobody.
import { getEventPhase, getLocalDate } from '@amberlap/shared';
import { findEvent } from '../repositories/eventReads.js';
import { insertPushMessage } from '../repositories/pushMessages.js';
import { enqueueAttendeeEmails } from './attendeeEmails.js';

// A change to one of these fields could send a rider to the wrong track or on the wrong day.
const EMAILED_FIELDS = ['status', 'start', 'end', 'trackId'];

const isPast = event =>
  getEventPhase(event, getLocalDate(Date.now(), event.track.timeZone)) === 'past';

export async function announceNewEvent({ client }, eventId) {
  if (isPast(await findEvent(client, eventId))) return;
  await insertPushMessage(client, { eventId, kind: 'newEvents' });
}

/** Call after the update, with the event as it was before. */
export async function announceEventChange(transaction, previousEvent) {
  const event = await findEvent(transaction.client, previousEvent.id);
  if (isPast(previousEvent) && isPast(event)) return;

  await insertPushMessage(transaction.client, { eventId: event.id, kind: 'changes' });
  const hasEmailedChange = EMAILED_FIELDS.some(field => event[field] !== previousEvent[field]);
  if (hasEmailedChange && previousEvent.status === 'published') {
    await enqueueAttendeeEmails(transaction, { previousEvent, event });
  }
}

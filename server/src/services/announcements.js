// Enqueues the push messages and emails of a publication. A change is `{ previousEvent, event }`.
import { isPastEvent } from '@amberlap/shared';
import { listAttendeeIds } from '../repositories/attendance.js';
import { insertPushMessage } from '../repositories/pushMessages.js';
import { affectsAttendees, enqueueAttendeeEmails } from './emails/attendeeEmails.js';

const isCorrectionOfPastEvent = ({ previousEvent, event }) =>
  isPastEvent(previousEvent) && isPastEvent(event);

const getNewNote = ({ previousEvent, event }) =>
  event.changeNoteAt === previousEvent.changeNoteAt ? null : event.changeNote;

export async function announceNewEvents({ client }, events) {
  const eventIds = events.filter(event => !isPastEvent(event)).map(event => event.id);
  if (eventIds.length > 0) await insertPushMessage(client, { kind: 'newEvents', eventIds });
}

export async function announceEventChanges(publication, allChanges) {
  const { client } = publication;
  const changes = allChanges.filter(change => !isCorrectionOfPastEvent(change));
  if (changes.length === 0) return;

  await insertPushMessage(client, {
    kind: 'changes',
    eventIds: changes.map(change => change.event.id),
    hasNote: changes.some(getNewNote),
  });
  for (const change of changes) {
    const note = getNewNote(change);
    if (!note && !affectsAttendees(change)) continue;
    const userIds = await listAttendeeIds(client, change.event.id);
    await enqueueAttendeeEmails(publication, userIds, { ...change, note });
  }
}

/** Notifies `userIds`, who were moved from the removed `previousEvent` to `event`. */
export async function announceReplacement(publication, userIds, change) {
  if (!affectsAttendees(change) || isCorrectionOfPastEvent(change)) return;

  await insertPushMessage(publication.client, {
    kind: 'changes',
    eventIds: [change.event.id],
    removedEventId: change.previousEvent.id,
  });
  await enqueueAttendeeEmails(publication, userIds, change);
}

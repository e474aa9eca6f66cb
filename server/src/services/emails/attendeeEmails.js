import { getEventState, listFieldPaths } from '@amberlap/shared';
import { findAttendedEventId } from '../../repositories/attendance.js';
import { ATTENDEE_QUEUE, insertEmailJobs } from '../../repositories/emailJobs.js';
import { findEvent } from '../../repositories/eventReads.js';
import { renderEventChangeEmail, renderEventRemovalEmail } from '../../templates/attendeeEmails.js';

const SCHEDULE_KEYS = listFieldPaths('schedule');
const SNAPSHOT_KEYS = [
  ...SCHEDULE_KEYS,
  'id',
  'title',
  'track',
  'status',
  'isPostponed',
  'cancellationReason',
];

const takeSnapshot = event => Object.fromEntries(SNAPSHOT_KEYS.map(key => [key, event[key]]));

/** Whether `event` differs from `previousEvent` in its state, times or track. */
export const affectsAttendees = ({ previousEvent, event }) =>
  getEventState(previousEvent) !== getEventState(event) ||
  SCHEDULE_KEYS.some(key => previousEvent[key] !== event[key]);

export function enqueueAttendeeEmails(transaction, userIds, { previousEvent, event, note }) {
  const change = { previousEvent: takeSnapshot(previousEvent), event: takeSnapshot(event), note };
  const jobs = userIds.map(userId => ({ name: ATTENDEE_QUEUE, data: { userId, change } }));
  return insertEmailJobs(transaction, jobs);
}

/** Renders the event as it is now, so the last email is correct in any order of delivery. */
export async function composeAttendeeEmail({ client, config }, user, { change }) {
  if (!user.notifyPrefs.changes) return {};

  const options = { language: user.language, publicUrl: config.publicUrl };
  const eventId = change.event.id;
  const attendedEventId = await findAttendedEventId(client, { userId: user.id, eventId });
  const event = await findEvent(client, attendedEventId ?? eventId);
  if (!event) return { email: renderEventRemovalEmail(change.event, options) };

  const { previousEvent } = change;
  const note = change.note && event.changeNote;
  if (!attendedEventId || !(note || affectsAttendees({ previousEvent, event }))) return {};
  return { email: renderEventChangeEmail({ previousEvent, event, note }, options) };
}

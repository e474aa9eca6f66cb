import {
  findChangedPart,
  findScheduleErrors,
  getLocalSchedule,
  SCHEDULE_PARTS,
} from '@amberlap/shared';
import { ApiError, createFieldError } from '../ApiError.js';
import { listChampionships } from '../repositories/championships.js';
import { findEvent } from '../repositories/eventReads.js';
import { updateEvent } from '../repositories/eventWrites.js';
import { insertRevision } from '../repositories/revisions.js';
import { findTrack } from '../repositories/tracks.js';
import { getReferencedOrganizer } from './organizers.js';

function assertValidSchedule(event, timeZone) {
  const fieldErrors = findScheduleErrors(event, timeZone);
  const issues = Object.entries(fieldErrors).map(issue => issue.join(': '));
  if (issues.length > 0) {
    const message = `${issues.join('; ')}, for start ${event.start} in ${timeZone}`;
    throw new ApiError('INVALID_INPUT', message, { fieldErrors });
  }
}

/** Checks the rules that depend on stored records, and returns the event's track. */
export async function validateEvent(database, event) {
  const { trackId, organizerId, championshipIds } = event;
  const track = await findTrack(database, trackId);
  if (!track) throw createFieldError('trackId', 'notFound', `track ${trackId} does not exist`);
  await getReferencedOrganizer(database, organizerId);
  if ((await listChampionships(database, championshipIds)).length !== championshipIds.length) {
    throw createFieldError('championshipIds', 'notFound', 'championshipIds has an unknown id');
  }
  assertValidSchedule(event, track.timeZone);
  return track;
}

/** Whether the schedule of `previousEvent` becomes the one that riders see as "Moved from". */
function isMostImportantMove(previousEvent, localSchedule) {
  const findChangeFrom = (schedule, timeZone) =>
    findChangedPart(getLocalSchedule(schedule, timeZone), localSchedule);

  const changedPart = findChangeFrom(previousEvent, previousEvent.track.timeZone);
  if (!changedPart) return false;

  const { previousStart: start, previousEnd: end, previousTimeZone } = previousEvent;
  const earlierPart = start && findChangeFrom({ start, end }, previousTimeZone);
  return !earlierPart || SCHEDULE_PARTS.indexOf(changedPart) <= SCHEDULE_PARTS.indexOf(earlierPart);
}

const describeMove = (previousEvent, event, timeZone) => ({
  ...(event.trackId !== previousEvent.trackId && { previousTrackId: previousEvent.trackId }),
  ...(isMostImportantMove(previousEvent, getLocalSchedule(event, timeZone)) && {
    previousStart: previousEvent.start,
    previousEnd: previousEvent.end,
    previousTimeZone: previousEvent.track.timeZone,
  }),
});

/** Publishes `event` as the next revision. Returns `{ previousEvent, event }` as they are stored. */
export async function publishEventChange({ client, changedIds }, { previousEvent, event }) {
  const { timeZone } = await findTrack(client, event.trackId);
  await insertRevision(client, 'event', previousEvent);
  await updateEvent(
    client,
    { ...event, ...describeMove(previousEvent, event, timeZone) },
    timeZone,
  );
  changedIds.push(event.id);
  return { previousEvent, event: await findEvent(client, event.id) };
}

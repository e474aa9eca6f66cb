import { changeScheduleZone, listChangedFields, RECORD_FIELDS } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { listEvents } from '../repositories/eventReads.js';
import { clearPreviousTrack, updateEvent } from '../repositories/eventWrites.js';
import {
  insertRevision,
  listRevisionsAtTrack,
  updateRevisionContent,
} from '../repositories/revisions.js';
import { listOpenSubmissionsAtTrack } from '../repositories/submissionReads.js';
import { updateSubmissionPayload } from '../repositories/submissionWrites.js';
import {
  deleteTrack,
  findTrack,
  insertTrack,
  isTrackInUse,
  listTracks,
  updateTrack,
} from '../repositories/tracks.js';
import { compareEdit, createConflictError, resolveBaseRevision } from './edits.js';
import { runPublication } from './publication.js';
import { assertUniqueName, assertUnused, publishRemoval } from './records.js';

export const assertUniqueTrack = async (database, track) =>
  assertUniqueName(track, await listTracks(database));

export async function publishNewTrack({ client, changedIds }, track) {
  await assertUniqueTrack(client, track);
  await insertTrack(client, track);
  changedIds.push(track.id);
  return findTrack(client, track.id);
}

/** Gives every schedule at `track` the instants that have the same local times in `timeZone`. */
async function keepLocalTimes({ client, changedIds }, track, timeZone) {
  const convertSchedule = schedule => changeScheduleZone(schedule, track.timeZone, timeZone);

  for (const event of await listEvents(client, { trackId: track.id })) {
    await insertRevision(client, 'event', event);
    await updateEvent(client, { ...event, ...convertSchedule(event) }, timeZone);
    changedIds.push(event.id);
  }
  for (const revision of await listRevisionsAtTrack(client, track.id)) {
    await updateRevisionContent(client, revision, convertSchedule(revision.content));
  }
  for (const { id, payload } of await listOpenSubmissionsAtTrack(client, track.id)) {
    await updateSubmissionPayload(client, id, convertSchedule(payload));
  }
}

export const editTrack = (dependencies, trackId, input) =>
  runPublication(dependencies, async publication => {
    const { client, changedIds } = publication;
    const track = requireRecord(await findTrack(client, trackId), 'track');
    const edit = resolveBaseRevision(input, track);
    // This includes a request that is repeated after its response was lost.
    if (listChangedFields(RECORD_FIELDS.track, track, edit).length === 0) return track;
    if (edit.baseRevision !== track.revision) {
      throw createConflictError(track, await compareEdit(client, 'track', { record: track, edit }));
    }

    const editedTrack = { ...track, ...edit };
    await assertUniqueTrack(client, editedTrack);
    if (edit.timeZone !== track.timeZone) await keepLocalTimes(publication, track, edit.timeZone);
    await insertRevision(client, 'track', track);
    await updateTrack(client, editedTrack);
    changedIds.push(trackId);
    return findTrack(client, trackId);
  });

export const removeTrack = (dependencies, trackId) =>
  runPublication(dependencies, async publication => {
    const { client, changedIds } = publication;
    assertUnused(await isTrackInUse(client, trackId), 'track');
    changedIds.push(...(await clearPreviousTrack(client, trackId)));
    await deleteTrack(client, trackId);
    await publishRemoval(publication, trackId);
  });

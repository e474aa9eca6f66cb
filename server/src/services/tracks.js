import { requireRecord } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { lockEventsOfTrack, updateCoveredDates } from '../repositories/eventWrites.js';
import { lockPublication } from '../repositories/locks.js';
import { findTrack, upsertTrack } from '../repositories/tracks.js';

/** After a change of `timeZone`, the track's events keep their instants and get new dates. */
export const updateTrack = ({ pool }, trackId, track) =>
  runTransaction(pool, async client => {
    await lockPublication(client);
    const previousTrack = requireRecord(await findTrack(client, trackId), 'track');
    if (previousTrack.timeZone !== track.timeZone) {
      for (const event of await lockEventsOfTrack(client, trackId)) {
        await updateCoveredDates(client, event, track.timeZone);
      }
    }
    return upsertTrack(client, trackId, track);
  });

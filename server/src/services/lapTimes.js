import { createLapTimeInputSchema, getLocalDate } from '@amberlap/shared';
import { createFieldError, requireRecord } from '../ApiError.js';
import { parseInput } from '../parseInput.js';
import { deleteLapTime, upsertLapTime } from '../repositories/lapTimes.js';
import { findTrack } from '../repositories/tracks.js';
import { assertNotSuspended } from './permissions.js';
import { runUserTransaction } from './runUserTransaction.js';

export async function saveLapTime({ pool }, { user, trackId, body }) {
  assertNotSuspended(user);
  const { timeZone } = requireRecord(await findTrack(pool, trackId), 'track');
  const lapTime = parseInput(createLapTimeInputSchema(getLocalDate(Date.now(), timeZone)), body);
  if (user.displayName === null) {
    throw createFieldError('displayName', 'required', 'set displayName with PATCH /me first');
  }
  return runUserTransaction(pool, user.id, async client =>
    requireRecord(await upsertLapTime(client, { userId: user.id, trackId }, lapTime), 'track'),
  );
}

export const removeLapTime = ({ pool }, { userId, trackId }) =>
  runUserTransaction(pool, userId, client => deleteLapTime(client, { userId, trackId }));

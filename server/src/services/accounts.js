import { isModerator } from '@amberlap/shared';
import { ApiError, requireRecord } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { deleteAttendanceOfUser } from '../repositories/attendance.js';
import { deleteEmailJobsOfUser } from '../repositories/emailJobs.js';
import { listFollowedOrganizerIds } from '../repositories/follows.js';
import { deleteMembershipsOfUser } from '../repositories/memberships.js';
import { deleteSignInData } from '../repositories/signInCodes.js';
import { listUploadPathsOfUser } from '../repositories/uploads.js';
import {
  deleteUser,
  findUser,
  lockUserForDeletion,
  updateSuspension,
  updateUser,
  upsertUser,
} from '../repositories/users.js';
import { runPublication } from './publication.js';
import { runUserTransaction } from './runUserTransaction.js';

export const getProfile = async ({ pool }, userId) => ({
  ...requireRecord(await findUser(pool, userId), 'user'),
  followedOrganizerIds: await listFollowedOrganizerIds(pool, userId),
});

/** Lists the preferences and the scope that `changes` turns on. They admit only later messages. */
function listEnabledSettings(user, { notifyPrefs = {}, notificationScope }) {
  const names = Object.keys(notifyPrefs).filter(
    name => notifyPrefs[name] && !user.notifyPrefs[name],
  );
  const isScopeWidened = notificationScope === 'all' && user.notificationScope !== 'all';
  return isScopeWidened ? [...names, 'all'] : names;
}

export async function updateProfile(dependencies, userId, changes) {
  await runUserTransaction(dependencies.pool, userId, (client, user) =>
    updateUser(client, userId, { ...changes, enabledSettings: listEnabledSettings(user, changes) }),
  );
  return getProfile(dependencies, userId);
}

/** Creates the account if needed. The role `rider` also removes the user's memberships. */
export const setUserRole = ({ pool }, email, role) =>
  runTransaction(pool, async client => {
    const userId = await upsertUser(client, { email, role });
    if (role === 'rider') await deleteMembershipsOfUser(client, userId);
  });

export const setSuspension = ({ pool }, userId, isSuspended) =>
  runUserTransaction(pool, userId, (client, user) => {
    if (isSuspended && isModerator(user)) {
      throw new ApiError('FORBIDDEN', 'a moderator cannot be suspended');
    }
    return updateSuspension(client, userId, isSuspended);
  });

/**
 * Deletes the user's personal data and unpublished files. Published content stays. It takes the
 * publication lock because it updates several events.
 */
export const deleteAccount = (dependencies, user) =>
  runPublication(dependencies, async ({ client, discardedPaths }) => {
    await lockUserForDeletion(client, user.id);
    discardedPaths.push(...(await listUploadPathsOfUser(client, user.id)));
    await deleteAttendanceOfUser(client, user.id);
    await deleteEmailJobsOfUser(client, user.id);
    await deleteSignInData(client, user.email);
    await deleteUser(client, user.id);
  });

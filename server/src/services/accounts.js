import { runTransaction } from '../database.js';
import { deleteAllAttendance } from '../repositories/attendance.js';
import { lockEventsOfUser } from '../repositories/eventWrites.js';
import { deleteMemberships } from '../repositories/organizers.js';
import { acknowledgeDisabledMessages } from '../repositories/pushMessages.js';
import { deleteCodesOfEmail } from '../repositories/signInCodes.js';
import { listUploadPathsOfUser } from '../repositories/uploads.js';
import { deleteUser, lockUserForDeletion, updateUser, upsertUser } from '../repositories/users.js';
import { runUserTransaction } from './runUserTransaction.js';
import { deleteUnusedFiles } from './uploads.js';

export const updateProfile = ({ pool }, userId, changes) =>
  runUserTransaction(pool, userId, async client => {
    // Enabling a preference must not deliver the messages published while it was off.
    if (changes.notifyPrefs) await acknowledgeDisabledMessages(client, userId);
    return updateUser(client, userId, changes);
  });

/** Creates the account if needed. The role `rider` also removes the user's memberships. */
export const setUserRole = ({ pool }, email, role) =>
  runTransaction(pool, async client => {
    const user = await upsertUser(client, { email, role });
    if (role === 'rider') await deleteMemberships(client, user.id);
  });

/** Deletes the user's personal data and unpublished files. Published content stays. */
export async function deleteAccount(dependencies, user) {
  const uploadPaths = await runTransaction(dependencies.pool, async client => {
    await lockUserForDeletion(client, user.id);
    await lockEventsOfUser(client, user.id);
    const ownedPaths = await listUploadPathsOfUser(client, user.id);
    await deleteAllAttendance(client, user.id);
    await deleteCodesOfEmail(client, user.email);
    await deleteUser(client, user.id);
    return ownedPaths;
  });
  await deleteUnusedFiles(dependencies, uploadPaths);
}

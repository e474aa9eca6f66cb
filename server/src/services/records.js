// Rules that several kinds of catalog record share.
import { findDuplicateRecord } from '@amberlap/shared';
import { ApiError, createFieldError, requireRecord } from '../ApiError.js';
import { deleteRevisions } from '../repositories/revisions.js';
import { withdrawSubmissionsOfRecord } from '../repositories/submissionWrites.js';

/** A record that already has the name may keep it, so existing duplicates can still be edited. */
export function assertUniqueName(record, records, fieldPath = 'name') {
  const duplicate = findDuplicateRecord(record, records);
  if (duplicate) {
    throw createFieldError(fieldPath, 'duplicate', `${fieldPath} matches record ${duplicate.id}`);
  }
}

/** `isInUse` is undefined if the record does not exist. */
export function assertUnused(isInUse, recordName) {
  if (requireRecord(isInUse, recordName)) {
    throw new ApiError('RECORD_IN_USE', `an event or lap time refers to this ${recordName}`);
  }
}

/** Logs the removal of a record, and discards its revisions and open submissions. */
export async function publishRemoval({ client, changedIds, discardedPaths }, recordId) {
  await deleteRevisions(client, recordId);
  discardedPaths.push(...(await withdrawSubmissionsOfRecord(client, recordId)));
  changedIds.push(recordId);
}

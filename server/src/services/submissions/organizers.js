import { applyFields, RECORD_FIELDS } from '@amberlap/shared';
import { createFieldError, requireRecord } from '../../ApiError.js';
import {
  findOrganizer,
  insertOrganizer,
  listOrganizers,
  updateOrganizer,
} from '../../repositories/organizers.js';
import { insertRevision } from '../../repositories/revisions.js';
import { findUpload } from '../../repositories/uploads.js';
import { compareEdit, createConflictError } from '../edits.js';
import { assertCanManageOrganizer } from '../permissions.js';
import { assertUniqueName } from '../records.js';

async function assertOwnLogo(client, author, { id, logoPath }) {
  const upload = await findUpload(client, logoPath);
  if (upload?.organizerId !== id || upload.ownerId !== author.id) {
    const message = 'logoPath must be the published logo or an own upload for this organizer';
    throw createFieldError('logoPath', 'notFound', message);
  }
}

async function mergeEdit(client, { author, targetId, payload }) {
  const record = requireRecord(await findOrganizer(client, targetId), 'organizer');
  assertCanManageOrganizer(author, targetId);
  const comparison = await compareEdit(client, 'organizer', { record, edit: payload });
  if (comparison.conflictingFields.length > 0) throw createConflictError(record, comparison);
  return {
    previousOrganizer: record,
    organizer: applyFields(record, payload, comparison.changedFields),
    isEmpty: comparison.changedFields.length === 0,
  };
}

/** A payload with `baseRevision` edits a page; one without it creates a page. */
export async function planOrganizer(client, submission) {
  const { author, targetId, payload } = submission;
  const { previousOrganizer, organizer, isEmpty } =
    payload.baseRevision === undefined
      ? { organizer: { ...payload, id: targetId } }
      : await mergeEdit(client, submission);

  assertUniqueName(organizer, await listOrganizers(client));
  const hasNewLogo = organizer.logoPath && organizer.logoPath !== previousOrganizer?.logoPath;
  if (hasNewLogo) await assertOwnLogo(client, author, organizer);
  return {
    subject: { en: organizer.name },
    uploadPaths: hasNewLogo ? [organizer.logoPath] : [],
    isEmpty,
    content: { previousOrganizer, organizer },
  };
}

export async function publishOrganizer(publication, { previousOrganizer, organizer }) {
  const { client, changedIds, discardedPaths } = publication;
  if (previousOrganizer) {
    await insertRevision(client, 'organizer', previousOrganizer);
    await updateOrganizer(client, organizer);
  } else {
    await insertOrganizer(client, organizer);
  }
  if (previousOrganizer?.logoPath) discardedPaths.push(previousOrganizer.logoPath);
  changedIds.push(organizer.id);
}

export async function reviewOrganizer(database, { payload, publishedVersion }) {
  if (!publishedVersion) return { changedFields: RECORD_FIELDS.organizer };

  const versions = { record: publishedVersion, edit: payload };
  const { changedFields, conflictingFields } = await compareEdit(database, 'organizer', versions);
  return { changedFields, conflictingFields };
}

import { randomUUID } from 'node:crypto';
import { canManageOrganizer } from '@amberlap/shared';
import { ApiError, createFieldError, requireRecord } from '../../ApiError.js';
import { findOrganizer, upsertOrganizer } from '../../repositories/organizers.js';
import { findOpenSubmissionId } from '../../repositories/submissions.js';
import { findUpload } from '../../repositories/uploads.js';
import { convertImage } from '../convertImage.js';
import { storeImage } from '../uploads.js';
import { createSubmission } from './lifecycle.js';
import { assertCurrentRevision, resolveBaseRevision } from './revisions.js';

const LOGO_SIZE_PX = 512;

export function assertMember(user, organizerId) {
  if (!canManageOrganizer(user, organizerId)) {
    throw new ApiError('FORBIDDEN', `user is not a member of organizer ${organizerId}`);
  }
}

export async function assertOrganizerExists(pool, organizerId) {
  if (!(await findOrganizer(pool, organizerId))) {
    throw createFieldError('organizerId', 'notFound', `organizer ${organizerId} does not exist`);
  }
}

async function assertLogoAvailable(pool, { authorId, targetId }, logoPath) {
  const upload = await findUpload(pool, logoPath);
  const isAvailable =
    upload?.organizerId === targetId && (upload.isPublished || upload.ownerId === authorId);
  if (!isAvailable) {
    const message = 'logoPath must be the published logo or an own upload for this organizer';
    throw createFieldError('logoPath', 'notFound', message);
  }
}

async function createOrganizerSubmission(dependencies, key, payload) {
  const { logoPath } = payload;
  if (logoPath) await assertLogoAvailable(dependencies.pool, key, logoPath);
  return createSubmission(dependencies, {
    ...key,
    payload,
    uploadPaths: logoPath ? [logoPath] : [],
  });
}

export function submitNewOrganizer(dependencies, { user, input }) {
  const key = { authorId: user.id, kind: 'organizer', targetId: randomUUID() };
  return createOrganizerSubmission(dependencies, key, input);
}

/** Submits an edit of a published page, or resubmits the user's own unpublished one. */
export async function submitOrganizerEdit(dependencies, { user, organizerId, input }) {
  const key = { authorId: user.id, kind: 'organizer', targetId: organizerId };
  const organizer = await findOrganizer(dependencies.pool, organizerId);
  if (!organizer) {
    requireRecord(await findOpenSubmissionId(dependencies.pool, key), 'organizer');
    return createOrganizerSubmission(dependencies, key, input);
  }
  assertMember(user, organizerId);
  return createOrganizerSubmission(dependencies, key, resolveBaseRevision(input, organizer));
}

/** Returns the path for the `logoPath` of the user's next edit. */
export async function uploadLogo(dependencies, { user, organizerId, file }) {
  requireRecord(await findOrganizer(dependencies.pool, organizerId), 'organizer');
  assertMember(user, organizerId);
  if (!file) throw createFieldError('file', 'required', 'multipart part "file" is required');
  const logo = await convertImage(file, LOGO_SIZE_PX);
  return storeImage(dependencies, logo, { ownerId: user.id, organizerId });
}

export async function applyOrganizer({ client }, { targetId, payload }) {
  const organizer = await findOrganizer(client, targetId);
  if (organizer) assertCurrentRevision(payload, organizer);
  await upsertOrganizer(client, targetId, payload);
  return { supersededPaths: organizer?.logoPath ? [organizer.logoPath] : [] };
}

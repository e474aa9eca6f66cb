// Derives the kind, target and payload of a submission from a request.
import { createHash, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { FILE_MEDIA_KINDS } from '@amberlap/shared';
import { createFieldError, requireRecord } from '../../ApiError.js';
import { findCreatingSubmission, listOpenSubmissions } from '../../repositories/submissionReads.js';
import { resolveBaseRevision } from '../edits.js';
import { convertPhoto } from '../imageConversion.js';
import { deleteUnusedFiles, storeImages } from '../uploads.js';
import { createSubmission } from './lifecycle.js';

const omitKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));

// Each upload of the same image gets new paths.
const omitUploadPaths = payload => omitKeys(payload, ['path', 'thumbnailPath']);

/** Sent again with the same `input.targetId`, it creates nothing new. */
export async function submitNewRecord(dependencies, { user, kind, input, isDraft }) {
  const key = { authorId: user.id, kind, targetId: input.targetId ?? randomUUID() };
  const payload = omitKeys(input, ['targetId', 'baseRevision']);

  const approved = await findCreatingSubmission(dependencies.pool, key);
  const isRepeated =
    approved &&
    !approved.isRemoved &&
    isDeepStrictEqual(omitUploadPaths(approved.payload), omitUploadPaths(payload));
  return isRepeated ? approved : createSubmission(dependencies, { ...key, payload, isDraft });
}

/** Continues the user's own draft, or corrects their submission, of an unpublished record. */
export async function resubmitNewRecord(dependencies, targetId, request) {
  const openSubmissions = await listOpenSubmissions(dependencies.pool, request.user.id);
  requireRecord(
    openSubmissions.find(open => open.kind === request.kind && open.targetId === targetId),
    request.kind,
  );
  return submitNewRecord(dependencies, { ...request, input: { ...request.input, targetId } });
}

export const submitEdit = (dependencies, record, { user, kind, input, isDraft }) =>
  createSubmission(dependencies, {
    authorId: user.id,
    kind,
    targetId: record.id,
    payload: resolveBaseRevision(omitKeys(input, ['targetId']), record),
    isDraft,
  });

export const submitApplication = (dependencies, { user, input }) =>
  createSubmission(dependencies, {
    authorId: user.id,
    kind: 'application',
    targetId: input.kind === 'organizer' ? (input.organizerId ?? randomUUID()) : user.id,
    payload: input,
  });

function assertValidSource({ kind, url }, filePath) {
  if (filePath && !FILE_MEDIA_KINDS.includes(kind)) {
    throw createFieldError('file', 'invalid', `kind ${kind} takes url, not file`);
  }
  if (filePath && url) throw createFieldError('url', 'invalid', 'send file or url, not both');
}

export async function submitMedia(dependencies, { user, input, filePath }) {
  assertValidSource(input, filePath);
  const submitWith = fileFields =>
    submitNewRecord(dependencies, { user, kind: 'media', input: { ...input, ...fileFields } });
  if (!filePath) return submitWith({ path: null, thumbnailPath: null });

  const images = await convertPhoto(filePath);
  const imageHash = createHash('sha256').update(images[0]).digest('base64url');
  const [path, thumbnailPath] = await storeImages(dependencies, images, { ownerId: user.id });
  try {
    return await submitWith({ path, thumbnailPath, imageHash });
  } finally {
    // A refused or repeated submission does not refer to the new files.
    await deleteUnusedFiles(dependencies, [path, thumbnailPath]);
  }
}

import { randomUUID } from 'node:crypto';
import { FILE_MEDIA_KINDS } from '@amberlap/shared';
import { createFieldError, requireRecord } from '../../ApiError.js';
import { findEvent } from '../../repositories/eventReads.js';
import { insertMedia } from '../../repositories/media.js';
import { insertPushMessage } from '../../repositories/pushMessages.js';
import { convertImage } from '../convertImage.js';
import { storeImage } from '../uploads.js';
import { createSubmission } from './lifecycle.js';

const IMAGE_SIZE_PX = 2400;
const THUMBNAIL_SIZE_PX = 480;

function assertValidSource({ kind, url }, file) {
  if (file && !FILE_MEDIA_KINDS.includes(kind)) {
    throw createFieldError('file', 'invalid', `kind ${kind} takes url, not file`);
  }
  if (file && url) throw createFieldError('url', 'invalid', 'send file or url, not both');
}

async function storeImageWithThumbnail(dependencies, file, ownerId) {
  const image = await convertImage(file, IMAGE_SIZE_PX);
  const thumbnail = await convertImage(image, THUMBNAIL_SIZE_PX);
  return [
    await storeImage(dependencies, image, { ownerId }),
    await storeImage(dependencies, thumbnail, { ownerId }),
  ];
}

export async function submitMedia(dependencies, { user, input, file }) {
  assertValidSource(input, file);
  requireRecord(await findEvent(dependencies.pool, input.eventId), 'event');

  const uploadPaths = file ? await storeImageWithThumbnail(dependencies, file, user.id) : [];
  const [path = null, thumbnailPath = null] = uploadPaths;
  return createSubmission(dependencies, {
    authorId: user.id,
    kind: 'media',
    targetId: randomUUID(),
    payload: { ...input, path, thumbnailPath },
    uploadPaths,
  });
}

export async function applyMedia({ client }, { targetId, payload }) {
  await insertMedia(client, targetId, payload);
  await insertPushMessage(client, { eventId: payload.eventId, kind: 'media' });
}

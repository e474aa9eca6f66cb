import { requireRecord } from '../ApiError.js';
import { deleteMedia } from '../repositories/media.js';
import { deleteUnusedFiles } from './uploads.js';

export async function removeMedia(dependencies, mediaId) {
  const paths = requireRecord(await deleteMedia(dependencies.pool, mediaId), 'media');
  await deleteUnusedFiles(dependencies, paths);
}

import { requireRecord } from '../ApiError.js';
import { deleteMedia } from '../repositories/media.js';
import { runPublication } from './publication.js';

export const removeMedia = (dependencies, mediaId) =>
  runPublication(dependencies, async ({ client, changedIds, discardedPaths }) => {
    const { eventId, paths } = requireRecord(await deleteMedia(client, mediaId), 'media');
    changedIds.push(eventId);
    discardedPaths.push(...paths);
  });

import { requireRecord } from '../../ApiError.js';
import { findEvent } from '../../repositories/eventReads.js';
import { insertMedia } from '../../repositories/media.js';
import { insertPushMessage } from '../../repositories/pushMessages.js';

export async function planMedia(client, { targetId, payload }) {
  const event = requireRecord(await findEvent(client, payload.eventId), 'event');
  return {
    subject: event.title,
    eventDate: event.firstDate,
    recordId: event.id,
    uploadPaths: [payload.path, payload.thumbnailPath].filter(Boolean),
    content: { ...payload, id: targetId },
  };
}

export async function publishMedia({ client, changedIds }, media) {
  await insertMedia(client, media);
  await insertPushMessage(client, { kind: 'media', eventIds: [media.eventId] });
  changedIds.push(media.eventId);
}

import { listEvents } from '../repositories/eventReads.js';
import { listPendingMessages } from '../repositories/pushMessages.js';
import { renderPushMessage } from '../templates/pushMessage.js';

/** Renders the session's pending messages from the events as they are now. */
export async function listPushMessages({ pool }, sessionId, language) {
  const messages = await listPendingMessages(pool, sessionId);
  if (messages.length === 0) return [];

  const allEvents = await listEvents(pool, { ids: messages.flatMap(message => message.eventIds) });
  const eventsById = new Map(allEvents.map(event => [event.id, event]));
  return messages.flatMap(message => {
    // An event can be removed between the two queries.
    const events = message.eventIds.flatMap(eventId => eventsById.get(eventId) ?? []);
    return events.length > 0 ? renderPushMessage({ ...message, events }, language) : [];
  });
}

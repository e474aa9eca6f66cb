import { pushAcknowledgementInputSchema, pushTokenInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import { acknowledgeMessages, listPendingMessages } from '../repositories/pushMessages.js';
import { clearPushToken, setPushToken } from '../repositories/sessions.js';
import { renderPushMessage } from '../templates/pushMessage.js';

export function registerPushRoutes(app, dependencies) {
  const { pool } = dependencies;
  const { requireUser } = createGuards(dependencies);

  app.put('/me/push', requireUser, async (request, response) => {
    const { token } = parseInput(pushTokenInputSchema, request.body);
    await setPushToken(pool, request.sessionId, token);
    response.sendStatus(204);
  });

  app.delete('/me/push', requireUser, async (request, response) => {
    await clearPushToken(pool, request.sessionId);
    response.sendStatus(204);
  });

  app.get('/me/push/messages', requireUser, async ({ sessionId, user }, response) => {
    const messages = await listPendingMessages(pool, sessionId);
    response.json({ items: messages.map(message => renderPushMessage(message, user.language)) });
  });

  app.post('/me/push/acknowledgements', requireUser, async (request, response) => {
    const { messageIds } = parseInput(pushAcknowledgementInputSchema, request.body);
    await acknowledgeMessages(pool, request.sessionId, messageIds);
    response.sendStatus(204);
  });
}

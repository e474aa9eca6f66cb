import { pushAcknowledgementInputSchema, pushTokenInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseBody } from '../parseInput.js';
import { acknowledgeMessages } from '../repositories/pushMessages.js';
import { clearPushToken, setPushToken } from '../repositories/sessions.js';
import { listPushMessages } from '../services/pushMessages.js';

export function registerPushRoutes(app, dependencies) {
  const { pool } = dependencies;
  const { requireUser } = createGuards(dependencies);

  app.put('/me/push', requireUser, async (request, response) => {
    const { token } = parseBody(pushTokenInputSchema, request);
    await setPushToken(pool, request.sessionId, token);
    response.sendStatus(204);
  });

  app.delete('/me/push', requireUser, async (request, response) => {
    await clearPushToken(pool, request.sessionId);
    response.sendStatus(204);
  });

  app.get('/me/push/messages', requireUser, async ({ sessionId, user }, response) => {
    response.json({ items: await listPushMessages(dependencies, sessionId, user.language) });
  });

  app.post('/me/push/acknowledgements', requireUser, async (request, response) => {
    const { messageIds } = parseBody(pushAcknowledgementInputSchema, request);
    await acknowledgeMessages(pool, request.sessionId, messageIds);
    response.sendStatus(204);
  });
}

import { codeRequestInputSchema, codeVerificationInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { parseInput } from '../parseInput.js';
import { deleteSession } from '../repositories/sessions.js';
import { sendSignInCode, verifySignInCode } from '../services/authentication.js';

export function registerAuthRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.post('/auth/code', createRateLimiter(), async (request, response) => {
    await sendSignInCode(dependencies, parseInput(codeRequestInputSchema, request.body));
    response.sendStatus(204);
  });

  app.post('/auth/verify', createRateLimiter(), async (request, response) => {
    const input = parseInput(codeVerificationInputSchema, request.body);
    response.set('Cache-Control', 'no-store').json(await verifySignInCode(dependencies, input));
  });

  app.delete('/auth/session', requireUser, async (request, response) => {
    await deleteSession(dependencies.pool, request.sessionId);
    response.sendStatus(204);
  });
}

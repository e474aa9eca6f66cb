import { codeRequestInputSchema, codeVerificationInputSchema } from '@amberlap/shared';
import { ipKeyGenerator } from 'express-rate-limit';
import { createGuards } from '../middleware/authentication.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { parseBody } from '../parseInput.js';
import { deleteSession } from '../repositories/sessions.js';
import { sendSignInCode, verifySignInCode } from '../services/authentication.js';

// One subscriber has many IPv6 addresses, so ipKeyGenerator reduces an address to its subnet.
const getClientAddress = request => ipKeyGenerator(request.ip);

export function registerAuthRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.post('/auth/code', createRateLimiter(), async (request, response) => {
    const input = parseBody(codeRequestInputSchema, request);
    await sendSignInCode(dependencies, input, getClientAddress(request));
    response.sendStatus(204);
  });

  app.post('/auth/verify', createRateLimiter(), async (request, response) => {
    const input = parseBody(codeVerificationInputSchema, request);
    const session = await verifySignInCode(dependencies, input, getClientAddress(request));
    response.set('Cache-Control', 'no-store').json(session);
  });

  app.delete('/auth/session', requireUser, async (request, response) => {
    await deleteSession(dependencies.pool, request.sessionId);
    response.sendStatus(204);
  });
}

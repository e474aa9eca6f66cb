import { ApiError } from '../ApiError.js';
import { authenticateToken } from '../services/authentication.js';
import { assertCanContribute, assertModerator } from '../services/permissions.js';

/** Returns `{ sessionId, user }` for the request's bearer token, or undefined. */
export async function authenticateRequest(dependencies, request) {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization'))?.[1];
  return token && authenticateToken(dependencies, token);
}

const createGuard = (dependencies, assertPermitted) => async (request, response, next) => {
  const session = await authenticateRequest(dependencies, request);
  if (!session) throw new ApiError('UNAUTHENTICATED', 'session token is missing or expired');
  assertPermitted?.(session.user);
  request.user = session.user;
  request.sessionId = session.sessionId;
  response.set('Cache-Control', 'no-store');
  next();
};

/** Returns middleware that checks the role and sets `request.user` and `request.sessionId`. */
export const createGuards = dependencies => ({
  requireUser: createGuard(dependencies),
  requireContributor: createGuard(dependencies, assertCanContribute),
  requireModerator: createGuard(dependencies, assertModerator),
});

import { profileInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseBody } from '../parseInput.js';
import { deleteAccount, getProfile, updateProfile } from '../services/accounts.js';

export function registerAccountRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.get('/me', requireUser, async (request, response) => {
    response.json(await getProfile(dependencies, request.user.id));
  });

  app.patch('/me', requireUser, async (request, response) => {
    const changes = parseBody(profileInputSchema, request);
    response.json(await updateProfile(dependencies, request.user.id, changes));
  });

  app.delete('/me', requireUser, async (request, response) => {
    await deleteAccount(dependencies, request.user);
    response.sendStatus(204);
  });
}

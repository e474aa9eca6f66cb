import { profileInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import { deleteAccount, updateProfile } from '../services/accounts.js';

export function registerAccountRoutes(app, dependencies) {
  const { requireUser } = createGuards(dependencies);

  app.get('/me', requireUser, (request, response) => {
    response.json(request.user);
  });

  app.patch('/me', requireUser, async (request, response) => {
    const changes = parseInput(profileInputSchema, request.body);
    response.json(await updateProfile(dependencies, request.user.id, changes));
  });

  app.delete('/me', requireUser, async (request, response) => {
    await deleteAccount(dependencies, request.user);
    response.sendStatus(204);
  });
}

import { createGuards } from '../middleware/authentication.js';
import { listSuspendedUsers } from '../repositories/users.js';
import { setSuspension } from '../services/accounts.js';

export function registerSuspensionRoutes(app, dependencies) {
  const { requireModerator } = createGuards(dependencies);

  app.get('/suspensions', requireModerator, async (request, response) => {
    response.json({ items: await listSuspendedUsers(dependencies.pool) });
  });

  app.put('/users/:id/suspension', requireModerator, async (request, response) => {
    await setSuspension(dependencies, request.params.id, true);
    response.sendStatus(204);
  });

  app.delete('/users/:id/suspension', requireModerator, async (request, response) => {
    await setSuspension(dependencies, request.params.id, false);
    response.sendStatus(204);
  });
}

import { championshipInputSchema } from '@amberlap/shared';
import { createFieldError } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import { insertChampionship, listChampionships } from '../repositories/championships.js';

export function registerChampionshipRoutes(app, dependencies) {
  const { requireModerator } = createGuards(dependencies);

  app.get('/championships', async (request, response) => {
    response.json({ items: await listChampionships(dependencies.pool) });
  });

  app.post('/championships', requireModerator, async (request, response) => {
    const input = parseInput(championshipInputSchema, request.body);
    const championship = await insertChampionship(dependencies.pool, input);
    if (!championship) {
      throw createFieldError('name', 'duplicate', `name already exists in season ${input.season}`);
    }
    response.status(201).json(championship);
  });
}

import { randomUUID } from 'node:crypto';
import { championshipInputSchema } from '@amberlap/shared';
import { createGuards } from '../middleware/authentication.js';
import { parseBody } from '../parseInput.js';
import { listChampionships } from '../repositories/championships.js';
import {
  editChampionship,
  publishNewChampionship,
  removeChampionship,
} from '../services/championships.js';
import { runPublication } from '../services/publication.js';
import { submitNewRecord } from '../services/submissions/requests.js';

export function registerChampionshipRoutes(app, dependencies) {
  const { requireContributor, requireModerator } = createGuards(dependencies);

  app.get('/championships', async (request, response) => {
    response.json({ items: await listChampionships(dependencies.pool) });
  });

  app.post('/championships/proposals', requireContributor, async (request, response) => {
    const input = parseBody(championshipInputSchema, request);
    const proposal = { user: request.user, kind: 'championship', input };
    response.status(201).json(await submitNewRecord(dependencies, proposal));
  });

  app.post('/championships', requireModerator, async (request, response) => {
    const input = { ...parseBody(championshipInputSchema, request), id: randomUUID() };
    const championship = await runPublication(dependencies, publication =>
      publishNewChampionship(publication, input),
    );
    response.status(201).json(championship);
  });

  app.put('/championships/:id', requireModerator, async (request, response) => {
    const input = { ...parseBody(championshipInputSchema, request), id: request.params.id };
    response.json(await editChampionship(dependencies, input));
  });

  app.delete('/championships/:id', requireModerator, async (request, response) => {
    await removeChampionship(dependencies, request.params.id);
    response.sendStatus(204);
  });
}

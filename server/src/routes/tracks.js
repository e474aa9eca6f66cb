import { randomUUID } from 'node:crypto';
import { trackInputSchema } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseBody } from '../parseInput.js';
import { findTrackDetail, listTracks } from '../repositories/tracks.js';
import { runPublication } from '../services/publication.js';
import { submitNewRecord } from '../services/submissions/requests.js';
import { editTrack, publishNewTrack, removeTrack } from '../services/tracks.js';

export function registerTrackRoutes(app, dependencies) {
  const { pool } = dependencies;
  const { requireContributor, requireModerator } = createGuards(dependencies);

  app.get('/tracks', async (request, response) => {
    response.json({ items: await listTracks(pool) });
  });

  app.get('/tracks/:id', async (request, response) => {
    response.json(requireRecord(await findTrackDetail(pool, request.params.id), 'track'));
  });

  app.post('/tracks/proposals', requireContributor, async (request, response) => {
    const proposal = {
      user: request.user,
      kind: 'track',
      input: parseBody(trackInputSchema, request),
    };
    response.status(201).json(await submitNewRecord(dependencies, proposal));
  });

  app.post('/tracks', requireModerator, async (request, response) => {
    const input = { ...parseBody(trackInputSchema, request), id: randomUUID() };
    const track = await runPublication(dependencies, publication =>
      publishNewTrack(publication, input),
    );
    response.status(201).json(track);
  });

  app.put('/tracks/:id', requireModerator, async (request, response) => {
    const input = parseBody(trackInputSchema, request);
    response.json(await editTrack(dependencies, request.params.id, input));
  });

  app.delete('/tracks/:id', requireModerator, async (request, response) => {
    await removeTrack(dependencies, request.params.id);
    response.sendStatus(204);
  });
}

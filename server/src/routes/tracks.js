import { randomUUID } from 'node:crypto';
import { trackInputSchema } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import { findTrackDetailJson, listTracksJson, upsertTrack } from '../repositories/tracks.js';
import { updateTrack } from '../services/tracks.js';

export function registerTrackRoutes(app, dependencies) {
  const { pool } = dependencies;
  const { requireModerator } = createGuards(dependencies);

  app.get('/tracks', async (request, response) => {
    response.type('json').send(await listTracksJson(pool));
  });

  app.get('/tracks/:id', async (request, response) => {
    const trackJson = await findTrackDetailJson(pool, request.params.id);
    response.type('json').send(requireRecord(trackJson, 'track'));
  });

  app.post('/tracks', requireModerator, async (request, response) => {
    const track = parseInput(trackInputSchema, request.body);
    response.status(201).json(await upsertTrack(pool, randomUUID(), track));
  });

  app.put('/tracks/:id', requireModerator, async (request, response) => {
    const track = parseInput(trackInputSchema, request.body);
    response.json(await updateTrack(dependencies, request.params.id, track));
  });
}

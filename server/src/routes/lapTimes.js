import { z } from 'zod';
import { createGuards } from '../middleware/authentication.js';
import { parseBody } from '../parseInput.js';
import { listLapTimesOfUser } from '../repositories/lapTimes.js';
import { removeLapTime, saveLapTime } from '../services/lapTimes.js';

export function registerLapTimeRoutes(app, dependencies) {
  const { requireUser, requireModerator } = createGuards(dependencies);

  app.get('/me/laptimes', requireUser, async ({ user }, response) => {
    response.json({ items: await listLapTimesOfUser(dependencies.pool, user.id) });
  });

  app.put('/laptimes/:trackId', requireUser, async (request, response) => {
    // The schema of the fields depends on the track's time zone.
    const body = parseBody(z.looseObject({}), request);
    const { user, params } = request;
    response.json(await saveLapTime(dependencies, { user, trackId: params.trackId, body }));
  });

  app.delete('/laptimes/:trackId', requireUser, async ({ user, params }, response) => {
    await removeLapTime(dependencies, { userId: user.id, trackId: params.trackId });
    response.sendStatus(204);
  });

  app.delete('/laptimes/:trackId/:userId', requireModerator, async ({ params }, response) => {
    await removeLapTime(dependencies, params);
    response.sendStatus(204);
  });
}

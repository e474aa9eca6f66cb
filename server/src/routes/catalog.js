import { idField } from '@amberlap/shared';
import { readDelta, readSnapshot } from '../services/catalog.js';

export function registerCatalogRoutes(app, dependencies) {
  const renderBody = async () => JSON.stringify(await readSnapshot(dependencies));

  app.get('/catalog', async (request, response) => {
    const cursor = request.query.cursor && idField.safeParse(request.query.cursor).data;
    const delta = cursor && (await readDelta(dependencies, cursor));
    if (delta) response.json(delta);
    else await dependencies.sendCached(request, response, { type: 'json', renderBody });
  });
}

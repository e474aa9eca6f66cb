import { pingDatabase } from '../repositories/health.js';

export function registerHealthRoutes(app, { pool }) {
  app.get('/health', async (request, response) => {
    await pingDatabase(pool);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
}

import { BALTIC_TIME_ZONE, getLocalDate, getYear, statisticsQuerySchema } from '@amberlap/shared';
import { parseInput } from '../parseInput.js';
import { getStatistics } from '../repositories/statistics.js';

export function registerStatisticsRoutes(app, { pool }) {
  app.get('/stats', async (request, response) => {
    const currentSeason = getYear(getLocalDate(Date.now(), BALTIC_TIME_ZONE));
    const { season = currentSeason } = parseInput(statisticsQuerySchema, request.query);
    response.json(await getStatistics(pool, { season, currentSeason }));
  });
}

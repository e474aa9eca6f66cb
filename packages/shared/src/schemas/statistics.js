import { z } from 'zod';
import { seasonField } from './fields.js';
import { leaderboardEntrySchema } from './lapTimes.js';
import { trackSummarySchema } from './tracks.js';

export const statisticsQuerySchema = z.object({
  season: z.coerce.number().pipe(seasonField).optional(),
});

export const statisticsSchema = z.object({
  season: z.int(),
  // The current season and every season that has events, newest first.
  seasons: z.array(z.int()),
  countsByType: z.record(z.string(), z.int()),
  countsByCountry: z.array(z.object({ country: z.string(), eventCount: z.int() })),
  // All-time: the first three entries of each track that has lap times.
  leaderboards: z.array(
    z.object({ track: trackSummarySchema, entries: z.array(leaderboardEntrySchema) }),
  ),
  // All-time: the ten riders with the most personal bests.
  topRiders: z.array(
    z.object({ userId: z.string(), displayName: z.string(), personalBestCount: z.int() }),
  ),
});

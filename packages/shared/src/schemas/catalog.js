import { z } from 'zod';
import { championshipSchema } from './championships.js';
import { eventSchema } from './events.js';
import { organizerSchema } from './organizers.js';
import { createRecordsSchema } from './responses.js';
import { trackSchema } from './tracks.js';

export const CATALOG_COLLECTIONS = ['events', 'organizers', 'tracks', 'championships'];

export const catalogSchema = z.object({
  cursor: z.string(),
  isSnapshot: z.boolean(),
  events: createRecordsSchema(eventSchema),
  organizers: createRecordsSchema(organizerSchema),
  tracks: createRecordsSchema(trackSchema),
  championships: createRecordsSchema(championshipSchema),
  removedIds: z.array(z.string()),
});

export const listCatalogIds = catalog =>
  CATALOG_COLLECTIONS.flatMap(collection => catalog[collection].map(record => record?.id));

import { idField, instantField } from '@amberlap/shared';
import { z } from 'zod';
import { listEventSummaries } from '../repositories/eventReads.js';
import { readPage } from './pagination.js';

const sortKeySchema = z.tuple([instantField, idField]).transform(([start, id]) => ({ start, id }));

/** `query` is the output of eventQuerySchema. */
export function getEventPage({ pool }, query) {
  const upcomingAt = query.from || query.to ? undefined : new Date();
  return readPage(query, sortKeySchema, async page => {
    const events = await listEventSummaries(pool, { ...query, ...page, upcomingAt });
    return events.map(event => ({ ...event, sortKey: [event.start, event.id] }));
  });
}

import { idField, instantField } from '@amberlap/shared';
import { z } from 'zod';
import { createFieldError } from '../ApiError.js';
import { findEventPage } from '../repositories/eventReads.js';

const sortKeySchema = z.object({ start: instantField, id: idField });

const encodeCursor = ({ start, id }) => Buffer.from(`${start} ${id}`).toString('base64url');

function decodeCursor(cursor) {
  const [start, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const sortKey = sortKeySchema.safeParse({ start, id }).data;
  if (!sortKey) throw createFieldError('cursor', 'invalid', 'cursor must be a nextCursor value');
  return sortKey;
}

/** Returns the JSON bytes of `{ items, nextCursor }` for the output of eventQuerySchema. */
export async function getEventPageJson({ pool }, { limit, cursor, ...query }) {
  const filter = {
    ...query,
    upcomingAt: query.from || query.to ? undefined : new Date(),
    after: cursor === undefined ? undefined : decodeCursor(cursor),
  };
  const { itemsJson, lastKey } = await findEventPage(pool, filter, limit);
  const nextCursor = lastKey ? encodeCursor(lastKey) : null;
  const prefix = `{"nextCursor":${JSON.stringify(nextCursor)},"items":`;
  return Buffer.concat([Buffer.from(prefix), itemsJson, Buffer.from('}')]);
}

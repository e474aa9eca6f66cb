import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { findNewestCursor } from '../repositories/catalogChanges.js';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const HOUR_MS = 60 * 60 * 1000;

const compressBody = promisify(gzip);

async function buildEntry(renderBody) {
  const body = Buffer.from(await renderBody());
  const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
  return { body, gzipBody: await compressBody(body), etag };
}

/**
 * Returns `sendCached(request, response, { type, language, renderBody })` for responses that depend
 * only on the catalog and the hour. The key has the newest cursor, so no entry needs invalidating.
 */
export function createCachedSender(pool) {
  const cache = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body, gzipBody }) => body.length + gzipBody.length,
    fetchMethod: (key, staleEntry, { context: renderBody }) => buildEntry(renderBody),
    // An entry that is evicted while it renders still answers the requests that wait for it.
    ignoreFetchAbort: true,
  });

  return async function sendCached(request, response, { type, language, renderBody }) {
    const hour = Math.floor(Date.now() / HOUR_MS);
    const key = [request.path, language, hour, await findNewestCursor(pool)].join(' ');
    const { body, gzipBody, etag } = await cache.fetch(key, { context: renderBody });

    response.type(type).vary('Accept-Encoding').set('ETag', etag);
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody);
    else response.send(body);
  };
}

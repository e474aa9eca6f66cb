import { mediaInputSchema } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { authenticateRequest, createGuards } from '../middleware/authentication.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { receiveUpload } from '../middleware/receiveUpload.js';
import { parseInput } from '../parseInput.js';
import { removeMedia } from '../services/media.js';
import { submitMedia } from '../services/submissions/requests.js';
import { findReadableUpload } from '../services/uploads.js';

// Files are immutable, but one that a moderator removes must leave shared caches soon.
const PUBLIC_CACHE_CONTROL = 'public, max-age=3600';

export function registerMediaRoutes(app, dependencies) {
  const { requireContributor, requireModerator } = createGuards(dependencies);

  app.post(
    '/media',
    createRateLimiter(),
    requireContributor,
    receiveUpload(dependencies.config, async ({ user, body, file }) => {
      const { file: filePath, ...input } = parseInput(mediaInputSchema, {
        ...body,
        file: file?.path,
      });
      const { id, targetId, payload } = await submitMedia(dependencies, { user, input, filePath });
      return { id, targetId, path: payload.path };
    }),
  );

  app.delete('/media/:id', requireModerator, async (request, response) => {
    await removeMedia(dependencies, request.params.id);
    response.sendStatus(204);
  });

  app.get('/files/:fileName', async (request, response) => {
    const { fileName } = request.params;
    const session = await authenticateRequest(dependencies, request);
    const upload = await findReadableUpload(dependencies, fileName, session?.user);
    const { isPublished } = requireRecord(upload, 'file');
    response.sendFile(fileName, {
      root: dependencies.config.uploadDirectory,
      headers: { 'Cache-Control': isPublished ? PUBLIC_CACHE_CONTROL : 'no-store' },
    });
  });
}

import { organizerInputSchema } from '@amberlap/shared';
import { createFieldError, requireRecord } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { receiveUpload } from '../middleware/receiveUpload.js';
import { parseBody } from '../parseInput.js';
import { deleteFollow, insertFollow } from '../repositories/follows.js';
import { listMembers } from '../repositories/memberships.js';
import { findOrganizer, listOrganizers } from '../repositories/organizers.js';
import { listPendingChanges } from '../repositories/submissionReads.js';
import { convertLogo } from '../services/imageConversion.js';
import { removeMember } from '../services/memberships.js';
import { removeOrganizer } from '../services/organizers.js';
import { assertCanManageOrganizer } from '../services/permissions.js';
import {
  resubmitNewRecord,
  submitEdit,
  submitNewRecord,
} from '../services/submissions/requests.js';
import { storeImages } from '../services/uploads.js';

export function registerOrganizerRoutes(app, dependencies) {
  const { pool, config } = dependencies;
  const { requireUser, requireContributor, requireModerator } = createGuards(dependencies);

  const getOrganizer = async id => requireRecord(await findOrganizer(pool, id), 'organizer');

  async function checkManager({ user, params }, response, next) {
    assertCanManageOrganizer(user, (await getOrganizer(params.id)).id);
    next();
  }
  const requireManager = [requireContributor, checkManager];

  const parseOrganizerRequest = request => ({
    user: request.user,
    kind: 'organizer',
    input: parseBody(organizerInputSchema, request),
  });

  app.get('/organizers', async (request, response) => {
    response.json({ items: await listOrganizers(pool) });
  });

  app.get('/organizers/:id', async (request, response) => {
    response.json(await getOrganizer(request.params.id));
  });

  app.post('/organizers', requireContributor, async (request, response) => {
    response.status(201).json(await submitNewRecord(dependencies, parseOrganizerRequest(request)));
  });

  app.put('/organizers/:id', requireContributor, async (request, response) => {
    const fields = parseOrganizerRequest(request);
    const organizer = await findOrganizer(pool, request.params.id);
    const submission = organizer
      ? await submitEdit(dependencies, organizer, fields)
      : await resubmitNewRecord(dependencies, request.params.id, fields);
    response.json(submission);
  });

  app.delete('/organizers/:id', requireModerator, async (request, response) => {
    await removeOrganizer(dependencies, request.params.id);
    response.sendStatus(204);
  });

  app.post(
    '/organizers/:id/logo',
    createRateLimiter(),
    requireManager,
    receiveUpload(config, async ({ user, params, file }) => {
      if (!file) throw createFieldError('file', 'required', 'multipart part "file" is required');
      const owner = { ownerId: user.id, organizerId: params.id };
      const [path] = await storeImages(dependencies, [await convertLogo(file.path)], owner);
      return { path };
    }),
  );

  app.get('/organizers/:id/pending-changes', requireManager, async ({ user, params }, response) => {
    const items = await listPendingChanges(pool, { organizerId: params.id, userId: user.id });
    response.json({ items });
  });

  app.get('/organizers/:id/members', requireManager, async (request, response) => {
    response.json({ items: await listMembers(pool, request.params.id) });
  });

  app.delete('/organizers/:id/members/:userId', requireUser, async ({ user, params }, response) => {
    await removeMember(dependencies, { organizerId: params.id, userId: params.userId }, user);
    response.sendStatus(204);
  });

  app.put('/organizers/:id/follow', requireUser, async ({ user, params }, response) => {
    await insertFollow(pool, { userId: user.id, organizerId: (await getOrganizer(params.id)).id });
    response.sendStatus(204);
  });

  app.delete('/organizers/:id/follow', requireUser, async ({ user, params }, response) => {
    await deleteFollow(pool, { userId: user.id, organizerId: params.id });
    response.sendStatus(204);
  });
}

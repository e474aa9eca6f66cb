import {
  cancellationInputSchema,
  eventDraftInputSchema,
  eventInputSchema,
  eventQuerySchema,
  reinstatementInputSchema,
  removalInputSchema,
} from '@amberlap/shared';
import { z } from 'zod';
import { requireRecord } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseBody, parseInput } from '../parseInput.js';
import { findEvent } from '../repositories/eventReads.js';
import { getEventPage } from '../services/eventQueries.js';
import { createSubmission } from '../services/submissions/lifecycle.js';
import {
  resubmitNewRecord,
  submitEdit,
  submitNewRecord,
} from '../services/submissions/requests.js';

const STATUS_CHANGE_SCHEMAS = {
  cancellation: cancellationInputSchema,
  reinstatement: reinstatementInputSchema,
  removal: removalInputSchema,
};

const draftFlagSchema = z.object({ isDraft: z.boolean().default(false) });

function parseEventRequest(request) {
  const { isDraft } = parseBody(draftFlagSchema, request);
  const input = parseBody(isDraft ? eventDraftInputSchema : eventInputSchema, request);
  return { user: request.user, input, isDraft };
}

export function registerEventRoutes(app, dependencies) {
  const { pool } = dependencies;
  const { requireContributor } = createGuards(dependencies);

  app.get('/events', async (request, response) => {
    response.json(await getEventPage(dependencies, parseInput(eventQuerySchema, request.query)));
  });

  app.get('/events/:id', async (request, response) => {
    response.json(requireRecord(await findEvent(pool, request.params.id), 'event'));
  });

  app.post('/events', requireContributor, async (request, response) => {
    const fields = { ...parseEventRequest(request), kind: 'event' };
    response.status(201).json(await submitNewRecord(dependencies, fields));
  });

  app.put('/events/:id', requireContributor, async (request, response) => {
    const fields = parseEventRequest(request);
    const event = await findEvent(pool, request.params.id);
    const submission = event
      ? await submitEdit(dependencies, event, { ...fields, kind: 'eventEdit' })
      : await resubmitNewRecord(dependencies, request.params.id, { ...fields, kind: 'event' });
    response.json(submission);
  });

  for (const [kind, schema] of Object.entries(STATUS_CHANGE_SCHEMAS)) {
    app.post(`/events/:id/${kind}`, requireContributor, async (request, response) => {
      const payload = parseBody(schema, request);
      const fields = { authorId: request.user.id, kind, targetId: request.params.id, payload };
      response.status(201).json(await createSubmission(dependencies, fields));
    });
  }
}

import {
  eventDraftInputSchema,
  eventInputSchema,
  eventQuerySchema,
  reasonInputSchema,
} from '@amberlap/shared';
import { z } from 'zod';
import { requireRecord } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseInput } from '../parseInput.js';
import { findEventJson } from '../repositories/eventReads.js';
import { getEventPageJson } from '../services/eventPages.js';
import { submitCancellation } from '../services/submissions/cancellations.js';
import { submitEventEdit, submitNewEvent } from '../services/submissions/events.js';

const draftFlagSchema = z.object({ isDraft: z.boolean().default(false) });

function parseEventBody(body) {
  const { isDraft } = parseInput(draftFlagSchema, body);
  return { isDraft, input: parseInput(isDraft ? eventDraftInputSchema : eventInputSchema, body) };
}

export function registerEventRoutes(app, dependencies) {
  const { requireContributor } = createGuards(dependencies);

  app.get('/events', async (request, response) => {
    const query = parseInput(eventQuerySchema, request.query);
    response.type('json').send(await getEventPageJson(dependencies, query));
  });

  app.get('/events/:id', async (request, response) => {
    const eventJson = await findEventJson(dependencies.pool, request.params.id);
    response.type('json').send(requireRecord(eventJson, 'event'));
  });

  app.post('/events', requireContributor, async ({ user, body }, response) => {
    const submission = await submitNewEvent(dependencies, { user, ...parseEventBody(body) });
    response.status(201).json(submission);
  });

  app.put('/events/:id', requireContributor, async ({ user, params, body }, response) => {
    const edit = { user, eventId: params.id, ...parseEventBody(body) };
    response.json(await submitEventEdit(dependencies, edit));
  });

  app.post('/events/:id/cancellation', requireContributor, async (request, response) => {
    const input = parseInput(reasonInputSchema, request.body);
    const cancellation = { user: request.user, eventId: request.params.id, input };
    response.status(201).json(await submitCancellation(dependencies, cancellation));
  });
}

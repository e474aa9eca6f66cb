import { DEFAULT_LANGUAGE, feedQuerySchema, organizerInputSchema } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { createGuards } from '../middleware/authentication.js';
import { parseMultipart } from '../middleware/parseMultipart.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { parseInput } from '../parseInput.js';
import { listFeedEvents } from '../repositories/eventReads.js';
import { findOrganizer, listOrganizersJson } from '../repositories/organizers.js';
import {
  submitNewOrganizer,
  submitOrganizerEdit,
  uploadLogo,
} from '../services/submissions/organizers.js';
import { renderCalendarFeed } from '../templates/calendarFeed.js';

export function registerOrganizerRoutes(app, dependencies) {
  const { pool, config } = dependencies;
  const { requireContributor } = createGuards(dependencies);

  app.get('/organizers', async (request, response) => {
    response.type('json').send(await listOrganizersJson(pool));
  });

  app.get('/organizers/:id', async (request, response) => {
    response.json(requireRecord(await findOrganizer(pool, request.params.id), 'organizer'));
  });

  app.get('/organizers/:id/calendar.ics', async (request, response) => {
    const { language = DEFAULT_LANGUAGE } = parseInput(feedQuerySchema, request.query);
    const organizer = requireRecord(await findOrganizer(pool, request.params.id), 'organizer');
    const events = await listFeedEvents(pool, organizer.id);
    response
      .type('ics')
      .send(renderCalendarFeed({ organizer, events }, language, config.publicUrl));
  });

  app.post('/organizers', requireContributor, async ({ user, body }, response) => {
    const input = parseInput(organizerInputSchema, body);
    response.status(201).json(await submitNewOrganizer(dependencies, { user, input }));
  });

  app.put('/organizers/:id', requireContributor, async ({ user, params, body }, response) => {
    const input = parseInput(organizerInputSchema, body);
    response.json(await submitOrganizerEdit(dependencies, { user, organizerId: params.id, input }));
  });

  app.post(
    '/organizers/:id/logo',
    createRateLimiter(),
    requireContributor,
    parseMultipart,
    async ({ user, params, file }, response) => {
      const upload = { user, organizerId: params.id, file: file?.buffer };
      response.status(201).json({ path: await uploadLogo(dependencies, upload) });
    },
  );
}

import { DEFAULT_LANGUAGE, LANGUAGES } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { findEvent, listEventLinks } from '../repositories/eventReads.js';
import { findOrganizer } from '../repositories/organizers.js';
import {
  renderEventPage,
  renderNotFoundPage,
  renderOrganizerPage,
} from '../templates/sharePages.js';

const MAX_LISTED_EVENT_COUNT = 50;

function negotiateLanguage(request, response) {
  response.vary('Accept-Language');
  return request.acceptsLanguages(...LANGUAGES) || DEFAULT_LANGUAGE;
}

export function registerShareRoutes(app, { pool, config }) {
  app.get('/share/events/:id', async (request, response) => {
    const event = requireRecord(await findEvent(pool, request.params.id), 'event');
    response.send(renderEventPage(event, negotiateLanguage(request, response), config.publicUrl));
  });

  app.get('/share/organizers/:id', async (request, response) => {
    const organizer = requireRecord(await findOrganizer(pool, request.params.id), 'organizer');
    const filter = { organizerId: organizer.id, upcomingAt: new Date() };
    const events = await listEventLinks(pool, filter, MAX_LISTED_EVENT_COUNT);
    const language = negotiateLanguage(request, response);
    response.send(renderOrganizerPage({ organizer, events }, language, config.publicUrl));
  });

  // People open these URLs in a browser, so an unknown id gets a page instead of JSON.
  app.use('/share', (error, request, response, next) => {
    if (error.status !== 404) return next(error);
    response.status(404).send(renderNotFoundPage(negotiateLanguage(request, response)));
  });
}

// What people open outside the app: calendar feeds, share pages and their preview images.
import { DEFAULT_LANGUAGE, languageQuerySchema } from '@amberlap/shared';
import { requireRecord } from '../ApiError.js';
import { negotiateLanguage } from '../middleware/negotiateLanguage.js';
import { parseInput } from '../parseInput.js';
import { findEvent, listEvents } from '../repositories/eventReads.js';
import { findOrganizer } from '../repositories/organizers.js';
import { getFilePath } from '../services/uploads.js';
import { renderCalendarFeed } from '../templates/calendarFeed.js';
import { renderEventPage } from '../templates/eventPage.js';
import { renderOrganizerPage } from '../templates/organizerPage.js';
import { renderPreviewImage } from '../templates/previewImage.js';

export function registerShareRoutes(app, { pool, config, sendCached }) {
  const getOrganizer = async id => requireRecord(await findOrganizer(pool, id), 'organizer');

  app.get('/organizers/:id/calendar.ics', (request, response) => {
    const { language = DEFAULT_LANGUAGE } = parseInput(languageQuerySchema, request.query);
    async function renderBody() {
      const organizer = await getOrganizer(request.params.id);
      const events = await listEvents(pool, { organizerId: organizer.id });
      return renderCalendarFeed({ organizer, events }, language, config.publicUrl);
    }
    return sendCached(request, response, {
      type: 'text/calendar; charset=utf-8',
      language,
      renderBody,
    });
  });

  app.get('/share/events/:id', (request, response) => {
    const language = negotiateLanguage(request, response);
    async function renderBody() {
      const event = requireRecord(await findEvent(pool, request.params.id), 'event');
      return renderEventPage(event, language, config);
    }
    return sendCached(request, response, { type: 'html', language, renderBody });
  });

  app.get('/share/organizers/:id', (request, response) => {
    const language = negotiateLanguage(request, response);
    async function renderBody() {
      const organizer = await getOrganizer(request.params.id);
      const events = await listEvents(pool, { organizerId: organizer.id, upcomingAt: new Date() });
      return renderOrganizerPage({ organizer, events }, language, config);
    }
    return sendCached(request, response, { type: 'html', language, renderBody });
  });

  app.get('/share/organizers/:id/preview.jpg', (request, response) => {
    async function renderBody() {
      const { logoPath } = await getOrganizer(request.params.id);
      return renderPreviewImage(logoPath && getFilePath(config, logoPath));
    }
    return sendCached(request, response, { type: 'jpeg', renderBody });
  });
}

export const APP_URL_PREFIX = 'amberlap://';

export const getEventShareUrl = (origin, eventId) => `${origin}/share/events/${eventId}`;

export const getOrganizerShareUrl = (origin, organizerId) =>
  `${origin}/share/organizers/${organizerId}`;

export const getFeedUrl = (origin, organizerId, language) =>
  `${origin}/organizers/${organizerId}/calendar.ics?language=${language}`;

export const toWebcalUrl = url => url.replace(/^https?:/, 'webcal:');

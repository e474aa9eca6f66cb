const LINK_PATTERN =
  /^(?:amberlap:\/\/|https?:\/\/[^/]+\/)(?:share\/)?(events|organizers)\/([\w-]+)/;

/** Returns the `{ name, params }` of the route that `url` opens, or null. */
export function parseDeepLink(url) {
  const match = LINK_PATTERN.exec(url.toLowerCase());
  if (!match) return null;

  const [, collection, id] = match;
  return collection === 'events'
    ? { name: 'Event', params: { eventId: id } }
    : { name: 'Organizer', params: { organizerId: id } };
}

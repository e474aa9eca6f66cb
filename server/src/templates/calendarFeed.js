import {
  formatTrackLocation,
  getEventShareUrl,
  getLocalizedText,
  getOrganizerShareUrl,
} from '@amberlap/shared';
import createCalendar from 'ical-generator';
import { formatTitle } from './eventText.js';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

// RFC 5545 requires at least one component, which a feed without events would lack.
// ical-generator emits a VTIMEZONE only for local times, and this feed uses UTC.
const UTC_TIME_ZONE_COMPONENT = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\r\n');

function buildFeedEvent(event, language, publicUrl) {
  const url = getEventShareUrl(publicUrl, event.id);
  const paragraphs = [event.cancellationReason, getLocalizedText(event.info, language), url];
  return {
    id: event.id,
    sequence: event.revision,
    stamp: new Date(event.updatedAt),
    start: new Date(event.start),
    // DTEND must be later than DTSTART.
    end: event.end === event.start ? null : new Date(event.end),
    summary: formatTitle(event, language),
    description: paragraphs.filter(Boolean).join('\n\n'),
    location: formatTrackLocation(event.track),
    status: event.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    url,
  };
}

export function renderCalendarFeed({ organizer, events }, language, publicUrl) {
  const calendar = createCalendar({
    // ical-generator escapes the text of events, but not the name of the calendar.
    name: organizer.name.replace(/[\\;,]/g, '\\$&'),
    prodId: { company: 'Amberlap', product: 'Race calendar', language },
    url: getOrganizerShareUrl(publicUrl, organizer.id),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map(event => buildFeedEvent(event, language, publicUrl)),
  });
  return calendar.toString().replace(/END:VCALENDAR$/, `${UTC_TIME_ZONE_COMPONENT}\r\n$&\r\n`);
}

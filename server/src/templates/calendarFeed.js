import {
  formatTrackLocation,
  getEventShareUrl,
  getLocalizedText,
  getOrganizerShareUrl,
  isScheduled,
} from '@amberlap/shared';
import { formatTitle } from './eventText.js';
import { escapeText, formatDateTime, joinContentLines } from './icalendar.js';

// RFC 5545 requires at least one component, which a feed without events would lack.
const UTC_TIME_ZONE_LINES = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

function renderEvent(event, language, publicUrl) {
  const url = getEventShareUrl(publicUrl, event.id);
  const paragraphs = [
    event.cancellationReason,
    event.changeNote,
    getLocalizedText(event.info, language),
    url,
  ];
  return joinContentLines([
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `SEQUENCE:${event.revision}`,
    `DTSTAMP:${formatDateTime(event.updatedAt)}`,
    `DTSTART:${formatDateTime(event.start)}`,
    // DTEND must be later than DTSTART.
    ...(event.end === event.start ? [] : [`DTEND:${formatDateTime(event.end)}`]),
    `SUMMARY:${escapeText(formatTitle(event, language))}`,
    `DESCRIPTION:${escapeText(paragraphs.filter(Boolean).join('\n\n'))}`,
    `LOCATION:${escapeText(formatTrackLocation(event.track))}`,
    `STATUS:${isScheduled(event) ? 'CONFIRMED' : 'CANCELLED'}`,
    `URL:${url}`,
    'END:VEVENT',
  ]);
}

export function renderCalendarFeed({ organizer, events }, language, publicUrl) {
  const header = joinContentLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:-//Amberlap//Race calendar//${language.toUpperCase()}`,
    `URL:${getOrganizerShareUrl(publicUrl, organizer.id)}`,
    // Some clients read the standard properties and others their X- equivalents.
    `NAME:${escapeText(organizer.name)}`,
    `X-WR-CALNAME:${escapeText(organizer.name)}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    ...UTC_TIME_ZONE_LINES,
  ]);
  const components = events.map(event => renderEvent(event, language, publicUrl));
  return [header, ...components, joinContentLines(['END:VCALENDAR'])].join('');
}

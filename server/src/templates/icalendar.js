// RFC 5545 serialization. ical-generator is not used: it takes about 250 ms for a feed of 90 events,
// and blocks the event loop for that long.

const MAX_LINE_BYTES = 75;
// A continuation line has 74 bytes after its leading space: 74 ASCII characters, or 18 of any kind.
const SEGMENT_PATTERN = /[ -~]{19,74}|.{1,18}/gsu;

export const escapeText = text => text.replace(/[\\;,]/g, '\\$&').replaceAll('\n', '\\n');

/** Formats an ISO instant in UTC as 20270612T080000Z. */
export const formatDateTime = instant => instant.replace(/[-:]|\.\d+/g, '');

const foldLine = line =>
  Buffer.byteLength(line) <= MAX_LINE_BYTES ? line : line.match(SEGMENT_PATTERN).join('\r\n ');

export const joinContentLines = lines => `${lines.map(foldLine).join('\r\n')}\r\n`;

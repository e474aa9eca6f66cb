import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { escapeText, joinContentLines } from './icalendar.js';

const characterArbitrary = fc.oneof(
  fc.constantFrom('\\', ';', ',', '\n', 'n', 'ķ', '🏁'),
  fc.string({ unit: 'grapheme', maxLength: 1 }),
);
const textArbitrary = fc
  .string({ unit: characterArbitrary, maxLength: 300, size: 'max' })
  .map(text => text.trim());

const serializeSummary = text =>
  joinContentLines(['BEGIN:VEVENT', `SUMMARY:${escapeText(text)}`, 'END:VEVENT']);

test('any text survives UTF-8 encoding and parsing by ical.js', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const component = new ICAL.Component(
        ICAL.parse(Buffer.from(serializeSummary(text)).toString()),
      );
      expect(component.getFirstPropertyValue('summary')).toBe(text);
    }),
  );
});

test('no line exceeds 75 bytes', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const lineLengths = serializeSummary(text)
        .split('\r\n')
        .map(line => Buffer.byteLength(line));
      expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
    }),
  );
});

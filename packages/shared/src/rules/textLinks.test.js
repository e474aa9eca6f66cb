import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitTextLinks } from './textLinks.js';

const listUrls = text => splitTextLinks(text).flatMap(segment => segment.url ?? []);

test.each([
  ['Rules: club.example/rules.', 'https://club.example/rules'],
  ['(see https://club.lv/a_(b))', 'https://club.lv/a_(b)'],
  ['Write to info@club.lv, please', 'mailto:info@club.lv'],
  ['Call +371 21 234 567.', 'tel:+37121234567'],
  ['https://wa.me/+37121234567', 'https://wa.me/+37121234567'],
])('%j links to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'Gate 07.00, 12.06.2027, price 1 200',
  'Call 2123 4567',
  'Call +372 512 3456/7',
  'javascript:alert(1)',
  '<b>R&D</b>',
])('%j has no link', text => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments join to the original text', () => {
  const unit = fc.constantFrom(' ', '\n', 'a', '.', 'club.lv', '@', '+371 21234567', 'https://');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      expect(
        splitTextLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

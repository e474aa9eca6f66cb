import { expect, test } from 'vitest';
import { formatDate, formatDateRange, formatInstantRange } from './dateFormats.js';

test.each([
  ['lt', 'birželis'],
  ['lv', 'jūnijs'],
  ['et', 'juuni'],
])('names a month in the nominative in %s', (language, expectedName) => {
  expect(formatDate('2027-06', 'monthYear', language)).toContain(expectedName);
});

test.each([
  ['2027-06-18', '2027-06-18', 'en', '18 Jun'],
  ['2027-06-18', '2027-06-20', 'en', '18–20 Jun'],
  ['2027-10-30', '2027-11-01', 'en', '30 Oct – 1 Nov'],
  ['2027-06-18', '2027-06-20', 'lv', '18.–20. jūn.'],
  ['2027-06-18', '2027-06-20', 'lt', 'birž. 18–20 d.'],
  ['2027-06-18', '2027-06-20', 'et', '18.–20. juuni'],
  ['2028-01-22', '2028-01-22', 'en', '22 Jan 2028'],
  ['2027-12-31', '2028-01-01', 'en', '31 Dec – 1 Jan 2028'],
])('formats %s to %s in %s as %s', (firstDate, lastDate, language, expectedText) => {
  expect(formatDateRange({ firstDate, lastDate }, { language, today: '2027-01-08' })).toBe(
    expectedText,
  );
});

test.each([
  ['2027-06-18T06:00Z', 'Fri 18 Jun, 09:00'],
  ['2027-06-18T15:00Z', 'Fri 18 Jun, 09:00–18:00'],
  ['2027-06-20T15:00Z', 'Fri 18 Jun, 09:00 – Sun 20 Jun, 18:00'],
])('formats a schedule that ends at %s as %s', (end, expectedText) => {
  const options = { timeZone: 'Europe/Riga', language: 'en', style: 'medium' };
  expect(formatInstantRange({ start: '2027-06-18T06:00Z', end }, options)).toBe(expectedText);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getLocalDate, getLocalTime, listDates, toInstant } from './dates.js';
import { exceedsMaxDuration, getCoveredRange, getEventPhase } from './eventDates.js';

const RIGA = 'Europe/Riga';
const WARSAW = 'Europe/Warsaw';

const buildEvent = (start, end, timeZone = RIGA) => ({
  start: toInstant(...start.split(' '), timeZone),
  end: toInstant(...end.split(' '), timeZone),
});

function listCoveredDates(event, timeZone = RIGA) {
  const { firstDate, lastDate } = getCoveredRange(event, timeZone);
  return listDates(firstDate, lastDate);
}

describe('a late event at a Warsaw track', () => {
  const event = buildEvent('2027-06-12 10:00', '2027-06-12 23:30', WARSAW);

  test('is stored in UTC', () => {
    expect(event).toEqual({ start: '2027-06-12T08:00:00.000Z', end: '2027-06-12T21:30:00.000Z' });
  });

  test('is shown in the time zone of the track', () => {
    expect(getLocalTime(event.start, WARSAW)).toBe('10:00');
  });

  test('covers one date although it ends after midnight in Riga', () => {
    expect(listCoveredDates(event, WARSAW)).toEqual(['2027-06-12']);
  });
});

describe('getCoveredRange', () => {
  test.each([
    ['2027-10-30 10:00', '2027-11-01 10:00', ['2027-10-30', '2027-10-31', '2027-11-01']],
    ['2027-06-12 10:00', '2027-06-13 00:00', ['2027-06-12']],
    ['2027-06-12 10:00', '2027-06-13 00:01', ['2027-06-12', '2027-06-13']],
    ['2027-06-12 00:00', '2027-06-12 00:00', ['2027-06-12']],
  ])('%s to %s covers %j', (start, end, expectedDates) => {
    expect(listCoveredDates(buildEvent(start, end))).toEqual(expectedDates);
  });

  test('covers the date of every instant before the end', () => {
    const startArbitrary = fc
      .integer({ min: 0, max: 2_000_000 })
      .map(minutes => Date.UTC(2026, 0) + minutes * 60_000);
    const offsetArbitrary = fc.integer({ min: 1, max: 3 * 24 * 3_600_000 });
    fc.assert(
      fc.property(
        startArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (start, elapsedMs, remainingMs) => {
          const event = { start, end: start + elapsedMs + remainingMs };
          expect(listCoveredDates(event)).toContain(getLocalDate(start + elapsedMs, RIGA));
        },
      ),
    );
  });
});

test.each([
  ['2027-10-25 10:00', '2027-11-01 10:00', false],
  ['2027-10-25 10:00', '2027-11-01 10:01', true],
  ['2027-03-25 10:00', '2027-04-01 10:01', true],
])('exceedsMaxDuration for %s to %s is %s', (start, end, expected) => {
  expect(exceedsMaxDuration(buildEvent(start, end), RIGA)).toBe(expected);
});

test.each([
  ['2027-06-11T20:59Z', 'future'],
  ['2027-06-11T21:00Z', 'live'],
  ['2027-06-14T20:59Z', 'live'],
  ['2027-06-14T21:00Z', 'past'],
])('at %s an event on 12–14 June is %s', (now, expectedPhase) => {
  const range = getCoveredRange(buildEvent('2027-06-12 10:00', '2027-06-14 18:00'), RIGA);
  expect(getEventPhase(range, getLocalDate(now, RIGA))).toBe(expectedPhase);
});

import { addDays } from '@amberlap/shared';
import { buildSchedule } from '../../../dev/builders.js';
import { computeReminders } from './computeReminders.js';
import fc from 'fast-check';

const RIGA = 'Europe/Riga';

const buildEvent = (firstDate, fields) => ({
  id: firstDate,
  status: 'published',
  firstDate,
  ...buildSchedule(firstDate),
  ...fields,
});

const listInstants = (events, now, timeZone = RIGA) =>
  computeReminders(events, { now: Date.parse(now), timeZone }).map(({ timestamp }) =>
    new Date(timestamp).toISOString(),
  );

test('reminders are at 09:00 on both sides of a DST change', () => {
  expect(listInstants([buildEvent('2027-04-03')], '2027-03-01')).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-04-02T06:00:00.000Z',
  ]);
});

test('reminders are at 09:00 in the time zone of the device', () => {
  expect(listInstants([buildEvent('2027-06-19')], '2027-06-06', 'America/New_York')).toEqual([
    '2027-06-12T13:00:00.000Z',
    '2027-06-18T13:00:00.000Z',
  ]);
});

test('a time in the past is skipped', () => {
  expect(listInstants([buildEvent('2027-06-12')], '2027-06-06')).toEqual([
    '2027-06-11T06:00:00.000Z',
  ]);
});

test('a cancelled event has no reminders', () => {
  expect(listInstants([buildEvent('2027-06-19', { status: 'cancelled' })], '2027-06-06')).toEqual(
    [],
  );
});

test('the result is the earliest 48 reminders of the individual events', () => {
  const eventArbitrary = fc
    .integer({ min: 0, max: 300 })
    .map(dayCount => buildEvent(addDays('2027-01-01', dayCount)));
  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 40, size: 'max' }), events => {
      const allInstants = events.flatMap(event => listInstants([event], '2027-02-01'));
      expect(listInstants(events, '2027-02-01')).toEqual(allInstants.sort().slice(0, 48));
    }),
    { numRuns: 30 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_LAP_TIME_MS, MIN_LAP_TIME_MS } from '../constants.js';
import { formatLapTime, parseLapTime } from './lapTime.js';

test.each([
  ['1:32.450', 92_450],
  ['1:32,450', 92_450],
  ['01:32.45', 92_450],
  ['1.32.450', 92_450],
  ['1,32,450', 92_450],
  [' 1’32.450 ', 92_450],
  ['1:32', 92_000],
  ['48,7', 48_700],
])('parses %j as %i ms', (text, timeMs) => {
  expect(parseLapTime(text)).toEqual({ timeMs });
});

test.each([
  ['1:75.000', 'lapTimeSeconds'],
  ['0:10.000', 'lapTimeRange'],
  ['10:00.001', 'lapTimeRange'],
  ['1.32', 'lapTimeFormat'],
  ['1:32.4501', 'lapTimeFormat'],
  [' ', 'required'],
])('rejects %j with %s', (text, errorCode) => {
  expect(parseLapTime(text)).toEqual({ errorCode });
});

test('pads seconds and milliseconds', () => {
  expect(formatLapTime(62_005)).toBe('1:02.005');
});

test('parsing a formatted time returns the same time', () => {
  fc.assert(
    fc.property(fc.integer({ min: MIN_LAP_TIME_MS, max: MAX_LAP_TIME_MS }), timeMs => {
      expect(parseLapTime(formatLapTime(timeMs))).toEqual({ timeMs });
    }),
  );
});

import { MAX_LAP_TIME_MS, MIN_LAP_TIME_MS } from '../constants.js';
import { cleanText } from './text.js';

// A decimal keypad has only "." or ",", so either may separate the minutes if a fraction follows.
const FULL_PATTERN = /^(\d{1,2})[:.,'’](\d{2})[:.,](\d{1,3})$/;
const WHOLE_SECONDS_PATTERN = /^(\d{1,2}):(\d{2})$/;
// From 30 upwards the first number can only be seconds; "1.32" stays ambiguous.
const SECONDS_PATTERN = /^([3-9]\d)[.,](\d{1,3})$/;

function buildParseResult(minutes, seconds, fraction = '') {
  const timeMs = (Number(minutes) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'));
  const isInRange = timeMs >= MIN_LAP_TIME_MS && timeMs <= MAX_LAP_TIME_MS;
  return isInRange ? { timeMs } : { errorCode: 'lapTimeRange' };
}

/** Parses a typed lap time. Returns `{ timeMs }`, or `{ errorCode }` from FIELD_ERROR_CODES. */
export function parseLapTime(text) {
  const cleanedText = cleanText(text);
  if (cleanedText === '') return { errorCode: 'required' };

  const secondsMatch = SECONDS_PATTERN.exec(cleanedText);
  if (secondsMatch) return buildParseResult(0, secondsMatch[1], secondsMatch[2]);

  const match = FULL_PATTERN.exec(cleanedText) ?? WHOLE_SECONDS_PATTERN.exec(cleanedText);
  if (!match) return { errorCode: 'lapTimeFormat' };
  const [, minutes, seconds, fraction] = match;
  if (Number(seconds) >= 60) return { errorCode: 'lapTimeSeconds' };
  return buildParseResult(minutes, seconds, fraction);
}

/** Formats `timeMs` as m:ss.mmm. */
export function formatLapTime(timeMs) {
  const minutes = Math.floor(timeMs / 60_000);
  const seconds = ((timeMs % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${minutes}:${seconds}`;
}

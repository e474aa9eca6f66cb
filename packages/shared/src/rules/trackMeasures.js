import { cleanText } from './text.js';

const METRES_PATTERN = /^(\d+|\d{1,3}[\s.,]\d{3})\s*m?$/i;
const KILOMETRES_PATTERN = /^(\d+(?:[.,]\d{1,3})?)\s*km$/i;
const COORDINATE_PATTERN = /^(-?\d{1,3}(?:[.,]\d+)?)°?$/;
const COORDINATE_PAIR_PATTERN = /^\(?(-?\d+[.,]\d+)°?\s*[,;\s]\s*(-?\d+[.,]\d+)°?\)?$/;

const parseDecimal = text => Number(text.replace(',', '.'));

/** Parses "1477", "1,477", "1 477 m" or "1.477 km" as metres, or returns null. */
export function parseTrackLength(text) {
  const kilometres = KILOMETRES_PATTERN.exec(text)?.[1];
  if (kilometres) return Math.round(parseDecimal(kilometres) * 1000);
  const metres = METRES_PATTERN.exec(text)?.[1];
  return metres ? Number(metres.replace(/\D/, '')) : null;
}

/** Parses decimal degrees with a decimal point or comma, or returns null. */
export function parseCoordinate(text) {
  const degrees = COORDINATE_PATTERN.exec(text)?.[1];
  return degrees ? parseDecimal(degrees) : null;
}

/** Splits "56.96497, 24.22905", as a map app copies it, into `{ lat, lng }` texts, or returns null. */
export function splitCoordinatePair(text) {
  const match = COORDINATE_PAIR_PATTERN.exec(cleanText(text));
  return match && { lat: match[1], lng: match[2] };
}

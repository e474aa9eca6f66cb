import { z } from 'zod';

function parseNumber(text) {
  const digits = text.replace(/\s/g, '').replace(',', '.');
  return digits === '' ? undefined : Number(digits);
}

/** Lets a number `schema` accept typed text, with spaces and a decimal comma or point. */
export const acceptNumberText = schema => z.preprocess(parseNumber, schema);

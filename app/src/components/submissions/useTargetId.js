import { useState } from 'react';

// Hermes has no crypto.randomUUID, and the id is not a secret.
const createHexDigit = () => Math.floor(Math.random() * 16).toString(16);
const createRecordId = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createHexDigit);

/** Returns `existingId`, or else one new id for the life of the form, so a retry creates nothing. */
export function useTargetId(existingId) {
  const [newId] = useState(createRecordId);
  return existingId ?? newId;
}

import { shallowEqual } from 'react-redux';

/** Returns the JSON value under `key`, or null if it is missing or unreadable. */
export async function readValue(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

/** Returns an object with the result of readValue for each of `keys`. */
export async function readValues(storage, keys) {
  const values = await Promise.all(keys.map(key => readValue(storage, key)));
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

/** Writes objects that map storage keys to values. It skips each value that storage already has. */
export function createValueWriter(storage, storedValues = {}) {
  const writtenValues = { ...storedValues };

  const listChangedKeys = values =>
    Object.keys(values).filter(key => !shallowEqual(values[key], writtenValues[key]));

  async function writeValues(values) {
    for (const key of listChangedKeys(values)) {
      await storage.setItem(key, JSON.stringify(values[key]));
      writtenValues[key] = values[key];
    }
  }

  return { listChangedKeys, writeValues };
}

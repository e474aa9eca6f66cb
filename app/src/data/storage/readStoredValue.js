/** Returns `parseText` of the value under `key`, or undefined if it is missing or corrupt. */
export async function readStoredValue(storage, key, parseText) {
  try {
    return parseText(await storage.getItem(key));
  } catch {
    return undefined;
  }
}

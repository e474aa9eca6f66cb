import { readValue } from './jsonStorage.js';
import { migrateVersion1 } from './migrateVersion1.js';

const STORAGE_VERSION = 2;

// Each converts its version to the next, and can run again after an interruption.
const MIGRATIONS = { 1: migrateVersion1 };

export async function migrateStorage(platform) {
  const { storage } = platform;
  // Version 1 did not store its number.
  const storedVersion = (await readValue(storage, 'storageVersion')) ?? 1;
  for (let version = storedVersion; version < STORAGE_VERSION; version += 1) {
    await MIGRATIONS[version](platform);
    await storage.setItem('storageVersion', String(version + 1));
  }
}

// Picks where photos are kept. A store has `put(key, bytes)`, `remove(key)` and `get(key)`, which
// resolves to undefined for a key that it does not hold.
import path from 'node:path';
import { createDiskStore } from './diskStore.js';
import { createS3Store } from './s3Store.js';

/** Photos in memory, for the demo. */
function createMemoryStore() {
  const files = new Map();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key),
    remove: async (key) => void files.delete(key),
  };
}

export function createPhotoStore(settings) {
  if (!settings.DATA_DIR) return createMemoryStore();
  if (settings.S3_URL) return createS3Store(settings);
  return createDiskStore(path.join(settings.DATA_DIR, 'photos'));
}

// Picks where photos are kept. A store has `put(key, bytes)`, `remove(key)` and `get(key)`, which
// resolves to undefined for a key that it does not hold.
import path from 'node:path';
import { createDiskStore } from './diskStore.js';
import { createMemoryStore } from './memoryStore.js';
import { createS3Store } from './s3Store.js';

export function createPhotoStore(settings) {
  if (!settings.DATA_DIR) return createMemoryStore();
  if (settings.S3_URL) return createS3Store(settings);
  return createDiskStore(path.join(settings.DATA_DIR, 'photos'));
}

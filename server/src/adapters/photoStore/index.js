// Picks where photos are kept. A store has `put(key, bytes)`, `get(key)` and `remove(key)`.
import path from 'node:path';
import { createDiskStore } from './diskStore.js';
import { createMemoryStore } from './memoryStore.js';

export const createPhotoStore = ({ DATA_DIR }) =>
  DATA_DIR ? createDiskStore(path.join(DATA_DIR, 'photos')) : createMemoryStore();

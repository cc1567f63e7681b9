// All that a process remembers about the market. Each entry is checked against a version from the
// database before it is sent, so none is ever stale, on any process, and any may be lost.
import { LRUCache } from 'lru-cache';

export const createCaches = () => ({
  cards: new LRUCache({ max: 10_000 }),
  badges: new LRUCache({ max: 20_000 }),
});

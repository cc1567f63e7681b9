// All that a process remembers about the market. Each entry is checked against the
// database before it is sent, so none is ever stale, on any process, and any may be lost.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { LRUCache } from 'lru-cache';

export const createCaches = () => ({
  cards: new LRUCache({ max: 10_000 }),
  badges: new LRUCache({ max: 20_000 }),
  photos: new LRUCache({ max: 50, ttl: 5 * SECOND, ttlAutopurge: true }),
});

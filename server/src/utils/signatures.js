// Proves that a webhook came from a holder of the shared secret.
import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** The HMAC-SHA256 of `parts`, one after another, in hex. */
export const sign = (secret, ...parts) =>
  parts.reduce((hmac, part) => hmac.update(part), createHmac('sha256', secret)).digest('hex');

const digestOf = (text) => hash('sha256', text, 'buffer');

/** Compares in constant time, whatever the lengths. */
export const isSameSecret = (given, expected) =>
  typeof given === 'string' && timingSafeEqual(digestOf(given), digestOf(expected));

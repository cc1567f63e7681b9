// Structured logs. Callers log ids and route patterns, never what a user sent.
import pino from 'pino';

// Database and gateway errors carry the values that they failed on in other properties.
const describeError = (error) => ({ type: error.name, code: error.code, stack: error.stack });

const MAX_UNWRITTEN_BYTES = 16 * 1024 * 1024;

// A log that cannot be written, as on a full disk, must not take the server down with it.
const standardOutput = () =>
  pino.destination({ sync: false, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => {});

export const createLog = (level, destination = standardOutput()) =>
  pino({ level, serializers: { err: describeError } }, destination);

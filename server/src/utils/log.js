// Structured logs. Callers log ids and route patterns, never what a user sent.
import pino from 'pino';

// Database and gateway errors carry the values that they failed on in other properties.
const describeError = (error) => ({ type: error.name, code: error.code, stack: error.stack });

export const createLog = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, serializers: { err: describeError } }, destination);

// The kinds of value that settings share.
import { z } from 'zod';

export const wholeNumber = (min, max) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

export const address = (protocol, example) =>
  z.url({ protocol, hostname: /./, error: `must look like ${example}`, abort: true });

export const oneOf = (...names) => z.string().toLowerCase().pipe(z.enum(names));

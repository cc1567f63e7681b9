// Property checks that try the same cases on every run.
import * as fc from 'fast-check';

/** Takes arbitraries and then the check, as `fc.property` does. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 500 });

/** Any text at all, control characters and emoji included. */
export const anyText = fc.string({ unit: 'binary' });

/** Text in a random mix of upper and lower case. */
export const anyCaseOf = (text) =>
  fc
    .array(fc.boolean(), { minLength: text.length, maxLength: text.length })
    .map((flags) =>
      [...text].map((char, at) => (flags[at] ? char.toUpperCase() : char.toLowerCase())).join(''),
    );

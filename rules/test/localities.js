// Every row of the table of localities, read without the code under test.
import { readFileSync } from 'node:fs';

export const LOCALITIES = readFileSync(
  new URL('../src/data/localities.csv', import.meta.url),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map((row) => row.split(','))
  .map(([name, state, postcode]) => ({ name, state, postcode }));

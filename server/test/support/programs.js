// Finds the outside programs that some suites need.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

// Debian and .ci/run keep these programs off the PATH.
const POSTGRES_ROOT = '/usr/lib/postgresql';
const EXTRA_FOLDERS = [
  ...(existsSync(POSTGRES_ROOT) ? readdirSync(POSTGRES_ROOT) : []).map((version) =>
    path.join(POSTGRES_ROOT, version, 'bin'),
  ),
  '/usr/sbin',
  '/opt/seaweedfs/bin',
];

export const findProgram = (name) =>
  which.sync(name, {
    nothrow: true,
    path: [process.env.PATH, ...EXTRA_FOLDERS].join(path.delimiter),
  });

/** A `skip` option for a suite that needs `program`. In CI a missing program is a failure. */
export function skipWithout(program, title = program) {
  if (findProgram(program)) return false;
  if (process.env.CI === 'true') throw new Error(`${title} is not installed`);
  return `${title} is not installed`;
}

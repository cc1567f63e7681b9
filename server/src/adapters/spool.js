// The folder where uploads wait, so that they take no memory.
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR, SECOND } from '@dealer-car-buying/rules/durations';

const PREFIX = 'dealer-car-buying-upload-';

export function createSpool({ DATA_DIR }) {
  // In the data folder, since a system's temporary one is often in memory.
  const folder = DATA_DIR ? path.join(DATA_DIR, 'spool') : tmpdir();
  const remove = (file) => rm(file, { force: true });
  return {
    /** An upload that sends nothing for this long is dropped. */
    stalledAfterMs: 20 * SECOND,
    remove,
    async newPath() {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      return path.join(folder, PREFIX + randomUUID());
    },
    /** Removes what a crash left. A younger file may be another process's. */
    async removeAbandoned() {
      const names = await readdir(folder).catch(() => []);
      for (const name of names.filter((each) => each.startsWith(PREFIX))) {
        const file = path.join(folder, name);
        const { mtimeMs } = await stat(file).catch(() => ({}));
        if (Date.now() - mtimeMs > HOUR) await remove(file);
      }
    },
  };
}

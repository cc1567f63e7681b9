// Photos as files that only their owner can read, on disk before `put` returns.
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const relativePathOf = (key) => `${key.slice(0, 2)}/${key}`;

export function createDiskStore(folder) {
  const fileOf = (key) => path.join(folder, relativePathOf(key));
  return {
    async put(key, bytes) {
      const parent = path.dirname(fileOf(key));
      await mkdir(parent, { recursive: true, mode: 0o700 });
      await writeFile(fileOf(key), bytes, { mode: 0o600, flush: true });
      const handle = await open(parent);
      await handle.sync().finally(() => handle.close());
    },
    get: (key) =>
      readFile(fileOf(key)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}

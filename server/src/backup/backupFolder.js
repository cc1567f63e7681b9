// A backup is a folder: the database as one SQLite file, the photo files, and their checksums in
// the format of `sha256sum`. The checksums get their name last, and so mark a backup as whole.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { relativePathOf } from '../adapters/photoStore/diskStore.js';

export const DATABASE_FILE = 'backup.sqlite';
export const CHECKSUMS_FILE = 'SHA256SUMS';
export const PHOTOS_AT_ONCE = 16;

export const photoFileOf = (key) => `photos/${relativePathOf(key)}`;

export async function checksumOfFile(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

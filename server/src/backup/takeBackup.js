// Writes a backup of a database and a photo store that may both be in use.
import { hash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { createDiskStore } from '../adapters/photoStore/diskStore.js';
import { batchesOf, copyDatabase, selectFromEveryTable } from '../db/copyDatabase.js';
import { withBackupFile } from '../db/sqlite.js';
import { fileKeysOf } from '../services/photos/index.js';
import { OperatorError } from '../utils/errors.js';
import {
  CHECKSUMS_FILE,
  DATABASE_FILE,
  PHOTOS_AT_ONCE,
  checksumOfFile,
  photoFileOf,
} from './backupFolder.js';

const MAX_ROUNDS = 3;

/** The keys of the files that any table's `storageKey` names, in batches. */
async function* photoKeysIn(db) {
  for await (const rows of batchesOf(db, await selectFromEveryTable(db, 'storageKey'))) {
    yield rows.flatMap(({ storageKey }) => fileKeysOf(storageKey));
  }
}

async function copyPhotos(snapshot, photoStore, folder, checksums) {
  const copies = createDiskStore(path.join(folder, 'photos'));
  const missing = [];
  let fileCount = 0;

  async function copy(key) {
    const kept = await copies.get(key);
    const bytes = kept || (await photoStore.get(key));
    if (!bytes) {
      missing.push(key);
      return '';
    }
    if (!kept) await copies.put(key, bytes);
    fileCount++;
    return `${hash('sha256', bytes)}  ${photoFileOf(key)}\n`;
  }

  for await (const keys of photoKeysIn(snapshot)) {
    const lines = await Readable.from(keys).map(copy, { concurrency: PHOTOS_AT_ONCE }).toArray();
    await appendFile(checksums, lines.join(''));
  }
  return { fileCount, missing };
}

async function takeRound({ db, photoStore }, folder, checksums) {
  const file = path.join(folder, DATABASE_FILE);
  await rm(file, { force: true });
  await writeFile(file, '', { mode: 0o600 });
  return withBackupFile(file, { readonly: false }, async (copy) => {
    const rowCount = await copyDatabase(db, copy);
    await writeFile(checksums, `${await checksumOfFile(file)}  ${DATABASE_FILE}\n`, {
      mode: 0o600,
    });
    return { rowCount, ...(await copyPhotos(copy, photoStore, folder, checksums)) };
  });
}

/** Resolves to `{ rowCount, fileCount, missing }`, the last being files that the store lacks. */
export async function takeBackup(source, folder) {
  if (existsSync(folder) && readdirSync(folder).length) {
    throw new OperatorError(`${folder} is not empty. Name a new folder for the backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const checksums = path.join(folder, 'unfinished');

  // A photo that is deleted between the snapshot and its copy calls for a later snapshot.
  let result = { missing: [] };
  for (let round = 1; round <= MAX_ROUNDS; round++) {
    const missingBefore = new Set(result.missing);
    result = await takeRound(source, folder, checksums);
    if (result.missing.every((key) => missingBefore.has(key))) break;
  }
  await appendFile(checksums, '', { flush: true });
  await rename(checksums, path.join(folder, CHECKSUMS_FILE));
  return result;
}

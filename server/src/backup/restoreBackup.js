// Fills an empty database and a photo store from a backup. The photos go first and the database in
// one transaction, so a restore that fails leaves the database empty and can be run again.
import { hash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { copyDatabase, listTables } from '../db/copyDatabase.js';
import { appliedMigrations, applyMigrations } from '../db/migrate.js';
import { withBackupFile } from '../db/sqlite.js';
import * as RestoreHold from '../models/RestoreHold.js';
import { OperatorError } from '../utils/errors.js';
import {
  CHECKSUMS_FILE,
  DATABASE_FILE,
  PHOTOS_AT_ONCE,
  checksumOfFile,
  photoFileOf,
} from './backupFolder.js';

const CHECKSUM_LINE = /^([0-9a-f]{64}) {2}(?:photos\/..\/)?([\w-][\w.-]*)$/;

function damaged(name) {
  throw new OperatorError(`The backup is damaged: ${name} is missing or has changed.`);
}

async function* checksumsIn(folder) {
  const input = createReadStream(path.join(folder, CHECKSUMS_FILE));
  for await (const line of createInterface({ input })) {
    const [, checksum, key] = CHECKSUM_LINE.exec(line) ?? damaged(CHECKSUMS_FILE);
    yield { checksum, key };
  }
}

async function restorePhotos(entries, folder, photoStore) {
  let fileCount = 0;
  async function restore({ checksum, key }) {
    const name = photoFileOf(key);
    const bytes = await readFile(path.join(folder, name)).catch(() => damaged(name));
    if (hash('sha256', bytes) !== checksum) damaged(name);
    await photoStore.put(key, bytes);
    fileCount++;
  }
  await Readable.from(entries).forEach(restore, { concurrency: PHOTOS_AT_ONCE });
  return fileCount;
}

// A backup from an older release has nowhere to keep a hold until it is migrated.
async function placeHold(tx) {
  await applyMigrations(tx);
  await RestoreHold.place(tx, Date.now());
}

/** `isStale` says that things may have happened since. Resolves to `{ rowCount, fileCount }`. */
export async function restoreBackup(folder, { db, photoStore }, { isStale }) {
  if (!existsSync(path.join(folder, CHECKSUMS_FILE))) {
    throw new OperatorError(`${folder} is not a finished backup: it has no ${CHECKSUMS_FILE}.`);
  }
  if ((await listTables(db)).size) {
    throw new OperatorError(
      'The database is not empty, so nothing was restored. ' +
        'Restore into a new DATA_DIR or a new PostgreSQL database, before starting a server on it.',
    );
  }
  const file = path.join(folder, DATABASE_FILE);
  const entries = checksumsIn(folder);
  const checksum = await checksumOfFile(file).catch(() => damaged(DATABASE_FILE));
  if ((await entries.next()).value?.checksum !== checksum) damaged(DATABASE_FILE);

  return withBackupFile(file, { readonly: true }, async (backup) => {
    // A backup from a newer release is refused before any photo is written.
    await appliedMigrations(backup);
    const fileCount = await restorePhotos(entries, folder, photoStore);
    return { fileCount, rowCount: await copyDatabase(backup, db, isStale ? placeHold : undefined) };
  });
}

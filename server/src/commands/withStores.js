// Opens the database and the photo store for the commands that run beside a server.
import { existsSync } from 'node:fs';
import { createPhotoStore } from '../adapters/photoStore/index.js';
import { sqliteFileIn } from '../db/connect.js';
import { listTables } from '../db/copyDatabase.js';
import { reachDatabase } from '../db/openDatabase.js';
import { OperatorError } from '../utils/errors.js';
import { createLog } from '../utils/log.js';
import { isOutage } from '../utils/outages.js';

export async function withStores(settings, work) {
  const db = await reachDatabase(settings, createLog(settings.LOG_LEVEL));
  try {
    return await work({ db, photoStore: createPhotoStore(settings) });
  } catch (error) {
    if (!isOutage(error) && !error.syscall) throw error;
    throw new OperatorError(`Stopped before the end: ${error.message}`);
  } finally {
    await db.destroy();
  }
}

/** Stops with `message`, having created nothing, unless a server has run with these settings. */
export async function requireInstall(settings, message) {
  const isInstalled =
    (settings.DATABASE_URL || existsSync(sqliteFileIn(settings.DATA_DIR))) &&
    (await withStores(settings, ({ db }) => listTables(db))).has('migrations');
  if (!isInstalled) {
    throw new OperatorError(`${message} Run this with the server's own DATA_DIR or DATABASE_URL.`);
  }
}

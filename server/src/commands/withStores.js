// Opens the database and the photo store for backup and restore.
import { createPhotoStore } from '../adapters/photoStore/index.js';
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

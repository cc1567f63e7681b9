// Opens the database and the photo store for a command that takes a backup's folder.
import path from 'node:path';
import { createPhotoStore } from '../adapters/photoStore/index.js';
import { reachDatabase } from '../db/openDatabase.js';
import { OperatorError } from '../utils/errors.js';
import { createLog } from '../utils/log.js';
import { isOutage } from '../utils/outages.js';

export function folderFrom(command, parameters) {
  if (parameters.length !== 1 || /^(-|$)/.test(parameters[0])) {
    throw new OperatorError(`Usage: dealer-car-buying ${command} <folder>`);
  }
  return path.resolve(parameters[0]);
}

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

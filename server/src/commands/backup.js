// `dealer-car-buying backup <folder>`: copies the database and photos while the server runs.
import { existsSync } from 'node:fs';
import { takeBackup } from '../backup/takeBackup.js';
import { readSettings } from '../config/settings.js';
import { sqliteFileIn } from '../db/connect.js';
import { listTables } from '../db/copyDatabase.js';
import { OperatorError } from '../utils/errors.js';
import { withStores } from './withStores.js';

const NOTHING_THERE =
  "There is nothing to back up. Run this with the server's own DATA_DIR or DATABASE_URL.";

export async function run([folder]) {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL && !existsSync(sqliteFileIn(settings.DATA_DIR))) {
    throw new OperatorError(NOTHING_THERE);
  }
  const { rowCount, fileCount, missing } = await withStores(settings, async (stores) => {
    if (!(await listTables(stores.db)).has('migrations')) throw new OperatorError(NOTHING_THERE);
    return takeBackup(stores, folder);
  });
  console.log(`Backed up ${rowCount} rows and ${fileCount} photo files to ${folder}`);
  if (missing.length) {
    throw new OperatorError(
      `The backup lacks ${missing.length} photo files that the photo store does not have, ` +
        `such as ${missing[0]}. Check DATA_DIR and S3_URL.`,
    );
  }
}

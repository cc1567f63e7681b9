// `dealer-car-buying backup <folder>`: copies the database and photos while the server runs.
import { takeBackup } from '../backup/takeBackup.js';
import { readSettings } from '../config/settings.js';
import { OperatorError } from '../utils/errors.js';
import { requireInstall, withStores } from './withStores.js';

export async function run([folder]) {
  const settings = readSettings(process.env);
  await requireInstall(settings, 'There is nothing to back up.');
  const { rowCount, fileCount, missing } = await withStores(settings, (stores) =>
    takeBackup(stores, folder),
  );
  console.log(`Backed up ${rowCount} rows and ${fileCount} photo files to ${folder}`);
  if (missing.length) {
    throw new OperatorError(
      `The backup lacks ${missing.length} photo files that the photo store does not have, ` +
        `such as ${missing[0]}. Check DATA_DIR and S3_URL.`,
    );
  }
}

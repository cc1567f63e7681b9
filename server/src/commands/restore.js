// `dealer-car-buying restore <folder>`: fills the database and photo store that the settings name.
import { restoreBackup } from '../backup/restoreBackup.js';
import { readSettings } from '../config/settings.js';
import { withStores } from './withStores.js';

export async function run([folder]) {
  const { rowCount, fileCount } = await withStores(readSettings(process.env), (stores) =>
    restoreBackup(folder, stores),
  );
  console.log(`Restored ${rowCount} rows and ${fileCount} photo files from ${folder}`);
}

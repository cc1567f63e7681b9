// `dealer-car-buying restore <folder>`: fills the database and photo store that the settings name.
import { restoreBackup } from '../backup/restoreBackup.js';
import { readSettings } from '../config/settings.js';
import { withStores } from './withStores.js';

const HELD = `Everyone must sign in again. No text or mail goes out, and no listing expires, until an
admin signs in and releases the hold. First redo what happened after the backup: STOPs, erasures,
deals, withdrawals, removed members and closed dealerships.`;

export async function run([folder], options) {
  const isStale = !options['nothing-since'];
  const { rowCount, fileCount } = await withStores(readSettings(process.env), (stores) =>
    restoreBackup(folder, stores, { isStale }),
  );
  console.log(`Restored ${rowCount} rows and ${fileCount} photo files from ${folder}`);
  if (isStale) console.log(HELD);
}

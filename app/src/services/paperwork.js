// Prints a record or saves a spreadsheet on a phone, through the system's print and share sheets.
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { recordPage } from '../utils/recordPage';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** `record` is as recordPage takes it. iOS reports closing the print sheet as a failure. */
export const printRecord = (record) =>
  printAsync({ html: recordPage(record) }).catch((error) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });

/** The app that a file was shared with may read it later, so it stays until sign-out. */
export async function saveCsv(name, text) {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function forgetSavedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

// Prints a record or saves a spreadsheet in a browser.
import { recordPage } from '../utils/recordPage';

/** Prints from a frame of its own, so that nothing of the app is on the page. */
export async function printRecord(record) {
  await forgetSavedFiles();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printed',
    title: record.title,
    srcdoc: recordPage(record),
    onload: () => frame.contentWindow.print(),
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.body.append(frame);
}

export async function saveCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download is the user's own, so only the last printed page is left to forget. */
export const forgetSavedFiles = async () => document.getElementById('printed')?.remove();

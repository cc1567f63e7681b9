// Chooses a file in a browser.
import { chooseFiles } from './fileInput';

export async function pickFile() {
  const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,text/csv' });
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

// Chooses a file on a phone, through the system's own picker.
import { File } from 'expo-file-system';

/** Resolves to { name, size, read }, or to nothing if none was chosen. `read` gives its bytes. */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync();
  if (!file) return undefined;
  // Android names many a file only by its provider's id, such as msf:1042.
  const name = file.name.includes('.') ? file.name : 'The chosen file';
  return { name, size: file.size, read: () => file.arrayBuffer() };
}

// Chooses a file on a phone, through the system's own picker.
import { File } from 'expo-file-system';

/** Resolves to { name, size, read }, or to nothing if none was chosen. `read` gives its bytes. */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync();
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

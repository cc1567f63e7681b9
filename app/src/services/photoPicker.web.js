// Chooses photos in a browser. The server reads and converts them, HEIC included.
import { MAX_PHOTO_BYTES } from '@dealer-car-buying/rules/limits';
import { chooseFiles } from './fileInput';

const TOO_LARGE = {
  code: 'too_large',
  message: `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`,
};

// expo-image-picker drops the whole selection when one file has no image type, as a HEIC may not.
export async function pickPhotos(source) {
  const how = source === 'camera' ? { capture: 'environment' } : { multiple: '' };
  const files = await chooseFiles({ accept: 'image/*,.heic,.heif', ...how });
  return files.map((file) => ({ file, name: file.name }));
}

// A browser gives a page that it has reloaded nothing of an earlier pick.
export const findInterruptedPick = async () => null;
export const takeInterruptedPhotos = async () => [];

export async function prepareUpload({ file }) {
  if (file.size > MAX_PHOTO_BYTES) throw TOO_LARGE;
  return file;
}

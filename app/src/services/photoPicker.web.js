// Chooses photos in a browser. The server reads and converts them, HEIC included.
import { MAX_PHOTO_BYTES } from '@dealer-car-buying/rules/limits';

const TOO_LARGE = {
  code: 'too_large',
  message: `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`,
};

// expo-image-picker drops the whole selection when one file has no image type, as a HEIC may not.
export const pickPhotos = (source) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', hidden: true });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    else input.multiple = true;

    input.onchange = input.oncancel = () => {
      resolve([...input.files].map((file) => ({ file, name: file.name })));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export async function prepareUpload({ file }) {
  if (file.size > MAX_PHOTO_BYTES) throw TOO_LARGE;
  return file;
}

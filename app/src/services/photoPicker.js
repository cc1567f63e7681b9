// Takes or chooses photos on a phone, and makes each a small JPEG for sending.
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const LONGEST_SIDE = 2048;
const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };

const CAMERA_DENIED = { code: 'camera_denied', message: 'The camera is not allowed for this app' };
const UNREADABLE = { code: 'invalid', message: 'This picture could not be read' };

async function openCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw CAMERA_DENIED;
  return ImagePicker.launchCameraAsync();
}

const openLibrary = () =>
  ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: PHOTO_COUNT.max,
  });

/** Resolves to `[{ uri, name }]`, which is empty if the picker was closed. */
export async function pickPhotos(source) {
  const { assets } = await (source === 'camera' ? openCamera() : openLibrary());
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'Photo' }));
}

async function toSmallJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  const small = await context
    .resize({ [side]: Math.min(original[side], LONGEST_SIDE) })
    .renderAsync();
  try {
    return await small.saveAsync(JPEG);
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not know of.
    [original, small, context].forEach((held) => held.release());
  }
}

/** The form part for a picked photo. Its stated type is never trusted: a HEIC may have none. */
export async function prepareUpload({ uri }) {
  const jpeg = await toSmallJpeg(uri).catch(() => Promise.reject(UNREADABLE));
  return { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

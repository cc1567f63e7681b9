// Takes or chooses photos on a phone, and makes each a small JPEG for sending.
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Android may kill the app to make room for the camera, so what a pick is for is written down first.
const PICK_KEY = 'pickUnderWay';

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

const photosIn = (result) =>
  (result?.assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'Photo' }));

const ignore = () => {};
const forgetPick = () => AsyncStorage.removeItem(PICK_KEY).catch(ignore);

/** Resolves to `[{ uri, name }]`, which is empty if the picker was closed. */
export async function pickPhotos(source, listingId) {
  await AsyncStorage.setItem(PICK_KEY, JSON.stringify({ listingId })).catch(ignore);
  return photosIn(await (source === 'camera' ? openCamera() : openLibrary()).finally(forgetPick));
}

/** Resolves to the `{ listingId }` of a pick that never came back, if there is one. */
export const findInterruptedPick = () => AsyncStorage.getItem(PICK_KEY).then(JSON.parse, ignore);

/** The photos that such a pick was bringing for this listing. Android hands them over once. */
export async function takeInterruptedPhotos(listingId) {
  const pick = await findInterruptedPick();
  if (!pick || pick.listingId !== listingId) return [];
  await forgetPick();
  return photosIn(await ImagePicker.getPendingResultAsync());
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

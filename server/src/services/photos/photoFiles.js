// The two files, card and large, that the photo store keeps for each storage key.
import { randomUUID } from 'node:crypto';
import { found } from '../../utils/errors.js';

const SIZES = ['card', 'large'];

const fileKey = (storageKey, size) => `${storageKey}-${size}.jpg`;

/** Stores the sizes of a picture, given as its bytes or its file, and resolves to `{ storageKey, width, height }`. */
export async function storePhotoFiles({ images, photoStore }, picture) {
  const { width, height, ...sizes } = await images.makeSizes(picture);
  const storageKey = randomUUID();
  await Promise.all(SIZES.map((size) => photoStore.put(fileKey(storageKey, size), sizes[size])));
  return { storageKey, width, height };
}

/** Stores an unopened picture as a large file alone, and resolves to its storage key. */
export async function storeRawPicture({ photoStore }, bytes) {
  const storageKey = randomUUID();
  await photoStore.put(fileKey(storageKey, 'large'), bytes);
  return storageKey;
}

export const fileKeysOf = (storageKey) => SIZES.map((size) => fileKey(storageKey, size));

/** Copies a photo's files, and resolves to the copy's storage key. */
export async function copyPhotoFiles(context, sourceKey) {
  // Both are read first, so that a missing one leaves no half copy behind.
  const files = await Promise.all(SIZES.map((size) => readPhotoFile(context, sourceKey, size)));
  const storageKey = randomUUID();
  await Promise.all(
    fileKeysOf(storageKey).map((key, at) => context.photoStore.put(key, files[at])),
  );
  return storageKey;
}

export const readPhotoFile = async ({ photoStore }, storageKey, size) =>
  found(await photoStore.get(fileKey(storageKey, size)), 'Photo');

export const removePhotoFiles = ({ photoStore }, storageKey) =>
  Promise.all(fileKeysOf(storageKey).map((key) => photoStore.remove(key)));

// The two files, card and large, that the photo store keeps for each storage key.
import { randomUUID } from 'node:crypto';

const SIZES = ['card', 'large'];

const fileKey = (storageKey, size) => `${storageKey}-${size}.jpg`;

/** Stores an upload's sizes, and resolves to `{ storageKey, width, height }`. */
export async function storePhotoFiles({ images, photoStore }, bytes) {
  const { width, height, ...sizes } = await images.makeSizes(bytes);
  const storageKey = randomUUID();
  await Promise.all(SIZES.map((size) => photoStore.put(fileKey(storageKey, size), sizes[size])));
  return { storageKey, width, height };
}

export const readPhotoFile = ({ photoStore }, storageKey, size) =>
  photoStore.get(fileKey(storageKey, size));

export const removePhotoFiles = ({ photoStore }, storageKey) =>
  Promise.all(SIZES.map((size) => photoStore.remove(fileKey(storageKey, size))));

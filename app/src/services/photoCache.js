// Loads photos with the session token on a phone, where expo-image keeps them on disk.
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { bearer, SERVER_URL } from '../config/server';

/** Whether a photo that has a source is sure to show. */
export const SOURCE_IS_LOADED = false;

/** The image source for a photo's path on our server. */
export const usePhotoSource = (path, token) =>
  useMemo(() => (path ? { uri: SERVER_URL + path, headers: bearer(token) } : null), [path, token]);

export const forgetPhotos = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);

/** Puts a photo on disk before it is first shown. */
export const keepPhoto = (path, token) =>
  Image.prefetch(SERVER_URL + path, { cachePolicy: 'disk', headers: bearer(token) });

// Loads photos with the session token on the web, where expo-image would fetch again on each mount.
import { useEffect, useReducer } from 'react';
import { bearer, SERVER_URL } from '../config/server';

const MOST_PHOTOS_KEPT = 600;

const sources = new Map();
const downloads = new Map();

function forget(path) {
  URL.revokeObjectURL(sources.get(path).uri);
  sources.delete(path);
}

async function download(path, token) {
  const reply = await fetch(SERVER_URL + path, { headers: bearer(token) });
  if (!reply.ok) return;
  sources.set(path, { uri: URL.createObjectURL(await reply.blob()) });
  if (sources.size > MOST_PHOTOS_KEPT) forget(sources.keys().next().value);
}

/** A failed download leaves the stand-in showing, and is tried again at the next mount. */
function downloadOnce(path, token) {
  if (!downloads.has(path)) {
    const done = () => downloads.delete(path);
    downloads.set(path, download(path, token).then(done, done));
  }
  return downloads.get(path);
}

/** The image source for a photo's path on our server, or null until it has loaded. */
export function usePhotoSource(path, token) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const source = sources.get(path) ?? null;

  useEffect(() => {
    if (path && token && !source) downloadOnce(path, token).then(redraw);
  }, [path, token, source]);

  return source;
}

export const forgetPhotos = async () => [...sources.keys()].forEach(forget);

/** Downloads a photo before it is first shown. The browser's cache keeps it over a reload. */
export const keepPhoto = (path, token) => sources.has(path) || downloadOnce(path, token);

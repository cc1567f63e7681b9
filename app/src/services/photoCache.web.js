// Loads photos with the session token on the web, where expo-image would fetch again on each mount.
// They bypass the browser's own cache, which a page cannot wipe at sign-out.
import { useEffect, useReducer } from 'react';
import { bearer, SERVER_URL } from '../config/server';

const MOST_IN_MEMORY = 600;
const MOST_ON_DISK = 400;
const DISK = 'photos';

const held = new Map();
const downloads = new Map();
let session = new AbortController();

// A browser gives a page this storage over HTTPS and on localhost only, and may refuse it even then.
const readDisk = (path) => window.caches?.match(path, { cacheName: DISK }).catch(() => undefined);

function forget(path) {
  URL.revokeObjectURL(held.get(path).source.uri);
  held.delete(path);
}

async function download(path, token, { signal }) {
  const reply =
    (await readDisk(path)) ??
    (await fetch(SERVER_URL + path, { headers: bearer(token), cache: 'no-store', signal }));
  const picture = await reply.blob();
  if (!reply.ok || signal.aborted) return;
  held.set(path, { picture, source: { uri: URL.createObjectURL(picture) } });
  if (held.size > MOST_IN_MEMORY) forget(held.keys().next().value);
}

/**
 * The photo may have arrived between a card's drawing and its effect. A failed download leaves the
 * stand-in showing, and is tried again at the next mount.
 */
async function downloadOnce(path, token) {
  if (held.has(path)) return;
  if (!downloads.has(path)) {
    const done = () => downloads.delete(path);
    downloads.set(path, download(path, token, session).then(done, done));
  }
  await downloads.get(path);
}

export const SOURCE_IS_LOADED = true;

/** The image source for a photo's path on our server, or null until it has loaded. */
export function usePhotoSource(path, token) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const source = held.get(path)?.source ?? null;

  useEffect(() => {
    if (path && token && !source) downloadOnce(path, token).then(redraw);
  }, [path, token, source]);

  return source;
}

export async function forgetPhotos() {
  session.abort();
  session = new AbortController();
  [...held.keys()].forEach(forget);
  await window.caches?.delete(DISK);
}

async function putOnDisk(path, { signal }) {
  const disk = !signal.aborted && held.has(path) && (await window.caches?.open(DISK));
  if (!disk) return;
  await disk.put(path, new Response(held.get(path).picture));
  for (const oldest of (await disk.keys()).slice(0, -MOST_ON_DISK)) await disk.delete(oldest);
}

/** Downloads a photo before it is first shown, and keeps it over a reload. */
export async function keepPhoto(path, token) {
  const askedIn = session;
  await downloadOnce(path, token);
  await putOnDisk(path, askedIn).catch(() => {});
}

// A new car's card photo, which every routed phone asks for within the same second.

/** `read` is called once for all of them. The caller has checked that the photo still exists. */
export function recallCardPhoto({ caches: { photos } }, storageKey, read) {
  const known = photos.get(storageKey);
  if (known) return known;
  const reading = read();
  photos.set(storageKey, reading);
  reading.catch(() => photos.delete(storageKey));
  return reading;
}

// Adds, removes, orders and serves a listing's photos.
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import * as Listing from '../../models/Listing.js';
import * as Photo from '../../models/Photo.js';
import { Refusal, found } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';
import { recallCardPhoto } from '../../tuning/caches/photos.js';
import { findRoutedPhoto } from '../../tuning/findRoutedPhoto.js';
import { lockListing, lockListingFor, requirePhotosSeen } from '../listings/index.js';
import { recordEvent } from '../recordEvent.js';
import { readPhotoFile, removePhotoFiles, storePhotoFiles } from './photoFiles.js';

/** Puts stored files last among a listing's photos, inside the caller's transaction. */
export async function appendPhoto(tx, member, listingId, stored) {
  const { photoCount } = await lockListingFor(tx, listingId, 'addPhoto');
  if (photoCount >= PHOTO_COUNT.max) {
    throw new Refusal('too_large', `A listing can have at most ${PHOTO_COUNT.max} photos`);
  }
  await Listing.update(tx.db, listingId, { photoCount: photoCount + 1 });
  await recordEvent(tx, member, 'photo_added', { listingId });
  return Photo.insert(tx.db, { ...stored, listingId, position: photoCount });
}

async function findEarlierUpload(tx, listingId, idempotencyKey) {
  await lockListing(tx, listingId);
  const photos = await Photo.listOfListing(tx.db, listingId);
  return photos.find((photo) => photo.idempotencyKey === idempotencyKey);
}

/** A repeat of an `idempotencyKey` resolves to the photo that it added the first time. */
export async function addPhoto(context, member, listingId, { picture, idempotencyKey }) {
  const stored = await storePhotoFiles(context, picture);
  try {
    const photo = await context.transact(
      async (tx) =>
        (idempotencyKey && (await findEarlierUpload(tx, listingId, idempotencyKey))) ||
        appendPhoto(tx, member, listingId, { ...stored, idempotencyKey }),
    );
    if (photo.storageKey !== stored.storageKey) await removePhotoFiles(context, stored.storageKey);
    return photo;
  } catch (error) {
    // After any other error the commit may have gone through, and then the files are needed.
    if (error instanceof Refusal) await removePhotoFiles(context, stored.storageKey);
    throw error;
  }
}

/** Renumbers and recounts a locked listing's photos after some have been removed. */
export async function closeUpPhotos({ db }, listingId) {
  const ids = idsOf(await Photo.listOfListing(db, listingId));
  await Photo.putInOrder(db, ids);
  await Listing.update(db, listingId, { photoCount: ids.length });
}

export async function removePhoto(context, member, listingId, { photoId }) {
  const unusedKey = await context.transact(async (tx) => {
    await lockListingFor(tx, listingId, 'editFacts');
    const { storageKey } = found(await Photo.find(tx.db, listingId, photoId), 'Photo');
    await Photo.remove(tx.db, photoId);
    await closeUpPhotos(tx, listingId);
    await recordEvent(tx, member, 'photo_removed', { listingId });
    return (await Photo.isStorageKeyUsed(tx.db, storageKey)) ? null : storageKey;
  });
  if (unusedKey) await removePhotoFiles(context, unusedKey);
}

export const orderPhotos = (context, _member, listingId, { photoIds, seenPhotoIds }) =>
  context.transact(async (tx) => {
    await lockListingFor(tx, listingId, 'editFacts');
    await requirePhotosSeen(tx, listingId, seenPhotoIds);
    const currentIds = idsOf(await Photo.listOfListing(tx.db, listingId));
    if (String(currentIds.toSorted()) !== String(photoIds.toSorted())) {
      throw new Refusal('edit_conflict', "The order must name each of the listing's photos once");
    }
    await Photo.putInOrder(tx.db, photoIds);
    tx.signal({ topic: 'listing', listingId });
  });

export async function readPhoto(context, { dealershipId }, { id, photoId, size }) {
  const photo = dealershipId
    ? await findRoutedPhoto(context, dealershipId, id, photoId)
    : await Photo.find(context.db, id, photoId);
  const { storageKey } = found(photo, 'Photo');
  const read = () => readPhotoFile(context, storageKey, size);
  return dealershipId && size === 'card' ? recallCardPhoto(context, storageKey, read) : read();
}

// Turns sellers' pictures into stored photos, shows them to staff and copies them to a listing.
import { readFile } from 'node:fs/promises';
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import pLimit from 'p-limit';
import * as Listing from '../../models/Listing.js';
import * as Photo from '../../models/Photo.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import { Refusal, found } from '../../utils/errors.js';
import { lockListingFor, requireAllowed } from '../listings/lockListing.js';
import { appendPhoto } from '../photos/listingPhotos.js';
import {
  copyPhotoFiles,
  readPhotoFile,
  removePhotoFiles,
  storePhotoFiles,
} from '../photos/photoFiles.js';
import { changeSellerThread, leaveQueue } from './threads.js';

// A picture above this is shrunk before it is stored, since writing it would stall the database.
const MAX_RAW_BYTES = 1024 ** 2;

// Pictures are brought into memory only a few at a time, however many texts are waiting.
const loadingInTurn = pLimit(2);
const convertingInTurn = pLimit(2);

/** For a `catch`: gives `instead` for a picture that cannot be opened, and passes other errors on. */
const ifBadPicture = (instead) => (error) => {
  if (error instanceof Refusal && error.code !== 'unavailable') return instead;
  throw error;
};

/** Runs `store` with the bytes of uploaded files. One that cannot be opened is given as empty. */
export const withUploadedPictures = ({ images }, uploads, store) =>
  loadingInTurn(async () => {
    const pictures = [];
    for (const { path, size } of uploads) {
      const loading = size > MAX_RAW_BYTES ? images.shrink(path) : readFile(path);
      pictures.push(await loading.catch(ifBadPicture(Buffer.alloc(0))));
    }
    return store(pictures);
  });

async function convert(context, id) {
  const { raw } = (await SmsPicture.findRaw(context.db, id)) ?? {};
  if (!raw) return;
  const stored = await storePhotoFiles(context, raw).catch(ifBadPicture(null));
  const isOurs = await SmsPicture.replaceRaw(context.db, id, stored);
  if (stored && !isOurs) await removePhotoFiles(context, stored.storageKey);
}

/** Converts a text's raw pictures. One that is no picture is left with no storage key. */
export async function convertPictures(context, messageId) {
  for (const { id } of await SmsPicture.listRawIds(context.db, messageId)) {
    await convertingInTurn(() => convert(context, id));
  }
}

export async function readPicture(context, id, size) {
  const { storageKey } = found(await SmsPicture.find(context.db, id), 'Picture');
  return readPhotoFile(context, storageKey, size);
}

async function listLacking({ db }, listingId) {
  const seller = await SellerContact.find(db, listingId);
  const pictures = seller?.phone ? await SmsPicture.listOfPhone(db, seller.phone) : [];
  const photos = await Photo.listOfListing(db, listingId);
  return pictures
    .filter((picture) => picture.listingId === listingId)
    .filter(({ id }) => !photos.some(({ pictureId }) => pictureId === id))
    .slice(0, PHOTO_COUNT.max - photos.length);
}

/** Copies the enquiry's pictures that a listing lacks, as many as it has room for. */
export async function addPictures(context, member, listingId) {
  const listing = found(await Listing.find(context.db, listingId), 'Listing');
  requireAllowed(listing, 'addPhoto', context.clock.now());
  for (const { id, storageKey: source, width, height } of await listLacking(context, listingId)) {
    // A copy, so that removing the photo from the listing leaves the thread's picture alone.
    const storageKey = await copyPhotoFiles(context, source);
    const isAdded = await context.transact(async (tx) => {
      await lockListingFor(tx, listingId, 'addPhoto');
      if (!(await listLacking(tx, listingId)).some((picture) => picture.id === id)) return false;
      await appendPhoto(tx, member, listingId, { storageKey, width, height, pictureId: id });
      await changeSellerThread(tx, listing, (thread) => {
        if (thread.staffReason === 'pictures') leaveQueue(thread);
      });
      return true;
    });
    if (!isAdded) await removePhotoFiles(context, storageKey);
  }
}

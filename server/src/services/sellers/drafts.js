// Makes a draft of a texted car, and copies its pictures to its listing.
import { maskLeaks } from '@dealer-car-buying/rules/contactDetails';
import { carWithId, factsOf, leadingCar, listingOf } from '@dealer-car-buying/rules/course/cars';
import { readFields } from '@dealer-car-buying/rules/fields';
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import { LISTING_FIELDS, SELLER_FIELDS } from '@dealer-car-buying/rules/listingFields';
import * as Car from '../../models/Car.js';
import * as Listing from '../../models/Listing.js';
import * as Photo from '../../models/Photo.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { Refusal, found } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';
import { insertDraft, lockListingFor, requireAllowed } from '../listings/index.js';
import { appendPhoto, copyPhotoFiles, removePhotoFiles } from '../photos/index.js';
import { advance, loadState } from './course.js';
import { changeThread, isUnderWay } from './threads.js';

/** The car's pictures that a listing lacks. Those of its VIN are not for dealers. */
async function listLacking({ db }, car, listingId) {
  if (!car) return [];
  return (await SmsPicture.listOfPhone(db, car.phone)).filter(
    (picture) => picture.carId === car.id && !picture.isVin && picture.listingId !== listingId,
  );
}

/**
 * Copies the files of `pictures`, so that removing a photo leaves the thread's picture alone. Then
 * runs `work(tx, copies)`, which resolves to a listing, and removes the copies that it did not take.
 */
async function withCopies(context, pictures, work) {
  const copies = [];
  const remove = (unused) =>
    Promise.all(unused.map(({ storageKey }) => removePhotoFiles(context, storageKey)));
  let listing;
  try {
    for (const { id, storageKey: sourceKey, width, height } of pictures.slice(0, PHOTO_COUNT.max)) {
      const storageKey = await copyPhotoFiles(context, sourceKey);
      copies.push({ pictureId: id, storageKey, width, height });
    }
    listing = await context.transact((tx) => work(tx, copies));
  } catch (error) {
    // After any other error the commit may have gone through, and then the files are needed.
    if (error instanceof Refusal) await remove(copies);
    throw error;
  }
  const usedKeys = (await Photo.listOfListing(context.db, listing.id)).map((row) => row.storageKey);
  await remove(copies.filter(({ storageKey }) => !usedKeys.includes(storageKey)));
  return listing;
}

/** Adds the copies that the listing lacks, while it has room. Resolves to whether it has all. */
async function attachCopies(tx, member, { listing, car, copies }) {
  const lackingIds = idsOf(await listLacking(tx, car, listing.id));
  const wanted = copies
    .filter(({ pictureId }) => lackingIds.includes(pictureId))
    .slice(0, PHOTO_COUNT.max - listing.photoCount);
  for (const copy of wanted) await appendPhoto(tx, member, listing.id, copy);
  return wanted.length === lackingIds.length;
}

function draftOf(state, car) {
  const { phone, canText, name } = state.thread;
  const facts = car ? factsOf(state, car) : { name };
  const typed = {
    ...facts,
    postcode: car?.course.postcode,
    sellerConditionWords: facts.conditionNote && maskLeaks(facts.conditionNote, facts.name),
  };
  return {
    facts: readFields(LISTING_FIELDS, typed, state.now).values,
    seller: readFields(SELLER_FIELDS, { ...facts, phone: canText ? phone : null }).values,
    carId: car?.id,
  };
}

function listingUnderWay(context, state, car) {
  const listing = car && listingOf(state, car);
  return listing && isUnderWay(context, listing) ? listing : undefined;
}

/** Makes a draft of the car's facts and pictures, or gives the listing that is under way. */
export async function draftFromThread(context, member, phone, { carId } = {}) {
  const seen = await loadState(context, found(await Thread.find(context.db, phone), 'Thread'));
  const wanted = carId
    ? found(carWithId(seen, carId), 'Car')
    : (seen.cars.find(({ stage }) => stage === 'ready') ?? leadingCar(seen));
  const existing = listingUnderWay(context, seen, wanted);
  if (existing) return existing;
  return withCopies(context, await listLacking(context, wanted), async (tx, copies) => {
    // Only locked and read here: `insertDraft` changes the thread itself.
    const state = await changeThread(tx, phone, (thread) => loadState(tx, thread));
    const car = wanted ? found(carWithId(state, wanted.id), 'Car') : leadingCar(state);
    const made = listingUnderWay(tx, state, car);
    if (made) return made;
    const listing = await insertDraft(tx, member, draftOf(state, car));
    await attachCopies(tx, member, { listing, car: wanted, copies });
    return listing;
  });
}

/** Copies the pictures of a listing's car that it lacks, as many as it has room for. */
export async function addPictures(context, member, listingId) {
  const { db, clock } = context;
  requireAllowed(found(await Listing.find(db, listingId), 'Listing'), 'addPhoto', clock.now());
  const phone = (await SellerContact.find(db, listingId))?.phone;
  const car =
    phone && (await Car.listOfPhone(db, phone)).find((each) => each.listingId === listingId);
  if (!car) return;
  await withCopies(context, await listLacking(context, car, listingId), async (tx, copies) => {
    const listing = await lockListingFor(tx, listingId, 'addPhoto');
    await changeThread(tx, phone, async (thread) => {
      const hasAll = await attachCopies(tx, member, { listing, car, copies });
      if (hasAll) await advance(tx, thread, { type: 'picturesAdded', listing });
    });
    return listing;
  });
}

/** Staff say which car a picture is of, or that it is of the VIN. Resolves to the phone. */
export const refilePicture = (context, id, input) =>
  context.transact(async (tx) => {
    const picture = found(await SmsPicture.find(tx.db, id), 'Picture');
    const { phone, messageId } = picture;
    const { carId = picture.carId, isVin = Boolean(picture.isVin) } = input;
    await changeThread(tx, phone, async (thread) => {
      found(carWithId({ cars: await Car.listOfPhone(tx.db, phone) }, carId), 'Car');
      await SmsPicture.file(tx.db, id, { carId, isVin: Number(isVin) });
      const siblings = await SmsPicture.listOfText(tx.db, messageId);
      const isTextFiled = siblings.every((each) => each.carId === carId || !each.storageKey);
      await advance(tx, thread, { type: 'pictureFiled', carId, isVin, messageId, isTextFiled });
    });
    return phone;
  });
